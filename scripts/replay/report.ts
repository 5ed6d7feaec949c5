import { expiryMs } from '@/domain/meter/timer';
import type { MaybePlace } from '@/domain/place';
import { shownLevel, type Spot } from '@/domain/spot';
import { SECOND_MS } from '@/domain/time';
import type { Stage } from '../../dev/scenarios/Stage';

type Counts = { trailPoints: number; gaps: number; history: number };

export type Report = Counts & {
  spot: Pick<Spot, 'lat' | 'lon' | 'source' | 'level'> | null;
  walker: MaybePlace & { level: number | null };
  guidance: { distanceM: number; bearingDeg: number; arrived: boolean } | null;
  meterLeftS: number | null;
  remindersInS: number[];
};

const COUNTS = `
  SELECT count(*) AS trailPoints, total(gapBefore) AS gaps,
         (SELECT count(*) FROM spots WHERE state = 'ended') AS history
  FROM trail_points WHERE spotId = ?`;

export async function reportOn({ phone, runtime }: Stage): Promise<Report> {
  const { parking, meter, tracking } = runtime.store.getState();
  const { spot } = parking;
  const guidance = tracking.finding ? tracking.guidance : null;
  const secondsUntil = (timeMs: number): number => (timeMs - phone.clock.now()) / SECOND_MS;
  const counts = await runtime.toolkit.database.inTurn((sql) =>
    sql.getFirstAsync<Counts>(COUNTS, [spot?.id ?? null]),
  );

  return {
    spot: spot && { lat: spot.lat, lon: spot.lon, source: spot.source, level: shownLevel(spot) },
    walker: { ...tracking.place, level: tracking.level },
    guidance: guidance && {
      distanceM: guidance.distanceM,
      bearingDeg: guidance.bearingDeg,
      arrived: guidance.stage === 'arrived',
    },
    meterLeftS: meter.timer && secondsUntil(expiryMs(meter.timer)),
    remindersInS: phone.notifier.pending().map(({ fireAtMs }) => secondsUntil(fireAtMs)),
    ...counts!,
  };
}
