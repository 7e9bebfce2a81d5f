import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { FeedRow } from './FeedRow';
import { FeedScrollView } from './FeedScrollView';
import { JumpButton } from './JumpButton';
import { useFeedScroll } from './useFeedScroll';
import { useLayoutCommits } from './useLayoutCommits';
import { LIST_DRAW_DISTANCE } from '../../ui/tokens';
import { isWideContent } from '../message-content/MessageContent';
import { useScrollShortcuts } from '../shortcuts/useConversationShortcuts';

const OPENING_DURATION_MS = 400;
// Reaches the row under the header, which FlashList takes to be outside the viewport.
const OPENING_DRAW_DISTANCE = 8;

// A browser moves the page above the keyboard by itself.
const renderScrollView = Platform.select({
  native: (scrollViewProps) => <FeedScrollView {...scrollViewProps} />,
});

/** Calls `onChange` after each render in which `value` differs from its previous one. */
function useChangeEffect(value, onChange) {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (previousValueRef.current !== value) handleChange();
    previousValueRef.current = value;
  }, [value]);
}

/** The rows outside the viewport wait until the feed has opened. */
function useDrawDistance() {
  const [drawDistance, setDrawDistance] = useState(OPENING_DRAW_DISTANCE);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(LIST_DRAW_DISTANCE), OPENING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}

/** The scrolling messages. `topInset` and `bottomInset` are the heights of the controls that float above them. */
export function Feed({ feed, topInset, bottomInset, onStartReached, onEndReached, onJumpToEnd }) {
  const { conversation, messageIds, messagesById, bodiesById, start, latestMessage, hasNewerMessages } = feed;
  const { i18n } = useTranslation();
  const listRef = useRef(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const drawDistance = useDrawDistance();
  const identityAddresses = useMemo(() => new Set(feed.identityAddresses), [feed.identityAddresses]);
  const startIndex = messageIds.indexOf(start.cursor.id);
  const initialScrollIndex = startIndex >= 0 ? startIndex : messageIds.length - 1;
  const { isFarFromEnd, pinToEnd, releasePin, restorePin, scrollToPin, onWheel, scrollProps } = useFeedScroll(
    listRef,
    startIndex,
    hasNewerMessages,
  );
  const handleCommit = useLayoutCommits(listRef, initialScrollIndex, scrollToPin);
  const scrollToEnd = hasNewerMessages ? onJumpToEnd : pinToEnd;

  function followLatestMessage() {
    if (!isFarFromEnd) {
      // The message is outside the window when earlier arrivals have filled it.
      onEndReached();
      pinToEnd();
    } else if (latestMessage.isLocal) {
      scrollToEnd();
    }
  }

  useChangeEffect(latestMessage.id, followLatestMessage);
  useChangeEffect(bottomInset, restorePin);
  useScrollShortcuts(listRef, topInset + bottomInset, releasePin);

  function renderRow({ item: messageId, index }) {
    const message = messagesById[messageId];
    const isStart = index === startIndex;
    return (
      <FeedRow
        // The parts of a bubble do not subscribe to the language, because `useTranslation` is slow to mount.
        key={i18n.language}
        message={message}
        body={bodiesById[messageId]}
        outboxItem={feed.outboxItemsByMessageId[messageId]}
        previousMessage={messagesById[messageIds[index - 1] ?? feed.precedingMessageId]}
        parent={messagesById[message.parentId]}
        conversationKind={conversation.kind}
        participantKey={conversation.participantKey}
        identityAddresses={identityAddresses}
        unreadCount={isStart ? start.unreadCount : 0}
        isHighlighted={isStart && start.isHighlighted}
      />
    );
  }

  return (
    <>
      <View style={styles.feed} onStartShouldSetResponderCapture={releasePin} onWheel={onWheel}>
        <FlashList
          ref={listRef}
          drawDistance={drawDistance}
          testID="feed"
          data={messageIds}
          keyExtractor={String}
          getItemType={(messageId) => (isWideContent(bodiesById[messageId]) ? 'card' : 'bubble')}
          renderItem={renderRow}
          // FlashList returns to this index after each render in its first 100 ms, which would undo a scroll.
          initialScrollIndex={hasLoaded ? undefined : initialScrollIndex}
          onLoad={() => setHasLoaded(true)}
          onCommitLayoutEffect={handleCommit}
          onStartReached={onStartReached}
          onStartReachedThreshold={1}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          // FlashList scrolls past top padding to reach a row, which would put that row under the header.
          contentContainerStyle={[styles.content, { rowGap: topInset, paddingBottom: bottomInset }]}
          scrollIndicatorInsets={{ top: topInset, bottom: bottomInset }}
          automaticallyAdjustsScrollIndicatorInsets={false}
          keyboardShouldPersistTaps="handled"
          renderScrollComponent={renderScrollView}
          {...scrollProps}
        />
      </View>
      {(isFarFromEnd || hasNewerMessages) && (
        <JumpButton feed={feed} bottom={bottomInset} onPress={scrollToEnd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  // `startRenderingFromBottom` ignores the insets, and would put a short feed under the reply bar.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
