import { vec2, vec3 } from 'gl-matrix';
import { toDegrees, toRadians, turnDeg } from '../geometry';
import { SECOND_MS } from '../time';

/** Along the phone's own axes: x to the right, y to the top, z out of the screen. */
export type Vector = [x: number, y: number, z: number];

export type Motion = {
  /** In m/s². Lying face up, z is +9.8. */
  accel: Vector;
  /** In rad/s, anticlockwise. Null on a phone without a gyroscope. */
  gyro: Vector | null;
  /** In µT. */
  mag: Vector;
};

/**
 * A gyroscope follows turns well but has no idea of north. A compass knows north, but every steel
 * beam pulls at it. So the two are kept apart, and the heading is `turnedDeg` plus `northDeg`.
 */
export type Compass = {
  atMs: number;
  gravity: vec3;
  /** Clockwise from an arbitrary zero. */
  turnedDeg: number;
  /** The magnetic heading of that zero. */
  northDeg: number;
  /** Recent readings of `northDeg` added up as arrows, each as long as the field was strong. */
  northSum: vec2;
};

const GRAVITY_MEMORY_S = 1;
const NORTH_MEMORY_S = 60;
const BARE_COMPASS_MEMORY_S = 0.3;
const LONGEST_SILENCE_S = 1;
const RIGHT_EDGE: Vector = [1, 0, 0];

/** No sensor reads beyond these, and a reading of all zeros means that it has not started. */
const SENSOR_RANGE = { accel: 320, gyro: 70, mag: 10_000 };
/** A field stronger than the Earth's comes from a magnet, such as a car's phone mount. */
const MAGNET = { fromMicroTesla: 100, weight: 0.1 };

export function isReadable({ accel, gyro, mag }: Motion): boolean {
  const isInRange =
    vec3.length(accel) <= SENSOR_RANGE.accel &&
    vec3.length(gyro ?? [0, 0, 0]) <= SENSOR_RANGE.gyro &&
    vec3.length(mag) <= SENSOR_RANGE.mag;
  return isInRange && vec3.length(accel) > 0 && vec3.length(mag) > 0;
}

export function followMotion(compass: Compass | null, motion: Motion, atMs: number): Compass {
  if (!compass) return startCompass(motion, atMs, 0);
  const elapsedS = (atMs - compass.atMs) / SECOND_MS;
  const mayHaveMissedTurns = elapsedS < 0 || elapsedS > LONGEST_SILENCE_S;
  if (mayHaveMissedTurns) return startCompass(motion, atMs, compass.northDeg);

  const gravity = followGravity(compass.gravity, motion, elapsedS);
  const up = vec3.normalize([0, 0, 0], gravity);
  const needle = readNeedle(motion.mag, up);

  if (!motion.gyro) {
    const pull = 1 - fade(elapsedS, BARE_COMPASS_MEMORY_S);
    const errorDeg = turnDeg(compass.turnedDeg + compass.northDeg, needle.headingDeg);
    return { ...compass, atMs, gravity, turnedDeg: compass.turnedDeg + pull * errorDeg };
  }

  const turnedDeg = compass.turnedDeg - toDegrees(vec3.dot(motion.gyro, up)) * elapsedS;
  const reading = toRadians(needle.headingDeg - turnedDeg);
  const arrow = vec2.scale([0, 0], [Math.sin(reading), Math.cos(reading)], needle.weight);
  const northSum = vec2.scaleAndAdd(
    [0, 0],
    arrow,
    compass.northSum,
    fade(elapsedS, NORTH_MEMORY_S),
  );
  const northDeg = toDegrees(Math.atan2(northSum[0], northSum[1]));
  return { atMs, gravity, turnedDeg, northSum, northDeg };
}

/** Keeps `northDeg` as it was, since steps already taken are measured from the same zero. */
function startCompass(motion: Motion, atMs: number, northDeg: number): Compass {
  const { headingDeg } = readNeedle(motion.mag, vec3.normalize([0, 0, 0], motion.accel));
  const turnedDeg = headingDeg - northDeg;
  return { atMs, gravity: motion.accel, turnedDeg, northDeg, northSum: [0, 0] };
}

/** The gyroscope carries gravity through a tilt at once; the accelerometer corrects it slowly. */
function followGravity(gravity: vec3, { accel, gyro }: Motion, elapsedS: number): vec3 {
  const swing = vec3.cross([0, 0, 0], gravity, gyro ?? [0, 0, 0]);
  const carried = vec3.scaleAndAdd([0, 0, 0], gravity, swing, elapsedS);
  return vec3.lerp([0, 0, 0], accel, carried, fade(elapsedS, GRAVITY_MEMORY_S));
}

/** "Ahead" is level and square to the right edge, which holds from lying flat to upright. */
function readNeedle(mag: Vector, up: vec3): { headingDeg: number; weight: number } {
  const ahead = vec3.cross([0, 0, 0], up, RIGHT_EDGE);
  const left = vec3.cross([0, 0, 0], up, ahead);
  const fieldLeft = vec3.dot(mag, left);
  const fieldAhead = vec3.dot(mag, ahead);
  const isMagnet = vec3.length(mag) > MAGNET.fromMicroTesla;
  return {
    headingDeg: toDegrees(Math.atan2(fieldLeft, fieldAhead)),
    weight: isMagnet ? MAGNET.weight : Math.hypot(fieldLeft, fieldAhead),
  };
}

/** The share of a running mean that is still remembered after some time. */
function fade(elapsedS: number, memoryS: number): number {
  return Math.exp(-elapsedS / memoryS);
}
