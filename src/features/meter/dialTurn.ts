import { turnDeg } from '@/domain/geometry';
import { LONGEST_MIN } from '@/domain/meter/timer';
import { clamp, roundTo } from '@/domain/numbers';

export const STEP_MIN = 5;
export const TURN_MIN = 240;

/** A finger on the dial. Angles are clockwise from twelve o'clock. */
export type Grip = { fingerDeg: number; exactMin: number };

const ON_KNOB_DEG = 20;

export function angleOf(minutes: number): number {
  return (360 * minutes) / TURN_MIN;
}

function minutesOf(angleDeg: number): number {
  return (TURN_MIN * angleDeg) / 360;
}

export function snap(exactMin: number): number {
  return clamp(roundTo(exactMin, STEP_MIN), STEP_MIN, LONGEST_MIN);
}

/** A touch on the knob takes hold of it. A touch elsewhere moves it there, on the same turn. */
export function grip(minutes: number, fingerDeg: number): Grip {
  const isOnKnob = Math.abs(turnDeg(angleOf(minutes), fingerDeg)) <= ON_KNOB_DEG;
  const wholeTurns = Math.max(0, Math.ceil(minutes / TURN_MIN) - 1);
  return { fingerDeg, exactMin: isOnKnob ? minutes : wholeTurns * TURN_MIN + minutesOf(fingerDeg) };
}

/** Follows how far the finger moved, not where it is, so nothing jumps at twelve o'clock. */
export function drag(held: Grip, fingerDeg: number): Grip {
  const exactMin = held.exactMin + minutesOf(turnDeg(held.fingerDeg, fingerDeg));
  return { fingerDeg, exactMin: clamp(exactMin, 0, LONGEST_MIN) };
}
