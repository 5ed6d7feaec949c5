import type { Spot } from '@/domain/spot';
import { textOrNull } from '@/domain/typing/text';
import { getSpot, putSpot } from '@/services/database/spots';
import { attempt, type Attempt } from '../attempt';
import type { Thunk } from '../thunk';
import { removePhoto, removeTraces } from '../traces';
import { spotChanged } from './slice';

/** Changes a stored spot. Resolves to the spot as it was before, or to null if it is gone. */
export function changeSpot(id: string, change: (spot: Spot) => Spot): Thunk<Promise<Spot | null>> {
  return (dispatch, _, { database }) =>
    database.inTurn(async (sql) => {
      const before = await getSpot(sql, id);
      if (!before) return null;
      const after = change(before);
      await putSpot(sql, after);
      dispatch(spotChanged(after));
      return before;
    });
}

export function saveDetails(spotId: string, typed: { note: string; bay: string }): Attempt {
  return attempt('changeFailed', async ({ dispatch, analytics }) => {
    const details = { note: textOrNull(typed.note), bay: textOrNull(typed.bay) };
    await dispatch(changeSpot(spotId, (spot) => ({ ...spot, ...details })));
    analytics.track('details_saved', {});
    dispatch(removeTraces(null));
  });
}

/** Null goes back to the measured level. */
export function setLevelByHand(spotId: string, handSetLevel: number | null): Attempt {
  return attempt('changeFailed', ({ dispatch }) =>
    dispatch(changeSpot(spotId, (spot) => ({ ...spot, handSetLevel }))),
  );
}

/** The old photo goes only once the new one is in place and recorded. */
export function attachPhoto(spotId: string, shotUri: string): Attempt {
  return attempt('photoFailed', ({ dispatch, analytics, newId, photos, queues }) =>
    queues.photos(async () => {
      const photoPath = `${newId()}.jpg`;
      let unowned: string | null = photoPath;
      try {
        await photos.keep(shotUri, photoPath);
        const before = await dispatch(changeSpot(spotId, (spot) => ({ ...spot, photoPath })));
        if (before) unowned = before.photoPath;
        analytics.track('photo_saved', {});
      } finally {
        if (unowned) await dispatch(removePhoto(unowned));
      }
    }),
  );
}

export function discardShots(): Attempt {
  return attempt(null, ({ photos, queues }) => queues.photos(() => photos.discardShots()));
}
