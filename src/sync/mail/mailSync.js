import { createStore } from 'zustand/vanilla';

import { createAccountSync } from './accountSync';
import { listAccounts } from '../../database/accounts';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isRefreshing
 * @property {Error | null} error The cause of the last failure, until a refresh succeeds.
 * @property {{storedCount: number, totalCount: number} | null} progress Set during a backfill.
 */

/** @type {SyncStatus} */
const INITIAL_STATUS = { isRefreshing: false, error: null, progress: null };

/** Syncs every account independently of the others. */
export function createMailSync(runtime) {
  const syncsByAccountId = new Map();
  /** Holds a SyncStatus under the id of each account whose sync has started. */
  const statusStore = createStore(() => ({}));

  function getAccountSync(accountId) {
    if (!syncsByAccountId.has(accountId)) {
      const accountSync = createAccountSync(runtime, accountId, (changes) => {
        if (syncsByAccountId.get(accountId) !== accountSync) return;
        statusStore.setState((statuses) => ({
          [accountId]: { ...INITIAL_STATUS, ...statuses[accountId], ...changes },
        }));
      });
      syncsByAccountId.set(accountId, accountSync);
    }
    return syncsByAccountId.get(accountId);
  }

  /** Replays queued operations and fetches changes. Older mail continues to load afterwards. */
  async function refreshAccount(accountId) {
    const accountSync = getAccountSync(accountId);
    const isSuccess = await accountSync.requestRefresh();
    // A backfill would outlast the time that the system gives a background task.
    if (isSuccess && runtime.services.lifecycle.isInForeground()) accountSync.requestOlderMail();
    return isSuccess;
  }

  async function stopAccount(accountId) {
    const accountSync = syncsByAccountId.get(accountId);
    syncsByAccountId.delete(accountId);
    statusStore.setState({ [accountId]: INITIAL_STATUS });
    await accountSync?.stopSync();
  }

  return {
    statusStore,
    refreshAccount,
    stopAccount,
    stopAllAccounts: () => Promise.all([...syncsByAccountId.keys()].map(stopAccount)),
    replayOperations: (accountId) => getAccountSync(accountId).requestReplay(),
    regroupMessages: (accountId) => getAccountSync(accountId).regroupMessages(),

    /** After a reconnection, a failure from the time without a network says nothing about the server. */
    clearConnectionErrors() {
      for (const [accountId, status] of Object.entries(statusStore.getState())) {
        if (status.error?.code === 'server_unreachable')
          statusStore.setState({ [accountId]: { ...status, error: null } });
      }
    },

    async refreshAllAccounts() {
      const accounts = await runtime.database.read(listAccounts);
      return Promise.all(accounts.map(({ id }) => refreshAccount(id)));
    },

    /** Like `refreshAccount`, but also waits for the backfill and the body prefetch. */
    async syncAccountFully(accountId) {
      const accountSync = getAccountSync(accountId);
      return (await accountSync.requestRefresh()) && accountSync.requestOlderMail();
    },
  };
}
