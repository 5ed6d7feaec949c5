import { LONGEST_MIN } from '../meter/timer';
import { MINUTE_MS, startOfMinuteMs } from '../time';
import { plainText, type Reading } from './text';

export type EndTimeProblem = 'notATime' | 'notWithinADay';

/** "15:29", "1529", "15.29", "15h29", "15 29", "3:29 pm", "3 p.m." or "15:29:40". */
const CLOCK_TIME = /^(\d{1,2})\s*[:.,h-]?\s*(?:(\d\d)(?::\d\d)?)?\s*(?:([ap])\.?\s*m?\.?|h)?$/;

/** The next instant at which the phone's clock shows the time printed on a ticket. */
export function readEndTime(
  typed: string,
  nowMs: number,
  uses24HourClock: boolean,
): Reading<number, EndTimeProblem> {
  const [, hourText, minuteText = '0', half] = CLOCK_TIME.exec(plainText(typed)) ?? [];
  const hours = hourText ? possibleHours(hourText, half, uses24HourClock) : [];
  const minute = Number(minuteText);
  if (hours.length === 0 || minute > 59) return { problem: 'notATime' };

  // Reading the clock minute by minute stays right when an hour is skipped or repeated.
  for (let aheadMin = 1; aheadMin <= LONGEST_MIN; aheadMin++) {
    const time = new Date(startOfMinuteMs(nowMs) + aheadMin * MINUTE_MS);
    if (time.getMinutes() === minute && hours.includes(time.getHours())) {
      return { value: time.getTime() };
    }
  }
  return { problem: 'notWithinADay' };
}

function possibleHours(text: string, half: string | undefined, uses24HourClock: boolean): number[] {
  const hour = Number(text);
  const [morning, afternoon] = [hour % 12, (hour % 12) + 12];
  if (half === 'a') return hour <= 12 ? [morning] : [];
  if (half === 'p') return hour >= 1 && hour < 24 ? [afternoon] : [];
  if (hour > 24) return [];

  const couldBeEither = !uses24HourClock && hour <= 12 && hour >= 1;
  return couldBeEither ? [morning, afternoon] : [hour % 24];
}
