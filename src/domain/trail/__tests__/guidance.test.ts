import { EAST, NORTH, SOUTH } from '../../../../dev/scenarios/Driver';
import { aPoint, aTrail } from '../../../../test/builders';
import { guide } from '../guidance';
import { Trail } from '../Trail';

function guidance(points, from = points.at(-1)) {
  const walker = { ...aPoint(from), doubtM: from.doubtM ?? 0 };
  const way = new Trail(points).route.wayFrom(walker);
  return guide({ walker, way, carLevel: points[0].level, goingStraight: false });
}

it('aims past the scatter of the nearest points', () => {
  const scattered = aTrail([NORTH, 100], [EAST, 2.5]);

  expect(guidance(scattered).bearingDeg).toBeCloseTo(186, -1);
});

it('aims at the stairs, not at what lies below them', () => {
  const trail = aTrail([EAST, 50, { level: -1 }], [NORTH, 10, { level: 0 }]);

  expect(guidance(trail).bearingDeg).toBeCloseTo(180);
});

it('does not take the end of a gap for stairs', () => {
  const trail = [aPoint({ level: -2 }), aPoint({ eastM: 200, level: 0, gapBefore: true })];

  expect(guidance(trail)).toMatchObject({ stage: 'walking', bearingDeg: 270 });
});

it.each([
  [10, 0, 'arrived'],
  [10.1, 0, 'walking'],
  [25, 15, 'nearby'],
  [25.1, 15, 'walking'],
])('at %d m with a doubt of %d m is %s', (eastM, doubtM, stage) => {
  expect(guidance(aTrail(), { eastM, doubtM }).stage).toBe(stage);
});

it.each([
  [-2, -2, 'arrived'],
  [-2, null, 'arrived'],
  [null, 0, 'arrived'],
  [-2, -1, 'walking'],
])('beside a car on level %s from level %s is %s', (carLevel, level, stage) => {
  expect(guidance([aPoint({ level: carLevel })], { level }).stage).toBe(stage);
});

describe('a shortcut', () => {
  const detour = (metres, last) =>
    aTrail([NORTH, metres, { level: 0 }], [EAST, 20, last], [SOUTH, metres, last]);

  it('is offered when it is under half the trail', () => {
    expect(guidance(detour(50)).shortcutM).toBeCloseTo(20);
  });

  it('is not offered to save 50 m or less', () => {
    expect(guidance(detour(25)).shortcutM).toBeNull();
  });

  it('is not offered when it is over half the trail', () => {
    expect(guidance(aTrail([NORTH, 300], [EAST, 300])).shortcutM).toBeNull();
  });

  it('is not offered between levels', () => {
    expect(guidance(detour(50, { level: 1 })).shortcutM).toBeNull();
  });
});
