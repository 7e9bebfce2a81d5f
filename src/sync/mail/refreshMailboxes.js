import { syncMailboxChanges } from './mailboxChanges';
import { hasSameReference } from './mailboxReference';
import { fetchFirstPage, fetchNewMessages } from './newMessages';
import { waitForAll } from './waitForAll';
import { ApiError, isRefusal } from '../../api/ApiError';
import { listMailboxes, updateSyncCursors } from '../../database/mailboxes';
import { storeMailboxList } from '../../database/mailboxList';
import { splitIntoBatches } from '../../domain/arrays';

const MAX_PASS_COUNT = 3;
const CONCURRENT_MAILBOX_COUNT = 3;

/**
 * Runs `syncMailbox`, and returns true when it succeeded. A mailbox that the server refuses, or has just
 * replaced, does not stop the others.
 */
export async function syncUnlessUnavailable({ database }, mailbox, syncMailbox) {
  try {
    await syncMailbox();
    return true;
  } catch (error) {
    if (!isRefusal(error) && error.code !== 'uid_validity_changed') throw error;
    // Queued operations wait for a backfill, and this one would never end. A comparison fetches what it omits.
    if (error.code === 'operation_refused' && mailbox.backfillUid !== 0)
      await database.write((connection) => updateSyncCursors(connection, mailbox.id, { backfillUid: 0 }));
    return false;
  }
}

/** Stores the server's mailbox list, and returns each mailbox with its current status. */
export async function syncMailboxList({ database, events, transport, accountId }) {
  const statuses = await transport.listMailboxes();
  const { rolledBackCount, mailboxes } = await database.write(async (connection) => ({
    rolledBackCount: await storeMailboxList(connection, accountId, statuses),
    mailboxes: await listMailboxes(connection, accountId),
  }));
  if (rolledBackCount > 0) {
    const error = new ApiError(
      'not_found',
      `The mailbox of ${rolledBackCount} queued operations was deleted.`,
    );
    await events.emit('operationRefused', { accountId, error });
  }
  return mailboxes
    .filter(({ remoteName }) => remoteName !== null)
    .map((mailbox) => ({ mailbox, status: statuses.find(({ name }) => name === mailbox.remoteName) }));
}

/** Returns the mailboxes that were unavailable. */
async function syncEntries(session, entries, onNewInboxMessages) {
  const unavailableMailboxes = [];
  async function runStep(entry, syncMailbox) {
    const isSuccess = await syncUnlessUnavailable(session, entry.mailbox, () => syncMailbox(entry));
    if (!isSuccess) unavailableMailboxes.push(entry.mailbox);
  }

  async function fetchAdditions({ mailbox, status, precedingSteps }) {
    if (mailbox.highestUid === null) return fetchFirstPage(session, mailbox, status, precedingSteps);
    const messageIds = await fetchNewMessages(session, mailbox, status);
    if (mailbox.role === 'inbox' && messageIds.length > 0) await onNewInboxMessages(messageIds);
  }

  // Additions precede removals, so that a message that another client moved never disappears in between.
  // The Inbox is first and alone, because a message counts as new only in the mailbox that stores it first.
  // A first sync has no new mail, and stores Sent before it, so that no alias is listed as a participant.
  const isFirstSync = entries.every(({ mailbox }) => mailbox.highestUid === null);
  const sentEntries = entries.filter(({ mailbox }) => isFirstSync && mailbox.role === 'sent');
  const otherEntries = entries.filter((entry) => !sentEntries.includes(entry));
  const startSteps = (batch, precedingSteps) =>
    batch.map((entry) => runStep({ ...entry, precedingSteps }, fetchAdditions));
  const sentSteps = startSteps(sentEntries);
  await waitForAll([...sentSteps, ...startSteps(otherEntries.slice(0, 1), sentSteps)]);
  for (const batch of splitIntoBatches(otherEntries.slice(1), CONCURRENT_MAILBOX_COUNT)) {
    await waitForAll(startSteps(batch));
  }
  for (const entry of entries.filter(({ mailbox }) => mailbox.highestUid !== null)) {
    await runStep(entry, ({ mailbox, status }) => syncMailboxChanges(session, mailbox, status));
  }
  return unavailableMailboxes;
}

/**
 * Brings every mailbox of the account up to date, except for older mail that awaits the backfill. A mailbox
 * that is renamed or renumbered meanwhile causes another pass, because queued operations need its copies.
 * @param {(messageIds: number[]) => Promise<void>} onNewInboxMessages Not called for a first sync or a resync.
 */
export async function refreshMailboxes(session, onNewInboxMessages) {
  let entries = await syncMailboxList(session);
  const isUnchanged = (mailbox) => entries.some((entry) => hasSameReference(entry.mailbox, mailbox));
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const unavailableMailboxes = await syncEntries(session, entries, onNewInboxMessages);
    if (unavailableMailboxes.length > 0) entries = await syncMailboxList(session);
    if (unavailableMailboxes.every(isUnchanged)) return;
  }
}
