import { addEventListener, configure } from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo probes a third party's URL.
  configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isOnline = true;

  addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
