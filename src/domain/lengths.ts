export const METRES_PER_FOOT = 0.3048;
export const FEET_PER_MILE = 5280;
export const METRES_PER_KILOMETRE = 1000;

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export type FeetAndInches = { feet: number; inches: number };

export function toFeetAndInches(lengthCm: number): FeetAndInches {
  const inches = Math.round(lengthCm / CM_PER_INCH);
  return { feet: Math.floor(inches / INCHES_PER_FOOT), inches: inches % INCHES_PER_FOOT };
}

export function toCentimetres({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
