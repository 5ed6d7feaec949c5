import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Explainer from '@/components/ui/Explainer';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import type { Shutter } from '@/services/Views';
import { attempt } from '@/store/attempt';
import CameraFrame from './CameraFrame';

type Props = { torch: boolean; onTorch(isOn: boolean): void; onShot(uri: string): void };

export default function ShootStep({ torch, onTorch, onShot }: Props): ReactNode {
  const { t } = useWording();
  const { Viewfinder } = useServices();
  const dispatch = useAppDispatch();
  const [isBroken, setIsBroken] = useState(false);
  // Null until the camera is ready, and again while it is taking a picture.
  const [shutter, setShutter] = useState<Shutter | null>(null);

  async function shoot(ready: Shutter): Promise<void> {
    setShutter(null);
    await dispatch(attempt('photoFailed', async () => onShot(await ready.shoot())));
    setShutter(ready);
  }

  if (isBroken) {
    return (
      <CameraFrame
        picture={
          <Explainer
            icon="camera-outline"
            title={t('photo.broken')}
            detail={t('photo.brokenDetail')}
          />
        }
      >
        <Button kind="filled" label={t('common.tryAgain')} onPress={() => setIsBroken(false)} />
      </CameraFrame>
    );
  }

  return (
    <CameraFrame
      picture={<Viewfinder torch={torch} onReady={setShutter} onError={() => setIsBroken(true)} />}
    >
      <Button
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={t(torch ? 'photo.torchOff' : 'photo.torchOn')}
        onPress={() => onTorch(!torch)}
      />
      <Button
        kind="filled"
        icon="camera"
        label={t('photo.take')}
        disabled={!shutter}
        onPress={() => shutter && shoot(shutter)}
      />
    </CameraFrame>
  );
}
