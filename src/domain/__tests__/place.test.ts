import * as fc from 'fast-check';
import { metresBetween, ORIGIN } from '../geometry';
import { offsetOf, placeAt } from '../place';

const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

it('gives an offset back from its place, anywhere on Earth', () => {
  const origins = fc.record({ lat: within(90), lon: within(180) });
  const offsets = fc.record({ eastM: within(20_000), northM: within(20_000) });
  fc.assert(
    fc.property(origins, offsets, (origin, offset) => {
      expect(metresBetween(offsetOf(placeAt(offset, origin), origin), offset)).toBeLessThan(0.001);
    }),
  );
});

it('takes the short way across the date line', () => {
  const offset = offsetOf({ lat: 0, lon: -179.9995 }, { lat: 0, lon: 179.9995 });

  expect(offset.eastM).toBeCloseTo(111.3, 1);
});

it('stays true from an airport car park to the other side of the world', () => {
  const offset = offsetOf({ lat: -33.95, lon: 151.18 }, { lat: 51.47, lon: -0.45 });

  expect(metresBetween(ORIGIN, offset) / 1000).toBeCloseTo(17_000, -2);
});
