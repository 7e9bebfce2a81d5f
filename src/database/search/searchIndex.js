/** Writes message_search. Triggers on `messages` delete from it. */
import { buildSearchKeySql } from './searchKeys';
import { prepareIndexText } from '../../domain/search/words';

const MAX_INDEXED_BODY_LENGTH = 100_000;

/** Selects `bodyText` and `filenames` from a left-joined message_bodies. Quoted history is not searchable. */
export const SEARCHABLE_BODY_COLUMNS = `
  coalesce(substr(body_json ->> 'visibleText', 1, ${MAX_INDEXED_BODY_LENGTH}), '') AS body_text,
  (SELECT json_group_array(value ->> 'filename') FROM json_each(body_json -> 'attachments')) AS filenames_json`;

/** Returns the token that each message of the account has. No query contains it, because "§" is not a letter. */
export function getAccountToken(accountId) {
  return `§${accountId}`;
}

function buildIndexText({ accountId, accountEmail, headers, bodyText = '', filenames = [] }) {
  // Nearly all mail is addressed to the account, so that recipient would make its words match everything.
  const recipients = [...headers.to, ...headers.cc, ...headers.bcc].filter(
    ({ email }) => email !== accountEmail,
  );
  const participants = [headers.sender, ...recipients]
    .filter(Boolean)
    .map(({ name, email }) => `${name} ${email}`);
  const texts = [headers.subject, headers.listName ?? '', ...participants, ...filenames, bodyText];
  return `${getAccountToken(accountId)} ${texts.map(prepareIndexText).join(' ')}`;
}

async function writeIndexRows(connection, messages) {
  if (messages.length === 0) return;
  await connection.run(
    // FTS5 writes a new segment whenever a rowid is lower than the previous one.
    `INSERT OR REPLACE INTO message_search (rowid, text)
     SELECT ${buildSearchKeySql('value ->> 0', 'value ->> 1')} AS search_key, value ->> 2
     FROM json_each(?) ORDER BY search_key`,
    [messages.map((message) => [message.id, message.date, buildIndexText(message)])],
  );
}

/** Indexes messages that were just inserted, without reading them back. */
export async function indexNewMessages(connection, accountId, messages) {
  const [accountEmail] = await connection.getColumn('SELECT email FROM accounts WHERE id = ?', [accountId]);
  await writeIndexRows(
    connection,
    messages.map(({ id, date, headers }) => ({ id, date, headers, accountId, accountEmail })),
  );
}

/** Indexes the stored headers and bodies of the messages. */
export async function reindexMessages(connection, messageIds) {
  if (messageIds.length === 0) return;
  const messages = await connection.getAll(
    `SELECT messages.id, account_id, accounts.email AS account_email, date, headers_json, ${SEARCHABLE_BODY_COLUMNS}
     FROM messages CROSS JOIN accounts ON accounts.id = account_id
       LEFT JOIN message_bodies ON message_id = messages.id
     WHERE messages.id IN (SELECT value FROM json_each(?))`,
    [messageIds],
  );
  await writeIndexRows(connection, messages);
}

/** Rewrites the index without the words of deleted messages, which a deletion only marks. */
export function compactSearchIndex(connection) {
  return connection.run("INSERT INTO message_search (message_search) VALUES ('optimize')");
}
