import type { Region } from 'react-native-maps';
import { ORIGIN, toRadians, type Offset } from '@/domain/geometry';
import { FEET_PER_MILE, METRES_PER_FOOT } from '@/domain/lengths';
import { placeAt, type Place } from '@/domain/place';
import type { Units } from '@/domain/settings';
import type { Stroke } from '@/domain/trail/sketch';

/** The ground that a map must show: its middle, and how far it reaches. */
export type Frame = Offset & { widthM: number; heightM: number };

/** The edges move in steps this big, so the map holds still while the walker moves inside it. */
const EDGE_STEP_M = 10;
const METRES_PER_DEGREE = 111_000;
const ROOM_FOR_MARKERS = 1.5;

export function frameAround(sketch: Stroke[], walker: Offset | null): Frame {
  const shown = [ORIGIN, walker ?? ORIGIN, ...sketch.flatMap((stroke) => stroke.vertices)];
  const across = span(shown.map((offset) => offset.eastM));
  const up = span(shown.map((offset) => offset.northM));
  return { eastM: across.middleM, northM: up.middleM, widthM: across.sizeM, heightM: up.sizeM };
}

function span(valuesM: number[]): { middleM: number; sizeM: number } {
  const lowM = (Math.round(Math.min(...valuesM) / EDGE_STEP_M) - 0.5) * EDGE_STEP_M;
  const highM = (Math.round(Math.max(...valuesM) / EDGE_STEP_M) + 0.5) * EDGE_STEP_M;
  return { middleM: (lowM + highM) / 2, sizeM: Math.max(highM - lowM, 4 * EDGE_STEP_M) };
}

/** The frame in degrees, kept within what the native maps accept. */
export function regionOf(frame: Frame, car: Place): Region {
  const { lat, lon } = placeAt(frame, car);
  const degrees = (lengthM: number): number => (ROOM_FOR_MARKERS * lengthM) / METRES_PER_DEGREE;
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: Math.min(degrees(frame.heightM), 2 * (90 - Math.abs(lat))),
    longitudeDelta: Math.min(degrees(frame.widthM) / Math.cos(toRadians(lat)), 180),
  };
}

/** The longest length of 1, 2 or 5 with zeros, in the driver's units, that is not over the limit. */
export function roundLengthM(longestM: number, units: Units): number {
  const mileM = FEET_PER_MILE * METRES_PER_FOOT;
  const imperialM = longestM >= mileM ? mileM : METRES_PER_FOOT;
  const unitM = units === 'm' ? 1 : imperialM;
  const magnitudeM = unitM * 10 ** Math.floor(Math.log10(longestM / unitM));
  return magnitudeM * ([5, 2].find((digit) => digit * magnitudeM <= longestM) ?? 1);
}
