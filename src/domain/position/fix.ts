import type { Place } from '../place';

/** One position from the phone's location service. */
export type Fix = Place & { atMs: number; accuracyM: number; speedMps: number | null };

const GOOD_ACCURACY_M = 30;
export const FRESH_FOR_MS = 5000;

export function isPlausible({ lat, lon, accuracyM }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM > 0 && accuracyM < Infinity;
}

export function isFresh(fix: Fix, nowMs: number): boolean {
  const ageMs = nowMs - fix.atMs;
  return ageMs >= 0 && ageMs <= FRESH_FOR_MS;
}

export function isGood(fix: Fix, nowMs: number): boolean {
  return fix.accuracyM <= GOOD_ACCURACY_M && isFresh(fix, nowMs);
}
