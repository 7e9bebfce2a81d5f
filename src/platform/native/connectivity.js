import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

  // iOS reports no change that happens while the app is suspended.
  AppState.addEventListener('change', (state) => state === 'active' && refresh());

  return {
    refreshState: refresh,
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
