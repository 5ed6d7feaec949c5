import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const onAndroid = Platform.OS === 'android';
const delivered = (identifier) => ({ request: { identifier } });
const inAnHour = () => Date.now() + 3_600_000;

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  notifier = createPhoneNotifier('Meter reminders');
});

it('schedules a time-sensitive reminder under its own id', async () => {
  const date = inAnHour();

  await notifier.schedule('meter_1', date, 'Title', 'Body');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'meter_1',
    content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date, channelId: 'meter_reminders' },
  });
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await notifier.schedule('meter_1', inAnHour(), '', '')).toBeNull();
});

it('skips a time too close for iOS to accept', async () => {
  expect(await notifier.schedule('meter_1', Date.now() + 1000, '', '')).toBeNull();
});

it("has Android's channel ready by the time of the prompt", async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await notifier.requestPermission();

  expect(channelsAtPrompt).toBe(onAndroid ? 1 : 0);
});

it("counts Android's channel being switched off as a refusal", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifier.permissionStatus()).toBe(onAndroid ? 'blocked' : 'granted');
});

it('shows a reminder while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('knows delivered reminders as well as pending ones', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'meter_2' }]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([delivered('meter_1')]);

  expect(await notifier.ids()).toEqual(['meter_2', 'meter_1']);
});

it('cancels a reminder whether or not it has been delivered', async () => {
  await notifier.cancel(['meter_1']);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('meter_1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('meter_1');
});

it('reports the tap that started the app once, though it arrives twice', () => {
  const tap = { notification: delivered('meter_1') };
  Notifications.getLastNotificationResponse.mockReturnValue(tap);
  const listener = jest.fn();

  notifier.watchTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);

  expect(listener).toHaveBeenCalledTimes(1);
});
