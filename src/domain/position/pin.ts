import { NOWHERE, placeAt, type Place } from '../place';
import { ageMs, type Pin, type Spot } from '../spot';
import { SECOND_MS } from '../time';
import { isGood, type Fix } from './fix';
import { isLost, legEnd, legErrorM, type Leg } from './leg';
import type { Walker } from './walker';

/** The last good fix and the steps taken since. */
export type Track = { fix: Fix; leg: Leg };

const ROLLING_SPEED_MPS = 2;
const ANY_FIX_WITHIN_MS = 30 * SECOND_MS;

/** The best pin that can be had without waiting. */
export function pinAtSave(track: Track | null, freshFix: Fix | null, nowMs: number): Pin {
  if (track && isGood(track.fix, nowMs)) {
    const { lat, lon, accuracyM } = track.fix;
    return { lat, lon, accuracyM, source: 'gps', awaitedFix: null };
  }

  const tracked = track && {
    ...placeAt(legEnd(track.leg), track.fix),
    accuracyM:
      track.fix.accuracyM + (ROLLING_SPEED_MPS * Math.abs(nowMs - track.fix.atMs)) / SECOND_MS,
  };
  const best =
    freshFix && freshFix.accuracyM < (tracked?.accuracyM ?? Infinity) ? freshFix : tracked;
  if (!best) return { ...NOWHERE, accuracyM: null, source: 'estimated', awaitedFix: 'any' };

  const { lat, lon, accuracyM } = best;
  return { lat, lon, accuracyM, source: 'estimated', awaitedFix: 'good' };
}

/** Just after a relaunch, the only position known is the walker's, measured from the old spot. */
export function pinAtWalker(walker: Walker, oldSpot: Spot & Place): Pin {
  const accuracyM = (oldSpot.accuracyM ?? 0) + walker.doubtM;
  return { ...placeAt(walker, oldSpot), accuracyM, source: 'estimated', awaitedFix: 'good' };
}

export function awaitsFix(spot: Spot, fix: Fix): boolean {
  if (isGood(fix, fix.atMs)) return spot.awaitedFix !== null;
  // Each move of the pin costs a street lookup, so one poor fix must clearly beat another.
  const isClearlyBetter = 2 * fix.accuracyM <= (spot.accuracyM ?? Infinity);
  return spot.awaitedFix === 'any' && isClearlyBetter && ageMs(spot, fix.atMs) <= ANY_FIX_WITHIN_MS;
}

/**
 * The fix says where the walker is, and the leg how they got there from the car, so the two
 * together say where the car is. The first good fix is the last to get this chance.
 */
export function anchor(spot: Spot, legFromCar: Leg, fix: Fix): Spot {
  const awaitedFix = isGood(fix, fix.atMs) ? null : spot.awaitedFix;
  const accuracyM = fix.accuracyM + legErrorM(legFromCar);
  if (isLost(legFromCar) || accuracyM > (spot.accuracyM ?? Infinity)) {
    return { ...spot, awaitedFix };
  }

  const { eastM, northM } = legEnd(legFromCar);
  const place = placeAt({ eastM: -eastM, northM: -northM }, fix);
  return { ...spot, ...place, accuracyM, awaitedFix, street: null, lookup: 'unasked' };
}
