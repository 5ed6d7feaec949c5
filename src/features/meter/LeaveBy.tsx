import type { ReactNode } from 'react';
import Text from '@/components/ui/Text';
import { leaveByMs, phaseAt } from '@/domain/meter/timer';
import { useClock } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

export default function LeaveBy(): ReactNode {
  const { t, format } = useWording();
  const timer = useAppSelector((state) => state.meter.timer);
  const leaveAtMs = useAppSelector(
    ({ tracking: { guidance } }) => timer && guidance && leaveByMs(timer, guidance.distanceM),
  );
  const isDue = useClock((nowMs) => nowMs >= (leaveAtMs ?? Infinity));
  const hasExpired = useClock((nowMs) => timer !== null && phaseAt(timer, nowMs) === 'expired');
  if (leaveAtMs === null || hasExpired) return null;
  return (
    <Text variant="small" color={isDue ? 'heroCaution' : 'heroSecondaryText'}>
      {isDue ? t('meter.leaveNow') : t('meter.leaveBy', { time: format.clock(leaveAtMs) })}
    </Text>
  );
}
