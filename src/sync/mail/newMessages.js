import { fetchSummaryPage } from './summaryPages';
import { updateSyncCursors } from '../../database/mailboxes';
import { storeSummaries } from '../../database/messageStorage';
import { divertRecordedSpam } from '../../database/triage/spam';

const PAGE_SIZE = 200;

/** Returns the ids of the messages that were unknown and stay in `mailbox`. */
async function storePage(connection, mailbox, summaries) {
  const { newMessageIds } = await storeSummaries(connection, mailbox, summaries);
  return mailbox.role === 'inbox' ? divertRecordedSpam(connection, newMessageIds) : newMessageIds;
}

/**
 * Stores the newest page of a mailbox that has no cursors, and leaves the older UIDs to the backfill.
 * @param {Promise<void>[]} precedingSteps The page loads at once, but is stored only when these have settled.
 */
export async function fetchFirstPage({ database, transport }, mailbox, status, precedingSteps = []) {
  const highestUid = status.uidNext - 1;
  const query = { minUid: 1, maxUid: highestUid, limit: PAGE_SIZE };
  const page =
    status.messageCount > 0 ? await fetchSummaryPage(transport, mailbox, query) : { summaries: [] };
  await Promise.allSettled(precedingSteps);
  await database.write(async (connection) => {
    await storePage(connection, mailbox, page.summaries);
    await updateSyncCursors(connection, mailbox.id, {
      highestUid,
      backfillUid: page.nextMaxUid ?? 0,
      // Without the counters, a comparison follows. A replayed move may have stored a copy that is gone.
      syncedStatus: { highestModseq: status.highestModseq },
    });
  });
}

/** Stores the UIDs above the mailbox's cursor, and returns the ids of the messages that were unknown. */
export async function fetchNewMessages({ database, transport }, mailbox, status) {
  const highestUid = status.uidNext - 1;
  const messageIds = [];
  let maxUid = highestUid > mailbox.highestUid ? highestUid : null;
  while (maxUid !== null) {
    const query = { minUid: mailbox.highestUid + 1, maxUid, limit: PAGE_SIZE };
    const { summaries, nextMaxUid } = await fetchSummaryPage(transport, mailbox, query);
    const newMessageIds = await database.write(async (connection) => {
      if (nextMaxUid === null) await updateSyncCursors(connection, mailbox.id, { highestUid });
      return storePage(connection, mailbox, summaries);
    });
    messageIds.unshift(...newMessageIds);
    maxUid = nextMaxUid;
  }
  return messageIds;
}
