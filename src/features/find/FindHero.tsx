import type { ReactNode } from 'react';
import Landmarks from '@/components/Landmarks';
import Hero from '@/components/ui/Hero';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import Directions from './Directions';
import FindFigures from './FindFigures';
import LostWords from './LostWords';

type Props = { spot: Spot };

/** The way to the car. Where an arrow cannot help, the bay, photo and note come forward. */
export default function FindHero({ spot }: Props): ReactNode {
  const guidance = useAppSelector((state) => state.tracking.guidance);
  const direction = useAppSelector((state) => state.tracking.direction);
  const isOnTheWay = guidance?.stage === 'walking' || guidance?.stage === 'atStairs';
  return (
    <>
      <Hero>
        {guidance && direction ? (
          <Directions spot={spot} guidance={guidance} direction={direction} />
        ) : (
          <LostWords spot={spot} />
        )}
        <FindFigures spot={spot} />
      </Hero>
      {!isOnTheWay && <Landmarks spot={spot} />}
    </>
  );
}
