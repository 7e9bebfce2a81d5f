import { sendItem } from './sendItem';
import { listAccounts } from '../../database/accounts';
import {
  confirmItemsWithServerCopy,
  findCompletedDraftIds,
  listScheduledOutboxItems,
  requeueInterruptedItems,
} from '../../database/composing/outboxItems';
import { discardDrafts } from '../drafts/discardDrafts';
import { logFailures } from '../logFailures';
import { createSerialTasksByKey } from '../serialTask';

/** Sends the queued messages of each account in order, and independently of the other accounts. */
export function createOutbox(runtime) {
  const { database, events, mailSync, services } = runtime;
  const accountIdsToRetryEarly = new Set();

  async function sendAccountItems(accountId) {
    const shouldRetryEarly = accountIdsToRetryEarly.delete(accountId);
    await database.write((connection) => requeueInterruptedItems(connection, accountId));
    const items = (await database.read(listScheduledOutboxItems)).filter(
      (item) => item.accountId === accountId && item.undoUntil <= Date.now(),
    );
    if (!shouldRetryEarly && items.every(({ nextAttemptAt }) => nextAttemptAt > Date.now())) return;

    // Items that wait for a retry go along with a due one, so that a later message does not overtake them.
    let hasSentMessage = false;
    for (const { id } of items) {
      if (services.connectivity.isOnline() && (await sendItem(runtime, id))) hasSentMessage = true;
    }
    if (hasSentMessage) mailSync.refreshAccount(accountId);
  }

  const requestAccountRun = createSerialTasksByKey(logFailures('The Outbox run', sendAccountItems));

  events.subscribe('accountSynced', ({ accountId }) =>
    discardDrafts(runtime, async (connection) => {
      await confirmItemsWithServerCopy(connection, accountId);
      return findCompletedDraftIds(connection, accountId);
    }),
  );

  return {
    /** Resolves when each due item has had one attempt. `shouldRetryEarly` includes those awaiting a retry. */
    async sendDueItems({ shouldRetryEarly = false } = {}) {
      const accounts = await database.read(listAccounts);
      if (shouldRetryEarly) accounts.forEach(({ id }) => accountIdsToRetryEarly.add(id));
      await Promise.all(accounts.map(({ id }) => requestAccountRun(id)));
    },
  };
}
