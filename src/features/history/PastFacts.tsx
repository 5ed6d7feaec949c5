import type { ReactNode } from 'react';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import { minutesParked, shownLevel, type Spot } from '@/domain/spot';
import type { IsoTime } from '@/domain/time';
import { useWording } from '@/hooks/useWording';
import { useToday } from './useToday';

type Props = { spot: Spot };

export default function PastFacts({ spot }: Props): ReactNode {
  const { t, format } = useWording();
  const todayMs = useToday();
  const when = (time: IsoTime): string => format.past(Date.parse(time), todayMs);
  return (
    <Panel>
      <Row icon="enter-outline" title={t('history.parked')} value={when(spot.createdAt)} />
      {spot.endedAt && (
        <Row icon="exit-outline" title={t('history.ended')} value={when(spot.endedAt)} />
      )}
      <Row
        icon="hourglass-outline"
        title={t('history.duration')}
        value={format.duration(minutesParked(spot, todayMs))}
      />
      <Row icon="layers-outline" title={t('spot.level')} value={format.level(shownLevel(spot))} />
    </Panel>
  );
}
