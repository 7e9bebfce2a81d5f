import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { ConversationView } from './ConversationView';
import {
  clearOpenConversation,
  navigateToOpenConversation,
  useOpenConversationStore,
} from './useOpenConversation';
import { useIsWideLayout } from '../../ui/layout';

/** Shows a conversation in a narrow layout. In a wide one it yields to a ConversationPane. */
export function ConversationScreen({ navigation, route }) {
  const { requestId, ...target } = route.params;
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();
  const preloadedPosition = useOpenConversationStore((state) => state.preloadedPosition);

  useEffect(
    () => (isWideLayout ? undefined : navigation.addListener('beforeRemove', clearOpenConversation)),
    [navigation, isWideLayout],
  );

  useEffect(() => {
    if (!isWideLayout || !isFocused) return;
    const hasPaneBelow =
      navigation.getState().routes.at(-2).key === useOpenConversationStore.getState().paneKey;
    if (hasPaneBelow) navigation.goBack();
    else navigateToOpenConversation(navigation, true);
  }, [navigation, isWideLayout, isFocused]);

  // Deleting a conversation requests this twice: the action does, and so does the emptied feed.
  const closeScreen = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  if (isWideLayout) return null;
  return (
    <ConversationView
      key={requestId}
      target={target}
      preloadedPosition={preloadedPosition}
      onClose={closeScreen}
    />
  );
}
