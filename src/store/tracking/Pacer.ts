import { wrapDeg } from '@/domain/geometry';
import { followMotion, isReadable, type Compass, type Motion } from '@/domain/position/heading';
import type { Step } from '@/domain/position/leg';
import { batchStartMs, poseOf, spreadSteps, type Pose } from '@/domain/position/steps';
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
  private lastBatchAtMs = -Infinity;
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
    return Math.abs(nowMs - this.lastBatchAtMs) <= WALKING_FOR_MS;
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

  /** Without a heading, steps lead nowhere and none are returned. */
  takeSteps({ count, strideM, lastPlacedAtMs }: Batch, nowMs: number): Step[] {
    const previousAtMs = this.lastBatchAtMs;
    const startMs = batchStartMs({ count, atMs: nowMs, previousAtMs, lastPlacedAtMs });
    const covered = this.poses.filter((pose) => pose.atMs >= startMs);
    this.poses = [];
    this.lastBatchAtMs = nowMs;
    if (!this.compass) return [];

    const now: Pose = { atMs: nowMs, turnedDeg: this.compass.turnedDeg, jolt: 1 };
    const northDeg = this.compass.northDeg + this.declinationDeg;
    const poses = spreadSteps(count, covered.length > 0 ? covered : [now]);
    return poses.map(({ atMs, turnedDeg }) => ({ atMs, turnedDeg, northDeg, lengthM: strideM }));
  }
}
