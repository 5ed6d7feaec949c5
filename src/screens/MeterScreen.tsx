import type { ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import Banner from '@/components/ui/Banner';
import Chips from '@/components/ui/Chips';
import { expiryMs, phaseAt, PRESETS_MIN, type MeterTimer } from '@/domain/meter/timer';
import type { Spot } from '@/domain/spot';
import Dial from '@/features/meter/Dial';
import LeadPicker from '@/features/meter/LeadPicker';
import MeterActions from '@/features/meter/MeterActions';
import { lengthEntry } from '@/features/meter/meterEntry';
import TimeInputs from '@/features/meter/TimeInputs';
import { useMeterPlan } from '@/features/meter/useMeterPlan';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useWording, type Words } from '@/hooks/useWording';

type Props = { spot: Spot };

export default function MeterScreen({ spot }: Props): ReactNode {
  const words = useWording();
  const { t, format } = words;
  const isTyping = useIsKeyboardOpen();
  const planning = useMeterPlan(spot.id);
  const { current, plan, nowMs } = planning;
  const setLength = (minutes: number): void => planning.setEntry(lengthEntry(minutes));

  const amountMin = plan?.amountMin ?? 0;
  const duration = format.duration(amountMin);
  const amount = current ? t('meter.added', { duration }) : duration;
  const time = plan && format.upcoming(expiryMs(plan.timer), nowMs);
  const subtitle = current ? describe(current, nowMs, words) : undefined;

  return (
    <Page
      header={<TitleBar title={t('meter.title')} subtitle={subtitle} exit="close" />}
      footer={
        <>
          {plan?.capped && <Banner icon="information-circle-outline" title={t('meter.capped')} />}
          <MeterActions planning={planning} />
        </>
      }
    >
      {/* The dial makes way for the keyboard, so the box being typed in stays in view. */}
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
      <TimeInputs planning={planning} />
      <LeadPicker planning={planning} />
    </Page>
  );
}

function describe(timer: MeterTimer, nowMs: number, { t, format }: Words): string {
  const time = format.upcoming(expiryMs(timer), nowMs);
  return t(phaseAt(timer, nowMs) === 'expired' ? 'meter.ranOutAt' : 'meter.runningUntil', { time });
}
