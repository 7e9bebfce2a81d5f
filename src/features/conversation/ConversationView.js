import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FooterActions, HeaderActions } from './ConversationActions';
import { ConversationFooter, useFooterHeight } from './ConversationFooter';
import { ConversationTitle } from './ConversationTitle';
import { Feed } from './Feed';
import { FeedSkeleton } from './FeedSkeleton';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { useFeed } from './useFeed';
import { useMessageActions } from './useMessageActions';
import { MessageActionsContext } from './useMessageMenu';
import { useOpenConversationStore } from './useOpenConversation';
import { useReadMarking } from './useReadMarking';
import { ErrorState } from '../../ui/EmptyState';
import { BackButton, Header, useHeaderHeight } from '../../ui/Header';
import { useIsWideLayout } from '../../ui/layout';
import { SyncBanner } from '../accounts/SyncBanner';
import { ReplyBar } from '../composer/ReplyBar';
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
export function ConversationView({ target, onClose }) {
  const isWideLayout = useIsWideLayout();
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const hasReplyBar = target.visibility === 'feed';
  const [footerHeight, setFooterHeight] = useFooterHeight(hasReplyBar);
  const [selectedReply, selectReply] = useState(null);
  const [detailedMessage, showDetails] = useState(null);
  const { feed, error, refetch, loadOlderPage, loadNewerPage, jumpToMessage } = useFeed(target);
  const messageActions = useMessageActions({ selectReply, showDetails });
  const { getFeedMenuItems } = useConversationActions();
  const actionItems = feed ? getFeedMenuItems(feed.conversation, target.visibility, onClose) : [];
  useReadMarking(feed);
  useConversationTracking(feed, onClose);

  return (
    <View style={styles.view}>
      <Header
        below={!isWideLayout && feed && <SyncBanner accountId={feed.conversation.accountId} />}
        onHeightChange={setHeaderHeight}
      >
        {!isWideLayout && <BackButton onPress={onClose} />}
        <ConversationTitle conversation={feed?.conversation} visibility={target.visibility} />
        <HeaderActions items={actionItems} />
      </Header>
      {!feed &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <FeedSkeleton bottomInset={footerHeight} />
        ))}
      {feed && (
        <MessageActionsContext value={messageActions}>
          <Feed
            key={feed.jumpCount}
            feed={feed}
            topInset={headerHeight}
            bottomInset={footerHeight}
            onStartReached={loadOlderPage}
            onEndReached={loadNewerPage}
            onJumpToEnd={() => jumpToMessage(null)}
          />
        </MessageActionsContext>
      )}
      {feed && (
        <ConversationFooter onHeightChange={setFooterHeight}>
          {hasReplyBar && (
            <ReplyBar
              conversation={feed.conversation}
              latestMessage={feed.latestMessage}
              selectedReply={selectedReply}
              onClearSelectedReply={() => selectReply(null)}
            />
          )}
          {!hasReplyBar && <FooterActions items={actionItems} />}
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
