import * as fc from 'fast-check';
import { NORTH } from '../../../../dev/scenarios/Driver';
import { openHeadless, settle } from '../../../../dev/scenarios/headless';
import { aFix } from '../../../../test/builders';
import { createTestPhone } from '../../../../test/fakes';
import { at, metresOf, outcomeOf, outcomeWhen } from '../../../../test/scenario';

const number = fc.oneof(
  fc.double(),
  fc.integer({ min: -100, max: 100 }),
  fc.constantFrom(0, NaN, Infinity, 1000),
);
const vector = fc.tuple(number, number, number);
const anyReading = fc.oneof(
  fc.record({
    type: fc.constant('fix'),
    lat: number,
    lon: number,
    accuracyM: number,
    speedMps: number,
  }),
  fc.record({ type: fc.constant('motion'), accel: vector, gyro: vector, mag: vector }),
  fc.record({ type: fc.constant('pressure'), hpa: number }),
  fc.record({ type: fc.constant('steps'), count: number }),
  fc.record({ type: fc.constant('declination'), deg: number }),
);

function numbersIn(value) {
  return typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(numbersIn)
    : typeof value === 'number'
      ? [value]
      : [];
}

it('reports only real numbers, whatever the sensors say', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyReading, { maxLength: 40, size: 'max' }), async (readings) => {
      const timed = readings.map((reading, index) => ({ t: index / 4, ...reading }));

      const report = await outcomeOf(at(0, 'save'), ...timed, at(11, 'find'));

      expect(numbersIn(report).filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
  );
});

it.each([
  { type: 'motion', accel: [0, 0, 0], gyro: [0, 0, 0], mag: [0, 0, 0] },
  { type: 'motion', accel: [0, 0, 9.8], gyro: [0, 0, NaN], mag: [0, 20, -40] },
  { type: 'motion', accel: [0, 0, 9.8], gyro: [0, 0, 0], mag: [1e6, 0, 0] },
  { type: 'steps', count: -20 },
  { type: 'steps', count: 48_211 },
  { type: 'fix', lat: 0, lon: 0, accuracyM: 0, speedMps: null },
  { type: 'fix', lat: 91, lon: 0, accuracyM: 5, speedMps: null },
])('walks on as if %j had never come', async (reading) => {
  const { walker } = await outcomeWhen((driver) => {
    driver.stands(1).does({ type: 'save' }).losesSignal().walks(NORTH, 15);
    return driver.does(reading).walks(NORTH, 15).stands(3);
  });

  expect(metresOf(walker)).toEqual([0, 30]);
});

it.each([
  ['out of order', 1000],
  ['from the cache', 60_000],
])('ignores a fix that comes %s', async (_, ageMs) => {
  const stage = await openHeadless(await createTestPhone());
  const { clock, location } = stage.phone;
  location.fixes.emit(aFix({ atMs: clock.now() }));

  location.fixes.emit(aFix({ eastM: 500, atMs: clock.now() - ageMs }));
  await settle();

  expect(metresOf(stage.runtime.store.getState().tracking.place)).toEqual([0, 0]);
});

it.each([
  ['the date line', { lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 }, 270],
  ['a car park in the Arctic', { lat: 82.5, lon: 0 }, { lat: 82.5, lon: -0.00765 }, 90],
])('guides across %s', async (_, car, walker, bearingDeg) => {
  const fix = (t, place) => at(t, 'fix', { ...place, accuracyM: 5, speedMps: null });

  const { guidance } = await outcomeOf(fix(0, car), at(0, 'save'), fix(80, walker), at(80, 'find'));

  expect(guidance).toMatchObject({
    distanceM: expect.closeTo(111.5, 0),
    bearingDeg: expect.closeTo(bearingDeg, 1),
  });
});
