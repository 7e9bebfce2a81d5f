import { endUndoPeriods, listScheduledOutboxItems } from '../../database/composing/outboxItems';
import { createSerialTask } from '../serialTask';

// A run whose write fails, as on a full disk, changes no row and therefore schedules no timer.
const RECOVERY_INTERVAL_MS = 60_000;

/** Sends Outbox items when they are due, and at once after a reconnection. Returns the stop function. */
export function startForegroundOutbox({ database, mailSync, outbox, services }) {
  let timers = [];
  let isStopped = false;

  const retryEarly = () => outbox.sendDueItems({ shouldRetryEarly: true });
  const clearTimers = () => timers.forEach((timer) => clearTimeout(timer));

  const scheduleItems = createSerialTask(async () => {
    const items = await database.read(listScheduledOutboxItems);
    clearTimers();
    if (isStopped) return;
    timers = items
      .filter(({ state }) => state !== 'sending')
      .map(({ nextAttemptAt }) =>
        // A timer can fire before the clock reaches its time.
        setTimeout(
          () => (Date.now() < nextAttemptAt ? scheduleItems() : outbox.sendDueItems()),
          Math.max(0, nextAttemptAt - Date.now()),
        ),
      );
  });

  function retryAfterRecovery(statuses, previousStatuses) {
    const hasRecovered = (accountId) => previousStatuses[accountId]?.error && !statuses[accountId].error;
    if (Object.keys(statuses).some(hasRecovered)) retryEarly();
  }

  async function sendBeforeSuspension() {
    await database.write((connection) => endUndoPeriods(connection, Date.now()));
    await outbox.sendDueItems();
  }

  retryEarly();
  scheduleItems();
  const recoveryTimer = setInterval(() => outbox.sendDueItems(), RECOVERY_INTERVAL_MS);
  const stopFunctions = [
    database.subscribe((tables) => (tables.has('outbox_items') || tables.has('accounts')) && scheduleItems()),
    services.connectivity.subscribe((isOnline) => isOnline && retryEarly()),
    mailSync.statusStore.subscribe(retryAfterRecovery),
  ];
  return () => {
    isStopped = true;
    clearTimers();
    clearInterval(recoveryTimer);
    stopFunctions.forEach((stop) => stop());
    // A phone runs no timer in the background, so a message would wait for the next background fetch.
    if (!services.lifecycle.isInForeground()) services.lifecycle.delaySuspension(sendBeforeSuspension);
  };
}
