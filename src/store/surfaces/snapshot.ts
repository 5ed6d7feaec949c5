import { METRES_PER_FOOT } from '@/domain/lengths';
import { linkTo } from '@/domain/links';
import { expiryMs, type MeterTimer } from '@/domain/meter/timer';
import { roundTo } from '@/domain/numbers';
import type { Units } from '@/domain/settings';
import { SNAPSHOT_VERSION, type MeterSnapshot, type Snapshot } from '@/domain/snapshot';
import { shownLevel, type Spot } from '@/domain/spot';
import type { Wording } from '@/i18n/wording';

type LastSeen = { awayM: number; atMs: number };

export type SnapshotFacts = {
  spot: Spot | null;
  timer: MeterTimer | null;
  lastSeen: LastSeen | null;
  units: Units;
};

/** Coarse, so that walking does not redraw the widgets at every step. */
const DISTANCE_STEP_M: Record<Units, number> = { m: 10, ft: 50 * METRES_PER_FOOT };

const SEPARATOR = ' · ';

export function snapshotOf(facts: SnapshotFacts, wording: Wording): Snapshot {
  const { spot, timer, lastSeen, units } = facts;
  if (!spot) return emptySnapshot(wording);

  const { t, format } = wording;
  const level = shownLevel(spot);
  const knownLevel = level === null ? null : format.level(level);
  const bay = spot.bay && t('surfaces.bay', { bay: spot.bay });
  const sighting = lastSeen && sightingOf(lastSeen, units, wording);
  return {
    version: SNAPSHOT_VERSION,
    appName: t('surfaces.appName'),
    parked: true,
    status: t('surfaces.parked'),
    title: spot.street ?? t('surfaces.yourCar'),
    detail: joinKnown([knownLevel, bay], SEPARATOR) || format.level(null),
    brief: spot.bay ?? knownLevel ?? t('surfaces.parked'),
    summary: joinKnown([bay, knownLevel, spot.street], SEPARATOR) || t('surfaces.parked'),
    answer: answerOf(spot, sighting && t('surfaces.answer.away', sighting), wording),
    actionLabel: t('surfaces.findMyCar'),
    actionLink: linkTo('find'),
    ...(sighting && { away: t('surfaces.away', sighting) }),
    ...(spot.note !== null && { note: spot.note }),
    ...(timer && { meter: meterOf(timer, wording) }),
  };
}

export function roundAwayM(awayM: number, units: Units): number {
  const stepM = DISTANCE_STEP_M[units];
  return Math.max(stepM, roundTo(awayM, stepM));
}

function emptySnapshot({ t }: Wording): Snapshot {
  return {
    version: SNAPSHOT_VERSION,
    appName: t('surfaces.appName'),
    parked: false,
    status: t('surfaces.notParked'),
    title: t('surfaces.noSpot'),
    detail: t('surfaces.tapToSave'),
    brief: t('surfaces.save'),
    summary: t('surfaces.noSpot'),
    answer: t('surfaces.answer.noSpot'),
    actionLabel: t('surfaces.saveSpot'),
    actionLink: linkTo('save'),
  };
}

function sightingOf(
  { awayM, atMs }: LastSeen,
  units: Units,
  { t, format }: Wording,
): { distance: string; time: string } {
  // With its date, since these words may stay on a widget for days.
  const time = t('measures.dayAndTime', { day: format.day(atMs, atMs), time: format.clock(atMs) });
  return { distance: format.distance(roundAwayM(awayM, units), units), time };
}

function meterOf(timer: MeterTimer, { t, format }: Wording): MeterSnapshot {
  const time = format.clock(expiryMs(timer));
  return {
    startsAtMs: Date.parse(timer.startAt),
    expiresAtMs: expiryMs(timer),
    runningCaption: t('surfaces.until', { time }),
    expiredLabel: t('surfaces.expired'),
    expiredCaption: t('surfaces.ranOut', { time }),
  };
}

function answerOf(spot: Spot, away: string | null, wording: Wording): string {
  const { t } = wording;
  const place = joinKnown([spot.street, spokenLevel(shownLevel(spot), wording)], ', ');
  if (place) return t('surfaces.answer.onPlace', { facts: joinKnown([place, away], ', ') });
  if (away) return t('surfaces.answer.distanceOnly', { away });
  if (spot.bay) return t('surfaces.answer.bayOnly', { bay: spot.bay });
  return t('surfaces.answer.nothingKnown');
}

function spokenLevel(level: number | null, { t, format }: Wording): string | null {
  if (level === null) return null;
  if (level === 0) return t('surfaces.answer.groundLevel');
  return t('surfaces.answer.level', { level: format.levelNumber(level) });
}

function joinKnown(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
