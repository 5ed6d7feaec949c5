import { canAsk } from '@/domain/access';
import { cancelled, phaseAt, wind, type MeterTimer, type Winding } from '@/domain/meter/timer';
import { hasHadTimer, putTimer } from '@/services/database/timers';
import { withDatabase, type Attempt } from '../attempt';
import { askFor } from '../device/access';
import type { Thunk } from '../thunk';
import { exactAlarmsAsked, timerChanged } from './slice';

/** Starts a timer on the active spot, or extends the one it has. */
export function windMeter(winding: Winding, preferredLeadMin: number): Attempt {
  return withDatabase('changeFailed', async (sql, { dispatch, getState, analytics, clock }) => {
    const { spot } = getState().parking;
    const current = getState().meter.timer;
    if (!spot) return;

    const isFirstTimer = !(await hasHadTimer(sql));
    const nowMs = clock.now();
    const { timer } = wind({ spotId: spot.id, current, winding, preferredLeadMin, nowMs });
    await putTimer(sql, timer);
    dispatch(timerChanged(timer));
    analytics.track('meter_wound', { how: current ? 'extended' : 'started' });
    if (isFirstTimer) void dispatch(askToRemind());
  });
}

function askToRemind(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (canAsk(getState().device.access.notifications)) await dispatch(askFor('notifications'));
    const { notifications, exactAlarms } = getState().device.access;
    if (notifications === 'granted' && exactAlarms !== 'granted') dispatch(exactAlarmsAsked(true));
  };
}

export function cancelMeter(): Attempt {
  return withDatabase('changeFailed', async (sql, { dispatch, getState, analytics }) => {
    const { timer } = getState().meter;
    if (!timer) return;
    await putTimer(sql, cancelled(timer));
    dispatch(timerChanged(null));
    analytics.track('meter_cancelled', {});
  });
}

export function markExpired(): Attempt {
  return withDatabase(null, async (sql, { dispatch, getState, clock }) => {
    const { timer } = getState().meter;
    if (timer?.state !== 'running' || phaseAt(timer, clock.now()) !== 'expired') return;
    const expired: MeterTimer = { ...timer, state: 'expired' };
    await putTimer(sql, expired);
    dispatch(timerChanged(expired));
  });
}
