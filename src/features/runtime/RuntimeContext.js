import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

/** Holds the result of `createRuntime`. */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/** Returns `[value, setValue]` for a key of the settings store. */
export function useSetting(key) {
  const { settings } = useRuntime();
  return [useStore(settings, (state) => state[key]), (value) => settings.setState({ [key]: value })];
}

export function useIsOnline() {
  const { subscribe, isOnline } = useRuntime().services.connectivity;
  return useSyncExternalStore(subscribe, isOnline);
}

/** A desktop window without the focus keeps working, but the user is not reading it. */
export function useHasAppFocus() {
  const { subscribe, hasFocus } = useRuntime().services.lifecycle;
  return useSyncExternalStore(subscribe, hasFocus);
}

export function useIsInForeground() {
  const { subscribe, isInForeground } = useRuntime().services.lifecycle;
  return useSyncExternalStore(subscribe, isInForeground);
}
