import { attachParticipants } from './conversations';

/** Returns those of `messageIds` that a notification may announce, oldest first, with their conversation's title fields. */
export async function listNotifiableMessages(connection, messageIds) {
  const rows = await connection.getAll(
    `SELECT messages.id, messages.account_id, conversation_id, conversations.participant_key, snippet,
       headers_json ->> 'subject' AS subject, headers_json -> 'sender' AS sender_json
     FROM messages CROSS JOIN conversations ON conversations.id = conversation_id
       CROSS JOIN accounts ON accounts.id = messages.account_id
     WHERE messages.id IN (SELECT value FROM json_each(?)) AND visibility = 'feed' AND is_in_inbox
       AND NOT is_seen AND NOT is_outgoing AND NOT is_muted AND NOT is_removed
     ORDER BY date, messages.id`,
    [messageIds],
  );
  return attachParticipants(connection, rows);
}
