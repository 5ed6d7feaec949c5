import type { TFunction } from 'i18next';
import {
  FEET_PER_MILE,
  METRES_PER_FOOT,
  METRES_PER_KILOMETRE,
  toFeetAndInches,
} from '@/domain/lengths';
import type { Locale } from '@/domain/locale';
import { roundTo } from '@/domain/numbers';
import type { Place } from '@/domain/place';
import type { Units } from '@/domain/settings';
import { calendarDaysBetween, MINUTES_PER_DAY, MINUTES_PER_HOUR, SECOND_MS } from '@/domain/time';

/** Writes quantities the way the phone does. Units are strings, as Hermes's own are unreliable. */
export class Format {
  private readonly t: TFunction;
  private readonly locale: Locale;
  private readonly numbers: Intl.NumberFormat;
  private readonly twoDigits: Intl.NumberFormat;

  constructor(t: TFunction, locale: Locale) {
    this.t = t;
    this.locale = locale;
    this.numbers = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: 1 });
    this.twoDigits = new Intl.NumberFormat(locale.tag, { minimumIntegerDigits: 2 });
  }

  number(value: number): string {
    return this.numbers.format(value);
  }

  distance(distanceM: number, units: Units): string {
    if (units === 'm') {
      const metres = Math.round(distanceM);
      if (metres < METRES_PER_KILOMETRE) {
        return this.t('measures.metres', { value: this.number(metres) });
      }
      return this.t('measures.kilometres', { value: this.number(metres / METRES_PER_KILOMETRE) });
    }
    const feet = Math.round(distanceM / METRES_PER_FOOT);
    if (feet < FEET_PER_MILE) return this.t('measures.feet', { value: this.number(feet) });
    return this.t('measures.miles', { value: this.number(feet / FEET_PER_MILE) });
  }

  height(heightCm: number, units: Units): string {
    if (units === 'm') return this.t('measures.centimetres', { value: this.number(heightCm) });
    const { feet, inches } = toFeetAndInches(heightCm);
    return this.t('measures.feetAndInches', {
      feet: this.number(feet),
      inches: this.number(inches),
    });
  }

  /** "45 min", "2 h 10 min", or whole days from the second one on. */
  duration(wholeMinutes: number): string {
    const days = Math.floor(wholeMinutes / MINUTES_PER_DAY);
    if (days >= 2) return this.t('measures.days', { days: this.number(days) });
    const hours = this.number(Math.floor(wholeMinutes / MINUTES_PER_HOUR));
    const minutes = this.number(wholeMinutes % MINUTES_PER_HOUR);
    if (wholeMinutes < MINUTES_PER_HOUR) return this.t('measures.minutes', { minutes });
    if (wholeMinutes % MINUTES_PER_HOUR === 0) return this.t('measures.hours', { hours });
    return this.t('measures.hoursAndMinutes', { hours, minutes });
  }

  /** "38:12" or "1:05:00". */
  countdown(leftMs: number): string {
    const seconds = Math.ceil(leftMs / SECOND_MS);
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    const parts = [minutes % MINUTES_PER_HOUR, seconds % 60].map((n) => this.twoDigits.format(n));
    return (hours > 0 ? [this.number(hours), ...parts] : parts).join(':');
  }

  clock(timeMs: number, languageTag = this.locale.tag): string {
    // A formatter kept between calls would keep the time zone it was made in.
    const time = new Date(timeMs).toLocaleTimeString(
      languageTag,
      this.locale.uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    );
    // Hermes on Android may count the hour after midnight as 24.
    return time.replace(/^24/, '00');
  }

  /** For a box that is read back, which "午後3:29" could not be. */
  editableClock(timeMs: number): string {
    return this.clock(timeMs, 'en');
  }

  /** A clock time in the next 24 hours: "15:29" or "00:25 tomorrow". */
  upcoming(timeMs: number, nowMs: number): string {
    const time = this.clock(timeMs);
    return calendarDaysBetween(nowMs, timeMs) > 0 ? this.t('measures.tomorrow', { time }) : time;
  }

  /** "28 Dec", with the year unless it is this one. */
  day(timeMs: number, nowMs: number): string {
    const date = new Date(timeMs);
    const year = date.getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(this.locale.tag, { day: 'numeric', month: 'short', year });
  }

  /** "Yesterday, 17:05" or "28 Dec, 05:40". */
  past(timeMs: number, nowMs: number): string {
    const time = this.clock(timeMs);
    const daysAgo = calendarDaysBetween(timeMs, nowMs);
    if (daysAgo === 0) return this.t('measures.today', { time });
    if (daysAgo === 1) return this.t('measures.yesterday', { time });
    return this.t('measures.dayAndTime', { day: this.day(timeMs, nowMs), time });
  }

  /** "−2", "3" or "Ground". */
  levelNumber(level: number): string {
    if (level === 0) return this.t('measures.ground');
    return (level < 0 ? '−' : '') + this.number(Math.abs(level));
  }

  /** "Level −2", "Ground level" or "Level unknown". */
  level(level: number | null): string {
    if (level === null) return this.t('measures.levelUnknown');
    if (level === 0) return this.t('measures.groundLevel');
    return this.t('measures.level', { level: this.levelNumber(level) });
  }

  /** "a, b and c". */
  list(items: string[]): string {
    const last = items.at(-1) ?? '';
    const others = items.slice(0, -1).join(', ');
    return others ? this.t('measures.listOf', { others, last }) : last;
  }

  /** Always with decimal points, which is the form maps apps accept. */
  coordinates({ lat, lon }: Place): string {
    return [lat, lon].map((degrees) => roundTo(degrees, 0.00001).toFixed(5)).join(', ');
  }
}
