import type { ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import FigureStrip from '@/components/ui/FigureStrip';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';

/** How good a spot saved right now would be. */
export default function SignalFigures(): ReactNode {
  const { t, format, units } = useWording();
  const accuracyM = useAppSelector((state) => state.tracking.accuracyM);
  const signal = useAppSelector((state) => state.tracking.signal);
  const level = useAppSelector((state) => state.tracking.level);
  const distance = accuracyM === null ? null : format.distance(accuracyM, units);
  return (
    <FigureStrip>
      <Figure
        value={distance ? t('spot.plusMinus', { distance }) : t('spot.noFigure')}
        caption={t('spot.accuracy')}
      />
      <Figure value={t(`spot.signalIs.${signal}`)} caption={t('spot.signal')} />
      <Figure
        value={level === null ? t('spot.noFigure') : format.levelNumber(level)}
        caption={level === null ? format.level(null) : t('spot.level')}
      />
    </FigureStrip>
  );
}
