import { createWording } from '../wording';

const formatFor = (tag, uses24HourClock = true) =>
  createWording({ tag, uses24HourClock, units: 'm' }).format;
const format = formatFor('en-GB');
const NOW = Date.parse('2027-01-07T23:40Z');

it.each([
  [999.4, 'm', '999 m'],
  [999.6, 'm', '1 km'],
  [1240, 'm', '1.2 km'],
  [1000, 'ft', '3,281 ft'],
  [4000, 'ft', '2.5 mi'],
])('writes %d m in %s as %s', (distanceM, units, text) => {
  expect(format.distance(distanceM, units)).toBe(text);
});

it("uses the phone's decimal mark", () => {
  expect(formatFor('de-DE').distance(1240, 'm')).toBe('1,2 km');
});

it.each([
  [0, '0 min'],
  [60, '1 h'],
  [130, '2 h 10 min'],
  [9 * 1440 + 70, '9 days'],
])('writes %d minutes as %s', (minutes, text) => {
  expect(format.duration(minutes)).toBe(text);
});

it('shows a second on the countdown until it has fully passed', () => {
  expect(format.countdown(1)).toBe('00:01');
});

it("follows the phone's 24-hour switch over its region", () => {
  expect(formatFor('en-US', true).clock(NOW)).toBe('23:40');
});

it('says when a time is tomorrow', () => {
  expect(format.upcoming(NOW + 45 * 60_000, NOW)).toBe('00:25 tomorrow');
});

it('gives the year of a date in another one', () => {
  expect(format.past(Date.parse('2026-12-28T05:40Z'), NOW)).toBe('28 Dec 2026, 05:40');
});

it('writes no minus zero in coordinates', () => {
  expect(format.coordinates({ lat: 51.477928, lon: -0.000001 })).toBe('51.47793, 0.00000');
});
