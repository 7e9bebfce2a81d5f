import { createTriageHandlers } from './triageHandlers';
import { isAnswerable } from '../../domain/replies';
import { SHORTCUT_PRIORITIES, useShortcuts } from '../../ui/useShortcuts';

// Less than a full page keeps some context in view.
const SCROLL_PAGE_FRACTION = 0.85;

/** Returns the handlers that act on `message`. `actions` is the result of `useMessageActions`. */
function createMessageHandlers(message, actions) {
  const canReply = isAnswerable(message);
  const isOnServer = !message.isLocal;
  return {
    reply: canReply && (() => actions.selectReply({ message, mode: 'sender' })),
    replyAll: canReply && (() => actions.selectReply({ message, mode: 'all' })),
    forward: isOnServer && (() => actions.openComposer({ forwardedMessageId: message.id })),
    toggleStar:
      isOnServer && (() => actions.setFlag({ message, flag: 'flagged', isSet: !message.isFlagged })),
  };
}

/** The shortcuts of the open conversation. `latestMessage` is undefined until the feed has loaded. */
export function useConversationShortcuts({ latestMessage, menuItems, messageActions, onClose }) {
  useShortcuts(
    {
      ...createTriageHandlers(menuItems),
      ...(latestMessage && createMessageHandlers(latestMessage, messageActions)),
      back: onClose,
    },
    SHORTCUT_PRIORITIES.detailPane,
  );
}

/** Scrolls a FlashList by pages. `coveredHeight` is the height of the controls that float above it. */
export function useScrollShortcuts(listRef, coveredHeight, onScrollStart) {
  function scrollByPages(pageCount) {
    onScrollStart();
    const listView = listRef.current;
    const distance = pageCount * SCROLL_PAGE_FRACTION * (listView.getWindowSize().height - coveredHeight);
    listView.scrollToOffset({ offset: listView.getAbsoluteLastScrollOffset() + distance, animated: true });
  }

  useShortcuts({ scrollDown: () => scrollByPages(1), scrollUp: () => scrollByPages(-1) });
}
