import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { createBatchWriter } from '../../database/batchWriter';
import { listUnreadMessageIds } from '../../database/feed';
import { getNextMessageId } from '../../database/messages';
import { enqueueFlagChange } from '../../database/messageStates';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useHasAppFocus, useRuntime } from '../runtime/RuntimeContext';

function markMessagesRead(database, messageIds) {
  const writeInBatches = createBatchWriter(database, { isUserAction: true });
  return writeInBatches(messageIds, (connection, batch) =>
    enqueueFlagChange(connection, batch, 'seen', true),
  );
}

/** Marks each message of `feed` as read once, when the user can see it, so that "Mark as unread" lasts. */
export function useReadMarking(feed) {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  const hasAppFocus = useHasAppFocus();
  const minMessageIdRef = useRef(0);
  const filter = feed?.filter;
  const latestMessageId = feed?.latestMessage.id;
  const unreadCount = feed?.conversation.unreadCount;
  useEffect(() => {
    if (!filter || !isFocused || !hasAppFocus) return;
    // A mutation would render the conversation again at its start and at its end.
    database
      .read(async (connection) => {
        const messageIds = await listUnreadMessageIds(connection, filter, minMessageIdRef.current);
        minMessageIdRef.current = await getNextMessageId(connection);
        return messageIds;
      })
      .then((messageIds) => markMessagesRead(database, messageIds))
      .catch(showErrorToast);
  }, [database, filter, isFocused, hasAppFocus, latestMessageId, unreadCount]);
}
