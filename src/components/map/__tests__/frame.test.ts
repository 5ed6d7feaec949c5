import * as fc from 'fast-check';
import { frameAround, regionOf, roundLengthM } from '../frame';

it.each([
  [73, 'm', 50],
  [19, 'm', 10],
  [2400, 'm', 2000],
  [73, 'ft', 200 * 0.3048],
  [4000, 'ft', 2 * 1609.344],
])('rounds a scale of %d m in %s down to %d m', (longestM, units, lengthM) => {
  expect(roundLengthM(longestM, units)).toBeCloseTo(lengthM);
});

it('asks the native map only for a region that exists', () => {
  const far = fc.integer({ min: -9e6, max: 9e6 });
  const cars = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(cars, fc.record({ eastM: far, northM: far }), (car, walker) => {
      const region = regionOf(frameAround([], walker), car);

      expect(Math.abs(region.latitude) + region.latitudeDelta / 2).toBeLessThanOrEqual(90);
      expect(region.longitudeDelta).toBeLessThanOrEqual(180);
    }),
  );
});
