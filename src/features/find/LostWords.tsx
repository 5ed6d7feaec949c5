import type { ReactNode } from 'react';
import Text from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

export default function LostWords(): ReactNode {
  const { t } = useWording();
  const isSearching = useAppSelector((state) => state.tracking.signal === 'searching');
  const offersStairs = useAppSelector((state) => state.tracking.offersStairs);
  return (
    <>
      <Text variant="title" color="heroText" role="heading">
        {t(isSearching ? 'spot.seeking' : 'find.lost')}
      </Text>
      <Text variant="small" color="heroSecondaryText">
        {t(offersStairs ? 'find.lostUseStairs' : 'find.lostUseDetails')}
      </Text>
    </>
  );
}
