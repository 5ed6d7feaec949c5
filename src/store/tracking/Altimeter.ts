import { FRESH_FOR_MS } from '@/domain/position/fix';
import {
  BAROMETER_WARM_UP_MS,
  BASELINE_KEEPS_MS,
  baselineAtStreet,
  followPressure,
  isPlausiblePressure,
  type Baseline,
} from '@/domain/position/level';

/** Follows the walker's level from the barometer. */
export class Altimeter {
  baseline: Baseline | null = null;
  /** The latest reading, once the barometer has warmed up. */
  private reading: { hpa: number; atMs: number } | null = null;
  private firstReadingAtMs: number | null = null;
  /** The latest good fix, and how far from it in time the baseline's reading was. */
  private street = { atMs: -Infinity, apartMs: 0 };

  get level(): number | null {
    return this.baseline?.level ?? null;
  }

  get pressureHpa(): number | null {
    return this.reading?.hpa ?? null;
  }

  readingAgeMs(nowMs: number): number {
    return this.reading ? Math.abs(nowMs - this.reading.atMs) : Infinity;
  }

  takePressure(hpa: number, nowMs: number): void {
    this.firstReadingAtMs ??= nowMs;
    const isWarm = Math.abs(nowMs - this.firstReadingAtMs) >= BAROMETER_WARM_UP_MS;
    if (!isWarm || !isPlausiblePressure(hpa)) return;

    this.reading = { hpa, atMs: nowMs };
    const isNearestToFix = this.readingAgeMs(this.street.atMs) < this.street.apartMs;
    if (isNearestToFix) this.markStreet(this.street.atMs);
    else this.baseline &&= followPressure(this.baseline, hpa, nowMs);
  }

  /** A good fix means open sky, so the reading nearest to it is street level, hills or not. */
  markStreet(atMs: number): void {
    this.street = { atMs, apartMs: Math.min(this.readingAgeMs(atMs), FRESH_FOR_MS) };
    this.baseline = this.reading && baselineAtStreet(this.reading.hpa, atMs);
  }

  pause(): void {
    this.reading = null;
    this.firstReadingAtMs = null;
  }

  /** The weather goes on changing while nobody measures it. */
  resume(awayMs: number): void {
    if (awayMs > BASELINE_KEEPS_MS) this.baseline = null;
  }

  restore(stored: Baseline, nowMs: number): void {
    if (Math.abs(nowMs - stored.atMs) <= BASELINE_KEEPS_MS) this.baseline ??= stored;
  }
}
