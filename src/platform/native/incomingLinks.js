import { addEventListener, getInitialURL } from 'expo-linking';

/** Reports the URLs that the system opens the app with. The first listener also gets that of a cold start. */
export function createIncomingLinks() {
  let isInitialUrlRead = false;
  return {
    subscribe(listener) {
      if (!isInitialUrlRead) getInitialURL().then((url) => url && listener(url));
      isInitialUrlRead = true;
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
