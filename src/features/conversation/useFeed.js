import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { createFeedReader } from '../../database/feedReader';
import { addNewerPage, addOlderPage, INITIAL_FEED_RANGE } from '../../domain/feedRanges';
import { useDatabasePrefetch, useDatabaseQuery } from '../runtime/queries';
import { useBodyLoading } from '../runtime/useBodyLoading';

const PRELOAD_TIMEOUT_MS = 100;

let lastPositionId = 0;

function createPosition(target) {
  lastPositionId += 1;
  return { id: lastPositionId, readFeed: createFeedReader(target), range: INITIAL_FEED_RANGE };
}

const getQueryKey = ({ id, range }) => ['feed', id, range];

async function readPosition(connection, { id, readFeed, range }) {
  const result = await readFeed(connection, range);
  return result && { ...result, positionId: id };
}

/**
 * Returns `preloadFeed(target)`, with which a screen renders once and without a skeleton. It resolves to the position
 * for `useFeed` when the data has loaded, or earlier when the database is busy.
 */
export function useFeedPreloading() {
  const prefetch = useDatabasePrefetch();
  return useCallback(
    async (target) => {
      const position = createPosition(target);
      await Promise.race([
        prefetch(getQueryKey(position), (connection) => readPosition(connection, position)),
        new Promise((resolve) => setTimeout(resolve, PRELOAD_TIMEOUT_MS)),
      ]);
      return position;
    },
    [prefetch],
  );
}

/**
 * Returns the loaded window of a conversation, and the functions that move it. `feed` is undefined while it
 * loads and null when the conversation has no messages. `feed.positionId` changes when a jump replaces it.
 */
export function useFeed(target, preloadedPosition) {
  const [position, setPosition] = useState(() => preloadedPosition ?? createPosition(target));
  const { range } = position;
  const query = useDatabaseQuery(getQueryKey(position), (connection) => readPosition(connection, position), {
    placeholderData: keepPreviousData,
    gcTime: 0,
    isPrimary: true,
  });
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
    setPosition(createPosition({ ...target, messageId, startsAtEnd: true }));
  }

  return { feed, error, refetch, loadOlderPage, loadNewerPage, jumpToMessage };
}
