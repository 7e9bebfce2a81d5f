import { getMailboxReference } from './mail/mailboxReference';
import { isRefusal } from '../api/ApiError';
import { listAccounts } from '../database/accounts';
import { getMailbox, listMailboxes } from '../database/mailboxes';
import { storeSummaries } from '../database/messageStorage';
import { normalizeQueryText } from '../domain/search/query';

const RESULTS_PER_MAILBOX = 100;
const ROLES_BY_VISIBILITY = { feed: ['inbox', 'sent', 'archive', 'other'], spam: ['spam'], trash: ['trash'] };

async function storeMatches(connection, searchedMailbox, summaries) {
  const mailbox = await getMailbox(connection, searchedMailbox.id);
  if (mailbox?.uidValidity !== searchedMailbox.uidValidity) return [];
  // A message above the cursor is left to the sync, which applies spam records and announces it.
  const knownSummaries = summaries.filter(({ uid }) => uid <= mailbox.highestUid);
  return (await storeSummaries(connection, mailbox, knownSummaries)).messageIds;
}

async function searchMailbox({ database, transports }, mailbox, text) {
  const transport = await transports.getTransport(mailbox.accountId);
  const summaries = await transport.searchMessages({
    ...getMailboxReference(mailbox),
    text: normalizeQueryText(text),
    limit: RESULTS_PER_MAILBOX,
  });
  return database.write((connection) => storeMatches(connection, mailbox, summaries));
}

async function searchAccount(runtime, account, { text, visibility = 'feed' }) {
  const mailboxes = await runtime.database.read((connection) => listMailboxes(connection, account.id));
  const outcome = { email: account.email, messageIds: [], error: null };
  for (const mailbox of mailboxes) {
    if (mailbox.highestUid === null || !ROLES_BY_VISIBILITY[visibility].includes(mailbox.role)) continue;
    try {
      outcome.messageIds.push(...(await searchMailbox(runtime, mailbox, text)));
    } catch (error) {
      outcome.error = error;
      // A refusal concerns one mailbox. Any other failure would repeat for each of them.
      if (!isRefusal(error)) break;
    }
  }
  return outcome;
}

/**
 * Searches the servers of all accounts of `query`, and stores the summaries of the matches. An account that
 * fails does not affect the others.
 * @param {import('../database/search/messageSearch').MessageQuery} query
 * @returns {Promise<{messageIds: number[], failures: {email: string, error: Error}[]}>}
 */
export async function searchOnServer(runtime, query) {
  const accounts = await runtime.database.read(listAccounts);
  const outcomes = await Promise.all(
    accounts
      .filter(({ id }) => id === (query.accountId ?? id))
      .map((account) => searchAccount(runtime, account, query)),
  );
  return {
    messageIds: outcomes.flatMap(({ messageIds }) => messageIds),
    failures: outcomes.filter(({ error }) => error).map(({ email, error }) => ({ email, error })),
  };
}
