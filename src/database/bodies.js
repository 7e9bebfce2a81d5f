import { reindexMessages } from './search/searchIndex';

/** @returns {Promise<Map<number, import('../api/generated/schemas').MessageBody>>} Bodies by message id. */
export async function getBodies(connection, messageIds) {
  const rows = await connection.getAll(
    'SELECT message_id, body_json FROM message_bodies WHERE message_id IN (SELECT value FROM json_each(?))',
    [messageIds],
  );
  return new Map(rows.map(({ messageId, body }) => [messageId, body]));
}

/**
 * Stores the bodies of the messages that still exist. The body of a local message is provisional: the
 * server's version replaces it.
 * @param {{messageId: number, body: import('../api/generated/schemas').MessageBody}[]} entries
 */
export async function storeBodies(connection, entries) {
  await connection.run(
    `INSERT OR REPLACE INTO message_bodies (message_id, body_json)
     SELECT messages.id, value FROM json_each(?) CROSS JOIN messages ON messages.id = CAST(key AS INTEGER)`,
    // With the id as its key, SQLite parses each body once.
    [Object.fromEntries(entries.map(({ messageId, body }) => [messageId, body]))],
  );
  const previews = entries.map(({ messageId, body }) => ({
    messageId,
    snippet: body.snippet,
    hasAttachments: body.attachments.some(({ isInline }) => !isInline),
  }));
  await connection.run(
    `UPDATE messages SET has_body = NOT is_local, snippet = value ->> 'snippet',
       has_attachments = value ->> 'hasAttachments'
     FROM json_each(?) WHERE messages.id = value ->> 'messageId'`,
    [previews],
  );
  await reindexMessages(
    connection,
    entries.map(({ messageId }) => messageId),
  );
}

/** Returns the newest feed messages since `minDate` whose body is not stored. */
export function findMessageIdsWithoutBody(connection, accountId, { minDate, excludedIds, limit }) {
  return connection.getColumn(
    `SELECT id FROM messages
     WHERE NOT has_body AND account_id = ? AND date >= ? AND visibility = 'feed' AND NOT is_local
       AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY date DESC LIMIT ?`,
    [accountId, minDate, excludedIds, limit],
  );
}

export function filterMessageIdsWithoutBody(connection, messageIds) {
  return connection.getColumn(
    'SELECT messages.id FROM json_each(?) CROSS JOIN messages ON messages.id = value WHERE NOT has_body',
    [messageIds],
  );
}
