import { createContext, useContext } from 'react';

/** Each value is a key of the palette. */
export const BUBBLE_COLORS = {
  incoming: {
    insetFill: 'background',
    text: 'text',
    secondaryText: 'secondaryText',
    accent: 'accentText',
  },
  outgoing: {
    insetFill: 'backdrop',
    text: 'onAccent',
    secondaryText: 'onAccent',
    accent: 'onAccent',
  },
};

export const BubbleColorsContext = createContext(BUBBLE_COLORS.incoming);

export function useBubbleColors() {
  return useContext(BubbleColorsContext);
}
