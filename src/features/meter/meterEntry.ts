import { paidUntilMs, type MeterTimer, type Winding } from '@/domain/meter/timer';
import { MINUTE_MS, MINUTES_PER_HOUR } from '@/domain/time';
import type { EndTimeProblem } from '@/domain/typing/endTime';
import { readLength, type LengthProblem } from '@/domain/typing/length';
import type { Reading } from '@/domain/typing/text';

export type LengthEntry = { by: 'length'; hours: string; minutes: string };

/** The time is read as it is typed, so it cannot slip to tomorrow while the sheet stays open. */
type EndEntry = { by: 'end'; text: string; reading: Reading<number, EndTimeProblem> };

/** Whichever input the driver touched last. The others are worked out from it. */
export type Entry = LengthEntry | EndEntry;

type EntryProblem = LengthProblem | EndTimeProblem | 'passed' | 'notLater';

export type EntryReading = Reading<{ winding: Winding; amountMin: number }, EntryProblem>;

export function lengthEntry(totalMin: number): LengthEntry {
  const hours = String(Math.floor(totalMin / MINUTES_PER_HOUR));
  return { by: 'length', hours, minutes: String(totalMin % MINUTES_PER_HOUR).padStart(2, '0') };
}

export function readEntry(entry: Entry, current: MeterTimer | null, nowMs: number): EntryReading {
  const reading = entry.by === 'length' ? readLength(entry.hours, entry.minutes) : entry.reading;
  if ('problem' in reading) return reading;
  if (entry.by === 'length') {
    return { value: { winding: { minutes: reading.value }, amountMin: reading.value } };
  }

  const endsAtMs = reading.value;
  if (endsAtMs <= nowMs) return { problem: 'passed' };
  const amountMin = Math.ceil((endsAtMs - paidUntilMs(current, nowMs)) / MINUTE_MS);
  return amountMin > 0 ? { value: { winding: { endsAtMs }, amountMin } } : { problem: 'notLater' };
}
