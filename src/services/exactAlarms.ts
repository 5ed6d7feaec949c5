import { canScheduleExactAlarms, openExactAlarmSettings } from '../../modules/baycrumb-native';
import type { Permitted } from './permission';

async function openSettings(): Promise<void> {
  openExactAlarmSettings();
}

/** Without this, Android 12+ may deliver a reminder an hour late. It has no prompt, only a switch. */
export const phoneExactAlarms: Permitted = {
  permissionStatus: async () => (canScheduleExactAlarms() ? 'granted' : 'blocked'),
  requestPermission: openSettings,
  openSettings,
};
