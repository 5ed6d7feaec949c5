import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { spotTitle } from '@/components/spotTitle';
import LinkRow from '@/components/ui/LinkRow';
import Panel from '@/components/ui/Panel';
import { minutesParked } from '@/domain/spot';
import { calendarDaysBetween } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { useToday } from './useToday';

export default function LastParked(): ReactNode {
  const words = useWording();
  const { t, format } = words;
  const navigation = useNavigation();
  const todayMs = useToday();
  const spot = useAppSelector((state) => state.history.spots[0]);
  if (!spot) return null;

  const parkedAtMs = Date.parse(spot.createdAt);
  const recentDays: string[] = [t('spot.today'), t('spot.yesterday')];
  const day =
    recentDays[calendarDaysBetween(parkedAtMs, todayMs)] ?? format.day(parkedAtMs, todayMs);
  return (
    <Panel>
      <LinkRow
        icon="time-outline"
        title={spotTitle(spot, words)}
        hint={t('spot.lastParked', {
          day,
          duration: format.duration(minutesParked(spot, todayMs)),
        })}
        onPress={() => navigation.navigate('PastSpot', { spot })}
      />
    </Panel>
  );
}
