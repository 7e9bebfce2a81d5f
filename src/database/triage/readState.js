/** Marks conversations read or unread. Each action returns a Reversal. */
import { listLatestViewMessages, listViewMessages } from './copies';
import { getRowScope } from '../conversation-list/listViews';
import { enqueueFlagChange } from '../messageStates';

async function changeSeenFlag(connection, messages, isSeen) {
  const messageIds = messages.filter((message) => message.isSeen !== isSeen).map(({ id }) => id);
  await enqueueFlagChange(connection, messageIds, 'seen', isSeen);
  return { operations: messageIds.map((messageId) => ({ kind: 'seen', messageId, isSet: !isSeen })) };
}

export async function markConversationsRead(connection, conversationIds, view, messageIds) {
  const messages = await listViewMessages(connection, conversationIds, getRowScope(view), messageIds);
  return changeSeenFlag(connection, messages, true);
}

/** Marks the latest message of each conversation. */
export async function markConversationsUnread(connection, conversationIds, view) {
  const messages = await listLatestViewMessages(connection, conversationIds, getRowScope(view));
  return changeSeenFlag(connection, messages, false);
}
