import { advance, ORIGIN } from '@/domain/geometry';
import { placeAt } from '@/domain/place';
import { newSpot } from '@/domain/spot';
import { TOWN_CENTRE } from '../dev/standIns/town';

export function aSpot(changes = {}) {
  const pin = { ...TOWN_CENTRE, accuracyM: 5, source: 'gps', awaitedFix: null };
  return { ...newSpot('spot-1', { ...pin, level: null, pressureHpa: null }, 0), ...changes };
}

export function aPoint(changes = {}) {
  const unknown = { lat: null, lon: null, level: null, pressureHpa: null };
  const t = '2027-01-07T14:00:00.000Z';
  return { ...ORIGIN, ...unknown, t, source: 'gps', gapBefore: false, ...changes };
}

/** A fix so many metres from the town centre. */
export function aFix({ eastM = 0, northM = 0, ...changes } = {}) {
  return {
    ...placeAt({ eastM, northM }, TOWN_CENTRE),
    atMs: 0,
    accuracyM: 5,
    speedMps: null,
    ...changes,
  };
}

/** A trail from the car with a point every 2.5 m. Each leg is [bearing, metres, changes]. */
export function aTrail(...legs) {
  const points = [aPoint(legs[0]?.[2])];
  for (const [bearingDeg, metres, changes] of legs) {
    for (let walkedM = 0; walkedM < metres; walkedM += 2.5) {
      points.push(aPoint({ ...advance(points.at(-1), bearingDeg, 2.5), ...changes }));
    }
  }
  return points;
}
