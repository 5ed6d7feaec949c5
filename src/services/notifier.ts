import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '@/domain/access';
import { statusOf, type Permitted } from './permission';
import type { Watch } from './watch';

export type Notifier = Permitted & {
  /** Resolves to the id, or to null without permission or for a past time. Reusing an id replaces. */
  schedule(id: string, fireAtMs: number, title: string, body: string): Promise<string | null>;
  /** Takes notifications back, whether they are pending or delivered. */
  cancel(ids: string[]): Promise<void>;
  /** Of every notification that is pending or delivered. */
  ids(): Promise<string[]>;
  /** Includes the tap that started the app. */
  watchTaps: Watch<void>;
};

const CHANNEL_ID = 'meter_reminders';
/** iOS cuts a fire time to whole seconds, and rejects it if it has passed by then. */
const SOONEST_MS = 2000;

async function permissionStatus(): Promise<PermissionStatus> {
  const status = statusOf(await Notifications.getPermissionsAsync());
  if (status !== 'granted' || Platform.OS !== 'android') return status;
  // Android lets the driver switch off this one channel, and still calls the app allowed.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

export function createPhoneNotifier(channelName: string): Notifier {
  let lastTapId: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }

  return {
    permissionStatus,
    openSettings: () => Linking.openSettings(),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      await Notifications.requestPermissionsAsync();
    },

    async schedule(id, fireAtMs, title, body) {
      if ((await permissionStatus()) !== 'granted') return null;
      await ensureChannel();
      if (fireAtMs - Date.now() < SOONEST_MS) return null;
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(ids) {
      await Promise.all([
        ...ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
        ...ids.map((id) => Notifications.dismissNotificationAsync(id)),
      ]);
    },

    async ids() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const delivered = await Notifications.getPresentedNotificationsAsync();
      const requests = [...pending, ...delivered.map((notification) => notification.request)];
      return requests.map((request) => request.identifier);
    },

    watchTaps(listener) {
      // The tap that started the app can arrive both ways, and Android may send it again.
      function report(response: Notifications.NotificationResponse | null): void {
        const id = response?.notification.request.identifier;
        if (!id || id === lastTapId) return;
        lastTapId = id;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
