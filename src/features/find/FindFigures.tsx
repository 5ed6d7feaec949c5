import type { ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import FigureStrip from '@/components/ui/FigureStrip';
import { approximateSteps, strideFor } from '@/domain/position/steps';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { levelWords } from './levelWords';

type Props = { spot: Spot };

export default function FindFigures({ spot }: Props): ReactNode {
  const words = useWording();
  const { t, format } = words;
  const walkerLevel = useAppSelector((state) => state.tracking.level);
  const steps = useAppSelector(({ tracking: { guidance }, settings }) =>
    approximateSteps(guidance?.distanceM ?? 0, strideFor(settings.heightCm)),
  );
  return (
    <FigureStrip>
      {steps > 0 && (
        <Figure
          value={t('find.aboutSteps', { steps: format.number(steps) })}
          caption={t('find.steps')}
        />
      )}
      <Figure {...levelWords(spot, walkerLevel, words)} />
      {spot.bay && <Figure value={spot.bay} caption={t('spot.bay')} />}
    </FigureStrip>
  );
}
