import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import Countdown from './Countdown';

export default function MeterFigure(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const timer = useAppSelector((state) => state.meter.timer);
  const open = (): void => navigation.navigate('Meter');
  if (timer) return <Countdown timer={timer} onPress={open} />;
  return <Figure value={t('spot.set')} caption={t('meter.figure')} onPress={open} />;
}
