import type { ReactNode } from 'react';
import Page from '@/components/Page';
import type { Spot } from '@/domain/spot';
import LeadPicker from '@/features/meter/LeadPicker';
import LengthPicker from '@/features/meter/LengthPicker';
import MeterActions from '@/features/meter/MeterActions';
import MeterTitle from '@/features/meter/MeterTitle';
import TimeInputs from '@/features/meter/TimeInputs';
import { useMeterPlan } from '@/features/meter/useMeterPlan';

type Props = { spot: Spot };

export default function MeterScreen({ spot }: Props): ReactNode {
  const planning = useMeterPlan(spot.id);
  return (
    <Page header={<MeterTitle planning={planning} />} footer={<MeterActions planning={planning} />}>
      <LengthPicker planning={planning} />
      <TimeInputs planning={planning} />
      <LeadPicker planning={planning} />
    </Page>
  );
}
