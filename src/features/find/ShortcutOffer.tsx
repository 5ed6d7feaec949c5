import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { goStraight } from '@/store/tracking/finding';

export default function ShortcutOffer(): ReactNode {
  const { t, format, units } = useWording();
  const dispatch = useAppDispatch();
  const isStraight = useAppSelector((state) => state.tracking.guidance?.isStraight);
  const shortcutM = useAppSelector((state) => state.tracking.guidance?.shortcutM ?? null);

  if (isStraight) {
    return (
      <Banner
        tone="info"
        icon="flash-outline"
        title={t('find.onShortcut')}
        action={{ label: t('find.followTrail'), onPress: () => dispatch(goStraight(false)) }}
      />
    );
  }
  if (shortcutM === null) return null;
  return (
    <Banner
      tone="info"
      icon="flash-outline"
      title={t('find.shortcut', { distance: format.distance(shortcutM, units) })}
      detail={t('find.shortcutDetail')}
      action={{ label: t('find.takeShortcut'), onPress: () => dispatch(goStraight(true)) }}
    />
  );
}
