import type { ReactNode } from 'react';
import Text from '@/components/ui/Text';
import { isPlaced } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

type Props = { spot: Spot };

export default function LostWords({ spot }: Props): ReactNode {
  const { t } = useWording();
  const isSearching = useAppSelector((state) => state.tracking.signal === 'searching');
  const offersStairs = useAppSelector((state) => state.tracking.offersStairs);
  const whyLost = isSearching ? 'spot.seeking' : 'find.lost';
  const whatToDo = isPlaced(spot) ? 'find.lostUseDetails' : 'spot.neverPlacedDetail';
  return (
    <>
      <Text variant="title" color="heroText" role="heading">
        {t(whyLost)}
      </Text>
      <Text variant="small" color="heroSecondaryText">
        {t(offersStairs ? 'find.lostUseStairs' : whatToDo)}
      </Text>
    </>
  );
}
