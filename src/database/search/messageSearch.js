import { buildMatchExpression } from './matchExpression';
import { SEARCHABLE_BODY_COLUMNS } from './searchIndex';
import { MATCHED_MESSAGE_ID_SQL } from './searchKeys';
import { parseQuery } from '../../domain/search/query';
import { applySenderName } from '../conversation-list/conversationRows';
import { attachParticipants } from '../conversations';

/**
 * @typedef {object} MessageQuery
 * @property {string} text As the user typed it.
 * @property {'feed' | 'spam' | 'trash'} [visibility]
 * @property {number | null} [accountId] Null for all accounts.
 * @property {number} [conversationId]
 */

/** For a small scope, a set of its ids is cheaper than reading the message row of every match. */
function buildScopeFilter({ visibility = 'feed', conversationId }) {
  if (conversationId) {
    return {
      condition: `${MATCHED_MESSAGE_ID_SQL} IN (SELECT id FROM messages WHERE conversation_id = ? AND visibility = ?)`,
      parameters: [conversationId, visibility],
    };
  }
  const condition =
    visibility === 'feed'
      ? `(SELECT visibility FROM messages WHERE id = ${MATCHED_MESSAGE_ID_SQL}) = ?`
      : `${MATCHED_MESSAGE_ID_SQL} IN (SELECT id FROM messages WHERE visibility <> 'feed' AND visibility = ?)`;
  return { condition, parameters: [visibility] };
}

/**
 * Returns the ids of the newest `limit` matches, newest first. A negative `limit` returns all.
 * @param {MessageQuery} query
 */
export async function findMatchingMessageIds(connection, query, limit = -1) {
  const phrases = parseQuery(query.text);
  if (phrases.length === 0) return [];
  const { condition, parameters } = buildScopeFilter(query);
  return connection.getColumn(
    `SELECT ${MATCHED_MESSAGE_ID_SQL} AS id FROM message_search
     WHERE message_search MATCH ? AND ${condition} ORDER BY message_search.rowid LIMIT ?`,
    [await buildMatchExpression(connection, phrases, query.accountId), ...parameters, limit],
  );
}

/** Returns what a result row shows of each message and its conversation, newest first. */
async function getSearchResults(connection, messageIds, visibility = 'feed') {
  const rows = await connection.getAll(
    `SELECT messages.id, messages.account_id, conversation_id, conversations.participant_key, color, date,
       is_outgoing, has_attachments, has_body, snippet, headers_json, headers_json -> 'sender' AS sender_json,
       ${SEARCHABLE_BODY_COLUMNS}
     FROM messages CROSS JOIN conversations ON conversations.id = conversation_id
       LEFT JOIN message_bodies ON message_id = messages.id
       LEFT JOIN identities ON identities.account_id = messages.account_id AND address = messages.receiving_address
     WHERE messages.id IN (SELECT value FROM json_each(?)) AND +visibility = ?
     ORDER BY date DESC, messages.id DESC`,
    [messageIds, visibility],
  );
  return (await attachParticipants(connection, rows)).map((row) => applySenderName(row, row.sender));
}

/**
 * Returns the newest `limit` matches, newest first.
 * @param {MessageQuery} query
 * @param {number[]} serverMatchIds Messages that count as matches although the index may not find them.
 */
export async function searchMessages(connection, query, limit, serverMatchIds = []) {
  const messageIds = await findMatchingMessageIds(connection, query, limit);
  const results = await getSearchResults(connection, [...messageIds, ...serverMatchIds], query.visibility);
  return results.slice(0, limit);
}

/** Returns the messages of the conversation whose body is neither stored nor indexed, newest first. */
export function listMessageIdsWithoutBody(connection, conversationId, visibility) {
  return connection.getColumn(
    `SELECT id FROM messages WHERE conversation_id = ? AND visibility = ? AND NOT has_body AND NOT is_local
     ORDER BY date DESC`,
    [conversationId, visibility],
  );
}
