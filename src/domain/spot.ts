import type { MaybePlace } from './place';
import { MINUTE_MS, toIso, type IsoTime } from './time';

/** One stay in one parking place, from Save to End parking. */
export type Spot = MaybePlace & {
  id: string;
  state: 'active' | 'ended';
  createdAt: IsoTime;
  endedAt: IsoTime | null;
  accuracyM: number | null;
  source: 'gps' | 'estimated';
  /** The kind of fix that may still move the pin; null once the pin is final. */
  awaitedFix: 'any' | 'good' | null;
  /** As measured: 0 is the ground, and negative is below it. */
  level: number | null;
  handSetLevel: number | null;
  pressureHpa: number | null;
  street: string | null;
  /** Of the street, for the pin where it is now. "No street here" is an answer too. */
  lookup: 'unasked' | 'failed' | 'answered';
  bay: string | null;
  note: string | null;
  /** iOS moves the app's folder on every update, so this is only the file's name. */
  photoPath: string | null;
};

export const UNDO_WINDOW_MS = 5000;
export const NOTE_LIMIT = 500;
export const BAY_LIMIT = 12;
const LATE_PRESSURE_WITHIN_MS = 10_000;

/** Where a spot is on the map, and how sure that is. */
export type Pin = Pick<Spot, 'lat' | 'lon' | 'accuracyM' | 'source' | 'awaitedFix'>;

export type Whereabouts = Pin & Pick<Spot, 'level' | 'pressureHpa'>;

export function newSpot(id: string, whereabouts: Whereabouts, nowMs: number): Spot {
  return {
    id,
    state: 'active',
    createdAt: toIso(nowMs),
    endedAt: null,
    ...whereabouts,
    handSetLevel: null,
    street: null,
    lookup: 'unasked',
    bay: null,
    note: null,
    photoPath: null,
  };
}

export function endedSpot(spot: Spot, endedAt: IsoTime): Spot {
  return { ...spot, state: 'ended', endedAt };
}

export function shownLevel(spot: Spot): number | null {
  return spot.handSetLevel ?? spot.level;
}

export function ageMs(spot: Spot, nowMs: number): number {
  return nowMs - Date.parse(spot.createdAt);
}

/** Whole minutes from Save to the end of parking, or to now while it lasts. */
export function minutesParked(spot: Spot, nowMs: number): number {
  const untilMs = spot.endedAt ? Date.parse(spot.endedAt) : nowMs;
  return Math.max(0, Math.floor(ageMs(spot, untilMs) / MINUTE_MS));
}

/** A spot saved while the barometer was warming up takes its first reading. */
export function awaitsPressure(spot: Spot, nowMs: number): boolean {
  return spot.pressureHpa === null && ageMs(spot, nowMs) <= LATE_PRESSURE_WITHIN_MS;
}
