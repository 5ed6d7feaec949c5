import type { ReactNode } from 'react';
import Landmarks from '@/components/Landmarks';
import Hero from '@/components/ui/Hero';
import Text from '@/components/ui/Text';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import Directions from './Directions';
import FindFigures from './FindFigures';

type Props = { spot: Spot };

/** The way to the car. Where an arrow cannot help, the bay, photo and note come forward. */
export default function FindHero({ spot }: Props): ReactNode {
  const { t } = useWording();
  const guidance = useAppSelector((state) => state.tracking.guidance);
  const direction = useAppSelector((state) => state.tracking.direction);
  const isSearching = useAppSelector((state) => state.tracking.signal === 'searching');
  const isOnTheWay = guidance?.stage === 'walking' || guidance?.stage === 'atStairs';
  return (
    <>
      <Hero>
        {guidance && direction ? (
          <Directions spot={spot} guidance={guidance} direction={direction} />
        ) : (
          <>
            <Text variant="title" color="heroText" role="heading">
              {t(isSearching ? 'spot.seeking' : 'find.lost')}
            </Text>
            <Text variant="small" color="heroSecondaryText">
              {t('find.lostDetail')}
            </Text>
          </>
        )}
        <FindFigures spot={spot} />
      </Hero>
      {!isOnTheWay && <Landmarks spot={spot} />}
    </>
  );
}
