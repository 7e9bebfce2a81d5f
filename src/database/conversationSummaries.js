/** Maintains conversation rows. Each derived column costs one index lookup, whatever the history's length. */
import { sortConversations } from './dialogue-folders/folders';

const INITIAL_ACTIVE_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

const FEED_MESSAGES = "messages WHERE conversation_id = conversations.id AND visibility = 'feed'";
const INBOX_MESSAGES = 'messages WHERE conversation_id = conversations.id AND is_in_inbox';
const LATEST = 'ORDER BY date DESC, messages.id DESC LIMIT 1';

/** Returns the conversation id of each participant key, and creates the missing conversations. */
export async function ensureConversations(connection, accountId, participantKeys) {
  const distinctKeys = [...new Set(participantKeys)];
  await connection.run(
    `INSERT OR IGNORE INTO conversations (account_id, participant_key, archived_at)
     SELECT accounts.id, value, created_at - ? FROM accounts CROSS JOIN json_each(?) WHERE accounts.id = ?`,
    [INITIAL_ACTIVE_PERIOD_MS, distinctKeys, accountId],
  );
  const rows = await connection.getAll(
    `SELECT id, participant_key FROM conversations
     WHERE account_id = ? AND participant_key IN (SELECT value FROM json_each(?))`,
    [accountId, distinctKeys],
  );
  return new Map(rows.map(({ id, participantKey }) => [participantKey, id]));
}

/** Recomputes the derived columns of the conversations from their messages. */
export async function refreshConversations(connection, conversationIds) {
  if (conversationIds.length === 0) return;
  await connection.run(
    `UPDATE conversations SET
       (last_message_id, last_message_at) = (SELECT messages.id, date FROM ${FEED_MESSAGES} ${LATEST}),
       receiving_address = coalesce(
         (SELECT receiving_address FROM ${FEED_MESSAGES} AND NOT is_outgoing ${LATEST}),
         (SELECT receiving_address FROM ${FEED_MESSAGES} ${LATEST})),
       unread_count = (SELECT count(*) FROM ${INBOX_MESSAGES} AND is_seen = 0),
       state = CASE
         WHEN EXISTS (SELECT 1 FROM ${INBOX_MESSAGES}) THEN 'active'
         WHEN EXISTS (SELECT 1 FROM ${FEED_MESSAGES} AND is_outgoing AND date > archived_at) THEN 'active'
         WHEN EXISTS (SELECT 1 FROM ${FEED_MESSAGES}) THEN 'archived'
         ELSE 'hidden' END,
       merged_into_id = iif(
         EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id), NULL, merged_into_id)
     WHERE id IN (SELECT value FROM json_each(?))`,
    [[...new Set(conversationIds)]],
  );
  await sortConversations(connection, conversationIds);
}

/**
 * Transfers the user's state of each conversation that regrouping emptied to the one that took its messages.
 * @param {Map<number, number>} targetIdsBySourceId
 */
export async function mergeEmptiedConversations(connection, targetIdsBySourceId) {
  if (targetIdsBySourceId.size === 0) return;
  const emptiedIds = await connection.getColumn(
    `UPDATE conversations SET merged_into_id = value ->> 1 FROM json_each(?)
     WHERE conversations.id = value ->> 0
       AND NOT EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id)
     RETURNING conversations.id`,
    [[...targetIdsBySourceId]],
  );
  const EMPTIED = 'conversations AS emptied WHERE emptied.id IN (SELECT value FROM json_each(?))';
  await connection.run(
    `UPDATE conversations SET is_pinned = conversations.is_pinned OR merged.is_pinned,
       is_muted = conversations.is_muted OR merged.is_muted,
       archived_at = max(conversations.archived_at, merged.archived_at)
     FROM (SELECT merged_into_id, max(is_pinned) AS is_pinned, max(is_muted) AS is_muted,
             max(archived_at) AS archived_at
           FROM ${EMPTIED} GROUP BY merged_into_id) AS merged
     WHERE conversations.id = merged.merged_into_id`,
    [emptiedIds],
  );
  await connection.run(
    `UPDATE conversations SET merged_into_id = emptied.merged_into_id
     FROM ${EMPTIED} AND conversations.merged_into_id = emptied.id`,
    [emptiedIds],
  );
  await connection.run(
    'UPDATE conversations SET is_pinned = 0, is_muted = 0 WHERE id IN (SELECT value FROM json_each(?))',
    [emptiedIds],
  );
}
