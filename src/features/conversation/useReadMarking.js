import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { markFeedRead } from '../../database/feed';
import { getNextMessageId } from '../../database/messages';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useHasAppFocus, useRuntime } from '../runtime/RuntimeContext';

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
      .write(async (connection) => {
        await markFeedRead(connection, filter, minMessageIdRef.current);
        minMessageIdRef.current = await getNextMessageId(connection);
      })
      .catch(showErrorToast);
  }, [database, filter, isFocused, hasAppFocus, latestMessageId, unreadCount]);
}
