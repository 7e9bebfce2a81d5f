import { addEventListeners } from './eventListeners';

export const lifecycle = {
  // A desktop window keeps syncing while it is hidden.
  isInForeground: () => true,
  hasFocus: () => document.hasFocus(),
  subscribe: (listener) => addEventListeners(window, { focus: listener, blur: listener }),
};
