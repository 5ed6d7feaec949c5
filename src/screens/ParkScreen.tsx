import type { ReactNode } from 'react';
import LocationBanner from '@/components/LocationBanner';
import LiveMap from '@/components/map/LiveMap';
import Page from '@/components/Page';
import PausedBanner from '@/components/PausedBanner';
import FigureStrip from '@/components/ui/FigureStrip';
import { isPlaced } from '@/domain/place';
import BayFigure from '@/features/details/BayFigure';
import LevelFigure from '@/features/details/LevelFigure';
import NoteAndPhoto from '@/features/details/NoteAndPhoto';
import LastParked from '@/features/history/LastParked';
import ExactAlarmsQuestion from '@/features/meter/ExactAlarmsQuestion';
import LeaveBy from '@/features/meter/LeaveBy';
import MeterFigure from '@/features/meter/MeterFigure';
import ReminderWarning from '@/features/meter/ReminderWarning';
import ParkedActions from '@/features/spot/ParkedActions';
import SaveHero from '@/features/spot/SaveHero';
import SpotHero from '@/features/spot/SpotHero';
import SpotTools from '@/features/spot/SpotTools';
import UnplacedBanner from '@/features/spot/UnplacedBanner';
import WalkStatusLine from '@/features/spot/WalkStatusLine';
import { useAppSelector } from '@/hooks/useStore';

export default function ParkScreen(): ReactNode {
  const spot = useAppSelector((state) => state.parking.spot);
  if (!spot) {
    return (
      <Page>
        <LocationBanner />
        <SaveHero />
        <LastParked />
      </Page>
    );
  }

  const details = (
    <>
      <NoteAndPhoto spot={spot} />
      <SpotTools />
    </>
  );
  // Without a pin, the details are what leads back, so they come before the map.
  const leadsWithDetails = !isPlaced(spot);

  return (
    <Page footer={<ParkedActions />}>
      <SpotHero spot={spot}>
        <FigureStrip>
          <LevelFigure spot={spot} />
          <BayFigure spot={spot} />
          <MeterFigure />
        </FigureStrip>
        <LeaveBy />
      </SpotHero>
      <LocationBanner />
      <ReminderWarning />
      <UnplacedBanner spot={spot} />
      <PausedBanner />
      {leadsWithDetails && details}
      <LiveMap spot={spot} />
      <WalkStatusLine />
      {!leadsWithDetails && details}
      <ExactAlarmsQuestion />
    </Page>
  );
}
