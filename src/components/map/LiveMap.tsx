import type { ReactNode } from 'react';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import MapView from './MapView';

type Props = { spot: Spot };

/** The active spot's map, following the walker. */
export default function LiveMap({ spot }: Props): ReactNode {
  const sketch = useAppSelector((state) => state.tracking.sketch);
  const position = useAppSelector(
    ({ tracking: { walker } }) => walker && { eastM: walker.eastM, northM: walker.northM },
  );
  return <MapView car={spot} sketch={sketch} walker={position} />;
}
