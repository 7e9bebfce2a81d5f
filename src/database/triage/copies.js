import { buildMessageFilter } from '../conversation-list/listViews';
import { getEffectiveLocations } from '../messageStates';

const SELECT_MESSAGES = 'SELECT id, account_id, conversation_id, is_outgoing, is_seen FROM messages';

/**
 * Returns the messages that `view` shows of the conversations, oldest first. Here and in every action, the
 * optional `messageIds` are one batch of `runBulkAction`, and replace the conversations' messages.
 */
export async function listViewMessages(connection, conversationIds, view, messageIds) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  const column = messageIds ? 'id' : 'conversation_id';
  return connection.getAll(
    `${SELECT_MESSAGES} WHERE ${column} IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY date, id`,
    [messageIds ?? conversationIds, ...parameters],
  );
}

/** Returns each `{conversationId, messageIds}` of `view`. The ids end with the latest received message. */
export async function listViewMessageIds(connection, conversationIds, view) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return connection.getAll(
    `SELECT conversation.value AS conversation_id,
       (SELECT json_group_array(messages.id ORDER BY is_outgoing DESC, date, messages.id)
        FROM messages WHERE conversation_id = conversation.value AND ${condition}) AS message_ids_json
     FROM json_each(?) AS conversation`,
    [...parameters, conversationIds],
  );
}

/** Returns the latest message that `view` shows of each conversation. */
export async function listLatestViewMessages(connection, conversationIds, view) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return connection.getAll(
    `${SELECT_MESSAGES} WHERE id IN (
       SELECT (SELECT messages.id FROM messages WHERE conversation_id = conversation.value AND ${condition}
               ORDER BY date DESC, messages.id DESC LIMIT 1)
       FROM json_each(?) AS conversation)`,
    [...parameters, conversationIds],
  );
}

/** @returns {Promise<import('../../domain/triage').Copy[]>} In the order of `messages`. */
export async function listMessageCopies(connection, messages) {
  const locationsById = await getEffectiveLocations(
    connection,
    messages.map(({ id }) => id),
  );
  return messages.flatMap(({ id, accountId, conversationId, isOutgoing }) =>
    locationsById
      .get(id)
      .filter(({ role }) => role !== 'drafts')
      .map(({ mailboxId, role }) => ({
        messageId: id,
        accountId,
        conversationId,
        isOutgoing,
        mailboxId,
        role,
      })),
  );
}

/** Returns every copy of the messages that `view` shows of the conversations. */
export async function listConversationCopies(connection, conversationIds, view, messageIds) {
  return listMessageCopies(connection, await listViewMessages(connection, conversationIds, view, messageIds));
}

/** Returns all messages of the Spam or Trash view. */
export async function listAllViewMessages(connection, view) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return connection.getAll(`${SELECT_MESSAGES} WHERE ${condition} AND account_id = coalesce(?, account_id)`, [
    ...parameters,
    view.accountId,
  ]);
}
