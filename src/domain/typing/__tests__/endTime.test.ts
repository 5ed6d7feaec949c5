import * as fc from 'fast-check';
import { readEndTime } from '../endTime';

const at = (time) => ({ value: Date.parse(time) });
const TWO_PM = Date.parse('2027-01-07T14:00:30Z');

it.each(['15:29', '1529', '15.29', '15h29', ' 15 29 ', '15:29:40', '3:29 PM', '3.29p.m.', '١٥:٢٩'])(
  'reads %j as 15:29',
  (typed) => {
    expect(readEndTime(typed, TWO_PM, true)).toEqual(at('2027-01-07T15:29Z'));
  },
);

it.each([
  ['929', '2027-01-08T09:29Z'],
  ['5pm', '2027-01-07T17:00Z'],
  ['12 am', '2027-01-08T00:00Z'],
  ['24:00', '2027-01-08T00:00Z'],
  ['14:00', '2027-01-08T14:00Z'],
])('reads %j as the next such time', (typed, time) => {
  expect(readEndTime(typed, TWO_PM, true)).toEqual(at(time));
});

it('takes the sooner of am or pm on a 12-hour phone', () => {
  expect(readEndTime('3:29', TWO_PM, false)).toEqual(at('2027-01-07T15:29Z'));
});

it.each(['', 'soon', '25:00', '15:60', '15:2', '13:00 am'])('refuses %j', (typed) => {
  expect(readEndTime(typed, TWO_PM, true)).toEqual({ problem: 'notATime' });
});

it('finds the second 01:40 of the night that the clocks go back', () => {
  expect(readEndTime('01:40', Date.parse('2027-10-31T01:20Z'), true)).toEqual(
    at('2027-10-31T01:40Z'),
  );
});

it('refuses a time that the clocks skip', () => {
  expect(readEndTime('01:30', Date.parse('2027-03-27T22:00Z'), true)).toEqual({
    problem: 'notWithinADay',
  });
});

it('always gives the start of a minute in the next 24 hours', () => {
  const winterMs = fc.integer({ min: TWO_PM, max: TWO_PM + 1e9 });
  fc.assert(
    fc.property(winterMs, fc.nat(23), fc.integer({ min: 10, max: 59 }), (nowMs, hour, minute) => {
      const { value } = readEndTime(`${hour}:${minute}`, nowMs, true);

      expect(value % 60_000).toBe(0);
      expect(value - nowMs).toBeGreaterThan(0);
      expect(value - nowMs).toBeLessThanOrEqual(24 * 3_600_000);
    }),
  );
});
