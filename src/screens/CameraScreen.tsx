import type { ReactNode } from 'react';
import type { Spot } from '@/domain/spot';
import CameraGate from '@/features/details/CameraGate';
import PhotoCapture from '@/features/details/PhotoCapture';

type Props = { spot: Spot };

export default function CameraScreen({ spot }: Props): ReactNode {
  return (
    <CameraGate>
      <PhotoCapture spotId={spot.id} />
    </CameraGate>
  );
}
