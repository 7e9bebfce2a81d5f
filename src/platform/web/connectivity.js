import { addEventListeners } from './eventListeners';

export const connectivity = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) =>
    addEventListeners(window, { online: () => listener(true), offline: () => listener(false) }),
};
