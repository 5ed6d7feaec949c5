import type { ReactNode } from 'react';
import Chips from '@/components/ui/Chips';
import { expiryMs, PRESETS_MIN } from '@/domain/meter/timer';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useWording } from '@/hooks/useWording';
import Dial from './Dial';
import { lengthEntry } from './meterEntry';
import type { MeterPlanning } from './useMeterPlan';

type Props = { planning: MeterPlanning };

export default function LengthPicker({ planning }: Props): ReactNode {
  const { current, plan, nowMs, setEntry } = planning;
  const { t, format } = useWording();
  // The dial makes way for the keyboard, so the box being typed in stays in view.
  const isTyping = useIsKeyboardOpen();
  const setLength = (minutes: number): void => setEntry(lengthEntry(minutes));

  const amountMin = plan?.amountMin ?? 0;
  const duration = format.duration(amountMin);
  const amount = current ? t('meter.added', { duration }) : duration;
  const time = plan && format.upcoming(expiryMs(plan.timer), nowMs);

  return (
    <>
      {!isTyping && (
        <Dial
          minutes={amountMin}
          headline={plan ? amount : t('meter.noLength')}
          caption={time ? t('meter.runsOutAt', { time }) : ''}
          onTurn={setLength}
        />
      )}
      <Chips
        label={t('meter.presets')}
        choices={PRESETS_MIN.map((value) => ({ value, text: format.duration(value) }))}
        chosen={amountMin}
        onChoose={setLength}
      />
    </>
  );
}
