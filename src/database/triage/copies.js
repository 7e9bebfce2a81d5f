import { buildMessageFilter } from '../conversation-list/listViews';
import { getEffectiveLocations } from '../messageStates';

const SELECT_MESSAGES = 'SELECT id, account_id, conversation_id, is_outgoing, is_seen FROM messages';

/** Returns the messages that `view` shows of the conversations, oldest first. */
export async function listViewMessages(connection, conversationIds, view) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return connection.getAll(
    `${SELECT_MESSAGES} WHERE conversation_id IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY date, id`,
    [conversationIds, ...parameters],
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
export async function listConversationCopies(connection, conversationIds, view) {
  return listMessageCopies(connection, await listViewMessages(connection, conversationIds, view));
}

/** Returns all messages of the Spam or Trash view. */
export async function listAllViewMessages(connection, view) {
  const { condition, parameters } = await buildMessageFilter(connection, view);
  return connection.getAll(`${SELECT_MESSAGES} WHERE ${condition} AND account_id = coalesce(?, account_id)`, [
    ...parameters,
    view.accountId,
  ]);
}
