import { MINUTE_MS } from '../time';
import { expiryMs, leadFits, SHORTEST_LEAD_MIN, type MeterTimer } from './timer';

export type Reminder = { id: string; fireAtMs: number; minutesLeft: number };

const ID_PREFIX = 'meter_';

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith(ID_PREFIX);
}

/** The reminders still to come, earliest first. */
export function upcomingReminders(timer: MeterTimer, nowMs: number): Reminder[] {
  return [...new Set([timer.leadMin, SHORTEST_LEAD_MIN, 0])]
    .filter((minutesLeft) => leadFits(minutesLeft, timer.durationMin))
    .map((minutesLeft) => ({
      // The same reminder always gets the same id, so scheduling it again cannot double it.
      id: `${ID_PREFIX}${expiryMs(timer)}_${minutesLeft}`,
      fireAtMs: expiryMs(timer) - minutesLeft * MINUTE_MS,
      minutesLeft,
    }))
    .filter((reminder) => reminder.fireAtMs > nowMs);
}
