import { keepPreviousData } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { createFeedReader } from '../../database/feedReader';
import { addNewerPage, addOlderPage, INITIAL_FEED_RANGE } from '../../domain/feedRanges';
import { useDatabaseQuery } from '../runtime/queries';
import { useBodyLoading } from '../runtime/useBodyLoading';

function createPosition(target, jumpCount) {
  return { readFeed: createFeedReader(target), range: INITIAL_FEED_RANGE, jumpCount };
}

/**
 * Returns the loaded window of a conversation, and the functions that move it. `feed` is undefined while it
 * loads and null when the conversation has no messages. `feed.jumpCount` changes when a jump replaces it.
 */
export function useFeed(target) {
  const instanceId = useId();
  const [position, setPosition] = useState(() => createPosition(target, 0));
  const { readFeed, range, jumpCount } = position;
  const query = useDatabaseQuery(
    ['feed', instanceId, jumpCount, range],
    async (connection) => {
      const result = await readFeed(connection, range);
      return result && { ...result, jumpCount };
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const { data: feed, isPlaceholderData, error, refetch } = query;

  // A page is loaded a screen ahead of the viewport, so most bodies arrive before their bubbles show.
  useBodyLoading(feed?.messageIds.filter((id) => feed.bodiesById[id] === null) ?? []);

  function loadOlderPage() {
    if (isPlaceholderData || feed.precedingMessageId === null) return;
    setPosition({ ...position, range: addOlderPage(range, feed.messagesById[feed.messageIds[0]]) });
  }

  function loadNewerPage() {
    if (!isPlaceholderData && feed.hasNewerMessages) setPosition({ ...position, range: addNewerPage(range) });
  }

  /** Jumps to the latest message when `messageId` is null. */
  function jumpToMessage(messageId) {
    setPosition(createPosition({ ...target, messageId, startsAtEnd: true }, jumpCount + 1));
  }

  return { feed, error, refetch, loadOlderPage, loadNewerPage, jumpToMessage };
}
