import * as fc from 'fast-check';
import { motionOf } from '../../../../dev/scenarios/readings';
import { turnDeg } from '../../geometry';
import { followMotion } from '../heading';

/** Holds each reading for its number of seconds, at 20 Hz. */
function headingAfter(...spells) {
  let compass = null;
  let atMs = 0;
  for (const [seconds, motion] of spells) {
    for (let tick = 0; tick < seconds * 20; tick++) {
      compass = followMotion(compass, motion, (atMs += 50));
    }
  }
  return compass.turnedDeg + compass.northDeg;
}

const missDeg = (headingDeg, truthDeg) => Math.abs(turnDeg(headingDeg, truthDeg));

it('gives the same heading from lying flat to upright', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.integer({ min: -30, max: 100 }), (headingDeg, pitchDeg) => {
      const found = headingAfter([1, motionOf({ headingDeg, pitchDeg })]);

      expect(missDeg(found, headingDeg)).toBeLessThan(0.01);
    }),
  );
});

it('is barely moved by steel that pulls the needle for two seconds', () => {
  const found = headingAfter([60, motionOf({ headingDeg: 0 })], [2, motionOf({ headingDeg: 60 })]);

  expect(missDeg(found, 0)).toBeLessThan(3);
});

it('finds north within seconds of leaving a magnetic mount', () => {
  const mounted = { ...motionOf({ headingDeg: 0 }), mag: [900, 0, 0] };

  const found = headingAfter([60, mounted], [5, motionOf({ headingDeg: 0 })]);

  expect(missDeg(found, 0)).toBeLessThan(3);
});

it('follows the needle within two seconds on a phone with no gyroscope', () => {
  const bare = (headingDeg) => ({ ...motionOf({ headingDeg }), gyro: null });

  expect(missDeg(headingAfter([60, bare(350)], [2, bare(80)]), 80)).toBeLessThan(1);
});

it('trusts the needle again after a silence that may have hidden a turn', () => {
  const before = followMotion(null, motionOf({ headingDeg: 0 }), 0);

  const { turnedDeg, northDeg } = followMotion(before, motionOf({ headingDeg: 120 }), 5000);

  expect(missDeg(turnedDeg + northDeg, 120)).toBeLessThan(0.01);
});
