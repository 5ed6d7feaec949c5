import { Geodesic } from 'geographiclib-geodesic';
import { advance, bearingBetween, metresBetween, ORIGIN, type Offset } from './geometry';

export type Place = { lat: number; lon: number };

/** Underground, a spot and its trail can exist before anyone knows where on Earth they are. */
export type MaybePlace = { lat: number | null; lon: number | null };

export const NOWHERE: MaybePlace = { lat: null, lon: null };

export function isPlaced<T extends MaybePlace>(thing: T): thing is T & Place {
  return thing.lat !== null && thing.lon !== null;
}

/** Keeps the true distance and bearing from the origin at any range and any latitude. */
export function offsetOf(place: Place, origin: Place): Offset {
  const line = Geodesic.WGS84.Inverse(origin.lat, origin.lon, place.lat, place.lon);
  return advance(ORIGIN, line.azi1!, line.s12!);
}

export function placeAt(offset: Offset, origin: Place): Place {
  const bearingDeg = bearingBetween(ORIGIN, offset);
  const distanceM = metresBetween(ORIGIN, offset);
  const line = Geodesic.WGS84.Direct(origin.lat, origin.lon, bearingDeg, distanceM);
  return { lat: line.lat2!, lon: line.lon2! };
}
