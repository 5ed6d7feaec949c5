import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Landmarks from '@/components/Landmarks';
import Page from '@/components/Page';
import { spotTitle } from '@/components/spotTitle';
import TitleBar from '@/components/TitleBar';
import type { Spot } from '@/domain/spot';
import DeleteButton from '@/features/history/DeleteButton';
import PastFacts from '@/features/history/PastFacts';
import PastTrail from '@/features/history/PastTrail';
import { useWording } from '@/hooks/useWording';

type Props = StaticScreenProps<{ spot: Spot }>;

export default function PastSpotScreen({ route }: Props): ReactNode {
  const { spot } = route.params;
  return (
    <Page header={<TitleBar title={spotTitle(spot, useWording())} exit="back" />}>
      <PastTrail spot={spot} />
      <PastFacts spot={spot} />
      <Landmarks spot={spot} />
      <DeleteButton spot={spot} />
    </Page>
  );
}
