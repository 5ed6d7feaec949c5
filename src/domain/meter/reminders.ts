import { MINUTE_MS } from '../time';
import { expiryMs, leadFits, SHORTEST_LEAD_MIN, type MeterTimer } from './timer';

export type Reminder = { id: string; fireAtMs: number; minutesLeft: number };

/** The reminders still to come, earliest first. */
export function upcomingReminders(timer: MeterTimer, nowMs: number): Reminder[] {
  return [...new Set([timer.leadMin, SHORTEST_LEAD_MIN, 0])]
    .filter((minutesLeft) => leadFits(minutesLeft, timer.durationMin))
    .map((minutesLeft) => ({
      // The same reminder always gets the same id, so scheduling it again cannot double it.
      id: `meter_${expiryMs(timer)}_${minutesLeft}`,
      fireAtMs: expiryMs(timer) - minutesLeft * MINUTE_MS,
      minutesLeft,
    }))
    .filter((reminder) => reminder.fireAtMs > nowMs);
}
