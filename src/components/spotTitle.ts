import { isPlaced } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import type { Words } from '@/hooks/useWording';

/** The street, or coordinates until it is known. A spot with no position shows none. */
export function spotTitle(spot: Spot, { t, format }: Words): string {
  return spot.street ?? (isPlaced(spot) ? format.coordinates(spot) : t('spot.unplaced'));
}
