import { readLength } from '../length';

it.each([
  ['1', '30', 90],
  ['', '90', 90],
  ['2', '', 120],
  [' 01 ', '005', 65],
  ['', '1 5', 15],
  ['24', '0', 1440],
  ['١', '٣٠', 90],
  ['１', '３０', 90],
])('reads %j hours with %j minutes as %d', (hours, minutes, value) => {
  expect(readLength(hours, minutes)).toEqual({ value });
});

it.each([
  ['', '', 'zero'],
  ['0', '00', 'zero'],
  ['1.30', '', 'notWhole'],
  ['-1', '90', 'notWhole'],
  ['', '1e2', 'notWhole'],
  ['24', '5', 'tooLong'],
  ['9'.repeat(400), '', 'tooLong'],
])('refuses case %# as a length', (hours, minutes, problem) => {
  expect(readLength(hours, minutes)).toEqual({ problem });
});
