/** Local notifications only. Requesting a push token would initialize Firebase on Android, so nothing does. */
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces an earlier one that has the same id.
 * @property {'mail' | 'reminders'} channel
 * @property {string} title
 * @property {string} body
 * @property {{kind: string}} target JSON that says what a tap opens; see useNotificationTaps.
 * @property {number} [time] When a scheduled notification is due, in epoch milliseconds.
 */

const MIN_DELAY_MS = 2000;

function convertPermission({ granted, canAskAgain, status }) {
  if (status === 'granted') return 'granted';
  // Android 13 reports the status "denied" before the first request too.
  const hasPrompt = Platform.OS === 'ios' || Platform.Version >= 33;
  return hasPrompt && canAskAgain && !granted ? 'undetermined' : 'denied';
}

function submitRequest({ id, title, body, channel, target, time }, trigger) {
  // The platforms report a trigger in different forms, so the data carries the time and the channel.
  const data = { channel, target, ...(time && { time }) };
  return scheduleNotificationAsync({ identifier: id, content: { title, body, data, sound: true }, trigger });
}

function convertRequests(requests) {
  return (
    requests
      // Android also lists the group summary that the system adds.
      .filter(({ content }) => content.data?.target)
      .map(({ identifier, content: { title, body, data } }) => ({ id: identifier, title, body, ...data }))
  );
}

function showNotification(notification) {
  return submitRequest(notification, { channelId: notification.channel });
}

function scheduleNotification(notification) {
  const { time, channel } = notification;
  // iOS rounds the time down to a second, and throws when the result has passed.
  if (time < Date.now() + MIN_DELAY_MS) return showNotification(notification);
  return submitRequest(notification, {
    type: SchedulableTriggerInputTypes.DATE,
    date: time,
    channelId: channel,
  });
}

async function listScheduled() {
  return convertRequests(await getAllScheduledNotificationsAsync());
}

/**
 * Android cancels an app's alarms at a force stop and when the exact alarm permission is revoked, while the
 * library still lists them. An alarm that was set without the permission also stays inexact.
 */
async function renewAlarms() {
  for (const notification of await listScheduled()) {
    if (notification.time > Date.now() + MIN_DELAY_MS) await scheduleNotification(notification);
  }
}

async function createChannels(names) {
  if (Platform.OS !== 'android') return;
  for (const [channel, name] of Object.entries(names)) {
    const options = { name, importance: AndroidImportance.HIGH, showBadge: channel === 'mail' };
    await setNotificationChannelAsync(channel, options);
  }
}

async function setBadgeCount(count) {
  // Android derives the badge from the notifications, and a count of 0 would dismiss the reminders too.
  if (Platform.OS === 'ios') await setBadgeCountAsync(count);
}

/** Also reports a tap that preceded the subscription, such as the one that started the app. */
function subscribeToTaps(listener) {
  function reportResponse(response) {
    const target = response?.notification.request.content.data?.target;
    if (!target) return;
    clearLastNotificationResponse();
    listener(target);
  }
  const subscription = addNotificationResponseReceivedListener(reportResponse);
  reportResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

async function openExactAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig.android.package}`,
  });
  await renewAlarms();
}

export function createNotifications() {
  let needsAlarmRenewal = Platform.OS === 'android';

  // Without a handler, a notification that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    // The setting exists since Android 12, and is off by default since Android 14.
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= 31 ? openExactAlarmSettings : null,
    createChannels,
    showNotification,
    listPresented: async () =>
      convertRequests((await getPresentedNotificationsAsync()).map(({ request }) => request)),
    dismissNotification: dismissNotificationAsync,
    scheduleNotification,
    async listScheduled() {
      if (needsAlarmRenewal) await renewAlarms();
      needsAlarmRenewal = false;
      return listScheduled();
    },
    cancelScheduled: cancelScheduledNotificationAsync,
    setBadgeCount,
    subscribeToTaps,
  };
}
