import { randomUUID } from 'node:crypto';

import { createFakeNotifications } from './createFakeNotifications';
import { createMemoryFiles } from './createMemoryFiles';
import { createMemorySecretStore } from './createMemorySecretStore';
import { openNodeDatabaseDriver } from './nodeDatabaseDriver';

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createObservableFlag() {
  const listeners = new Set();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `openUrl` before the first subscription acts as the URL of a cold start. */
function createIncomingLinks() {
  const initialUrls = [];
  let currentListener = null;
  return {
    openUrl: (url) => (currentListener ? currentListener(url) : initialUrls.push(url)),
    subscribe(listener) {
      currentListener = listener;
      queueMicrotask(() => initialUrls.splice(0).forEach((url) => listener(url)));
      return () => (currentListener = null);
    },
  };
}

/**
 * Returns services that need no device. The caller supplies `createTransport`. The data lasts as long as the
 * services, so a second runtime on them acts as a restart of the app.
 */
export function createNodeServices(overrides) {
  const driver = openNodeDatabaseDriver();
  const backgroundTask = { scheduleTask: async (minutes) => void (backgroundTask.intervalMinutes = minutes) };
  const online = createObservableFlag();
  const foreground = createObservableFlag();
  const openedUrls = [];
  const copiedTexts = [];
  return {
    defaultServerUrl: 'https://kithmail.example',
    settingsStorage: createMemoryStorage(),
    secretStore: createMemorySecretStore(),
    applyAppearance: () => {},
    backgroundTask,
    createUuid: randomUUID,
    files: createMemoryFiles(),
    // A host component, whose props a test reads.
    HtmlView: 'HtmlView',
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    haptics: { playImpact: async () => {} },
    notifications: createFakeNotifications(),
    getDeviceLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    openDatabaseDriver: async () => driver,
    connectivity: {
      isOnline: online.getValue,
      setOnline: online.setValue,
      refreshState: async () => {},
      subscribe: online.subscribe,
    },
    incomingLinks: createIncomingLinks(),
    lifecycle: {
      isInForeground: foreground.getValue,
      hasFocus: foreground.getValue,
      setInForeground: foreground.setValue,
      subscribe: foreground.subscribe,
      delaySuspension: (task) => task(),
    },
    ...overrides,
  };
}
