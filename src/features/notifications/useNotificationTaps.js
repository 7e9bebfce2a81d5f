import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenConversation } from '../conversation/useOpenConversation';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns, by the `kind` of a notification's target, the function that opens the target. */
function useTargetOpeners() {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  return {
    conversation: ({ conversationId }) => openConversation({ conversationId }),
    conversationList: () => navigation.navigate('Sections', { screen: 'Mail' }, { pop: true }),
    event: ({ objectId, recurrenceId }) => navigation.navigate('Event', { objectId, recurrenceId }),
  };
}

/** Opens the target of each tapped notification, including the one that started the app. */
export function useNotificationTaps() {
  const { notifications } = useRuntime().services;
  const openersByKind = useTargetOpeners();
  const openTarget = useEffectEvent((target) => openersByKind[target.kind]?.(target));
  useEffect(() => notifications.subscribeToTaps((target) => openTarget(target)), [notifications]);
}
