import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

export default function NoCompassBanner(): ReactNode {
  const { t } = useWording();
  const hasCompass = useAppSelector((state) => state.device.hardware.compass);
  if (hasCompass) return null;
  return (
    <Banner
      tone="info"
      icon="compass-outline"
      title={t('find.noCompass')}
      detail={t('find.noCompassDetail')}
    />
  );
}
