import {
  MINUTE_MS,
  MINUTES_PER_DAY,
  SECOND_MS,
  startOfMinuteMs,
  toIso,
  type IsoTime,
} from '../time';

export type MeterTimer = {
  spotId: string;
  startAt: IsoTime;
  durationMin: number;
  leadMin: number;
  expiresAt: IsoTime;
  notificationIds: string[];
  state: 'running' | 'expired' | 'cancelled';
};

/** What the driver asks for: so many more minutes, or the end time printed on a ticket. */
export type Winding = { minutes: number } | { endsAtMs: number };

export type MeterPhase = 'running' | 'low' | 'expired';

export const LONGEST_MIN = MINUTES_PER_DAY;
export const PRESETS_MIN = [30, 60, 120, 180, 240];
export const SHORTEST_LEAD_MIN = 5;
export const LEADS_MIN = [SHORTEST_LEAD_MIN, 10, 15, 30, 60, 120];

const WALKING_SPEED_MPS = 1.25;
const SHORT_WALK_MS = 2 * MINUTE_MS;

export function expiryMs(timer: MeterTimer): number {
  return Date.parse(timer.expiresAt);
}

/** Added time counts from the expiry while some is left, and from now otherwise. */
export function paidUntilMs(timer: MeterTimer | null, nowMs: number): number {
  return timer ? Math.max(nowMs, expiryMs(timer)) : nowMs;
}

export function leadFits(leadMin: number, durationMin: number): boolean {
  return leadMin < durationMin;
}

function fitLead(preferredMin: number, durationMin: number): number {
  const fitting = LEADS_MIN.filter((lead) => lead <= preferredMin && leadFits(lead, durationMin));
  return Math.max(SHORTEST_LEAD_MIN, ...fitting);
}

type WindRequest = {
  spotId: string;
  current: MeterTimer | null;
  winding: Winding;
  preferredLeadMin: number;
  nowMs: number;
};

/** Starts a timer, or extends the current one. Either way it is stored as starting now. */
export function wind({ spotId, current, winding, preferredLeadMin, nowMs }: WindRequest): {
  timer: MeterTimer;
  capped: boolean;
} {
  const askedMs =
    'endsAtMs' in winding
      ? winding.endsAtMs
      : paidUntilMs(current, nowMs) + winding.minutes * MINUTE_MS;
  const endMs = Math.min(askedMs, nowMs + LONGEST_MIN * MINUTE_MS);
  const durationMin = Math.max(1, Math.ceil((endMs - nowMs) / MINUTE_MS));
  const timer: MeterTimer = {
    spotId,
    startAt: toIso(nowMs),
    durationMin,
    leadMin: fitLead(preferredLeadMin, durationMin),
    expiresAt: toIso(endMs),
    notificationIds: [],
    state: 'running',
  };
  return { timer, capped: endMs < askedMs };
}

export function cancelled(timer: MeterTimer): MeterTimer {
  return { ...timer, state: 'cancelled', notificationIds: [] };
}

export function phaseAt(timer: MeterTimer, nowMs: number): MeterPhase {
  const leftMs = expiryMs(timer) - nowMs;
  if (leftMs <= 0) return 'expired';
  return leftMs <= timer.leadMin * MINUTE_MS ? 'low' : 'running';
}

/** When to set off to be back in time, or null when the walk is too short to plan for. */
export function leaveByMs(timer: MeterTimer, walkM: number): number | null {
  const walkMs = (walkM / WALKING_SPEED_MPS) * SECOND_MS;
  return walkMs > SHORT_WALK_MS ? startOfMinuteMs(expiryMs(timer) - walkMs) : null;
}
