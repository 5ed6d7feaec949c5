import type { Place } from './place';

/** Fixed notation, since a coordinate near zero would otherwise be written with an exponent. */
function query({ lat, lon }: Place): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function appleWalkingUrl(place: Place): string {
  return `https://maps.apple.com/?daddr=${query(place)}&dirflg=w`;
}

export function googleWalkingUrl(place: Place): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${query(place)}&travelmode=walking`;
}

/** Opens on any phone or computer, whoever it is sent to. */
export function shareUrl(place: Place): string {
  return `https://www.google.com/maps/search/?api=1&query=${query(place)}`;
}
