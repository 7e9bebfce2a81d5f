import { create } from 'zustand';

/** True by message id while its quoted history shows. */
export const useExpandedQuoteStore = create(() => ({}));

/** The user's own reply quotes a message of the same feed, so its toggle starts in the menu and not in the bubble. */
export function getQuoteState(message, body, isExpanded) {
  const hasQuote = body?.quotedBlocks.length > 0;
  const isInMenu = message.isOutgoing && message.parentId !== null && !isExpanded;
  return {
    isExpanded,
    hasBubbleToggle: hasQuote && !isInMenu,
    hasMenuToggle: hasQuote && isInMenu,
    toggleQuote: () => useExpandedQuoteStore.setState({ [message.id]: !isExpanded }),
  };
}

export function useQuotedText(message, body) {
  const isExpanded = useExpandedQuoteStore((state) => Boolean(state[message.id]));
  return getQuoteState(message, body, isExpanded);
}
