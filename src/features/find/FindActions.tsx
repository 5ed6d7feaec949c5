import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import Button from '@/components/ui/Button';
import { appleWalkingUrl, googleWalkingUrl } from '@/domain/mapLinks';
import { isPlaced } from '@/domain/place';
import type { Spot } from '@/domain/spot';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { openUrl } from '@/store/device/otherApps';

type Props = { spot: Spot };

const walkingUrl = Platform.OS === 'ios' ? appleWalkingUrl : googleWalkingUrl;

export default function FindActions({ spot }: Props): ReactNode {
  const { t } = useWording();
  const { tracker } = useServices();
  const dispatch = useAppDispatch();
  const offersStairs = useAppSelector((state) => state.tracking.offersStairs);
  return (
    <>
      {offersStairs && (
        <Button
          kind="filled"
          label={t('find.startFromStairs')}
          onPress={() => tracker.startFromStairs()}
        />
      )}
      {isPlaced(spot) && (
        <Button
          icon="map-outline"
          label={t('find.openInMaps')}
          onPress={() => dispatch(openUrl(walkingUrl(spot)))}
        />
      )}
    </>
  );
}
