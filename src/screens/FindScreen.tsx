import type { ReactNode } from 'react';
import LocationBanner from '@/components/LocationBanner';
import LiveMap from '@/components/map/LiveMap';
import Page from '@/components/Page';
import PausedBanner from '@/components/PausedBanner';
import TitleBar from '@/components/TitleBar';
import type { Spot } from '@/domain/spot';
import FindActions from '@/features/find/FindActions';
import FindHero from '@/features/find/FindHero';
import NoCompassBanner from '@/features/find/NoCompassBanner';
import PocketMode from '@/features/find/PocketMode';
import ShortcutOffer from '@/features/find/ShortcutOffer';
import { useFinding } from '@/features/find/useFinding';
import EndOnArrival from '@/features/spot/EndOnArrival';
import { useWording } from '@/hooks/useWording';

type Props = { spot: Spot };

export default function FindScreen({ spot }: Props): ReactNode {
  const { t } = useWording();
  useFinding();
  return (
    <Page
      header={<TitleBar title={t('spot.find')} subtitle={spot.street ?? undefined} exit="back" />}
      footer={
        <>
          <EndOnArrival />
          <FindActions spot={spot} />
        </>
      }
    >
      <LocationBanner />
      <FindHero spot={spot} />
      <ShortcutOffer />
      <NoCompassBanner />
      <PausedBanner />
      <LiveMap spot={spot} />
      <PocketMode />
    </Page>
  );
}
