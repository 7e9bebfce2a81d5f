/** Marks conversations read or unread. Each action returns a Reversal. */
import { listViewMessages } from './copies';
import { groupBy } from '../../domain/arrays';
import { isInboxView } from '../../domain/triage';
import { INBOX_SCOPE } from '../conversation-list/listViews';
import { enqueueFlagChange } from '../messageStates';

/** Returns the messages that the unread count of a row in `view` covers. */
function listCountedMessages(connection, conversationIds, view) {
  return listViewMessages(connection, conversationIds, isInboxView(view) ? INBOX_SCOPE : view);
}

async function changeSeenFlag(connection, messages, isSeen) {
  const messageIds = messages.filter((message) => message.isSeen !== isSeen).map(({ id }) => id);
  await enqueueFlagChange(connection, messageIds, 'seen', isSeen);
  return { operations: messageIds.map((messageId) => ({ kind: 'seen', messageId, isSet: !isSeen })) };
}

export async function markConversationsRead(connection, conversationIds, view) {
  return changeSeenFlag(connection, await listCountedMessages(connection, conversationIds, view), true);
}

/** Marks the latest message of each conversation. */
export async function markConversationsUnread(connection, conversationIds, view) {
  const messages = await listCountedMessages(connection, conversationIds, view);
  const groups = [...groupBy(messages, ({ conversationId }) => conversationId).values()];
  return changeSeenFlag(
    connection,
    groups.map((group) => group.at(-1)),
    false,
  );
}
