import { useCallback, useSyncExternalStore } from 'react';

import { floorToUnit, MINUTE_MS } from '../../domain/icalendar/wallTime';
import { useRuntime } from '../runtime/RuntimeContext';

const POLL_INTERVAL_MS = 10_000;

const getCurrentMinute = () => floorToUnit(Date.now(), MINUTE_MS);

/** Returns the start of the current minute, and renders again when that changes. */
export function useCurrentTime() {
  const { lifecycle } = useRuntime().services;
  const subscribe = useCallback(
    (listener) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, getCurrentMinute);
}
