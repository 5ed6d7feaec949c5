import { useState } from 'react';
import { wind, type MeterTimer, type Winding } from '@/domain/meter/timer';
import { SECOND_MS } from '@/domain/time';
import { useClock } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { lengthEntry, readEntry, type Entry } from './meterEntry';

/** The timer that Start or Extend would set right now. */
export type Plan = { winding: Winding; amountMin: number; timer: MeterTimer; capped: boolean };

export type MeterPlanning = {
  nowMs: number;
  current: MeterTimer | null;
  entry: Entry;
  plan: Plan | null;
  problem: string | null;
  preferredLeadMin: number;
  setEntry(entry: Entry): void;
  setPreferredLeadMin(leadMin: number): void;
};

const FIRST_LENGTH_MIN = 60;
const FIRST_EXTENSION_MIN = 30;

export function useMeterPlan(spotId: string): MeterPlanning {
  const { t, format } = useWording();
  const nowMs = useClock((exactMs) => exactMs - (exactMs % SECOND_MS));
  const defaultLeadMin = useAppSelector((state) => state.settings.defaultLeadMin);
  // As it was on opening, so that Start does not turn into Extend while the sheet closes.
  const [current] = useState(useAppSelector((state) => state.meter.timer));
  const [entry, setEntry] = useState<Entry>(
    lengthEntry(current ? FIRST_EXTENSION_MIN : FIRST_LENGTH_MIN),
  );
  const [preferredLeadMin, setPreferredLeadMin] = useState(current?.leadMin ?? defaultLeadMin);

  const form = { nowMs, current, entry, preferredLeadMin, setEntry, setPreferredLeadMin };
  const reading = readEntry(entry, current, nowMs);
  if ('problem' in reading) {
    const problem = t(`meter.problem.${reading.problem}`, { example: format.editableClock(nowMs) });
    return { ...form, plan: null, problem };
  }

  const { winding } = reading.value;
  const wound = wind({ spotId, current, winding, preferredLeadMin, nowMs });
  return { ...form, plan: { ...reading.value, ...wound }, problem: null };
}
