import { shareUrl } from '@/domain/mapLinks';
import { expiryMs, phaseAt, type MeterTimer } from '@/domain/meter/timer';
import { isPlaced } from '@/domain/place';
import { shownLevel, type Spot } from '@/domain/spot';
import type { Words } from '@/hooks/useWording';
import { pinCaveat } from './pinCaveat';

type Facts = { spot: Spot; timer: MeterTimer | null; nowMs: number };

/** What someone else needs to collect the car, one fact a line. */
export function shareMessage({ spot, timer, nowMs }: Facts, words: Words): string {
  const { t, format } = words;
  const level = shownLevel(spot);
  const lines = [
    spot.street ? t('spot.shared.onStreet', { street: spot.street }) : t('spot.shared.parked'),
    level !== null && format.level(level),
    spot.bay && t('spot.bayNamed', { bay: spot.bay }),
    spot.note && t('spot.shared.note', { note: spot.note }),
    timer && meterLine(timer, nowMs, words),
    pinCaveat(spot, words),
    isPlaced(spot) && shareUrl(spot),
  ];
  return lines.filter(Boolean).join('\n');
}

function meterLine(timer: MeterTimer, nowMs: number, { t, format }: Words): string {
  return phaseAt(timer, nowMs) === 'expired'
    ? t('spot.shared.ranOut', { time: format.past(expiryMs(timer), nowMs) })
    : t('spot.shared.runsOut', { time: format.upcoming(expiryMs(timer), nowMs) });
}
