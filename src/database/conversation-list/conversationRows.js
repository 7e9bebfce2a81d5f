import { buildMessageFilter } from './listViews';
import { CONTACT_NAME_SQL } from '../contacts/contacts';
import { attachParticipants } from '../conversations';

/** Returns the filter of a view that the conversation summaries can answer, or null. */
function buildSummaryFilter({ kind, folderId, conversationIds }) {
  switch (kind) {
    case 'main':
      return folderId
        ? { condition: "state = 'active' AND folder_id = ?", parameters: [folderId] }
        : { condition: "state = 'active'", parameters: [] };
    case 'unread':
      return { condition: 'unread_count > 0', parameters: [] };
    case 'archive':
      return { condition: "state = 'archived'", parameters: [] };
    case 'selection':
      return { condition: 'id IN (SELECT value FROM json_each(?))', parameters: [conversationIds] };
    default:
      return null;
  }
}

/** Builds the query for the ordered `(conversation_id, message_id, unread_count)` entries of `view`. */
async function buildEntryQuery(connection, view) {
  const { accountId } = view;
  const summaryFilter = buildSummaryFilter(view);
  if (summaryFilter) {
    return {
      sql: `SELECT id AS conversation_id, last_message_id AS message_id, unread_count, is_pinned AS pin_rank
        FROM conversations WHERE ${summaryFilter.condition} AND account_id = coalesce(?, account_id)
        ORDER BY is_pinned DESC, last_message_at DESC, last_message_id DESC`,
      parameters: [...summaryFilter.parameters, accountId],
    };
  }
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return {
    // With max(), SQLite takes a bare column from the row that has the maximum.
    sql: `SELECT conversation_id, id AS message_id, sum(NOT is_seen) AS unread_count, 0 AS pin_rank, max(date)
      FROM messages WHERE ${condition} AND account_id = coalesce(?, account_id)
      GROUP BY +conversation_id ORDER BY max(date) DESC`,
    parameters: [...parameters, accountId],
  };
}

/** Spam contributes no correspondent names, so an unknown sender is named by the `sender` header of a message. */
export function applySenderName(conversation, sender) {
  const participants = conversation.participants.map((person) =>
    person.name === '' && person.email === sender?.email ? { ...person, name: sender.name } : person,
  );
  return { ...conversation, participants };
}

/**
 * Returns the first `limit` conversations of `view`, each with the latest message that the view contains.
 * @param {import('./listViews').ListView} view
 */
export async function listConversationRows(connection, view, limit) {
  const { sql, parameters } = await buildEntryQuery(connection, view);
  const rows = await connection.getAll(
    `SELECT conversations.id, conversations.account_id, conversations.participant_key, state, is_pinned, is_muted,
       conversations.receiving_address, color, entry.unread_count, message_id, date, is_outgoing,
       has_attachments, has_body, snippet, headers_json -> 'sender' AS sender_json,
       headers_json ->> 'subject' AS subject, headers_json ->> 'isBulk' AS is_bulk,
       (SELECT ${CONTACT_NAME_SQL} FROM json_each(headers_json, '$.sender.email')) AS sender_contact_name
     FROM (${sql} LIMIT ?) AS entry
       CROSS JOIN conversations ON conversations.id = entry.conversation_id
       CROSS JOIN messages ON messages.id = message_id
       LEFT JOIN identities ON identities.account_id = conversations.account_id
         AND address = iif(visibility = 'feed', conversations.receiving_address, messages.receiving_address)
     ORDER BY pin_rank DESC, date DESC, message_id DESC`,
    [...parameters, limit],
  );
  return (await attachParticipants(connection, rows)).map((row) => applySenderName(row, row.sender));
}

export async function listUnreadConversationIds(connection, view) {
  const { sql, parameters } = await buildEntryQuery(connection, view);
  return connection.getColumn(`SELECT conversation_id FROM (${sql}) WHERE unread_count > 0`, parameters);
}
