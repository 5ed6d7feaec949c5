import { ORIGIN } from '@/domain/geometry';
import { NOWHERE, placeAt, type MaybePlace } from '@/domain/place';
import { FRESH_FOR_MS, isFresh, isGood, isPlausible, type Fix } from '@/domain/position/fix';
import { legEnd, LONGEST_UNWATCHED_MS, startLeg, withStep, type Step } from '@/domain/position/leg';
import { pinAtSave, type Track } from '@/domain/position/pin';
import type { Pin } from '@/domain/spot';
import type { Signal } from './slice';

/** Knows where on Earth the phone is, parked or not, so that Save never has to wait. */
export class Locator {
  private latestFix: Fix | null = null;
  private track: Track | null = null;
  private awaySinceGoodFixMs = 0;
  private resumedAtMs = -Infinity;

  get lastGoodFixAtMs(): number {
    return this.track?.fix.atMs ?? -Infinity;
  }

  get place(): MaybePlace {
    return this.track ? placeAt(legEnd(this.track.leg), this.track.fix) : NOWHERE;
  }

  pin(nowMs: number): Pin {
    return pinAtSave(this.track, this.freshFix(nowMs), nowMs);
  }

  freshFix(nowMs: number): Fix | null {
    return this.latestFix && isFresh(this.latestFix, nowMs) ? this.latestFix : null;
  }

  signal(nowMs: number): Signal {
    const fix = this.freshFix(nowMs);
    if (fix && isGood(fix, nowMs)) return 'good';
    if (Math.abs(nowMs - this.resumedAtMs) < FRESH_FOR_MS) return 'searching';
    return fix ? 'weak' : 'none';
  }

  /** True through a poor fix or two, for as long as the last good one is fresh. */
  hasGoodFix(nowMs: number): boolean {
    return this.track !== null && isGood(this.track.fix, nowMs);
  }

  /** Refuses a fix that is impossible, cached or out of order. */
  accepts(fix: Fix, nowMs: number): boolean {
    const isInOrder = fix.atMs >= (this.freshFix(nowMs)?.atMs ?? -Infinity);
    return isPlausible(fix) && isFresh(fix, nowMs) && isInOrder;
  }

  takeFix(fix: Fix, nowMs: number): void {
    this.latestFix = fix;
    if (!isGood(fix, nowMs)) return;
    this.track = { fix, leg: startLeg(ORIGIN, fix.atMs) };
    this.awaySinceGoodFixMs = 0;
  }

  takeStep(step: Step): void {
    this.track &&= { ...this.track, leg: withStep(this.track.leg, step) };
  }

  /** A car covers a kilometre in a minute, so an older position says nothing about this one. */
  resume(awayMs: number, nowMs: number): void {
    this.resumedAtMs = nowMs;
    this.awaySinceGoodFixMs += awayMs;
    if (this.awaySinceGoodFixMs > LONGEST_UNWATCHED_MS) this.track = null;
  }
}
