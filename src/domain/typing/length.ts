import { LONGEST_MIN } from '../meter/timer';
import { MINUTES_PER_HOUR } from '../time';
import { readWholeNumber, type Reading } from './text';

export type LengthProblem = 'notWhole' | 'zero' | 'tooLong';

/** The minutes in the meter's hours and minutes boxes. */
export function readLength(
  typedHours: string,
  typedMinutes: string,
): Reading<number, LengthProblem> {
  const hours = readWholeNumber(typedHours);
  const minutes = readWholeNumber(typedMinutes);
  if (hours === null || minutes === null) return { problem: 'notWhole' };

  const total = hours * MINUTES_PER_HOUR + minutes;
  if (total === 0) return { problem: 'zero' };
  return total > LONGEST_MIN ? { problem: 'tooLong' } : { value: total };
}
