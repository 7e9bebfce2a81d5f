import { createNotifications } from './notifications';

const DAY_MS = 24 * 60 * 60 * 1000;

let shownTitles;
let notifications;

const scheduleReminder = (title, delay) =>
  notifications.scheduleNotification({ id: 'reminder', title, time: Date.now() + delay });

beforeEach(() => {
  jest.useFakeTimers();
  shownTitles = [];
  globalThis.Notification = class {
    static permission = 'granted';
    constructor(title) {
      shownTitles.push(title);
    }
  };
  notifications = createNotifications();
});

test('shows a scheduled notification at its time and not before', () => {
  scheduleReminder('Review', 100_000);
  jest.advanceTimersByTime(99_999);
  expect(shownTitles).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(shownTitles).toEqual(['Review']);
});

test('shows a notification that became due while the computer slept', () => {
  scheduleReminder('Review', 40 * DAY_MS);
  jest.setSystemTime(Date.now() + 40 * DAY_MS);
  jest.advanceTimersByTime(30_000);
  expect(shownTitles).toEqual(['Review']);
});

test('replaces a scheduled notification that has the same id', () => {
  scheduleReminder('Original', 1000);
  scheduleReminder('Edited', 2000);
  jest.runAllTimers();
  expect(shownTitles).toEqual(['Edited']);
});

test('reports a browser without the Notification API as denied', async () => {
  delete globalThis.Notification;
  expect(await notifications.requestPermission()).toBe('denied');
});
