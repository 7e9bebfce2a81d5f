import { MESSAGE_COLUMNS } from './messages';

export async function getFeedWindow(connection, { conversationId, visibility }) {
  const messages = await connection.getAll(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = ? AND visibility = ?
     ORDER BY date DESC, id DESC LIMIT 30`,
    [conversationId, visibility],
  );
  return messages.reverse();
}
