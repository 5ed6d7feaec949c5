import { isReminderId, upcomingReminders, type Reminder } from '@/domain/meter/reminders';
import { expiryMs, type MeterTimer } from '@/domain/meter/timer';
import { putTimer } from '@/services/database/timers';
import { attempt, withDatabase, type Attempt } from '../attempt';
import type { Thunk, Toolkit } from '../thunk';
import { remindersSynced, timerChanged } from './slice';

/**
 * Makes the phone's reminders match the stored timer. It assumes nothing about what is already
 * scheduled, so the same call serves a start, an extension, a cancel and a launch after a kill.
 */
export function syncReminders(): Thunk<Promise<void>> {
  return (dispatch, getState, toolkit) =>
    toolkit.queues.reminders(async () => {
      const { timer } = getState().meter;
      const wanted = timer ? upcomingReminders(timer, toolkit.clock.now()) : [];
      const clearedOthers = await dispatch(cancelAllExcept(wanted));
      if (!timer) return;

      const results = await Promise.allSettled(wanted.map((one) => schedule(one, timer, toolkit)));
      const accepted = results.filter((result) => result.status === 'fulfilled');
      dispatch(remindersSynced({ failed: !clearedOthers || accepted.length < wanted.length }));
      const ids = accepted.flatMap((result) => result.value ?? []);
      await dispatch(recordIds(timer, ids));
    });
}

function cancelAllExcept(wanted: Reminder[]): Attempt {
  return attempt(null, async ({ notifier }) => {
    const ids = (await notifier.ids()).filter(isReminderId);
    await notifier.cancel(ids.filter((id) => !wanted.some((reminder) => reminder.id === id)));
  });
}

function schedule(
  { id, fireAtMs, minutesLeft }: Reminder,
  timer: MeterTimer,
  { notifier, wording: { t, format } }: Toolkit,
): Promise<string | null> {
  const kind = minutesLeft === 0 ? 'final' : 'early';
  const title = t(`reminder.${kind}.title`, { duration: format.duration(minutesLeft) });
  const body = t(`reminder.${kind}.body`, { time: format.clock(expiryMs(timer)) });
  return notifier.schedule(id, fireAtMs, title, body);
}

function recordIds(synced: MeterTimer, notificationIds: string[]): Attempt {
  return withDatabase(null, async (sql, { dispatch, getState }) => {
    if (getState().meter.timer !== synced) return;
    const timer = { ...synced, notificationIds };
    await putTimer(sql, timer);
    dispatch(timerChanged(timer));
  });
}
