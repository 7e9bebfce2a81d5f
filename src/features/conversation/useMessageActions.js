import { useMemo } from 'react';

import { enqueueFlagChange } from '../../database/messageStates';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useDatabaseMutation } from '../runtime/queries';
import { useConversationActions } from '../triage/useConversationActions';

/** Returns the handlers behind the menu of a bubble. The result keeps its identity while the arguments do. */
export function useMessageActions({ selectReply, showDetails }) {
  const openComposer = useOpenComposer();
  const { deleteMessage } = useConversationActions();
  const { mutate: setFlag } = useDatabaseMutation((connection, { message, flag, isSet }) =>
    enqueueFlagChange(connection, [message.id], flag, isSet),
  );
  return useMemo(
    () => ({ selectReply, showDetails, openComposer, setFlag, deleteMessage }),
    [selectReply, showDetails, openComposer, setFlag, deleteMessage],
  );
}
