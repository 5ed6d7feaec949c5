import type { ReactNode } from 'react';
import { View } from 'react-native';
import { leadChoices } from '@/components/leadChoices';
import Chips from '@/components/ui/Chips';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { upcomingReminders } from '@/domain/meter/reminders';
import { leadFits } from '@/domain/meter/timer';
import { useWording } from '@/hooks/useWording';
import type { MeterPlanning } from './useMeterPlan';

type Props = { planning: MeterPlanning };

export default function LeadPicker({ planning }: Props): ReactNode {
  const { plan, nowMs, preferredLeadMin, setPreferredLeadMin } = planning;
  const words = useWording();
  const { t, format } = words;
  const fits = (leadMin: number): boolean => !plan || leadFits(leadMin, plan.timer.durationMin);
  const chosenMin = plan?.timer.leadMin ?? preferredLeadMin;
  const reminders = plan ? upcomingReminders(plan.timer, nowMs) : [];
  const times = format.list(reminders.map(({ fireAtMs }) => format.clock(fireAtMs)));

  return (
    <Section title={t('meter.lead')}>
      <Chips
        label={t('meter.lead')}
        choices={leadChoices(words).map((lead) => ({ ...lead, disabled: !fits(lead.value) }))}
        chosen={fits(chosenMin) ? chosenMin : null}
        onChoose={setPreferredLeadMin}
      />
      <View>
        {plan && (
          <Text variant="small" color="secondaryText">
            {t('meter.reminders', { count: reminders.length, times })}
          </Text>
        )}
        <Text variant="small" color="secondaryText">
          {t('meter.onlyAnAid')}
        </Text>
      </View>
    </Section>
  );
}
