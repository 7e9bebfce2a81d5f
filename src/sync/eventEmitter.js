/**
 * Reports what happened during a sync:
 * - `newMessages` `{accountId, messageIds}`: mail that arrived in an Inbox that had been synced before.
 * - `accountSynced` `{accountId}`: a refresh succeeded.
 * - `operationRefused` `{accountId, error}`: a queued operation was rolled back.
 * - `collectionsChanged` `{accountId}`: the server reported a calendar, task or contact change.
 * - `notificationPermissionChanged`: the user answered the permission prompt.
 */
export function createEventEmitter() {
  const subscriptions = new Set();

  return {
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    /** Awaits the listeners in subscription order, so that a background task ends after their work. */
    async emit(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) await subscription.listener(payload);
      }
    },
  };
}
