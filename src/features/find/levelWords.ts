import { shownLevel, type Spot } from '@/domain/spot';
import type { Words } from '@/hooks/useWording';

/** How far up or down the car is. Without two measured levels to compare, it names the car's. */
export function levelWords(
  spot: Spot,
  walkerLevel: number | null,
  { t, format }: Words,
): { value: string; caption: string } {
  const carLevel = format.level(shownLevel(spot));
  if (spot.level === null || walkerLevel === null || shownLevel(spot) !== spot.level) {
    return { value: carLevel, caption: t('find.carLevel') };
  }

  const levelsUp = spot.level - walkerLevel;
  if (levelsUp === 0) return { value: t('find.sameLevel'), caption: carLevel };
  const count = Math.abs(levelsUp);
  return {
    value: t(levelsUp > 0 ? 'find.levelsUp' : 'find.levelsDown', { count }),
    caption: carLevel,
  };
}
