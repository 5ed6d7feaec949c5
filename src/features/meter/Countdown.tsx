import type { ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import { expiryMs, phaseAt, type MeterTimer } from '@/domain/meter/timer';
import { MINUTE_MS } from '@/domain/time';
import { useClock } from '@/hooks/useClock';
import { useWording, type Words } from '@/hooks/useWording';

type Props = { timer: MeterTimer; onPress(): void };

const PHASES = {
  running: { caption: 'meter.until', color: undefined },
  low: { caption: 'meter.endsSoon', color: 'heroCaution' },
  expired: { caption: 'meter.ranOutAt', color: 'heroAlarm' },
} as const;

/** The only thing on Park that renders every second. */
export default function Countdown({ timer, onPress }: Props): ReactNode {
  const words = useWording();
  const value = useClock((nowMs) => timeLeft(expiryMs(timer) - nowMs, words));
  const { caption, color } = PHASES[useClock((nowMs) => phaseAt(timer, nowMs))];
  const time = words.format.clock(expiryMs(timer));
  return (
    <Figure value={value} caption={words.t(caption, { time })} color={color} onPress={onPress} />
  );
}

function timeLeft(leftMs: number, { t, format }: Words): string {
  if (leftMs > 0) return format.countdown(leftMs);
  const overMin = Math.floor(-leftMs / MINUTE_MS);
  if (overMin === 0) return t('meter.expiredNow');
  return t('meter.expiredAgo', { duration: format.duration(overMin) });
}
