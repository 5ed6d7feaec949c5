import type { Spot } from '@/domain/spot';
import type { Words } from '@/hooks/useWording';

/** "Estimated position, ±13 m", or null for a pin that is no estimate or not yet placed. */
export function pinCaveat({ source, accuracyM }: Spot, { t, format, units }: Words): string | null {
  if (source !== 'estimated' || accuracyM === null) return null;
  return t('spot.estimatedPin', { distance: format.distance(accuracyM, units) });
}
