import { offsetOf, type Place } from '@/domain/place';

/** The middle of a made-up town, where every simulated journey starts. */
export const TOWN_CENTRE: Place = { lat: 50.37, lon: -4.14 };

const STREETS = ['Harbour Street', 'Mill Lane', 'Market Square', 'Station Approach'];
const BLOCK_M = 200;

export function streetNear(place: Place): string {
  const block = Math.round(Math.abs(offsetOf(place, TOWN_CENTRE).eastM) / BLOCK_M);
  return STREETS[block] ?? 'Queen Elizabeth the Queen Mother Multi-Storey Approach Road';
}
