import { isPlaced, type Place } from './place';
import type { Spot } from './spot';

export const MOST_LOOKUPS = 5;
/** The street under a pin this rough, as approximate location gives, would be the wrong one. */
const TOO_ROUGH_FROM_M = 1000;

export function needsStreet(spot: Spot, online: boolean): spot is Spot & Place {
  if (!isPlaced(spot) || spot.street !== null) return false;
  if ((spot.accuracyM ?? Infinity) >= TOO_ROUGH_FROM_M) return false;
  if (spot.streetLookups > 0) return online && spot.streetLookups < MOST_LOOKUPS;
  // An ended spot that was never looked up had the switch off, so it stays private.
  return spot.state === 'active';
}
