import { readImperialHeight, readMetricHeight } from '../height';

it.each(['175', ' 175 CM ', '1.75', '1,75 m', '1m75', '175.2', '١٧٥'])(
  'reads %j as 175 cm',
  (typed) => {
    expect(readMetricHeight(typed)).toEqual({ value: 175 });
  },
);

it.each([
  ['5', '11'],
  ['5’', '11”'],
  ['5 ft', '11 in'],
  ['', '71'],
  ['5', '10,9'],
])('reads %j feet with %j inches as 180 cm', (feet, inches) => {
  expect(readImperialHeight(feet, inches)).toEqual({ value: 180 });
});

it.each([
  ['', 'notANumber'],
  ['tall', 'notANumber'],
  ['17', 'impossible'],
  ['1750', 'impossible'],
])('refuses %j centimetres', (typed, problem) => {
  expect(readMetricHeight(typed)).toEqual({ problem });
});

it('refuses to guess what 5.11 feet means', () => {
  expect(readImperialHeight('5.11', '')).toEqual({ problem: 'notANumber' });
});
