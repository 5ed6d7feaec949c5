import { advance, type Offset } from '../geometry';
import { MINUTE_MS, SECOND_MS } from '../time';

export type Step = {
  atMs: number;
  lengthM: number;
  turnedDeg: number;
  /** The true heading at which `turnedDeg` is zero, as best known when the step was reported. */
  northDeg: number;
};

/** A stretch counted out in steps from a known start. */
export type Leg = {
  startedAtMs: number;
  /** Where the steps before the loose ones lead. */
  settled: Offset;
  /** The latest steps, which still turn as the estimate of north improves. */
  loose: Step[];
  lengthM: number;
  /** Time in which the walker could have moved without being followed. */
  unwatchedMs: number;
};

/** Longer, and the gyroscope's drift would be turned into steps that were already right. */
const LOOSE_FOR_MS = MINUTE_MS;
const ERROR_PER_METRE = 0.15;
const UNWATCHED_SPEED_MPS = 1.5;
export const LONGEST_UNWATCHED_MS = MINUTE_MS;

export function startLeg(from: Offset, startedAtMs: number): Leg {
  return { startedAtMs, settled: from, loose: [], lengthM: 0, unwatchedMs: 0 };
}

/** Where some loose steps lead, by the north that the latest of them came with. */
function walk({ settled, loose }: Leg, steps: Step[]): Offset {
  const northDeg = loose.at(-1)?.northDeg ?? 0;
  return steps.reduce((at, step) => advance(at, step.turnedDeg + northDeg, step.lengthM), settled);
}

export function withStep(leg: Leg, step: Step): Leg {
  // Steps are reported late, so some were taken before the leg began.
  if (step.atMs < leg.startedAtMs) return leg;
  const settling = leg.loose.filter(({ atMs }) => step.atMs - atMs > LOOSE_FOR_MS);
  return {
    ...leg,
    settled: walk(leg, settling),
    loose: [...leg.loose.slice(settling.length), step],
    lengthM: leg.lengthM + step.lengthM,
  };
}

export function withUnwatchedTime(leg: Leg, elapsedMs: number): Leg {
  return { ...leg, unwatchedMs: leg.unwatchedMs + elapsedMs };
}

export function legEnd(leg: Leg): Offset {
  return walk(leg, leg.loose);
}

export function legErrorM(leg: Leg): number {
  return ERROR_PER_METRE * leg.lengthM + (UNWATCHED_SPEED_MPS * leg.unwatchedMs) / SECOND_MS;
}

/** After this the leg no longer says where the walker is. */
export function isLost(leg: Leg): boolean {
  return leg.unwatchedMs > LONGEST_UNWATCHED_MS;
}
