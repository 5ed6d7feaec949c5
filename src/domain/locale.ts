import type { Units } from './settings';

/** How the phone is set to write numbers, clock times and distances. */
export type Locale = { tag: string; uses24HourClock: boolean; units: Units };
