import type { MeterTimer } from '@/domain/meter/timer';
import type { Snapshot } from '@/domain/snapshot';
import type { Spot } from '@/domain/spot';
import { MINUTE_MS, toIso } from '@/domain/time';
import { createWording } from '@/i18n/wording';
import { snapshotOf, type SnapshotFacts } from '@/store/surfaces/snapshot';

export const NOW_MS = Date.parse('2027-01-07T14:00:00Z');
export const EXPIRY_MS = NOW_MS + 30 * MINUTE_MS;

export const SPOT: Spot = {
  id: 'spot',
  state: 'active',
  createdAt: toIso(NOW_MS),
  endedAt: null,
  lat: 51.50731,
  lon: -0.12765,
  accuracyM: 5,
  source: 'gps',
  awaitedFix: null,
  level: -2,
  handSetLevel: null,
  pressureHpa: null,
  street: 'Harbour Street',
  streetLookups: 1,
  bay: 'B14',
  note: 'Near lifts',
  photoPath: null,
};

export const BARE_SPOT: Spot = { ...SPOT, level: null, street: null, bay: null, note: null };

export const TIMER: MeterTimer = {
  spotId: SPOT.id,
  startAt: toIso(NOW_MS),
  durationMin: 30,
  leadMin: 15,
  expiresAt: toIso(EXPIRY_MS),
  notificationIds: [],
  state: 'running',
};

const WORDING = createWording({ tag: 'en-GB', uses24HourClock: true, units: 'm' });

export function snapshotWith(facts: Partial<SnapshotFacts>): Snapshot {
  const lastSeen = { awayM: 240, atMs: NOW_MS };
  return snapshotOf({ spot: SPOT, timer: null, lastSeen, units: 'm', ...facts }, WORDING);
}

export const NOT_PARKED = snapshotWith({ spot: null });
export const PARKED = snapshotWith({});
export const METERED = snapshotWith({ timer: TIMER });
