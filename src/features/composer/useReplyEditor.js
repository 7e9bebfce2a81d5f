import { useEffect, useEffectEvent, useState } from 'react';

import { useConversationDraft } from './useConversationDraft';
import { getGroupingScope } from '../../database/messageGrouping';
import { getMessages } from '../../database/messages';
import { createDraft, reviseDraft } from '../../domain/composing/drafts';
import { buildReplyFields } from '../../sync/drafts/replyFields';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Returns the state of the reply bar, or null while it loads. Without a stored draft, the reply follows the
 * selected or the latest message. The first edit stores its recipients, so arriving mail cannot change them.
 */
export function useReplyEditor({ conversation, latestMessage, selectedReply, onClearSelectedReply }) {
  const { createUuid } = useRuntime().services;
  const { accountId } = conversation;
  const { draft: storedDraft, isLoaded, storeDraft, sendDraft } = useConversationDraft(conversation.id);
  const { data: scope } = useDatabaseQuery(['replyScope', accountId], (connection) =>
    getGroupingScope(connection, accountId),
  );
  const answeredId = storedDraft?.answeredMessage?.id ?? null;
  const { data: [answeredMessage] = [] } = useDatabaseQuery(
    ['answeredMessage', answeredId],
    (connection) => getMessages(connection, [answeredId]),
    { enabled: answeredId !== null },
  );
  // A choice in the recipient line's menu lasts until the user selects another bubble.
  const [menuChoice, setMenuChoice] = useState(null);
  const chosenReply = menuChoice?.selectedReply === selectedReply ? menuChoice : selectedReply;
  const target = chosenReply ?? { message: latestMessage, mode: 'default' };

  function retargetStoredDraft({ message, mode }) {
    if (storedDraft && scope) storeDraft(reviseDraft(storedDraft, buildReplyFields(message, scope, mode)));
  }

  const applySelectedReply = useEffectEvent(retargetStoredDraft);
  useEffect(() => {
    if (selectedReply) applySelectedReply(selectedReply);
  }, [selectedReply]);

  if (!scope || !isLoaded || !(storedDraft || target.message)) return null;

  const message = storedDraft ? answeredMessage : target.message;
  const draft =
    storedDraft ??
    createDraft({
      id: null,
      conversationId: conversation.id,
      ...buildReplyFields(target.message, scope, target.mode),
    });
  const getRevisedDraft = (changes) => reviseDraft(draft, { id: draft.id ?? createUuid(), ...changes });

  function clearChoice() {
    setMenuChoice(null);
    onClearSelectedReply();
  }

  return {
    draft,
    getRevisedDraft,
    clearChoice,
    changeDraft: (changes) => storeDraft(getRevisedDraft(changes)),
    /** Returns the fields of a reply in `mode`, or undefined when the draft answers no stored message. */
    previewMode: (mode) => message && buildReplyFields(message, scope, mode),

    chooseMode(mode) {
      setMenuChoice({ message, mode, selectedReply });
      retargetStoredDraft({ message, mode });
    },

    answerLatestMessage() {
      clearChoice();
      if (latestMessage) retargetStoredDraft({ message: latestMessage, mode: 'default' });
    },

    sendReply() {
      sendDraft(draft);
      clearChoice();
    },
  };
}
