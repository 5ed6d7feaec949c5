import { vec3 } from 'gl-matrix';
import { roundTo } from '../numbers';
import { SECOND_MS } from '../time';
import type { Compass, Motion } from './heading';

/** Which way the phone faced at one moment, and how hard it was being jolted. */
export type Pose = { atMs: number; turnedDeg: number; jolt: number };

const DEFAULT_STRIDE_M = 0.75;
const STRIDE_PER_HEIGHT = 0.414;
const GRAVITY_MPS2 = 9.8;
/** Keeps a phone that is carried very smoothly from having no moment to put its steps in. */
const LEAST_JOLT_MPS2 = 0.05;
/** Carried more smoothly than this, a phone cannot tell walking from standing. */
const WALKING_JOLT_MPS2 = 0.5;
const SLOWEST_STEP_MS = SECOND_MS;
/** Android's pedometer may hold steps back for this long. */
const LONGEST_DELAY_MS = 10 * SECOND_MS;
const LARGEST_BATCH = 1000;

export function strideFor(heightCm: number | null): number {
  return heightCm === null ? DEFAULT_STRIDE_M : (STRIDE_PER_HEIGHT * heightCm) / 100;
}

export function approximateSteps(distanceM: number, strideM: number): number {
  return roundTo(distanceM / strideM, 10);
}

export function isPlausibleBatch(count: number): boolean {
  return Number.isInteger(count) && count > 0 && count <= LARGEST_BATCH;
}

export function poseOf({ atMs, turnedDeg }: Compass, { accel }: Motion): Pose {
  return { atMs, turnedDeg, jolt: Math.abs(vec3.length(accel) - GRAVITY_MPS2) };
}

type Batch = { count: number; atMs: number; previousAtMs: number; lastPlacedAtMs: number };

/**
 * A batch covers the time since the one before it. After a rest it reaches back only as far as
 * its steps could have taken, and not past the moment the walker was last seen standing somewhere.
 */
export function batchStartMs({ count, atMs, previousAtMs, lastPlacedAtMs }: Batch): number {
  const earliestMs = atMs - count * SLOWEST_STEP_MS - LONGEST_DELAY_MS;
  return previousAtMs >= earliestMs ? previousAtMs : Math.max(earliestMs, lastPlacedAtMs);
}

/**
 * The pose at each step of a batch. Steps go where the phone was jolted, so turning on the spot
 * while a batch is on its way does not bend the trail.
 */
export function spreadSteps(count: number, poses: Pose[]): Pose[] {
  const joltPerStep = (joltOf(poses) + LEAST_JOLT_MPS2 * poses.length) / count;
  const steps: Pose[] = [];
  let joltSoFar = 0;
  for (const pose of poses) {
    joltSoFar += pose.jolt + LEAST_JOLT_MPS2;
    while (steps.length < Math.round(joltSoFar / joltPerStep)) steps.push(pose);
  }
  return steps;
}

/** How many steps the pedometer still owes, going by how the last batch jolted the phone. */
export function stepsSince(last: { count: number; poses: Pose[] }, poses: Pose[]): number {
  const waitedMs = (poses.at(-1)?.atMs ?? 0) - (poses[0]?.atMs ?? 0);
  const couldFeelSteps = joltOf(last.poses) > WALKING_JOLT_MPS2 * last.poses.length;
  if (!couldFeelSteps || waitedMs > LONGEST_DELAY_MS) return 0;
  return Math.round(last.count * Math.min(1, joltOf(poses) / joltOf(last.poses)));
}

function joltOf(poses: Pose[]): number {
  return poses.reduce((sum, pose) => sum + pose.jolt, 0);
}
