import { ORIGIN, type Offset } from '../geometry';
import type { Spot } from '../spot';
import { toIso, type IsoTime } from '../time';
import { legEnd, startLeg, type Leg } from './leg';

/** Enough of a leg to carry on from after the app has been killed. */
export type Checkpoint = Offset & { lengthM: number; unwatchedMs: number; capturedAt: IsoTime };

export function checkpointAtCar(spot: Spot): Checkpoint {
  return { ...ORIGIN, lengthM: 0, unwatchedMs: 0, capturedAt: spot.createdAt };
}

export function checkpointOf(leg: Leg, nowMs: number): Checkpoint {
  const { lengthM, unwatchedMs } = leg;
  return { ...legEnd(leg), lengthM, unwatchedMs, capturedAt: toIso(nowMs) };
}

/** Nobody was watching between the checkpoint and now. */
export function resumeLeg(checkpoint: Checkpoint, nowMs: number): Leg {
  const { eastM, northM, lengthM, unwatchedMs, capturedAt } = checkpoint;
  const sinceMs = Math.abs(nowMs - Date.parse(capturedAt));
  return { ...startLeg({ eastM, northM }, nowMs), lengthM, unwatchedMs: unwatchedMs + sinceMs };
}
