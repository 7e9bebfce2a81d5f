import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversationFooter } from './ConversationFooter';
import { ConversationTitle } from './ConversationTitle';
import { Feed } from './Feed';
import { FeedSkeleton } from './FeedSkeleton';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { useFeed } from './useFeed';
import { MessageActionsContext } from './useMessageMenu';
import { useOpenConversationStore } from './useOpenConversation';
import { useReadMarking } from './useReadMarking';
import { enqueueFlagChange } from '../../database/messageStates';
import { ErrorState } from '../../ui/EmptyState';
import { BackButton, Header, useHeaderHeight } from '../../ui/Header';
import { useIsWideLayout } from '../../ui/layout';
import { useDatabaseMutation } from '../runtime/queries';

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
  const [footerHeight, setFooterHeight] = useState(12);
  const [, selectReply] = useState(null);
  const [detailedMessage, showDetails] = useState(null);
  const { feed, error, refetch, loadOlderPage, loadNewerPage, jumpToMessage } = useFeed(target);
  const { mutate: setFlag } = useDatabaseMutation((connection, { message, flag, isSet }) =>
    enqueueFlagChange(connection, [message.id], flag, isSet),
  );
  const messageActions = useMemo(() => ({ selectReply, showDetails, setFlag }), [setFlag]);
  useReadMarking(feed);
  useConversationTracking(feed, onClose);

  return (
    <View style={styles.view}>
      <Header onHeightChange={setHeaderHeight}>
        {!isWideLayout && <BackButton onPress={onClose} />}
        <ConversationTitle conversation={feed?.conversation} visibility={target.visibility} />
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
      <ConversationFooter onHeightChange={setFooterHeight} />
      {detailedMessage && (
        <MessageDetailsSheet message={detailedMessage} onFinish={() => showDetails(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
