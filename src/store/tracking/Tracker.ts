import { isPlaced, placeAt } from '@/domain/place';
import { isGood, type Fix } from '@/domain/position/fix';
import type { Motion } from '@/domain/position/heading';
import { pinAtWalker } from '@/domain/position/pin';
import { isPlausibleBatch, strideFor } from '@/domain/position/steps';
import type { Spot, Whereabouts } from '@/domain/spot';
import { directionOf } from '@/domain/trail/direction';
import type { Clock } from '@/services/clock';
import type { Stop } from '@/services/watch';
import type { StoreAccess } from '../thunk';
import { Altimeter } from './Altimeter';
import { Locator } from './Locator';
import { Pacer } from './Pacer';
import { selectCanCountSteps } from './selectors';
import { sighted, type Sighting } from './slice';
import type { StoredWalk } from './storedWalk';
import { Walk } from './Walk';

/**
 * Hands each sensor reading to the instruments that need it, and tells the store what they add up
 * to. Motion arrives twenty times a second, so it stops here and reaches neither Redux nor React.
 */
export class Tracker {
  private readonly altimeter = new Altimeter();
  private readonly locator = new Locator();
  private readonly pacer = new Pacer();
  private readonly clock: Clock;
  private readonly store: StoreAccess;
  private walk: Walk | null = null;
  private accountedUntilMs: number;

  constructor(clock: Clock, store: StoreAccess) {
    this.clock = clock;
    this.store = store;
    this.accountedUntilMs = clock.now();
  }

  whereabouts(): Whereabouts {
    const { pressureHpa, level } = this.altimeter;
    const { spot } = this.store.getState().parking;
    const located = this.locator.pin(this.clock.now());
    const walker = spot && this.walk?.walker(spot);
    const pin =
      !isPlaced(located) && walker && isPlaced(spot) ? pinAtWalker(walker, spot) : located;
    return { ...pin, level, pressureHpa };
  }

  watchHeading(listener: (headingDeg: number) => void): Stop {
    return this.pacer.watchHeading(listener);
  }

  /** Switches to the walk from another spot, or to none. */
  follow(stored: StoredWalk | null): void {
    const { altimeter, clock, locator, pacer } = this;
    this.walk = stored && new Walk(stored, { altimeter, clock, locator, pacer }, this.store);
    if (stored?.baseline) altimeter.restore(stored.baseline, clock.now());
    const fix = locator.freshFix(clock.now());
    if (fix) this.tellWalk((walk, spot) => walk.takeFix(fix, spot));
    this.publish();
  }

  takeFix(fix: Fix): void {
    const nowMs = this.clock.now();
    if (!this.locator.accepts(fix, nowMs)) return;
    this.accountForTime();
    this.locator.takeFix(fix, nowMs);
    if (isGood(fix, nowMs)) this.altimeter.markStreet(nowMs);
    this.tellWalk((walk, spot) => walk.takeFix(fix, spot));
  }

  takePressure(hpa: number): void {
    this.altimeter.takePressure(hpa, this.clock.now());
    this.tellWalk((walk, spot) => walk.takePressure(spot));
  }

  takeMotion(motion: Motion): void {
    this.pacer.takeMotion(motion, this.clock.now());
  }

  takeDeclination(declinationDeg: number): void {
    this.pacer.takeDeclination(declinationDeg);
  }

  takeSteps(count: number): void {
    if (!isPlausibleBatch(count)) return;
    const strideM = strideFor(this.store.getState().settings.heightCm);
    const lastPlacedAtMs = this.walk?.lastPlacedAtMs ?? this.locator.lastGoodFixAtMs;
    for (const step of this.pacer.takeSteps({ count, strideM, lastPlacedAtMs }, this.clock.now())) {
      this.locator.takeStep(step);
      this.walk?.takeStep(step);
    }
    if (this.walk?.status === 'steps') this.walk.saveProgress();
    this.publish();
  }

  /** Notices what no sensor reports: that the fixes have stopped. */
  tick(): void {
    this.accountForTime();
    this.walk?.recordSteps();
    this.publish();
  }

  saveProgress(): void {
    this.walk?.saveProgress();
  }

  openGap(): void {
    this.walk?.openGap();
  }

  startFromStairs(): void {
    this.tellWalk((walk) => walk.startFromStairs());
  }

  pause(): void {
    this.accountForTime();
    this.altimeter.pause();
    this.saveProgress();
  }

  resume(): void {
    const awayMs = this.takeElapsedMs();
    this.locator.resume(awayMs, this.clock.now());
    this.altimeter.resume(awayMs);
    this.walk?.missTime(awayMs);
    this.publish();
  }

  publish(): void {
    const nowMs = this.clock.now();
    const { spot } = this.store.getState().parking;
    const walker = spot && this.walk && this.walk.walker(spot);
    const guidance = spot && walker && this.walk && this.walk.guidance(walker, spot);
    const signal = this.locator.signal(nowMs);
    const sighting: Sighting = {
      signal,
      accuracyM: this.locator.pin(nowMs).accuracyM,
      place: spot && walker && isPlaced(spot) ? placeAt(walker, spot) : this.locator.place,
      level: this.altimeter.level,
      status: this.walk?.status ?? 'lost',
      walker,
      guidance,
      direction: guidance && directionOf(guidance.bearingDeg, this.pacer.headingDeg),
      offersStairs: signal !== 'searching' && (this.walk?.canStartFromStairs ?? false),
    };
    this.store.dispatch(sighted({ sighting, atMs: nowMs }));
  }

  /** Publishes once the walk, if there is one, has dealt with the news. */
  private tellWalk(news: (walk: Walk, spot: Spot) => Promise<void>): void {
    const { spot } = this.store.getState().parking;
    if (this.walk && spot) void news(this.walk, spot).then(() => this.publish());
    else this.publish();
  }

  private accountForTime(): void {
    const elapsedMs = this.takeElapsedMs();
    const isWatched =
      this.locator.hasGoodFix(this.clock.now()) || selectCanCountSteps(this.store.getState());
    if (!isWatched) this.walk?.missTime(elapsedMs);
  }

  private takeElapsedMs(): number {
    const elapsedMs = Math.abs(this.clock.now() - this.accountedUntilMs);
    this.accountedUntilMs = this.clock.now();
    return elapsedMs;
  }
}
