import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { ConversationView } from './ConversationView';
import { clearOpenConversation, navigateToOpenConversation } from './useOpenConversation';
import { useIsWideLayout } from '../../ui/layout';

/** Shows a conversation in a narrow layout. In a wide one it yields to the pane of the screen below it. */
export function ConversationScreen({ navigation, route }) {
  const { requestId, ...target } = route.params;
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();

  useEffect(
    () => (isWideLayout ? undefined : navigation.addListener('beforeRemove', clearOpenConversation)),
    [navigation, isWideLayout],
  );

  useEffect(() => {
    if (!isWideLayout || !isFocused) return;
    const isAboveSections = navigation.getState().index === 1;
    if (isAboveSections) navigateToOpenConversation(navigation, true);
    else navigation.goBack();
  }, [navigation, isWideLayout, isFocused]);

  if (isWideLayout) return null;
  return <ConversationView key={requestId} target={target} onClose={navigation.goBack} />;
}
