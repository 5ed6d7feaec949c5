import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { isPlaced } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

type Props = { spot: Spot };

export default function UnplacedBanner({ spot }: Props): ReactNode {
  const { t } = useWording();
  const isLost = useAppSelector((state) => state.tracking.status === 'lost');
  const outlook = spot.awaitedFix && !isLost ? 'seeking' : 'neverPlaced';
  if (isPlaced(spot)) return null;
  return (
    <Banner
      tone="info"
      icon="locate-outline"
      title={t(`spot.${outlook}`)}
      detail={t(`spot.${outlook}Detail`)}
    />
  );
}
