import { getMailboxReference, hasSameReference } from './mail/mailboxReference';
import { isRefusal } from '../api/ApiError';
import { listAccounts } from '../database/accounts';
import { findMessageIdsByUid } from '../database/locations';
import { getMailbox, listMailboxes } from '../database/mailboxes';
import { storeSummaries } from '../database/messageStorage';
import { normalizeQueryText } from '../domain/search/query';

const RESULTS_PER_MAILBOX = 100;
const ROLES_BY_VISIBILITY = { feed: ['inbox', 'sent', 'archive', 'other'], spam: ['spam'], trash: ['trash'] };

async function storeMatches(connection, searchedMailbox, summaries) {
  const mailbox = await getMailbox(connection, searchedMailbox.id);
  if (!hasSameReference(mailbox, searchedMailbox)) return [];
  // The response can predate a change that sync has stored, so only what awaits the backfill is taken from it.
  await storeSummaries(
    connection,
    mailbox,
    summaries.filter(({ uid }) => uid <= mailbox.backfillUid),
  );
  return findMessageIdsByUid(
    connection,
    mailbox.id,
    summaries.map(({ uid }) => uid),
  );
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
