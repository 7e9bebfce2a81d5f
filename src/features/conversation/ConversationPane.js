import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';

import { ConversationView } from './ConversationView';
import {
  clearOpenConversation,
  navigateToOpenConversation,
  useOpenConversationStore,
} from './useOpenConversation';
import { AppLogo } from '../../ui/AppLogo';
import { EmptyState } from '../../ui/EmptyState';
import { SIZES } from '../../ui/tokens';

/** While its screen has the focus, the pane shows the open conversation and hands it over on rotation. */
function usePaneRegistration(paneKey) {
  const navigation = useNavigation();
  useEffect(() => useOpenConversationStore.setState({ paneKey }), [paneKey]);
  useFocusEffect(
    useCallback(() => {
      useOpenConversationStore.setState({ paneKey, isPaneFocused: true });
      const removeListener = navigation.addListener('beforeRemove', clearOpenConversation);
      // The pane unmounts in a narrow window, so an effect of the layout change would never run.
      const subscription = Dimensions.addEventListener('change', ({ window: { width } }) => {
        const isOpen = useOpenConversationStore.getState().conversationId !== null;
        if (isOpen && width < SIZES.wideLayoutWidth) navigateToOpenConversation(navigation, false);
      });
      return () => {
        // A pushed screen registers its pane before the previous screen loses the focus.
        if (useOpenConversationStore.getState().paneKey === paneKey) {
          useOpenConversationStore.setState({ isPaneFocused: false });
        }
        removeListener();
        subscription.remove();
      };
    }, [navigation, paneKey]),
  );
}

/** The detail pane of a SplitView whose list opens conversations. */
export function ConversationPane({ isListEmpty }) {
  const { t } = useTranslation('conversation');
  const route = useRoute();
  const { conversationId, messageId, visibility, requestId, paneKey } = useOpenConversationStore();
  usePaneRegistration(route.key);

  if (conversationId === null || paneKey !== route.key) {
    const texts = isListEmpty
      ? { title: 'Kithmail', message: t('accounts:welcome.tagline') }
      : t('noSelection', { returnObjects: true });
    return <EmptyState illustration={<AppLogo size={72} />} {...texts} />;
  }
  return (
    <ConversationView
      key={requestId}
      target={{ conversationId, messageId, visibility }}
      onClose={clearOpenConversation}
    />
  );
}
