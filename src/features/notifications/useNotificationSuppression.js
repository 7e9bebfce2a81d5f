import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

/** While the screen has the focus, new mail in the conversation raises no notification. */
export function useNotificationSuppression(conversationId) {
  const { mailNotifier } = useRuntime();
  useFocusEffect(
    useCallback(
      () => (conversationId ? mailNotifier.suppressConversation(conversationId) : undefined),
      [mailNotifier, conversationId],
    ),
  );
}
