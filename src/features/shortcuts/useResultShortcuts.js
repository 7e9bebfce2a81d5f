import { revealRow } from './revealRow';
import { useShortcuts } from '../../ui/useShortcuts';
import { useOpenConversationStore } from '../conversation/useOpenConversation';

/** Opens the next or previous of the `messages` that a search found. */
export function useResultShortcuts({ messages, listRef, insets, onOpen }) {
  function stepResult(step) {
    const { messageId } = useOpenConversationStore.getState();
    const index = messages.findIndex(({ id }) => id === messageId) + step;
    if (!messages[index]) return;
    revealRow(listRef.current, index, insets);
    onOpen({ conversationId: messages[index].conversationId, messageId: messages[index].id });
  }

  useShortcuts({ nextConversation: () => stepResult(1), previousConversation: () => stepResult(-1) });
}
