import { baselineAtStreet, followPressure, levelAt } from '../level';

/** Follows one reading a second, starting at the street at 1000 hPa. */
function levelAfter(readings) {
  const follow = (baseline, hpa, second) => followPressure(baseline, hpa, (second + 1) * 1000);
  return readings.reduce(follow, baselineAtStreet(1000, 0)).level;
}

const rising = (byHpa, seconds) =>
  Array.from({ length: seconds }, (_, s) => 1000 + (byHpa * (s + 1)) / seconds);

it('stays on a level until the pressure is 0.6 of one away', () => {
  expect(levelAfter([1000 + 0.59 * 0.35])).toBe(0);
  expect(levelAfter([1000 + 0.61 * 0.35])).toBe(-1);
});

it('takes a minute of change for a ramp', () => {
  expect(levelAfter(rising(1.05, 60))).toBe(-3);
});

it('takes the same change over half an hour for weather', () => {
  expect(levelAfter(rising(1.05, 1800))).toBe(0);
});

it('never gives minus zero', () => {
  expect(levelAt(1000.05, 1000)).toBe(0);
});
