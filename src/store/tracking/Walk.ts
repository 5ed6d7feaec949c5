import { lruMemoize } from '@reduxjs/toolkit';
import { metresBetween, type Offset } from '@/domain/geometry';
import { isPlaced, offsetOf } from '@/domain/place';
import { checkpointOf, resumeLeg } from '@/domain/position/checkpoint';
import { isGood, type Fix } from '@/domain/position/fix';
import {
  isLost,
  legEnd,
  legErrorM,
  startLeg,
  withStep,
  withUnwatchedTime,
  type Leg,
  type Step,
} from '@/domain/position/leg';
import { mayBeSameLevel } from '@/domain/position/level';
import { awaitsFix } from '@/domain/position/pin';
import type { Walker } from '@/domain/position/walker';
import type { Spot } from '@/domain/spot';
import { toIso } from '@/domain/time';
import { guide, type Guidance } from '@/domain/trail/guidance';
import { isPointDue, isTooFast, showsMovement, type TrailPoint } from '@/domain/trail/point';
import type { Route } from '@/domain/trail/Route';
import type { Clock } from '@/services/clock';
import type { StoreAccess } from '../thunk';
import type { Altimeter } from './Altimeter';
import type { Locator } from './Locator';
import type { Pacer } from './Pacer';
import { selectCanCountSteps } from './selectors';
import type { WalkStatus } from './slice';
import type { StoredWalk } from './storedWalk';
import { Surveyor } from './Surveyor';
import { TrailKeeper } from './TrailKeeper';

export type Instruments = { altimeter: Altimeter; clock: Clock; locator: Locator; pacer: Pacer };

/** Follows the walker from one spot, and decides when the trail gets a point. */
export class Walk {
  /** Measured from the car. */
  private leg: Leg;
  /** The fix that the leg starts from. Null if it starts on the trail itself. */
  private legFix: Fix | null = null;
  /** The level the driver says they are on, for as long as none is measured. */
  private statedLevel: number | null = null;
  private readonly keeper: TrailKeeper;
  private readonly surveyor: Surveyor;
  private readonly instruments: Instruments;
  private readonly store: StoreAccess;

  /** Most readings leave the walker where they were, so the last answer is kept. */
  private readonly wayFrom = lruMemoize(
    (route: Route, eastM: number, northM: number, level: number | null) =>
      route.wayFrom({ eastM, northM, level }),
  );

  constructor(stored: StoredWalk, instruments: Instruments, store: StoreAccess) {
    this.leg = resumeLeg(stored.checkpoint, instruments.clock.now());
    this.keeper = new TrailKeeper(stored, store.dispatch);
    this.surveyor = new Surveyor(instruments.altimeter, this.keeper);
    this.instruments = instruments;
    this.store = store;
  }

  get lastPlacedAtMs(): number {
    return this.leg.startedAtMs;
  }

  get canStartFromStairs(): boolean {
    return isLost(this.leg) && this.keeper.trail.exit !== null;
  }

  get status(): WalkStatus {
    if (isLost(this.leg)) return 'lost';
    if (this.keeper.isFailing) return 'notStoring';
    if (this.currentFix) return isTooFast(this.currentFix) ? 'tooFast' : 'satellites';
    return selectCanCountSteps(this.store.getState()) ? 'steps' : 'paused';
  }

  walker(spot: Spot): Walker | null {
    if (isLost(this.leg)) return null;
    const startDoubtM = this.legFix ? this.legFix.accuracyM + (spot.accuracyM ?? 0) : 0;
    const estimated = this.currentFix === null;
    const position = estimated ? legEnd(this.leg) : this.leg.settled;
    const doubtM = startDoubtM + (estimated ? legErrorM(this.leg) : 0);
    return { ...position, level: this.level, doubtM, estimated };
  }

  guidance(walker: Walker, spot: Spot): Guidance | null {
    const way = this.wayFrom(this.keeper.trail.route, walker.eastM, walker.northM, walker.level);
    const { goingStraight } = this.store.getState().tracking;
    return way && guide({ walker, way, carLevel: spot.level, goingStraight });
  }

  /** A fix that may move the pin does that first, so that it is measured from the right place. */
  async takeFix(fix: Fix, spot: Spot): Promise<void> {
    if (awaitsFix(spot, fix)) {
      const wholeLeg = this.instruments.pacer.unreportedSteps().reduce(withStep, this.leg);
      const isAnchored = await this.surveyor.anchorAt(fix, wholeLeg);
      const wasOvertaken = fix.atMs < Date.parse(this.keeper.lastPoint.t);
      if (!isAnchored || wasOvertaken) return;
    }
    const car = this.store.getState().parking.spot;
    if (!car || !isPlaced(car) || !isGood(fix, fix.atMs)) return;

    const position = offsetOf(fix, car);
    this.leg = startLeg(position, fix.atMs);
    this.legFix = fix;
    this.statedLevel = null;

    const shiftM = metresBetween(this.keeper.lastPoint, position);
    const isMoving = this.instruments.pacer.isWalking(fix.atMs) || showsMovement(fix, shiftM);
    if (isTooFast(fix)) this.keeper.openGap();
    else if (isMoving || this.hasChangedLevel) this.record(position, fix.atMs, 'gps');
  }

  takeStep(step: Step): void {
    this.leg = withStep(this.leg, step);
    this.recordSteps();
  }

  /** Also catches up on the steps taken while the last fix was going stale. */
  recordSteps(): void {
    const lastStep = this.leg.loose.at(-1);
    if (!lastStep || this.currentFix || isLost(this.leg)) return;
    this.record(legEnd(this.leg), lastStep.atMs, 'dead_reckoning');
  }

  takePressure(spot: Spot): Promise<void> {
    return this.surveyor.takePressure(spot, this.instruments.clock.now());
  }

  missTime(elapsedMs: number): void {
    this.leg = withUnwatchedTime(this.leg, elapsedMs);
    this.keeper.openGap();
  }

  openGap(): void {
    this.keeper.openGap();
  }

  async startFromStairs(): Promise<void> {
    // A start that the driver picked is too rough to place the car from.
    const isFinal = await this.surveyor.leavePinAsItIs();
    const { exit } = this.keeper.trail;
    if (!isFinal || !exit) return;
    this.leg = startLeg({ eastM: exit.eastM, northM: exit.northM }, this.instruments.clock.now());
    this.legFix = null;
    this.statedLevel = exit.level;
  }

  saveProgress(): void {
    const { altimeter, clock } = this.instruments;
    void this.keeper.saveProgress(checkpointOf(this.leg, clock.now()), altimeter.baseline);
  }

  /** The leg's fix, until it goes stale or a poor one follows it. Then steps take over. */
  private get currentFix(): Fix | null {
    const { clock, locator } = this.instruments;
    return this.legFix === locator.freshFix(clock.now()) ? this.legFix : null;
  }

  /** While the barometer warms up, a good fix alone shows that the walker is at the street. */
  private get level(): number | null {
    const carLevel = this.store.getState().parking.spot?.level ?? null;
    const isAtStreet = this.currentFix !== null && carLevel !== null;
    return this.instruments.altimeter.level ?? (isAtStreet ? 0 : this.statedLevel);
  }

  /** A lift moves the walker with no step and no shift, yet the way back needs both its ends. */
  private get hasChangedLevel(): boolean {
    return !mayBeSameLevel(this.level, this.keeper.lastPoint.level);
  }

  private record(position: Offset, atMs: number, source: TrailPoint['source']): void {
    if (this.store.getState().tracking.finding) return;
    if (!isPointDue(this.keeper.lastPoint, position, atMs) && !this.hasChangedLevel) return;
    const { pressureHpa } = this.instruments.altimeter;
    void this.keeper.append({
      ...position,
      t: toIso(atMs),
      source,
      level: this.level,
      pressureHpa,
    });
  }
}
