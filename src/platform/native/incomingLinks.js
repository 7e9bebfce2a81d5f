import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Reports the URLs that the system opens the app with, including that of the start. */
export function createIncomingLinks() {
  let isInitialUrlRead = false;
  return {
    subscribe(listener) {
      // An Android process outlives its activity, and each new activity has its own initial URL.
      if (!isInitialUrlRead || Platform.OS === 'android') getInitialURL().then((url) => url && listener(url));
      isInitialUrlRead = true;
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
