import { phaseAt } from '@/domain/meter/timer';
import { SECOND_MS } from '@/domain/time';
import type { Routine } from '../routine';
import { selectIsInUse, selectIsReady } from '../shell/selectors';
import { syncReminders } from './reminders';
import { markExpired } from './wind';

export const meterRoutines: Routine[] = [
  {
    when: selectIsReady,
    // Whether an alarm is exact is fixed when it is scheduled, so a grant schedules again.
    again: ({ meter: { timer }, device: { access, foreground } }) => [
      timer?.expiresAt,
      timer?.leadMin,
      access.notifications,
      access.exactAlarms,
      foreground,
    ],
    run: ({ dispatch }) => void dispatch(syncReminders()),
  },
  {
    when: (state) => selectIsInUse(state) && state.meter.timer?.state === 'running',
    run: ({ dispatch, getState, clock }) =>
      clock.every(SECOND_MS, () => {
        const { timer } = getState().meter;
        if (timer && phaseAt(timer, clock.now()) === 'expired') void dispatch(markExpired());
      }),
  },
];
