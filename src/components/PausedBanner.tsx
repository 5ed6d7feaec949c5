import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { seekAccess } from '@/store/device/access';
import { selectHasStepSensors } from '@/store/device/selectors';
import { selectIsPaused } from '@/store/tracking/selectors';
import Banner from './ui/Banner';

/** Says why the walker cannot be followed without satellites. */
export default function PausedBanner(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector(selectIsPaused);
  const hasSensors = useAppSelector(selectHasStepSensors);
  if (!isPaused) return null;

  const allow = { label: t('walk.allowMotion'), onPress: () => dispatch(seekAccess('motion')) };
  return (
    <Banner
      icon="walk-outline"
      title={t('walk.paused')}
      detail={t(hasSensors ? 'walk.needsMotion' : 'walk.needsSensors')}
      action={hasSensors ? allow : undefined}
    />
  );
}
