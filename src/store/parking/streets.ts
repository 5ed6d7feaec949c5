import type { Place } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import { needsStreet } from '@/domain/streetLookup';
import { attempt, type Attempt } from '../attempt';
import { selectIsInUse } from '../shell/selectors';
import type { State } from '../state';
import type { Toolkit } from '../thunk';
import { changeSpot } from './details';

type Outcome = Pick<Spot, 'lookup' | 'street'>;

const TIMEOUT_MS = 10_000;

/** Coordinates leave the phone for a lookup, so a save that may yet be undone sends none. */
export function selectMayLookUp(state: State): boolean {
  return selectIsInUse(state) && state.settings.streetLookup && !state.parking.undo;
}

function selectNextToLookUp(state: State, nowMs: number): (Spot & Place) | undefined {
  if (!selectMayLookUp(state)) return undefined;
  const { parking, history, device } = state;
  const spots = parking.spot ? [parking.spot, ...history.spots] : history.spots;
  return spots.find((spot) => needsStreet(spot, device.online, nowMs));
}

/** Gives a street to the active spot and to any recent one that still waits for it. */
export function lookUpStreets(): Attempt {
  return attempt(null, (tools) =>
    tools.queues.streets(async () => {
      const { clock, dispatch, getState } = tools;
      const asked = selectNextToLookUp(getState(), clock.now());
      if (!asked) return;

      const outcome = await lookUp(asked, tools);
      const hasMoved = (spot: Spot): boolean => spot.lat !== asked.lat || spot.lon !== asked.lon;
      await dispatch(
        changeSpot(asked.id, (spot) => (hasMoved(spot) ? spot : { ...spot, ...outcome })),
      );
      // After a failure the rest wait for the next launch or network, as they would fail too.
      if (outcome.lookup === 'answered') void dispatch(lookUpStreets());
    }),
  );
}

function lookUp({ lat, lon }: Place, { clock, geocoder }: Toolkit): Promise<Outcome> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ lookup: 'failed', street: null });
    const stopTimeout = clock.after(TIMEOUT_MS, giveUp);
    geocoder
      .streetAt({ lat, lon })
      .then((street) => resolve({ lookup: 'answered', street }))
      .finally(stopTimeout)
      .catch(giveUp);
  });
}
