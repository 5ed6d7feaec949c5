import { advance } from '@/domain/geometry';
import { endedSpot, newSpot, type Spot } from '@/domain/spot';
import { MINUTE_MS, MINUTES_PER_DAY, toIso } from '@/domain/time';
import { placeBeside, pointAtCar } from '@/domain/trail/point';
import { putSpot } from '@/services/database/spots';
import { atomically, type Sql } from '@/services/database/sql';
import { appendPoint } from '@/services/database/trails';
import { baySign } from './standIns/baySign';
import type { StandInPhone } from './standIns/phone';
import { TOWN_CENTRE } from './standIns/town';

type Stay = Partial<Spot> & { minutes: number };

const STAYS: Stay[] = [
  { street: 'Mill Lane', minutes: 130, bay: 'C3', level: -1, note: 'By the trolley park' },
  { street: 'Airport Way', minutes: 1310, bay: 'P4', level: 3 },
  { street: 'Station Approach', minutes: 575 },
  { street: 'Market Square', minutes: 45 },
];

const WALK_BEARINGS = [170, 90, 80, 10, 85];

/** Ended spots, one a day going back from yesterday, each with a short walk. */
export function addSampleHistory(sql: Sql, phone: StandInPhone, count: number): Promise<void> {
  return atomically(sql, async () => {
    for (let daysAgo = 1; daysAgo <= count; daysAgo++) {
      const spot = sampleSpot(phone, daysAgo);
      if (spot.photoPath) phone.photos.files.set(spot.photoPath, baySign(spot.bay!));
      await putSpot(sql, spot);
      await addWalk(sql, spot);
    }
  });
}

function sampleSpot({ clock, newId }: StandInPhone, daysAgo: number): Spot {
  const { minutes, ...details } = STAYS[(daysAgo - 1) % STAYS.length]!;
  const parkedAtMs = clock.now() - daysAgo * MINUTES_PER_DAY * MINUTE_MS;
  const pin = { ...TOWN_CENTRE, accuracyM: 5, source: 'gps', awaitedFix: null } as const;
  const spot = newSpot(newId(), { ...pin, level: 0, pressureHpa: null }, parkedAtMs);
  const photoPath = details.bay ? `${spot.id}.jpg` : null;
  return endedSpot({ ...spot, ...details, photoPath }, toIso(parkedAtMs + minutes * MINUTE_MS));
}

async function addWalk(sql: Sql, spot: Spot): Promise<void> {
  let point = pointAtCar(spot);
  await appendPoint(sql, spot.id, point);
  for (const bearingDeg of WALK_BEARINGS) {
    const position = advance(point, bearingDeg, 40);
    point = { ...point, ...position, ...placeBeside(spot, position) };
    await appendPoint(sql, spot.id, point);
  }
}
