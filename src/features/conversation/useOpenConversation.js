import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

import { useIsWideLayout } from '../../ui/layout';

const NO_CONVERSATION = { conversationId: null, messageId: null, visibility: 'feed' };

/**
 * The open conversation. `requestId` changes with every call that opens one. `paneKey` is the route key of
 * the topmost screen that has a ConversationPane.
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
export function navigateToOpenConversation(navigation, isWideLayout) {
  const { conversationId, messageId, visibility, requestId, isPaneFocused } =
    useOpenConversationStore.getState();
  if (!isWideLayout) {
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
  return useCallback(
    ({ conversationId, messageId = null, visibility = 'feed' }) => {
      useOpenConversationStore.setState(({ requestId }) => ({
        conversationId,
        messageId,
        visibility,
        requestId: requestId + 1,
      }));
      navigateToOpenConversation(navigation, isWideLayout);
    },
    [navigation, isWideLayout],
  );
}
