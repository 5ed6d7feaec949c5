import * as fc from 'fast-check';
import { wrapDeg } from '@/domain/geometry';
import { angleOf, drag, grip, snap } from '../dialTurn';

const turned = (minutes, [first, ...rest]) =>
  snap(rest.reduce(drag, grip(minutes, first)).exactMin);

it('moves the knob to a touch on the same turn', () => {
  expect(turned(300, [270])).toBe(420);
});

it("winds back across twelve o'clock", () => {
  expect(turned(250, [15, 345])).toBe(230);
});

it('stops at five minutes', () => {
  expect(turned(10, [15, 300, 200, 100])).toBe(5);
});

it('stops at 24 hours', () => {
  expect(turned(1430, [345, 60, 160, 260])).toBe(1440);
});

it('never jumps more than a step for a small move of the knob', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 288 }),
      fc.integer({ min: -7, max: 7 }),
      (steps, byDeg) => {
        const knobDeg = angleOf(steps * 5);

        const minutes = turned(steps * 5, [knobDeg, knobDeg + byDeg].map(wrapDeg));

        expect(Math.abs(minutes - steps * 5)).toBeLessThanOrEqual(5);
      },
    ),
  );
});
