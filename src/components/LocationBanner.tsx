import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { seekAccess } from '@/store/device/access';
import Banner from './ui/Banner';

/** Says what is wrong with location access, if anything, and offers the way to put it right. */
export default function LocationBanner(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.device.access.location);
  if (access === 'granted') return null;
  return (
    <Banner
      icon="location-outline"
      title={t(`location.${access}.title`)}
      detail={t(`location.${access}.detail`)}
      action={{
        label: t(`location.${access}.action`),
        onPress: () => dispatch(seekAccess('location')),
      }}
    />
  );
}
