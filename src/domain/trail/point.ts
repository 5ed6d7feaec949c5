import { metresBetween, ORIGIN, type Offset } from '../geometry';
import { isPlaced, NOWHERE, placeAt, type MaybePlace } from '../place';
import type { Fix } from '../position/fix';
import { withLevel } from '../position/level';
import type { Spot } from '../spot';
import type { IsoTime } from '../time';

export type TrailPoint = Offset &
  MaybePlace & {
    t: IsoTime;
    source: 'gps' | 'dead_reckoning';
    level: number | null;
    /** Lets a level that is unknown for now be worked out on reaching the street. */
    pressureHpa: number | null;
    gapBefore: boolean;
  };

const POINT_EVERY_M = 3;
const POINT_EVERY_MS = 2000;
const MOVING_FROM_MPS = 0.5;
const ON_FOOT_UP_TO_MPS = 7;

/** The car is the trail's first point. */
export function pointAtCar(spot: Spot): TrailPoint {
  const { lat, lon, level, pressureHpa } = spot;
  const source = spot.source === 'gps' ? 'gps' : 'dead_reckoning';
  return { ...ORIGIN, lat, lon, t: spot.createdAt, source, level, pressureHpa, gapBefore: false };
}

export function placeBeside(spot: Spot, offset: Offset): MaybePlace {
  return isPlaced(spot) ? placeAt(offset, spot) : NOWHERE;
}

/** The trail as it lies once more is known about the car's place or level. */
export function placeTrail(
  points: TrailPoint[],
  spot: Spot,
  groundHpa: number | null,
): TrailPoint[] {
  let level = spot.level;
  return points.map((point) => {
    // A good fix is at the street. Any other point without a reading stays on the level before.
    if (point.pressureHpa !== null) level = withLevel(point, groundHpa).level;
    else if (point.source === 'gps' && spot.level !== null) level = 0;
    return { ...point, ...placeBeside(spot, point), level };
  });
}

export function isTooFast(fix: Fix): boolean {
  return (fix.speedMps ?? 0) > ON_FOOT_UP_TO_MPS;
}

/** Fixes wander about a phone that lies still, so a small shift alone proves nothing. */
export function showsMovement(fix: Fix, shiftM: number): boolean {
  return (fix.speedMps ?? 0) >= MOVING_FROM_MPS || shiftM > Math.max(POINT_EVERY_M, fix.accuracyM);
}

/** Whether someone who is moving has gone far enough, or long enough, for another point. */
export function isPointDue(last: TrailPoint, position: Offset, atMs: number): boolean {
  const shiftM = metresBetween(last, position);
  return shiftM >= POINT_EVERY_M || (shiftM > 0 && atMs - Date.parse(last.t) >= POINT_EVERY_MS);
}
