import { isGood, type Fix } from '@/domain/position/fix';
import { isLost, LONGEST_UNWATCHED_MS, type Leg } from '@/domain/position/leg';
import { withLevel } from '@/domain/position/level';
import { anchor, awaitsFix } from '@/domain/position/pin';
import { awaitsPressure, type Spot } from '@/domain/spot';
import type { Altimeter } from './Altimeter';
import type { TrailKeeper } from './TrailKeeper';

/** An older reading may be from before the last flight of stairs. */
const RECENT_READING_MS = 1500;

/** Fills in what could not be known about the car at Save: where it really is, and its level. */
export class Surveyor {
  /** Any later, hills and weather would be taken for levels. */
  private awaitsStreetPressureUntilMs = -Infinity;
  private readonly altimeter: Altimeter;
  private readonly keeper: TrailKeeper;

  constructor(altimeter: Altimeter, keeper: TrailKeeper) {
    this.altimeter = altimeter;
    this.keeper = keeper;
  }

  /** Resolves to false if the result could not be stored, so that the next fix tries again. */
  async anchorAt(fix: Fix, legFromCar: Leg): Promise<boolean> {
    const moved = (car: Spot): Spot => (awaitsFix(car, fix) ? anchor(car, legFromCar, fix) : car);
    if (!(await this.keeper.revise(moved))) return false;
    if (!isGood(fix, fix.atMs) || isLost(legFromCar)) return true;

    this.awaitsStreetPressureUntilMs = fix.atMs + LONGEST_UNWATCHED_MS;
    if (this.altimeter.readingAgeMs(fix.atMs) <= RECENT_READING_MS) {
      await this.workOutLevel(fix.atMs);
    }
    return true;
  }

  async takePressure(spot: Spot, nowMs: number): Promise<void> {
    const { pressureHpa, level } = this.altimeter;
    if (pressureHpa !== null && awaitsPressure(spot, nowMs)) {
      await this.keeper.revise((car) => ({ ...car, pressureHpa, level }));
    }
    await this.workOutLevel(nowMs);
  }

  leavePinAsItIs(): Promise<boolean> {
    return this.keeper.revise((car) => (car.awaitedFix ? { ...car, awaitedFix: null } : car));
  }

  private async workOutLevel(nowMs: number): Promise<void> {
    const groundHpa = this.altimeter.baseline?.groundHpa;
    if (nowMs > this.awaitsStreetPressureUntilMs || groundHpa === undefined) return;
    this.awaitsStreetPressureUntilMs = -Infinity;
    await this.keeper.revise((car) => withLevel(car, groundHpa), groundHpa);
  }
}
