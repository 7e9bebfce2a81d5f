import { getMailboxReference, hasSameReference } from './mailboxReference';
import { syncUnlessUnavailable } from './refreshMailboxes';
import { fetchUidRanges } from './summaryPages';
import { ApiError } from '../../api/ApiError';
import { countLocations } from '../../database/locations';
import { getMailbox, listMailboxes, updateSyncCursors } from '../../database/mailboxes';
import { intersectRanges, MAX_UID } from '../../domain/uidRanges';

/** Throws when a concurrent refresh has reset the mailbox, which rolls the page's transaction back. */
async function advanceCursor(connection, mailbox, backfillUid) {
  const currentMailbox = await getMailbox(connection, mailbox.id);
  if (!hasSameReference(currentMailbox, mailbox)) {
    throw new ApiError('uid_validity_changed', `Mailbox ${mailbox.id} was reset during the backfill.`);
  }
  await updateSyncCursors(connection, mailbox.id, { backfillUid });
}

async function backfillMailbox(session, mailbox, onSummariesStored) {
  const sinceModseq = mailbox.syncedStatus.highestModseq;
  const { existingUids } = await session.transport.fetchChanges({
    ...getMailboxReference(mailbox),
    sinceModseq,
  });
  const uidRanges = intersectRanges(existingUids, [{ first: 1, last: mailbox.backfillUid }]);
  await fetchUidRanges(session, mailbox, uidRanges, async (connection, { minUid, summaryCount }) => {
    await advanceCursor(connection, mailbox, minUid - 1);
    onSummariesStored(summaryCount);
  });
  if (!session.signal.aborted)
    await session.database.write((connection) => advanceCursor(connection, mailbox, 0));
}

async function measureProgress(connection, mailboxes) {
  const progress = { storedCount: 0, totalCount: 0 };
  for (const { id, messageCount } of mailboxes) {
    progress.storedCount += await countLocations(connection, id, MAX_UID);
    progress.totalCount += messageCount;
  }
  return progress;
}

/**
 * Stores the summaries of the account's older mail. Returns true when there were any to fetch.
 * @param {object} callbacks
 * @param {(progress: {storedCount: number, totalCount: number}) => void} callbacks.onProgress
 * @param {() => Promise<void>} callbacks.onSentMailStored Older mail in Sent can have added aliases.
 */
export async function backfillAccount(session, { onProgress, onSentMailStored }) {
  const { database, accountId, signal } = session;
  const mailboxes = await database.read((connection) => listMailboxes(connection, accountId));
  const incompleteMailboxes = mailboxes.filter(({ backfillUid }) => backfillUid > 0);
  if (incompleteMailboxes.length === 0) return false;

  const progress = await database.read((connection) => measureProgress(connection, mailboxes));
  function reportProgress(summaryCount) {
    progress.storedCount += summaryCount;
    onProgress({ ...progress });
  }
  reportProgress(0);
  for (const mailbox of incompleteMailboxes) {
    if (signal.aborted) break;
    await syncUnlessUnavailable(session, mailbox, () => backfillMailbox(session, mailbox, reportProgress));
    if (mailbox.role === 'sent') await onSentMailStored();
  }
  return true;
}
