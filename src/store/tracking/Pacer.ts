import { wrapDeg } from '@/domain/geometry';
import { followMotion, isReadable, type Compass, type Motion } from '@/domain/position/heading';
import type { Step } from '@/domain/position/leg';
import { batchStartMs, poseOf, spreadSteps, stepsSince, type Pose } from '@/domain/position/steps';
import type { Stop } from '@/services/watch';

/** Two minutes of motion, far more than a batch of steps covers. */
const POSES_KEPT = 2400;
const WALKING_FOR_MS = 5000;

type Batch = { count: number; strideM: number; lastPlacedAtMs: number };

/** Keeps the heading, and gives each step the pedometer counts a time and a direction. */
export class Pacer {
  private compass: Compass | null = null;
  private declinationDeg = 0;
  private poses: Pose[] = [];
  private lastBatch = { atMs: -Infinity, count: 0, strideM: 0, poses: [] as Pose[] };
  private readonly headingListeners = new Set<(headingDeg: number) => void>();

  /** Clockwise from true north. */
  get headingDeg(): number | null {
    if (!this.compass) return null;
    return wrapDeg(this.compass.turnedDeg + this.compass.northDeg + this.declinationDeg);
  }

  watchHeading(listener: (headingDeg: number) => void): Stop {
    this.headingListeners.add(listener);
    if (this.headingDeg !== null) listener(this.headingDeg);
    return () => this.headingListeners.delete(listener);
  }

  isWalking(nowMs: number): boolean {
    return Math.abs(nowMs - this.lastBatch.atMs) <= WALKING_FOR_MS;
  }

  takeDeclination(declinationDeg: number): void {
    if (Number.isFinite(declinationDeg)) this.declinationDeg = declinationDeg;
  }

  takeMotion(motion: Motion, nowMs: number): void {
    if (!isReadable(motion)) return;
    this.compass = followMotion(this.compass, motion, nowMs);
    this.poses.push(poseOf(this.compass, motion));
    if (this.poses.length > 2 * POSES_KEPT) this.poses = this.poses.slice(-POSES_KEPT);
    for (const listener of this.headingListeners) listener(this.headingDeg!);
  }

  takeSteps({ count, strideM, lastPlacedAtMs }: Batch, nowMs: number): Step[] {
    const previousAtMs = this.lastBatch.atMs;
    const startMs = batchStartMs({ count, atMs: nowMs, previousAtMs, lastPlacedAtMs });
    const poses = this.poses.filter((pose) => pose.atMs >= startMs);
    this.poses = [];
    this.lastBatch = { atMs: nowMs, count, strideM, poses };
    const now: Pose = { atMs: nowMs, turnedDeg: this.compass?.turnedDeg ?? 0, jolt: 0 };
    return this.stepsOver(poses.length > 0 ? poses : [now], count);
  }

  /** An estimate of the steps that have been taken but not yet reported. */
  unreportedSteps(): Step[] {
    return this.stepsOver(this.poses, stepsSince(this.lastBatch, this.poses));
  }

  /** Without a heading, steps lead nowhere and none are returned. */
  private stepsOver(poses: Pose[], count: number): Step[] {
    if (!this.compass) return [];
    const northDeg = this.compass.northDeg + this.declinationDeg;
    const lengthM = this.lastBatch.strideM;
    return spreadSteps(count, poses).map(({ atMs, turnedDeg }) => ({
      atMs,
      turnedDeg,
      northDeg,
      lengthM,
    }));
  }
}
