import * as fc from 'fast-check';
import { EAST, NORTH } from '../../../../dev/scenarios/Driver';
import { aTrail } from '../../../../test/builders';
import { countVertices, extendSketch } from '../sketch';

const manner = fc.constantFrom({}, { source: 'dead_reckoning' }, { gapBefore: true });
const longTrail = fc
  .array(fc.tuple(fc.nat(359), fc.integer({ min: 1, max: 20 }), manner), {
    minLength: 100,
    maxLength: 600,
    size: 'max',
  })
  .map((legs) => aTrail(...legs));
const FEW_RUNS = { numRuns: 20 };

it('starts a new stroke where the kind of line changes', () => {
  const trail = aTrail(
    [NORTH, 10],
    [EAST, 2.5, { gapBefore: true }],
    [EAST, 10, { source: 'dead_reckoning' }],
  );

  expect(extendSketch([], trail).map((stroke) => stroke.kind)).toEqual([
    'recorded',
    'gap',
    'estimated',
  ]);
});

it('leaves finished strokes untouched when a point is added', () => {
  const trail = aTrail([NORTH, 10], [EAST, 10, { source: 'dead_reckoning' }]);
  const before = extendSketch([], trail.slice(0, -1));

  expect(extendSketch(before, trail.slice(-1))[0]).toBe(before[0]);
});

it('keeps a gap in a straight trail that has to be thinned', () => {
  const trail = aTrail([NORTH, 2000], [NORTH, 50, { gapBefore: true }], [NORTH, 2000]);

  expect(extendSketch([], trail).map((stroke) => stroke.kind)).toEqual([
    'recorded',
    'gap',
    'recorded',
  ]);
});

it('draws any trail with at most 500 vertices', () => {
  fc.assert(
    fc.property(longTrail, (trail) => {
      expect(countVertices(extendSketch([], trail))).toBeLessThanOrEqual(500);
    }),
    FEW_RUNS,
  );
});

it('draws any trail as one unbroken line from the car to its last point', () => {
  fc.assert(
    fc.property(longTrail, (trail) => {
      const strokes = extendSketch([], trail);

      const starts = strokes.map(({ vertices }) => vertices[0]);
      const ends = strokes.map(({ vertices }) => vertices.at(-1));
      expect([...starts, trail.at(-1)]).toEqual([trail[0], ...ends]);
    }),
    FEW_RUNS,
  );
});
