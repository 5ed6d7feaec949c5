import { wrapDeg } from '../geometry';

const RELATIVE = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

const COMPASS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type Direction = (typeof RELATIVE)[number] | (typeof COMPASS)[number];

const SECTOR_DEG = 45;

/** The way to go as seen from where the phone points, or as a compass point if that is unknown. */
export function directionOf(bearingDeg: number, headingDeg: number | null): Direction {
  const names = headingDeg === null ? COMPASS : RELATIVE;
  const sector = Math.round(wrapDeg(bearingDeg - (headingDeg ?? 0)) / SECTOR_DEG);
  return names[sector] ?? names[0];
}

export function isRelative(direction: Direction): boolean {
  return RELATIVE.some((name) => name === direction);
}
