/** The state of a conversation that exists only on this device. */
import { refreshConversations } from '../conversationSummaries';

const HAS_ID = 'id IN (SELECT value FROM json_each(?))';

export function setConversationsPinned(connection, conversationIds, isPinned) {
  return connection.run(`UPDATE conversations SET is_pinned = ? WHERE ${HAS_ID}`, [
    isPinned,
    conversationIds,
  ]);
}

export function setConversationsMuted(connection, conversationIds, isMuted) {
  return connection.run(`UPDATE conversations SET is_muted = ? WHERE ${HAS_ID}`, [isMuted, conversationIds]);
}

export function setSpamRecorded(connection, conversationIds, isRecorded) {
  return connection.run(`UPDATE conversations SET is_spam_recorded = ? WHERE ${HAS_ID}`, [
    isRecorded,
    conversationIds,
  ]);
}

/**
 * Copies each source conversation's spam record to its target. A source without messages loses its record.
 * @param {[sourceId: number, targetId: number][]} idPairs
 */
export async function transferSpamRecords(connection, idPairs) {
  if (idPairs.length === 0) return;
  await connection.run(
    `UPDATE conversations SET is_spam_recorded = 1 WHERE id IN (
       SELECT value ->> 1 FROM json_each(?) CROSS JOIN conversations AS source ON source.id = value ->> 0
       WHERE source.is_spam_recorded)`,
    [idPairs],
  );
  await connection.run(
    `UPDATE conversations SET is_spam_recorded = 0
     WHERE ${HAS_ID} AND NOT EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id)`,
    [idPairs.map(([sourceId]) => sourceId)],
  );
}

/** Stops the messages that the user has sent so far from keeping the conversations in the main list. */
export async function markArchived(connection, conversationIds) {
  // The server's clock, which dates sent mail, can be ahead of the device's.
  await connection.run(
    `UPDATE conversations SET archived_at = max(?, coalesce(last_message_at, 0)) WHERE ${HAS_ID}`,
    [Date.now(), conversationIds],
  );
  await refreshConversations(connection, conversationIds);
}

export async function markUnarchived(connection, conversationIds) {
  await connection.run(`UPDATE conversations SET archived_at = 0 WHERE ${HAS_ID}`, [conversationIds]);
  await refreshConversations(connection, conversationIds);
}

/** Returns the values that `restoreSettings` writes back. */
export function captureSettings(connection, conversationIds) {
  return connection.getAll(`SELECT id, archived_at, is_spam_recorded FROM conversations WHERE ${HAS_ID}`, [
    conversationIds,
  ]);
}

export async function restoreSettings(connection, settings) {
  await connection.run(
    `UPDATE conversations SET archived_at = value ->> 'archivedAt', is_spam_recorded = value ->> 'isSpamRecorded'
     FROM json_each(?) WHERE conversations.id = value ->> 'id'`,
    [settings],
  );
  await refreshConversations(
    connection,
    settings.map(({ id }) => id),
  );
}
