import { isPlaced, type Place } from './place';
import { ageMs, type Spot } from './spot';
import { MINUTE_MS, MINUTES_PER_DAY } from './time';

const RETRY_ENDED_FOR_MS = 7 * MINUTES_PER_DAY * MINUTE_MS;
/** The street under a pin this rough, as approximate location gives, would be the wrong one. */
const TOO_ROUGH_FROM_M = 1000;

export function needsStreet(spot: Spot, online: boolean, nowMs: number): spot is Spot & Place {
  if (!isPlaced(spot) || spot.lookup === 'answered') return false;
  if ((spot.accuracyM ?? Infinity) >= TOO_ROUGH_FROM_M) return false;
  const isActive = spot.state === 'active';
  // An ended spot that was never looked up had the switch off, so it stays private.
  if (spot.lookup === 'unasked') return isActive;
  return online && (isActive || ageMs(spot, nowMs) < RETRY_ENDED_FOR_MS);
}
