import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { canAsk } from '@/domain/access';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { seekAccess } from '@/store/device/access';
import { syncReminders } from '@/store/meter/reminders';

/** The most serious reason, if there is one, why a running timer's reminders cannot be trusted. */
export default function ReminderWarning(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { timer, reminderFailed } = useAppSelector((state) => state.meter);
  const { notifications, exactAlarms } = useAppSelector((state) => state.device.access);
  if (timer?.state !== 'running') return null;

  if (notifications !== 'granted') {
    const label = t(canAsk(notifications) ? 'meter.allowNotifications' : 'common.openSettings');
    return (
      <Banner
        icon="notifications-off-outline"
        title={t('meter.notificationsOff')}
        detail={t('meter.notificationsOffDetail')}
        action={{ label, onPress: () => dispatch(seekAccess('notifications')) }}
      />
    );
  }
  if (reminderFailed) {
    return (
      <Banner
        tone="alarm"
        icon="alert-circle-outline"
        title={t('meter.reminderFailed')}
        detail={t('meter.reminderFailedDetail')}
        action={{ label: t('common.tryAgain'), onPress: () => dispatch(syncReminders()) }}
      />
    );
  }
  if (exactAlarms === 'granted') return null;
  return (
    <Banner
      icon="alarm-outline"
      title={t('meter.mayBeLate')}
      detail={t('meter.mayBeLateDetail')}
      action={{
        label: t('common.openSettings'),
        onPress: () => dispatch(seekAccess('exactAlarms')),
      }}
    />
  );
}
