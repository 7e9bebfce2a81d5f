import { fetchIsolatingFailures, UNUSED_UID } from './failureIsolation';
import { getMailboxReference } from './mailboxReference';
import { createBatchWriter } from '../../database/batchWriter';
import { storeSummaries } from '../../database/messageStorage';
import { splitIntoPages } from '../../domain/uidRanges';

const PAGE_SIZE = 500;
const CONCURRENT_PAGE_COUNT = 3;

/** Like `transport.fetchSummaries`, but omits a message on which the server fails. A later comparison retries it. */
export async function fetchSummaryPage(transport, mailbox, { minUid, maxUid, limit }) {
  const page = { summaries: [], nextMaxUid: null };
  const fetchSummaries = ({ first, last }) =>
    transport.fetchSummaries({ ...getMailboxReference(mailbox), minUid: first, maxUid: last, limit });

  async function extendPage(range) {
    if (page.nextMaxUid !== null) return;
    const { summaries, nextMaxUid } = await fetchSummaries(range);
    page.summaries.push(...summaries);
    page.nextMaxUid = nextMaxUid;
  }

  await fetchIsolatingFailures({ first: minUid, last: maxUid }, extendPage, () =>
    fetchSummaries({ first: UNUSED_UID, last: UNUSED_UID }),
  );
  return page;
}

/**
 * Fetches and stores the summaries of `uidRanges`, newest first. Later pages load while one is stored.
 * @param {{first: number, last: number}[]} uidRanges No other UID exists between these ranges.
 * @param {(connection: object, batch: {minUid: number, summaryCount: number}) => Promise<void>} [onBatchStored]
 *   Runs in the transaction that stores the batch.
 */
export async function fetchUidRanges({ database, transport, signal }, mailbox, uidRanges, onBatchStored) {
  const pages = splitIntoPages(uidRanges, PAGE_SIZE);
  const fetchPage = (page) => fetchSummaryPage(transport, mailbox, { ...page, limit: PAGE_SIZE });
  // allSettled keeps a page that fails before its turn from becoming an unhandled rejection.
  const startFetch = (page) => Promise.allSettled([fetchPage(page)]);
  const pendingFetches = pages.slice(0, CONCURRENT_PAGE_COUNT).map(startFetch);
  const writeInBatches = createBatchWriter(database);

  for (const index of pages.keys()) {
    const [result] = await pendingFetches.shift();
    if (signal.aborted) return;
    if (result.status === 'rejected') throw result.reason;
    const nextPage = pages[index + CONCURRENT_PAGE_COUNT];
    if (nextPage) pendingFetches.push(startFetch(nextPage));

    await writeInBatches(result.value.summaries, async (connection, batch) => {
      await storeSummaries(connection, mailbox, batch);
      await onBatchStored?.(connection, { minUid: batch.at(-1).uid, summaryCount: batch.length });
    });
  }
}
