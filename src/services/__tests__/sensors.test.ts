import { Accelerometer, Barometer, Gyroscope, Magnetometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { phoneSensors } from '../sensors';

jest.mock('expo-sensors', () => {
  const { createEmitter } = jest.requireActual('../../../dev/standIns/emitter');
  function sensor() {
    const emitter = createEmitter();
    const addListener = (listener) => ({ remove: emitter.watch(listener) });
    return { ...emitter, addListener, watchStepCount: addListener, setUpdateInterval: jest.fn() };
  }
  const names = ['Accelerometer', 'Barometer', 'Gyroscope', 'Magnetometer', 'Pedometer'];
  return Object.fromEntries(names.map((name) => [name, sensor()]));
});

const FACE_UP = { x: 0, y: 0, z: Platform.select({ ios: -1, android: 1 }) };
const UPRIGHT = { x: 0, y: Platform.select({ ios: -1, android: 1 }), z: 0 };
const FIELD = { x: 1, y: 20, z: -44 };

function heard(watch, readings) {
  const values = [];
  const stop = watch((value) => values.push(value));
  for (const [sensor, reading] of readings) sensor.emit(reading);
  stop();
  return values;
}

it.each([
  ['z', FACE_UP, 2],
  ['y', UPRIGHT, 1],
])('gives +9.8 on %s when that axis points up', (_, raw, axis) => {
  const [motion] = heard(phoneSensors.watchMotion, [
    [Magnetometer, FIELD],
    [Accelerometer, raw],
  ]);

  expect(motion.accel[axis]).toBeCloseTo(9.8, 1);
});

it('joins the latest of each sensor into one sample', () => {
  const samples = heard(phoneSensors.watchMotion, [
    [Accelerometer, FACE_UP],
    [Magnetometer, FIELD],
    [Gyroscope, { x: 0, y: 0, z: 0.5 }],
    [Accelerometer, FACE_UP],
  ]);

  expect(samples).toMatchObject([{ gyro: [0, 0, 0.5], mag: [1, 20, -44] }]);
});

it('does not pretend that a missing gyroscope is a still one', () => {
  const [motion] = heard(phoneSensors.watchMotion, [
    [Magnetometer, FIELD],
    [Accelerometer, FACE_UP],
  ]);

  expect(motion.gyro).toBeNull();
});

it('asks for motion at 20 Hz', () => {
  heard(phoneSensors.watchMotion, []);

  for (const sensor of [Accelerometer, Gyroscope, Magnetometer]) {
    expect(sensor.setUpdateInterval).toHaveBeenLastCalledWith(50);
  }
});

it('lets go of every sensor when stopped', () => {
  heard(phoneSensors.watchMotion, []);

  expect([Accelerometer, Gyroscope, Magnetometer].filter((sensor) => sensor.isWatched())).toEqual(
    [],
  );
});

it("turns the platform's running total into new steps", () => {
  const totals = Platform.select({ ios: [4, 9, 9], android: [1, 5, 10, 10] });

  const counts = heard(
    phoneSensors.watchSteps,
    totals.map((steps) => [Pedometer, { steps }]),
  );

  expect(counts).toEqual([4, 5]);
});

it('reads pressure rather than the altitude that only iOS gives', () => {
  expect(
    heard(phoneSensors.watchPressure, [[Barometer, { pressure: 1013.2, relativeAltitude: 3 }]]),
  ).toEqual([1013.2]);
});
