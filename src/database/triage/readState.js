/** Marks conversations read or unread. */
import { listLatestViewMessages, listViewMessages } from './copies';
import { createBatchWriter } from '../batchWriter';
import { getRowScope } from '../conversation-list/listViews';
import { listUnreadMessageIds } from '../feed';
import { getNextMessageId } from '../messages';
import { enqueueFlagChange } from '../messageStates';

/** @returns {Promise<import('./reversal').Reversal>} */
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

/** Returns `markFeedRead(filter)`. It marks each message only once, so that "Mark as unread" lasts. */
export function createReadMarker(database) {
  const writeInBatches = createBatchWriter(database, { isUserAction: true });
  let minMessageId = 0;

  async function markFeedRead(filter) {
    const { messageIds, nextMessageId } = await database.read(async (connection) => ({
      messageIds: await listUnreadMessageIds(connection, filter, minMessageId),
      nextMessageId: await getNextMessageId(connection),
    }));
    await writeInBatches(messageIds, (connection, batch) =>
      enqueueFlagChange(connection, batch, 'seen', true),
    );
    minMessageId = nextMessageId;
  }

  return (filter) => database.enqueueUserAction(() => markFeedRead(filter));
}
