import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { markFeedRead } from '../../database/feed';
import { getNextMessageId } from '../../database/messages';
import { useDatabaseMutation } from '../runtime/queries';
import { useHasAppFocus } from '../runtime/RuntimeContext';

/** Marks each message of `feed` as read once, when the user can see it, so that "Mark as unread" lasts. */
export function useReadMarking(feed) {
  const isFocused = useIsFocused();
  const hasAppFocus = useHasAppFocus();
  const minMessageIdRef = useRef(0);
  const { mutate: markRead } = useDatabaseMutation(async (connection, filter) => {
    await markFeedRead(connection, filter, minMessageIdRef.current);
    minMessageIdRef.current = await getNextMessageId(connection);
  });

  const filter = feed?.filter;
  const latestMessageId = feed?.latestMessage.id;
  const unreadCount = feed?.conversation.unreadCount;
  useEffect(() => {
    if (filter && isFocused && hasAppFocus) markRead(filter);
  }, [filter, isFocused, hasAppFocus, markRead, latestMessageId, unreadCount]);
}
