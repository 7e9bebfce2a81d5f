import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createReadMarker } from '../../database/triage/readState';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useHasAppFocus, useRuntime } from '../runtime/RuntimeContext';

/** Marks the messages of `feed` as read when the user can see them. */
export function useReadMarking(feed) {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  const hasAppFocus = useHasAppFocus();
  const [markFeedRead] = useState(() => createReadMarker(database));
  const filter = feed?.filter;
  const latestMessageId = feed?.latestMessage.id;
  const unreadCount = feed?.conversation.unreadCount;
  useEffect(() => {
    if (!filter || !isFocused || !hasAppFocus) return;
    // A mutation would render the conversation again at its start and at its end.
    markFeedRead(filter).catch(showErrorToast);
  }, [markFeedRead, filter, isFocused, hasAppFocus, latestMessageId, unreadCount]);
}
