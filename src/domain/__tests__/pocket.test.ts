import { tapIntervalMs } from '../pocket';

it.each([
  [500, 3000],
  [100, 3000],
  [52.5, 1650],
  [5, 300],
  [0, 300],
])('taps at %d m every %d ms', (distanceM, intervalMs) => {
  expect(tapIntervalMs(distanceM)).toBe(intervalMs);
});
