import { clamp } from './numbers';

/** Metres east and north of an origin, which is usually the car. */
export type Offset = { eastM: number; northM: number };

export const ORIGIN: Offset = { eastM: 0, northM: 0 };

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The same direction, from 0° up to 360°. */
export function wrapDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The short way round from one direction to another, clockwise positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  return wrapDeg(toDeg - fromDeg + 180) - 180;
}

export function metresBetween(from: Offset, to: Offset): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Clockwise from north. */
export function bearingBetween(from: Offset, to: Offset): number {
  return wrapDeg(toDegrees(Math.atan2(to.eastM - from.eastM, to.northM - from.northM)));
}

export function advance(from: Offset, bearingDeg: number, distanceM: number): Offset {
  const radians = toRadians(bearingDeg);
  return {
    eastM: from.eastM + distanceM * Math.sin(radians),
    northM: from.northM + distanceM * Math.cos(radians),
  };
}

export function closestOnSegment(position: Offset, start: Offset, end: Offset): Offset {
  const eastM = end.eastM - start.eastM;
  const northM = end.northM - start.northM;
  const lengthSquared = eastM * eastM + northM * northM;
  if (lengthSquared === 0) return start;
  const along = (position.eastM - start.eastM) * eastM + (position.northM - start.northM) * northM;
  const share = clamp(along / lengthSquared, 0, 1);
  return { eastM: start.eastM + share * eastM, northM: start.northM + share * northM };
}
