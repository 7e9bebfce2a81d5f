import { attachParticipants } from './conversations';

/** Returns those of `messageIds` that a notification may announce, oldest first, with their conversation's title fields. */
export async function listNotifiableMessages(connection, messageIds) {
  const rows = await connection.getAll(
    `SELECT messages.id, messages.account_id, conversation_id, conversations.participant_key, snippet,
       headers_json ->> 'subject' AS subject, headers_json -> 'sender' AS sender_json
     FROM messages CROSS JOIN conversations ON conversations.id = conversation_id
       CROSS JOIN accounts ON accounts.id = messages.account_id
     WHERE messages.id IN (SELECT value FROM json_each(?)) AND visibility = 'feed' AND is_in_inbox
       AND NOT is_seen AND NOT is_muted AND NOT accounts.is_removed
       -- The user's own mail becomes is_outgoing only once Sent has synced, which follows the Inbox.
       AND NOT EXISTS (SELECT 1 FROM identities WHERE identities.account_id = messages.account_id
         AND address = headers_json ->> '$.sender.email' AND NOT identities.is_removed)
     ORDER BY date, messages.id`,
    [messageIds],
  );
  return attachParticipants(connection, rows);
}
