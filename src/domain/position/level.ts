import { clamp, roundTo } from '../numbers';
import { MINUTE_MS, SECOND_MS } from '../time';

/** The air pressure at street level, and the level the walker was on when last measured. */
export type Baseline = { groundHpa: number; level: number; atMs: number };

export const HPA_PER_LEVEL = 0.35;
export const BAROMETER_WARM_UP_MS = 2 * SECOND_MS;
export const BASELINE_KEEPS_MS = 2 * MINUTE_MS;
export const LOWEST_LEVEL = -20;
export const HIGHEST_LEVEL = 30;

const CHANGE_BEYOND_LEVELS = 0.6;
const CREEP_HPA_PER_MINUTE = 0.1;
const PLAUSIBLE_HPA = { lowest: 300, highest: 1150 };

export function isPlausiblePressure(hpa: number): boolean {
  return hpa >= PLAUSIBLE_HPA.lowest && hpa <= PLAUSIBLE_HPA.highest;
}

export function levelAt(hpa: number, groundHpa: number): number {
  return roundTo((groundHpa - hpa) / HPA_PER_LEVEL, 1);
}

export function baselineAtStreet(hpa: number, atMs: number): Baseline {
  return { groundHpa: hpa, level: 0, atMs };
}

/** Stairs change the pressure quickly and weather slowly, so slow change moves the baseline. */
export function followPressure(baseline: Baseline, hpa: number, atMs: number): Baseline {
  const exactLevel = (baseline.groundHpa - hpa) / HPA_PER_LEVEL;
  const hasMoved = Math.abs(exactLevel - baseline.level) > CHANGE_BEYOND_LEVELS;
  const level = hasMoved ? levelAt(hpa, baseline.groundHpa) : baseline.level;

  const mostCreepHpa = (CREEP_HPA_PER_MINUTE * Math.max(0, atMs - baseline.atMs)) / MINUTE_MS;
  const creepHpa = clamp((level - exactLevel) * HPA_PER_LEVEL, -mostCreepHpa, mostCreepHpa);
  return { groundHpa: baseline.groundHpa + creepHpa, level, atMs };
}

type Measured = { level: number | null; pressureHpa: number | null };

/** Works out the level of something that was measured before the street's pressure was known. */
export function withLevel<T extends Measured>(thing: T, groundHpa: number | null): T {
  if (thing.level !== null || thing.pressureHpa === null || groundHpa === null) return thing;
  return { ...thing, level: levelAt(thing.pressureHpa, groundHpa) };
}

/** An unknown level could be any level. */
export function mayBeSameLevel(one: number | null, other: number | null): boolean {
  return one === null || other === null || one === other;
}
