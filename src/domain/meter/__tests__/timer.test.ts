import * as fc from 'fast-check';
import { MINUTE_MS } from '../../time';
import { upcomingReminders } from '../reminders';
import { expiryMs, LEADS_MIN, wind } from '../timer';

function wound(minutes, preferredLeadMin, current = null, nowMs = 0) {
  return wind({ spotId: 'spot', current, winding: { minutes }, preferredLeadMin, nowMs }).timer;
}

const reminderMinutes = (timer, nowMs = 0) =>
  upcomingReminders(timer, nowMs).map(({ fireAtMs }) => fireAtMs / MINUTE_MS);

const length = fc.integer({ min: 1, max: 1440 });
const later = fc.integer({ min: 0, max: 3000 * MINUTE_MS });

it.each(LEADS_MIN)('sets the right reminders for every length with a lead of %d', (preferred) => {
  for (let minutes = 1; minutes <= 1440; minutes++) {
    const lead = LEADS_MIN.findLast((one) => one <= preferred && one < minutes);
    const early = lead > 5 ? [minutes - lead, minutes - 5] : lead ? [minutes - 5] : [];

    expect(reminderMinutes(wound(minutes, preferred))).toEqual([...early, minutes]);
  }
});

it('skips the reminders that have passed', () => {
  expect(reminderMinutes(wound(60, 15), 45 * MINUTE_MS)).toEqual([55, 60]);
});

it('stores any extension as a length of 1 to 1440 minutes', () => {
  fc.assert(
    fc.property(length, length, later, (first, added, nowMs) => {
      const { durationMin } = wound(added, 15, wound(first, 15), nowMs);

      expect(durationMin).toBeGreaterThanOrEqual(added);
      expect(durationMin).toBeLessThanOrEqual(1440);
    }),
  );
});

it('never shortens a timer by extending it', () => {
  fc.assert(
    fc.property(length, length, later, (first, added, nowMs) => {
      const current = wound(first, 15);

      expect(expiryMs(wound(added, 15, current, nowMs))).toBeGreaterThanOrEqual(expiryMs(current));
    }),
  );
});
