import { getMailboxReference } from './mailboxReference';
import { storeSummaries } from '../../database/messageStorage';
import { splitIntoPages } from '../../domain/uidRanges';

const PAGE_SIZE = 500;
const CONCURRENT_PAGE_COUNT = 3;

/**
 * Fetches and stores the summaries of `uidRanges`, newest first. Later pages load while one is stored.
 * @param {{first: number, last: number}[]} uidRanges No other UID exists between these ranges.
 * @param {(connection: object, page: {minUid: number, summaryCount: number}) => Promise<void>} [onPageStored]
 *   Runs in the transaction that stores the page.
 */
export async function fetchUidRanges({ database, transport, signal }, mailbox, uidRanges, onPageStored) {
  const pages = splitIntoPages(uidRanges, PAGE_SIZE);
  const fetchPage = (page) =>
    transport.fetchSummaries({ ...getMailboxReference(mailbox), ...page, limit: PAGE_SIZE });
  // allSettled keeps a page that fails before its turn from becoming an unhandled rejection.
  const startFetch = (page) => Promise.allSettled([fetchPage(page)]);
  const pendingFetches = pages.slice(0, CONCURRENT_PAGE_COUNT).map(startFetch);

  for (const [index, { minUid }] of pages.entries()) {
    const [result] = await pendingFetches.shift();
    if (signal.aborted) return;
    if (result.status === 'rejected') throw result.reason;
    const nextPage = pages[index + CONCURRENT_PAGE_COUNT];
    if (nextPage) pendingFetches.push(startFetch(nextPage));

    const { summaries } = result.value;
    await database.write(async (connection) => {
      await storeSummaries(connection, mailbox, summaries);
      await onPageStored?.(connection, { minUid, summaryCount: summaries.length });
    });
  }
}
