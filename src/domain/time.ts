export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** An instant in UTC, as records store it. */
export type IsoTime = string;

export function toIso(timeMs: number): IsoTime {
  return new Date(timeMs).toISOString();
}

export function startOfMinuteMs(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

export function startOfDayMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Local midnights crossed from one instant to another: 1 for tomorrow, −1 for yesterday. */
export function calendarDaysBetween(fromMs: number, toMs: number): number {
  return Math.round((startOfDayMs(toMs) - startOfDayMs(fromMs)) / (MINUTES_PER_DAY * MINUTE_MS));
}
