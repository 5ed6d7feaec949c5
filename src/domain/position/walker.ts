import type { Offset } from '../geometry';

/** Where the driver is, measured from the car. */
export type Walker = Offset & {
  level: number | null;
  /** How far off the distance between walker and car may be. */
  doubtM: number;
  estimated: boolean;
};
