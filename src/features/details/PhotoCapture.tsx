import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useWording } from '@/hooks/useWording';
import { attachPhoto, discardShots } from '@/store/parking/details';
import CameraFrame from './CameraFrame';
import ShootStep from './ShootStep';

type Props = { spotId: string };

/** Takes a shot, and lets the driver look at it before it replaces anything. */
export default function PhotoCapture({ spotId }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { submit } = useSubmit();
  const [torch, setTorch] = useState(false);
  const [shotUri, setShotUri] = useState<string | null>(null);

  useEffect(() => () => void dispatch(discardShots()), [dispatch]);

  if (!shotUri) return <ShootStep torch={torch} onTorch={setTorch} onShot={setShotUri} />;
  return (
    <CameraFrame
      picture={
        <Image
          source={{ uri: shotUri }}
          accessible
          accessibilityLabel={t('photo.label')}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <Button label={t('photo.retake')} onPress={() => setShotUri(null)} />
      <Button
        kind="filled"
        label={t('photo.use')}
        onPress={() => submit(attachPhoto(spotId, shotUri))}
      />
    </CameraFrame>
  );
}
