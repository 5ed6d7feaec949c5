import { toRadians } from '@/domain/geometry';
import type { Motion, Vector } from '@/domain/position/heading';
import { HPA_PER_LEVEL } from '@/domain/position/level';

type Grip = { headingDeg: number; pitchDeg?: number; turnDegPerS?: number; joltMps2?: number };

/** Roughly the Earth's field in southern England, in µT. */
const FIELD = { level: 20, down: 44 };
const STREET_HPA = 1013;

/** What the sensors read in a phone that faces a magnetic heading with its top edge raised. */
export function motionOf({
  headingDeg,
  pitchDeg = 30,
  turnDegPerS = 0,
  joltMps2 = 0,
}: Grip): Motion {
  const heading = toRadians(headingDeg);
  const cos = Math.cos(toRadians(pitchDeg));
  const sin = Math.sin(toRadians(pitchDeg));
  const pitched = ([x, y, z]: Vector): Vector => [x, cos * y + sin * z, cos * z - sin * y];
  return {
    accel: pitched([0, 0, 9.8 + joltMps2]),
    gyro: pitched([0, 0, -toRadians(turnDegPerS)]),
    mag: pitched([-FIELD.level * Math.sin(heading), FIELD.level * Math.cos(heading), -FIELD.down]),
  };
}

export function pressureOn(level: number): number {
  return STREET_HPA - level * HPA_PER_LEVEL;
}
