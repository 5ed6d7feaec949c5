import type { Spot } from '@/domain/spot';
import { extendSketch, type Stroke } from '@/domain/trail/sketch';
import { deleteSpot, getEndedSpots } from '@/services/database/spots';
import { getPoints } from '@/services/database/trails';
import { withDatabase, type Attempt } from '../attempt';
import type { Thunk } from '../thunk';
import { removeTraces } from '../traces';
import { PAGE_SIZE, pageLoaded, pastSpotDeleted } from './slice';

export function loadNextPage(): Attempt {
  return withDatabase(null, async (sql, { dispatch, getState }) => {
    const { spots, hasMore } = getState().history;
    if (hasMore) dispatch(pageLoaded(await getEndedSpots(sql, spots.at(-1) ?? null, PAGE_SIZE)));
  });
}

export function readSketch(spotId: string): Thunk<Promise<Stroke[]>> {
  return async (_dispatch, _getState, { database }) =>
    extendSketch([], await database.inTurn((sql) => getPoints(sql, spotId)));
}

export function deletePastSpot(spot: Spot): Attempt {
  return withDatabase('deleteFailed', async (sql, { dispatch, getState, analytics }) => {
    // Undo may have made it the active spot again while this waited its turn.
    if (getState().parking.spot?.id === spot.id) return;
    await deleteSpot(sql, spot.id);
    dispatch(pastSpotDeleted(spot.id));
    analytics.track('past_spot_deleted', {});
    dispatch(removeTraces(spot.photoPath));
  });
}
