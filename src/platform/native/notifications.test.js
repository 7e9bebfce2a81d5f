import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { kind: 'conversation', conversationId: 7 };
const REMINDER = { id: 'a', channel: 'reminders', title: 'Review', body: '', target: TARGET, time: 5000 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(0);
});

afterEach(() => jest.restoreAllMocks());

test('reports and then clears the tap that started the app', () => {
  const response = { notification: { request: { content: { data: { target: TARGET } } } } };
  expoNotifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('lists a scheduled notification as it was submitted', async () => {
  const notifications = createNotifications();
  await notifications.scheduleNotification(REMINDER);
  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(request.trigger).toEqual({ type: 'date', date: 5000, channelId: 'reminders' });
  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('shows a reminder at once when it became due while it was being scheduled', async () => {
  Date.now.mockReturnValue(REMINDER.time);
  await createNotifications().scheduleNotification(REMINDER);
  expect(expoNotifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'reminders',
  });
});

test('sets the alarms of an earlier process again, once and only on Android', async () => {
  await createNotifications().scheduleNotification(REMINDER);
  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  const notifications = createNotifications();
  await notifications.listScheduled();
  await notifications.listScheduled();
  expect(expoNotifications.scheduleNotificationAsync.mock.calls.slice(1)).toEqual(
    Platform.select({ ios: [], android: [[request]] }),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (response, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createNotifications().getPermission()).toBe(expected);
});

test('clears the badge only on iOS, where that dismisses no reminder', async () => {
  await createNotifications().setBadgeCount(0);
  expect(expoNotifications.setBadgeCountAsync.mock.calls).toEqual(
    Platform.select({ ios: [[0]], android: [] }),
  );
});
