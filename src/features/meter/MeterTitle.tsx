import type { ReactNode } from 'react';
import TitleBar from '@/components/TitleBar';
import { expiryMs, phaseAt, type MeterTimer } from '@/domain/meter/timer';
import { useWording, type Words } from '@/hooks/useWording';
import type { MeterPlanning } from './useMeterPlan';

type Props = { planning: MeterPlanning };

export default function MeterTitle({ planning: { current, nowMs } }: Props): ReactNode {
  const words = useWording();
  const subtitle = current ? describe(current, nowMs, words) : undefined;
  return <TitleBar title={words.t('meter.title')} subtitle={subtitle} exit="close" />;
}

function describe(timer: MeterTimer, nowMs: number, { t, format }: Words): string {
  return phaseAt(timer, nowMs) === 'expired'
    ? t('meter.ranOut', { time: format.past(expiryMs(timer), nowMs) })
    : t('meter.runningUntil', { time: format.upcoming(expiryMs(timer), nowMs) });
}
