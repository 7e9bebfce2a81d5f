import { listAncestorIds } from '../domain/grouping';

export const MESSAGE_COLUMNS = `messages.id, messages.account_id, messages.conversation_id, parent_id, lookup_key,
  date, size, has_sent_copy, has_received_copy, is_local, is_outgoing, messages.receiving_address,
  messages.participant_key, visibility, is_in_inbox, messages.is_seen, messages.is_flagged, has_attachments,
  has_body, snippet, headers_json`;

export function getMessages(connection, messageIds) {
  return connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id IN (SELECT value FROM json_each(?))`,
    [messageIds],
  );
}

export function findMessagesByLookupKey(connection, accountId, lookupKeys) {
  return connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE account_id = ? AND lookup_key IN (SELECT value FROM json_each(?))`,
    [accountId, lookupKeys],
  );
}

/** Returns the messages that name one of `lookupKeys` as an ancestor, and all replies below them. */
export function findDescendants(connection, accountId, lookupKeys) {
  return connection.getAll(
    `WITH RECURSIVE descendants (id) AS (
       SELECT message_id FROM message_ancestors WHERE ancestor_key IN (SELECT value FROM json_each(?))
       UNION
       SELECT messages.id FROM descendants CROSS JOIN messages ON parent_id = descendants.id)
     SELECT ${MESSAGE_COLUMNS} FROM descendants CROSS JOIN messages USING (id) WHERE account_id = ?`,
    [lookupKeys, accountId],
  );
}

/** Returns the ids from `first` to `last` whose headers may contain `address`, also with a "+tag". */
export function findMessageIdsByAddress(connection, accountId, address, { first, last }) {
  const taggedPrefix = `"${address.slice(0, address.lastIndexOf('@'))}+`;
  return connection.getColumn(
    // The unary plus keeps SQLite from visiting the rows in the random order of an index.
    `SELECT id FROM messages
     WHERE id BETWEEN ? AND ? AND +account_id = ? AND (instr(headers_json, ?) OR instr(headers_json, ?))`,
    [first, last, accountId, JSON.stringify(address), taggedPrefix],
  );
}

export function findOutgoingMessagesByAddress(connection, accountId, address) {
  return connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM messages INDEXED BY messages_outgoing
     WHERE is_outgoing AND account_id = ? AND instr(headers_json, ?)`,
    [accountId, JSON.stringify(address)],
  );
}

/** Returns the ids of messages that no longer have a copy on the server. */
export function findOrphanedMessageIds(connection, accountId) {
  return connection.getColumn(
    `SELECT id FROM messages INDEXED BY messages_outside_feed
     WHERE visibility <> 'feed' AND visibility = 'none' AND account_id = ?
       AND NOT EXISTS (SELECT 1 FROM locations WHERE message_id = messages.id)`,
    [accountId],
  );
}

export async function getNextMessageId(connection) {
  const [lastId = 0] = await connection.getColumn("SELECT seq FROM sqlite_sequence WHERE name = 'messages'");
  return lastId + 1;
}

/** Inserts or updates the messages. An update leaves the columns derived from locations and the body. */
export async function upsertMessages(connection, accountId, messages) {
  const rows = messages.map((message) => [
    message.id,
    message.lookupKey,
    message.date,
    message.size,
    message.hasSentCopy,
    message.hasReceivedCopy,
    message.isLocal,
    message.isOutgoing,
    message.receivingAddress,
    message.participantKey,
    message.parentId,
    message.conversationId,
    message.visibility,
    message.isInInbox,
    message.isSeen,
    message.isFlagged,
    message.headers.hasAttachments,
    message.headers,
  ]);
  await connection.run(
    // json_each would render and parse the row again for each column.
    `WITH message_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO messages (account_id, id, lookup_key, date, size, has_sent_copy, has_received_copy, is_local,
       is_outgoing, receiving_address, participant_key, parent_id, conversation_id, visibility, is_in_inbox,
       is_seen, is_flagged, has_attachments, headers_json)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12, value ->> 13,
       value ->> 14, value ->> 15, value ->> 16, value ->> 17
     FROM message_rows WHERE true
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, size = excluded.size,
       has_sent_copy = excluded.has_sent_copy, has_received_copy = excluded.has_received_copy,
       is_local = excluded.is_local, is_outgoing = excluded.is_outgoing,
       receiving_address = excluded.receiving_address, participant_key = excluded.participant_key,
       parent_id = excluded.parent_id, conversation_id = excluded.conversation_id,
       headers_json = excluded.headers_json`,
    [rows, accountId],
  );
  await connection.run(
    `INSERT OR IGNORE INTO message_ancestors (message_id, ancestor_key)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [messages.flatMap(({ id, headers }) => listAncestorIds(headers).map((ancestorId) => [id, ancestorId]))],
  );
}

export async function setParentIds(connection, messages) {
  if (messages.length === 0) return;
  await connection.run(
    'UPDATE messages SET parent_id = value ->> 1 FROM json_each(?) WHERE messages.id = value ->> 0',
    [messages.map(({ id, parentId }) => [id, parentId])],
  );
}

export function deleteMessageRows(connection, messageIds) {
  return connection.getAll(
    'DELETE FROM messages WHERE id IN (SELECT value FROM json_each(?)) RETURNING lookup_key, conversation_id',
    [messageIds],
  );
}
