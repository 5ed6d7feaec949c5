import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import type { Spot } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';

type Props = { spot: Spot };

export default function BayFigure({ spot }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Figure
      value={spot.bay ?? t('spot.add')}
      caption={t('spot.bay')}
      onPress={() => navigation.navigate('Details', { focus: 'bay' })}
    />
  );
}
