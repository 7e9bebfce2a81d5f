import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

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
  const reminder = { id: 'a', channel: 'reminders', title: 'Review', body: '', target: TARGET, time: 5000 };
  await notifications.scheduleNotification(reminder);
  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(request.trigger).toEqual({ type: 'date', date: 5000, channelId: 'reminders' });
  expect(await notifications.listScheduled()).toEqual([reminder]);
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
