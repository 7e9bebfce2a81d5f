import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_SETTINGS = {
  /** 'system', 'light' or 'dark'. */
  appearance: 'system',
  /** 'system' or a language code of the catalog. */
  language: 'system',
  /** 'ask' or 'always': whether remote images load for a sender without a permission. */
  imagePolicy: 'ask',
  /** 'week', 'month' or 'year'. */
  calendarView: 'month',
  listPaneWidth: 360,
  /** Null turns the background task off. */
  backgroundFetchMinutes: 15,
  /** The accounts whose new mail raises no notification. */
  silencedAccountIds: [],
  showsNotificationPreviews: true,
  isNotificationPromptAnswered: false,
  /** The Kithmail server that the user chose, or null for that of the build. */
  gatewayUrl: null,
  /** The account that the conversation list shows, or null for all accounts. */
  selectedAccountId: null,
  /** The collection that the user last created an object in, by the kind of object. */
  lastCollectionIds: {},
  /** The task list and the address book that their sections show, by the kind of object. */
  shownCollectionIds: {},
};

/** Returns a zustand store of the small settings, loaded from and saved to `storage`. */
export async function loadSettingsStore(storage) {
  const options = { name: 'settings', storage: createJSONStorage(() => storage), skipHydration: true };
  const store = createStore(persist(() => DEFAULT_SETTINGS, options));
  await store.persist.rehydrate();
  return store;
}
