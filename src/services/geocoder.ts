import { reverseGeocodeAsync } from 'expo-location';
import type { Place } from '@/domain/place';

/** Resolves to null where the place has no name, and rejects when there is no answer. */
export type Geocoder = { streetAt(place: Place): Promise<string | null> };

/** Sends the coordinates to Apple or Google. */
export const phoneGeocoder: Geocoder = {
  async streetAt({ lat, lon }) {
    const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
    return address?.street || address?.name || address?.district || null;
  },
};
