import { createContext, useMemo } from 'react';

import { enqueueFlagChange } from '../../database/messageStates';
import { i18n } from '../../i18n';
import { showToast } from '../../ui/overlays/overlayStore';
import { useCreateEventFromMessage } from '../calendar/useCreateEventFromMessage';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useContentMenu } from '../message-content/useContentMenu';
import { useDatabaseMutation } from '../runtime/queries';
import { useCreateTaskFromMessage } from '../tasks/useCreateTaskFromMessage';
import { useConversationActions } from '../triage/useConversationActions';

/** Holds the result of `useMessageActions`, so that the bubbles of a feed share one set of hooks. */
export const MessageActionsContext = createContext(null);

/** A bubble shows its star, but not that it is unread. */
function confirmFlagChange(_result, { flag, isSet }) {
  if (flag === 'seen' && !isSet) showToast({ message: i18n.t('conversation:markedUnread') });
}

/** Returns the handlers behind the menu of a bubble. The result keeps its identity while the arguments do. */
export function useMessageActions({ selectReply, showDetails }) {
  const openComposer = useOpenComposer();
  const createTask = useCreateTaskFromMessage();
  const createEvent = useCreateEventFromMessage();
  const listContentItems = useContentMenu();
  const { deleteMessage } = useConversationActions();
  const { mutate: setFlag } = useDatabaseMutation(
    (connection, { message, flag, isSet }) => enqueueFlagChange(connection, [message.id], flag, isSet),
    { onSuccess: confirmFlagChange },
  );
  return useMemo(
    () => ({
      selectReply,
      showDetails,
      openComposer,
      setFlag,
      createTask,
      createEvent,
      listContentItems,
      deleteMessage,
    }),
    [
      selectReply,
      showDetails,
      openComposer,
      setFlag,
      createTask,
      createEvent,
      listContentItems,
      deleteMessage,
    ],
  );
}
