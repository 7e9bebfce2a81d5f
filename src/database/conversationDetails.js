import { findContactId } from './contacts/contacts';
import { getConversation } from './conversations';
import { listConversationTasks } from './tasks';

/** Returns null when the conversation has no message of `visibility`. Each of `people` has a nullable `contactId`. */
export async function getConversationDetails(connection, conversationId, visibility) {
  const conversation = await getConversation(connection, conversationId);
  const latestMessage = await connection.getFirst(
    `SELECT lookup_key, receiving_address FROM messages WHERE conversation_id = ? AND visibility = ?
     ORDER BY date DESC LIMIT 1`,
    [conversation?.id, visibility],
  );
  if (!latestMessage) return null;

  const people = [];
  for (const person of conversation.participants) {
    people.push({ ...person, contactId: await findContactId(connection, person.email) });
  }
  return {
    conversation,
    latestMessage,
    people,
    tasks: await listConversationTasks(connection, conversation),
  };
}

/** Returns the newest messages that have files. `attachments` is null while the body is not stored. */
export function listMessagesWithFiles(connection, conversationId, visibility, limit) {
  return connection.getAll(
    `SELECT id, date, headers_json ->> 'subject' AS subject, body_json -> 'attachments' AS attachments_json
     FROM messages LEFT JOIN message_bodies ON message_id = id
     WHERE conversation_id = ? AND visibility = ? AND has_attachments ORDER BY date DESC LIMIT ?`,
    [conversationId, visibility, limit],
  );
}
