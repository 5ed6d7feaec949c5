import * as fc from 'fast-check';
import { ORIGIN } from '../../geometry';
import { legEnd, startLeg, withStep } from '../leg';
import { spreadSteps } from '../steps';

const facing = (turnedDeg, jolt) => Array(25).fill({ atMs: 0, turnedDeg, jolt });
const directions = (steps) => steps.map((step) => step.turnedDeg);

it('spreads a batch round a corner', () => {
  expect(directions(spreadSteps(4, [...facing(0, 1), ...facing(90, 1)]))).toEqual([0, 0, 90, 90]);
});

it('lays no step in a direction that was only looked in', () => {
  expect(directions(spreadSteps(4, [...facing(0, 1), ...facing(90, 0.05)]))).toEqual([0, 0, 0, 0]);
});

it('lays every step of a batch exactly once', () => {
  const poses = fc.array(fc.record({ jolt: fc.double({ min: 0.05, max: 50, noNaN: true }) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), poses, (count, covered) => {
      expect(spreadSteps(count, covered)).toHaveLength(count);
    }),
  );
});

describe('when the estimate of north changes', () => {
  function endAfter(laterMs) {
    const first = { atMs: 0, lengthM: 1, turnedDeg: 0, northDeg: 0 };
    const second = { atMs: laterMs, lengthM: 1, turnedDeg: 0, northDeg: 90 };
    return legEnd([first, second].reduce(withStep, startLeg(ORIGIN, 0)));
  }

  it("turns the last minute's steps with it", () => {
    expect(endAfter(59_000).eastM).toBeCloseTo(2);
  });

  it('leaves older steps where they are', () => {
    expect(endAfter(61_000).eastM).toBeCloseTo(1);
  });
});
