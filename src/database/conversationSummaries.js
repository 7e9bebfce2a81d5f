/** Maintains conversation rows. Each derived column costs one index lookup, whatever the history's length. */
import { sortConversations } from './dialogue-folders/folders';

const INITIAL_ACTIVE_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

const FEED_MESSAGES = "messages WHERE conversation_id = conversations.id AND visibility = 'feed'";
const INBOX_MESSAGES = 'messages WHERE conversation_id = conversations.id AND is_in_inbox';
const LATEST = 'ORDER BY date DESC, messages.id DESC LIMIT 1';
const SUMMARY_COLUMNS =
  '(last_message_id, last_message_at, receiving_address, unread_count, state, merged_into_id)';
const NEW_SUMMARY = '(message_id, date, address, new_unread_count, new_state, target_id)';

/** Returns the conversation id of each participant key, and creates the missing conversations. */
export async function ensureConversations(connection, accountId, participantKeys) {
  const distinctKeys = [...new Set(participantKeys)];
  const storedRows = await connection.getAll(
    `SELECT conversations.id, participant_key
     FROM json_each(?) CROSS JOIN conversations ON account_id = ? AND participant_key = value`,
    [distinctKeys, accountId],
  );
  const idsByKey = new Map(storedRows.map(({ id, participantKey }) => [participantKey, id]));
  const missingKeys = distinctKeys.filter((key) => !idsByKey.has(key));
  if (missingKeys.length === 0) return idsByKey;
  const insertedRows = await connection.getAll(
    `INSERT INTO conversations (account_id, participant_key, archived_at)
     SELECT accounts.id, value, created_at - ? FROM accounts CROSS JOIN json_each(?) WHERE accounts.id = ?
     RETURNING id, participant_key`,
    [INITIAL_ACTIVE_PERIOD_MS, missingKeys, accountId],
  );
  insertedRows.forEach(({ id, participantKey }) => idsByKey.set(participantKey, id));
  return idsByKey;
}

/** Recomputes the derived columns of the conversations from their messages. */
export async function refreshConversations(connection, conversationIds) {
  if (conversationIds.length === 0) return;
  await connection.run(
    // Older mail changes few summaries, and an update rewrites a row's index entries even if its values stay.
    `WITH summaries AS MATERIALIZED (
       SELECT conversations.id AS conversation_id, latest.id AS message_id, latest.date,
         coalesce(
           (SELECT receiving_address FROM ${FEED_MESSAGES} AND NOT is_outgoing ${LATEST}),
           latest.receiving_address) AS address,
         (SELECT count(*) FROM ${INBOX_MESSAGES} AND is_seen = 0) AS new_unread_count,
         CASE
           WHEN EXISTS (SELECT 1 FROM ${INBOX_MESSAGES}) THEN 'active'
           WHEN EXISTS (SELECT 1 FROM ${FEED_MESSAGES} AND is_outgoing AND date > archived_at) THEN 'active'
           WHEN latest.id IS NOT NULL THEN 'archived'
           ELSE 'hidden' END AS new_state,
         iif(
           EXISTS (SELECT 1 FROM messages WHERE conversation_id = conversations.id), NULL, merged_into_id) AS target_id
       FROM conversations
         LEFT JOIN messages AS latest ON latest.id = (SELECT messages.id FROM ${FEED_MESSAGES} ${LATEST})
       WHERE conversations.id IN (SELECT value FROM json_each(?)))
     UPDATE conversations SET ${SUMMARY_COLUMNS} = ${NEW_SUMMARY} FROM summaries
     WHERE conversations.id = summaries.conversation_id AND ${SUMMARY_COLUMNS} IS NOT ${NEW_SUMMARY}`,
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
