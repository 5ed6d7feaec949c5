import type { Place } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import { MOST_LOOKUPS, needsStreet } from '@/domain/streetLookup';
import { attempt, type Attempt } from '../attempt';
import { selectIsInUse } from '../shell/selectors';
import type { State } from '../state';
import type { Toolkit } from '../thunk';
import { changeSpot } from './details';

const TIMEOUT_MS = 10_000;

/** Coordinates leave the phone for a lookup, so a save that may yet be undone sends none. */
export function selectMayLookUp(state: State): boolean {
  return selectIsInUse(state) && state.settings.streetLookup && !state.parking.undo;
}

function selectWaiting(state: State): (Spot & Place)[] {
  if (!selectMayLookUp(state)) return [];
  const { parking, history, device } = state;
  const spots = parking.spot ? [parking.spot, ...history.spots] : history.spots;
  return spots.filter((spot) => needsStreet(spot, device.online));
}

/** Gives a street to the active spot and to any recent one that still waits for it. */
export function lookUpStreets(): Attempt {
  return attempt(null, (tools) =>
    tools.queues.streets(async () => {
      for (const { id } of selectWaiting(tools.getState())) {
        // Read again, as a slow answer leaves time to delete a spot or turn the switch off.
        const asked = selectWaiting(tools.getState()).find((spot) => spot.id === id);
        if (!asked) continue;

        const outcome = await lookUp(asked, tools);
        const hasMoved = (spot: Spot): boolean => spot.lat !== asked.lat || spot.lon !== asked.lon;
        await tools.dispatch(
          changeSpot(asked.id, (spot) => (hasMoved(spot) ? spot : { ...spot, ...outcome })),
        );
        // A lookup that hangs holds up other native calls on Android, so the rest wait for later.
        if (outcome.street === undefined) return;
      }
    }),
  );
}

function lookUp(
  { lat, lon, streetLookups }: Spot & Place,
  { clock, geocoder }: Toolkit,
): Promise<Partial<Spot>> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ streetLookups: streetLookups + 1 });
    const stopTimeout = clock.after(TIMEOUT_MS, giveUp);
    geocoder
      .streetAt({ lat, lon })
      // "No street here" is an answer too, so it is not asked for again.
      .then((street) => resolve({ street, streetLookups: MOST_LOOKUPS }))
      .finally(stopTimeout)
      .catch(giveUp);
  });
}
