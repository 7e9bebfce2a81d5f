import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

import { useFeedPreloading } from './useFeed';
import { useIsWideLayout } from '../../ui/layout';

const NO_CONVERSATION = {
  conversationId: null,
  messageId: null,
  visibility: 'feed',
  preloadedPosition: null,
};

/**
 * The open conversation. `requestId` changes with every call that opens one. `paneKey` is the route key of
 * the topmost screen that has a ConversationPane. `preloadedPosition` is for the ConversationScreen.
 */
export const useOpenConversationStore = create(() => ({
  ...NO_CONVERSATION,
  requestId: 0,
  paneKey: null,
  isPaneFocused: false,
}));

export function clearOpenConversation() {
  useOpenConversationStore.setState(NO_CONVERSATION);
}

/** Navigates to the screen that shows the open conversation in the given layout. */
export function navigateToOpenConversation(navigation, isWideLayout, preloadedPosition = null) {
  const { conversationId, messageId, visibility, requestId, isPaneFocused } =
    useOpenConversationStore.getState();
  if (!isWideLayout) {
    useOpenConversationStore.setState({ preloadedPosition });
    navigation.navigate('Conversation', { conversationId, messageId, visibility, requestId }, { pop: true });
  } else if (!isPaneFocused) {
    navigation.navigate('Sections', { screen: 'Mail' }, { pop: true });
  }
}

/**
 * @returns {(target: {conversationId: number, messageId?: number,
 *   visibility?: 'feed' | 'spam' | 'trash'}) => void} With `messageId`, the feed opens at that message.
 */
export function useOpenConversation() {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const preloadFeed = useFeedPreloading();
  return useCallback(
    async ({ conversationId, messageId = null, visibility = 'feed' }) => {
      const target = { conversationId, messageId, visibility };
      // A pane changes at once, so that the next keyboard shortcut cannot reach the previous conversation.
      const preloadedPosition = isWideLayout ? null : await preloadFeed(target);
      useOpenConversationStore.setState(({ requestId }) => ({ ...target, requestId: requestId + 1 }));
      navigateToOpenConversation(navigation, isWideLayout, preloadedPosition);
    },
    [navigation, isWideLayout, preloadFeed],
  );
}
