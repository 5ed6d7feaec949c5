import type { MaybePlace } from './place';
import type { IsoTime } from './time';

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
  /** How often the geocoder has been asked about the pin where it is now. */
  streetLookups: number;
  bay: string | null;
  note: string | null;
  /** iOS moves the app's folder on every update, so this is only the file's name. */
  photoPath: string | null;
};

export const UNDO_WINDOW_MS = 5000;
export const NOTE_LIMIT = 500;
export const BAY_LIMIT = 12;

export function shownLevel(spot: Spot): number | null {
  return spot.handSetLevel ?? spot.level;
}

export function ageMs(spot: Spot, nowMs: number): number {
  return nowMs - Date.parse(spot.createdAt);
}
