import { useEffect, useState, type ReactNode } from 'react';
import MapView from '@/components/map/MapView';
import Spinner from '@/components/ui/Spinner';
import type { Spot } from '@/domain/spot';
import type { Stroke } from '@/domain/trail/sketch';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { readSketch } from '@/store/history/pastSpots';
import LoadFailure from './LoadFailure';

type Props = { spot: Spot };

export default function PastTrail({ spot }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [sketch, setSketch] = useState<Stroke[] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (sketch === 'loading') {
      dispatch(readSketch(spot.id)).then(setSketch, () => setSketch('failed'));
    }
  }, [dispatch, sketch, spot.id]);

  if (sketch === 'loading') return <Spinner />;
  if (sketch === 'failed') {
    return <LoadFailure title={t('history.trailFailed')} onRetry={() => setSketch('loading')} />;
  }
  return <MapView car={spot} sketch={sketch} />;
}
