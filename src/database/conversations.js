import { getPeople } from './correspondents';
import { getDiscussionLists } from './discussionLists';
import { parseParticipantKey } from '../domain/participantKeys';

const CONVERSATION_COLUMNS = `conversations.id, conversations.account_id, conversations.participant_key,
  conversations.state, conversations.receiving_address, archived_at, is_pinned, is_muted, last_message_id,
  last_message_at, unread_count`;

/** Adds `kind`, `participants` and `listName` to conversation rows. A list's participant is its post address. */
export async function attachParticipants(connection, rows) {
  const keys = rows.map(({ participantKey }) => parseParticipantKey(participantKey));
  const people = await getPeople(
    connection,
    keys.flatMap(({ emails }) => emails),
  );
  const listIds = keys.flatMap(({ listId }) => listId ?? []);
  const lists = listIds.length > 0 ? await getDiscussionLists(connection, listIds) : [];

  return rows.map((row, index) => {
    const { kind, emails, listId } = keys[index];
    if (kind !== 'list')
      return { ...row, kind, listName: null, participants: emails.map((email) => people.get(email)) };
    const list = lists.find(
      (candidate) => candidate.accountId === row.accountId && candidate.listId === listId,
    );
    const listName = list?.name ?? listId;
    const participants = list?.postAddress
      ? [{ email: list.postAddress, name: listName, photoUri: null }]
      : [];
    return { ...row, kind, listName, participants };
  });
}

/** Returns the conversation, or the one that regrouping merged it into, or null. */
export async function getConversation(connection, conversationId) {
  const rows = await connection.getAll(
    `SELECT ${CONVERSATION_COLUMNS} FROM conversations
     WHERE id = (SELECT coalesce(merged_into_id, id) FROM conversations WHERE id = ?)`,
    [conversationId],
  );
  const [conversation = null] = await attachParticipants(connection, rows);
  return conversation;
}
