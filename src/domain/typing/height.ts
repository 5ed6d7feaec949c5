import { toCentimetres } from '../lengths';
import { plainText, type Reading } from './text';

export type HeightProblem = 'notANumber' | 'impossible';

export const SHORTEST_CM = 91;
export const TALLEST_CM = 249;

/** Nobody is 3 cm tall, so a number below this is in metres. */
const METRES_BELOW = 3;

/** "175", "175 cm", "1.75", "1,75 m" and "1m75" are all 175 cm. */
export function readMetricHeight(typed: string): Reading<number, HeightProblem> {
  const [, whole, fraction = '0'] = /^(\d+)(?:[.,m٫](\d+))?(?:c?m)?$/.exec(squeeze(typed)) ?? [];
  if (!whole) return { problem: 'notANumber' };
  const number = Number(`${whole}.${fraction}`);
  return checked(number < METRES_BELOW ? number * 100 : number);
}

/** Feet must be whole, because "5.11" could mean two different heights. */
export function readImperialHeight(
  typedFeet: string,
  typedInches: string,
): Reading<number, HeightProblem> {
  const feet = /^(\d*)(?:ft|['’′])?$/.exec(squeeze(typedFeet))?.[1];
  const inches = /^(\d*(?:[.,]\d+)?)(?:in|["”]|′′)?$/.exec(squeeze(typedInches))?.[1];
  if (feet === undefined || inches === undefined) return { problem: 'notANumber' };
  return checked(toCentimetres({ feet: Number(feet), inches: Number(inches.replace(',', '.')) }));
}

function squeeze(typed: string): string {
  return plainText(typed).replace(/\s/g, '');
}

function checked(exactCm: number): Reading<number, HeightProblem> {
  const value = Math.round(exactCm);
  return value >= SHORTEST_CM && value <= TALLEST_CM ? { value } : { problem: 'impossible' };
}
