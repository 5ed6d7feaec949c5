import * as fc from 'fast-check';
import { EAST, NORTH, SOUTH, WEST } from '../../../../dev/scenarios/Driver';
import { aPoint, aTrail } from '../../../../test/builders';
import { metresBetween, ORIGIN } from '../../geometry';
import { Trail } from '../Trail';

const wayBackM = (points, from = points.at(-1)) =>
  new Trail(points).route.wayFrom(aPoint(from)).distanceM;

const anyTrail = fc
  .array(fc.tuple(fc.nat(359), fc.integer({ min: 3, max: 60 })), { minLength: 1, maxLength: 25 })
  .map((legs) => aTrail(...legs));

it('is the straight line when there is no trail', () => {
  expect(wayBackM(aTrail(), { eastM: 30, northM: 40 })).toBe(50);
});

it('follows the trail round a corner', () => {
  expect(wayBackM(aTrail([NORTH, 100], [EAST, 100]))).toBeCloseTo(198, -1);
});

it('does not walk a doubled-back stretch again', () => {
  expect(wayBackM(aTrail([NORTH, 300], [SOUTH, 270]))).toBeCloseTo(30);
});

it('does not walk a loop again', () => {
  const loop = aTrail([NORTH, 130], [EAST, 100], [SOUTH, 100], [WEST, 120]);

  expect(wayBackM(loop)).toBeCloseTo(48, -1);
});

it('includes getting to the trail', () => {
  expect(wayBackM(aTrail([NORTH, 100]), { northM: 500 })).toBeCloseTo(500);
});

it('joins the point after a gap to the nearest earlier point', () => {
  const points = [...aTrail([NORTH, 300]), aPoint({ eastM: 40, northM: 50, gapBefore: true })];

  expect(wayBackM(points)).toBeCloseTo(90);
});

it('lets the walker join that link part-way', () => {
  const points = [...aTrail([NORTH, 100]), aPoint({ eastM: 200, northM: 100, gapBefore: true })];

  expect(wayBackM(points, { eastM: 150, northM: 100 })).toBeCloseTo(250);
});

it('crosses a gap to a level that the trail has not been on', () => {
  const points = [aPoint({ level: -2 }), aPoint({ eastM: 200, level: 0, gapBefore: true })];

  expect(wayBackM(points)).toBe(200);
});

it('takes the shorter way when two stretches are about as near', () => {
  const hairpin = aTrail([NORTH, 200], [EAST, 15], [SOUTH, 150]);

  expect(wayBackM(hairpin, { eastM: 9, northM: 60 })).toBeLessThan(70);
});

it('does not cut through a floor', () => {
  const upAndBack = aTrail([NORTH, 50, { level: -1 }], [SOUTH, 50, { level: 0 }]);

  expect(wayBackM(upAndBack)).toBeCloseTo(100);
});

it('leads from above the whole trail by way of its top level', () => {
  const upAndBack = aTrail([NORTH, 50, { level: -1 }], [SOUTH, 50, { level: 0 }]);

  expect(wayBackM(upAndBack, { level: 3 })).toBeCloseTo(100);
});

it('is never shorter than the straight line', () => {
  fc.assert(
    fc.property(anyTrail, (points) => {
      expect(wayBackM(points) + 0.001).toBeGreaterThan(metresBetween(points.at(-1), ORIGIN));
    }),
  );
});

it('is never much longer than comparing every pair of points makes it', () => {
  fc.assert(
    fc.property(anyTrail, (points) => {
      const toCarM = [0];
      for (const point of points.slice(1)) {
        const hopsM = toCarM.map((_, earlier) => metresBetween(point, points[earlier]));
        toCarM.push(
          Math.min(
            ...hopsM.map((hopM, earlier) => (hopM < 9.99 ? hopM + toCarM[earlier] : Infinity)),
          ),
        );
      }

      expect(wayBackM(points)).toBeLessThan(1.01 * toCarM.at(-1) + 3);
    }),
  );
});
