/** Reads one conversation in `(date, id)` order through an index, so the cost does not grow with its length. */
import { MESSAGE_COLUMNS } from './messages';

/**
 * @typedef {{conversationId: number, visibility: 'feed' | 'spam' | 'trash'}} FeedFilter
 * @typedef {{date: number, id: number}} Cursor
 */

const FEED_MESSAGES = 'messages WHERE conversation_id = ? AND visibility = ?';
const OLDEST_FIRST = 'ORDER BY date, id';
const NEWEST_FIRST = 'ORDER BY date DESC, id DESC';
const START_CURSOR = { date: Number.MIN_SAFE_INTEGER, id: 0 };

export function getLatestMessage(connection, { conversationId, visibility }) {
  return connection.getFirst(`SELECT ${MESSAGE_COLUMNS} FROM ${FEED_MESSAGES} ${NEWEST_FIRST} LIMIT 1`, [
    conversationId,
    visibility,
  ]);
}

/** Returns the `limit` messages that precede `cursor`, oldest first. */
export async function listMessagesBefore(connection, { conversationId, visibility }, cursor, limit) {
  const messages = await connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM ${FEED_MESSAGES} AND (date, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [conversationId, visibility, cursor.date, cursor.id, limit],
  );
  return messages.reverse();
}

/** Returns `limit` messages, oldest first, starting with the one at `cursor`. */
export function listMessagesFrom(connection, { conversationId, visibility }, cursor, limit) {
  return connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM ${FEED_MESSAGES} AND (date, id) >= (?, ?) ${OLDEST_FIRST} LIMIT ?`,
    [conversationId, visibility, cursor.date, cursor.id, limit],
  );
}

export async function countMessagesAfter(connection, { conversationId, visibility }, cursor) {
  const [count] = await connection.getColumn(
    `SELECT count(*) FROM ${FEED_MESSAGES} AND (date, id) > (?, ?)`,
    [conversationId, visibility, cursor.date, cursor.id],
  );
  return count;
}

/**
 * Returns the unread messages that follow the last read or sent one.
 * @returns {Promise<{first: Cursor, count: number} | null>}
 */
export async function findTrailingUnreadRun(connection, filter) {
  const parameters = [filter.conversationId, filter.visibility];
  const lastRead =
    (await connection.getFirst(
      `SELECT date, id FROM ${FEED_MESSAGES} AND (is_seen OR is_outgoing) ${NEWEST_FIRST} LIMIT 1`,
      parameters,
    )) ?? START_CURSOR;
  const first = await connection.getFirst(
    `SELECT date, id FROM ${FEED_MESSAGES} AND (date, id) > (?, ?) ${OLDEST_FIRST} LIMIT 1`,
    [...parameters, lastRead.date, lastRead.id],
  );
  return first && { first, count: await countMessagesAfter(connection, filter, lastRead) };
}

/** Returns the ids of the unread messages from `minMessageId` on. */
export function listUnreadMessageIds(connection, { conversationId, visibility }, minMessageId) {
  return connection.getColumn(
    `SELECT id FROM messages INDEXED BY messages_unread
     WHERE conversation_id = ? AND visibility = ? AND id >= ? AND NOT is_seen`,
    [conversationId, visibility, minMessageId],
  );
}
