import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FooterActions } from './ConversationActions';
import { ConversationFooter, useFooterHeight } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { Feed } from './Feed';
import { FeedSkeleton } from './FeedSkeleton';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { useFeed } from './useFeed';
import { MessageActionsContext, useMessageActions } from './useMessageActions';
import { useOpenConversationStore } from './useOpenConversation';
import { useReadMarking } from './useReadMarking';
import { ErrorState } from '../../ui/EmptyState';
import { useHeaderHeight } from '../../ui/Header';
import { ReplyBar } from '../composer/ReplyBar';
import { useNotificationSuppression } from '../notifications/useNotificationSuppression';
import { ConversationSearch } from '../search/ConversationSearch';
import { SearchPhrasesContext } from '../search/Highlights';
import { useConversationSearch } from '../search/useConversationSearch';
import { useConversationShortcuts } from '../shortcuts/useConversationShortcuts';
import { useConversationActions } from '../triage/useConversationActions';

/** Closes a conversation that has no messages left, and keeps the list's selection on a regrouped one. */
function useConversationTracking(feed, onClose) {
  const isFocused = useIsFocused();
  const isEmpty = feed === null;
  const conversationId = feed?.conversation.id;
  useEffect(() => {
    if (!isFocused) return;
    if (isEmpty) onClose();
    else if (conversationId) useOpenConversationStore.setState({ conversationId });
  }, [isFocused, isEmpty, conversationId, onClose]);
}

/** @param {{target: {conversationId: number, messageId: number | null, visibility: string}}} props */
export function ConversationView({ target, preloadedPosition, onClose }) {
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const hasReplyBar = target.visibility === 'feed';
  const [footerHeight, setFooterHeight] = useFooterHeight(hasReplyBar);
  const [selectedReply, selectReply] = useState(null);
  const clearSelectedReply = useCallback(() => selectReply(null), []);
  const [detailedMessage, showDetails] = useState(null);
  const { feed, error, refetch, loadOlderPage, loadNewerPage, jumpToMessage } = useFeed(
    target,
    preloadedPosition,
  );
  const messageActions = useMessageActions({ selectReply, showDetails });
  const { getFeedMenuItems } = useConversationActions();
  const search = useConversationSearch();
  const conversation = feed?.conversation;
  const menuItems = useMemo(
    () =>
      conversation ? [search.menuItem, ...getFeedMenuItems(conversation, target.visibility, onClose)] : [],
    [conversation, getFeedMenuItems, onClose, search.menuItem, target.visibility],
  );
  useReadMarking(feed);
  useNotificationSuppression(hasReplyBar ? conversation?.id : null);
  useConversationTracking(feed, onClose);
  useConversationShortcuts({ latestMessage: feed?.latestMessage, menuItems, messageActions, onClose });

  return (
    <View style={styles.view}>
      {feed && search.isOpen ? (
        <ConversationSearch
          search={search}
          {...feed.filter}
          onSelectMessage={jumpToMessage}
          onHeightChange={setHeaderHeight}
        />
      ) : (
        <ConversationHeader
          conversation={conversation}
          visibility={target.visibility}
          menuItems={menuItems}
          onBack={onClose}
          onHeightChange={setHeaderHeight}
        />
      )}
      {!feed &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <FeedSkeleton bottomInset={footerHeight} />
        ))}
      {feed && (
        <MessageActionsContext value={messageActions}>
          <SearchPhrasesContext value={search.input.phrases}>
            <Feed
              key={feed.positionId}
              feed={feed}
              topInset={headerHeight}
              bottomInset={footerHeight}
              onStartReached={loadOlderPage}
              onEndReached={loadNewerPage}
              onJumpToEnd={() => jumpToMessage(null)}
            />
          </SearchPhrasesContext>
        </MessageActionsContext>
      )}
      {feed && (
        <ConversationFooter onHeightChange={setFooterHeight}>
          {hasReplyBar && !search.isOpen && (
            <ReplyBar
              conversation={conversation}
              latestMessage={feed.latestMessage}
              selectedReply={selectedReply}
              onClearSelectedReply={clearSelectedReply}
            />
          )}
          {!hasReplyBar && <FooterActions items={menuItems} />}
        </ConversationFooter>
      )}
      {detailedMessage && (
        <MessageDetailsSheet
          message={detailedMessage}
          identityAddresses={new Set(feed?.identityAddresses)}
          onClose={() => showDetails(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
