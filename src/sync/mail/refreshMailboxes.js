import { syncMailboxChanges } from './mailboxChanges';
import { fetchFirstPage, fetchNewMessages } from './newMessages';
import { isRefusal } from '../../api/ApiError';
import { listMailboxes, storeMailboxList } from '../../database/mailboxes';

/** Runs `syncMailbox`. A mailbox that the server refuses, or has just replaced, does not stop the others. */
export async function skipUnavailableMailbox(syncMailbox) {
  try {
    await syncMailbox();
  } catch (error) {
    if (!isRefusal(error) && error.code !== 'uid_validity_changed') throw error;
  }
}

/** Stores the server's mailbox list, and returns each mailbox with its current status. */
export async function syncMailboxList({ database, transport, accountId }) {
  const statuses = await transport.listMailboxes();
  const mailboxes = await database.write(async (connection) => {
    await storeMailboxList(connection, accountId, statuses);
    return listMailboxes(connection, accountId);
  });
  return mailboxes
    .filter(({ remoteName }) => remoteName !== null)
    .map((mailbox) => ({ mailbox, status: statuses.find(({ name }) => name === mailbox.remoteName) }));
}

/**
 * Brings every mailbox of the account up to date, except for older mail that awaits the backfill.
 * @param {(messageIds: number[]) => Promise<void>} onNewInboxMessages Not called for a first sync or a resync.
 */
export async function refreshMailboxes(session, onNewInboxMessages) {
  const entries = await syncMailboxList(session);

  // Additions precede removals, so that a message that another client moved never disappears in between.
  for (const { mailbox, status } of entries) {
    await skipUnavailableMailbox(async () => {
      if (mailbox.highestUid === null) return fetchFirstPage(session, mailbox, status);
      const messageIds = await fetchNewMessages(session, mailbox, status);
      if (mailbox.role === 'inbox' && messageIds.length > 0) await onNewInboxMessages(messageIds);
    });
  }
  for (const { mailbox, status } of entries.filter((entry) => entry.mailbox.highestUid !== null)) {
    await skipUnavailableMailbox(() => syncMailboxChanges(session, mailbox, status));
  }
}
