import { listReminders } from '../../database/calendar/occurrences';
import { i18n } from '../../i18n';
import { formatOccurrenceTime, getEventTitle } from '../../i18n/eventTexts';
import { logFailures } from '../logFailures';
import { createSerialTask } from '../serialTask';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 50;
const OBSERVED_TABLES = ['event_series', 'collections'];
const REFILL_INTERVAL_MS = 15 * 60 * 1000;

function buildNotification({ objectId, time, occurrence }) {
  const { event, recurrenceId } = occurrence;
  return {
    id: `reminder:${objectId}:${recurrenceId}:${time}`,
    channel: 'reminders',
    title: getEventTitle(event),
    body: [formatOccurrenceTime(occurrence), event.location].filter(Boolean).join('\n'),
    time,
    target: { kind: 'event', objectId, recurrenceId },
  };
}

/** Returns the function that makes the scheduled notifications match the soonest reminders. */
export function createReminderScheduler({ database, services: { notifications } }) {
  return createSerialTask(async () => {
    // iOS refuses to schedule without the permission.
    if ((await notifications.getPermission()) !== 'granted') return;
    // Listed before the clock is read, so that a reminder that fires during this run is not scheduled again.
    const scheduledNotifications = await notifications.listScheduled();
    const now = Date.now();
    const reminders = await database.read((connection) => listReminders(connection, now, MAX_REMINDER_COUNT));
    const missingById = new Map(
      reminders.map(buildNotification).map((notification) => [notification.id, notification]),
    );
    for (const { id, channel, title, body, time } of scheduledNotifications) {
      const expected = missingById.get(id);
      if (expected?.title === title && expected.body === body) missingById.delete(id);
      // Without exact alarms Android delivers late, so an overdue reminder can still be waiting.
      else if (channel === 'reminders' && time > now) await notifications.cancelScheduled(id);
    }
    for (const notification of missingById.values()) await notifications.scheduleNotification(notification);
  });
}

/** A foreground task that reschedules the reminders after every change. Returns the function that stops it. */
export function startReminderScheduling({ database, events, scheduleReminders }) {
  const requestScheduling = logFailures('Scheduling reminders', scheduleReminders);

  function handleCommit(tables) {
    if (OBSERVED_TABLES.some((table) => tables.has(table))) requestScheduling();
  }

  requestScheduling();
  i18n.on('languageChanged', requestScheduling);
  const refillTimer = setInterval(requestScheduling, REFILL_INTERVAL_MS);
  const unsubscribeFromDatabase = database.subscribe(handleCommit);
  const unsubscribeFromEvents = events.subscribe('notificationPermissionChanged', requestScheduling);
  return function stopScheduling() {
    i18n.off('languageChanged', requestScheduling);
    clearInterval(refillTimer);
    unsubscribeFromDatabase();
    unsubscribeFromEvents();
  };
}
