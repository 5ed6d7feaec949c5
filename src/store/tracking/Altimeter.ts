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
  pressureHpa: number | null = null;
  private firstReadingAtMs: number | null = null;

  get level(): number | null {
    return this.baseline?.level ?? null;
  }

  takePressure(hpa: number, nowMs: number, hasGoodFix: boolean): void {
    this.firstReadingAtMs ??= nowMs;
    const isWarm = Math.abs(nowMs - this.firstReadingAtMs) >= BAROMETER_WARM_UP_MS;
    if (!isWarm || !isPlausiblePressure(hpa)) return;

    this.pressureHpa = hpa;
    if (this.baseline) this.baseline = followPressure(this.baseline, hpa, nowMs);
    else if (hasGoodFix) this.markStreet(nowMs);
  }

  /** A good fix means open sky, so this is street level whatever hills came before. */
  markStreet(nowMs: number): void {
    this.baseline = this.pressureHpa === null ? null : baselineAtStreet(this.pressureHpa, nowMs);
  }

  pause(): void {
    this.pressureHpa = null;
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
