import { cancelled, type MeterTimer } from '@/domain/meter/timer';
import { ageMs, endedSpot, newSpot, UNDO_WINDOW_MS, type Spot } from '@/domain/spot';
import { toIso } from '@/domain/time';
import { pointAtCar } from '@/domain/trail/point';
import { deleteSpot, getSpot, putSpot } from '@/services/database/spots';
import { atomically, type Sql } from '@/services/database/sql';
import { putTimer } from '@/services/database/timers';
import { appendPoint } from '@/services/database/trails';
import { withDatabase, type Attempt } from '../attempt';
import { selectCanLocate } from '../device/selectors';
import type { Thunk } from '../thunk';
import { removeTraces } from '../traces';
import { newWalk, readWalk } from '../tracking/storedWalk';
import { parkingEnded, replaceAsked, saveUndone, spotSaved, undoClosed } from './slice';

async function putEnded(sql: Sql, ended: Spot, timer: MeterTimer | null): Promise<void> {
  await putSpot(sql, ended);
  if (timer) await putTimer(sql, cancelled(timer));
}

/** Saves what is known at the moment of the tap. It waits for one transaction and nothing else. */
export function saveSpot(replacingId?: string): Thunk<Promise<unknown>> {
  return async (dispatch, getState, { analytics, clock, newId, tracker }) => {
    if (!selectCanLocate(getState())) return;
    const spot = newSpot(newId(), tracker.whereabouts(), clock.now());

    return dispatch(
      withDatabase('saveFailed', async (sql) => {
        const { parking, meter } = getState();
        const isSecondTap = parking.spot !== null && parking.spot.id !== replacingId;
        if (isSecondTap) return;

        const replaced = parking.spot && { spot: parking.spot, timer: meter.timer };
        await atomically(sql, async () => {
          if (replaced) await putEnded(sql, endedSpot(replaced.spot, spot.createdAt), meter.timer);
          await putSpot(sql, spot);
          await appendPoint(sql, spot.id, pointAtCar(spot));
        });
        dispatch(spotSaved({ spot, replaced }));
        tracker.follow(newWalk(spot));
        clock.after(UNDO_WINDOW_MS - ageMs(spot, clock.now()), () => dispatch(undoClosed(spot.id)));
        analytics.track('spot_saved', { source: spot.source });
      }),
    );
  };
}

/** Answers "End current and save new?" with yes. */
export function confirmReplace(): Thunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    const { spot, askingToReplace } = getState().parking;
    if (!askingToReplace) return;
    dispatch(replaceAsked(false));
    return dispatch(saveSpot(spot?.id));
  };
}

export function undoSave(): Thunk<Promise<unknown>> {
  return async (dispatch, getState, { analytics, tracker }) => {
    // Read at the tap, since the window may close while the job waits its turn.
    const { spot: mistake, undo } = getState().parking;
    if (!mistake || !undo) return;

    return dispatch(
      withDatabase('changeFailed', async (sql) => {
        const { spot } = getState().parking;
        if (spot?.id !== mistake.id) return;

        const ended = undo.replaced && (await getSpot(sql, undo.replaced.spot.id));
        const reopened: Spot | null = ended && { ...ended, state: 'active', endedAt: null };
        const timer = undo.replaced?.timer ?? null;
        const walk = reopened && (await readWalk(sql, reopened));
        await atomically(sql, async () => {
          await deleteSpot(sql, spot.id);
          if (reopened) await putSpot(sql, reopened);
          if (reopened && timer) await putTimer(sql, timer);
        });
        dispatch(saveUndone(reopened && { spot: reopened, timer }));
        tracker.follow(walk);
        analytics.track('save_undone', {});
        dispatch(removeTraces(spot.photoPath));
      }),
    );
  };
}

export function endParking(): Attempt {
  return withDatabase('changeFailed', async (sql, tools) => {
    const { dispatch, getState, analytics, clock, tracker } = tools;
    const { parking, meter } = getState();
    if (!parking.spot) return;

    const ended = endedSpot(parking.spot, toIso(clock.now()));
    await atomically(sql, () => putEnded(sql, ended, meter.timer));
    dispatch(parkingEnded(ended));
    tracker.follow(null);
    analytics.track('parking_ended', {});
  });
}
