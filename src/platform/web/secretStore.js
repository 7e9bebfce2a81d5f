import { createStore } from 'zustand/vanilla';

import { createVaultKey, decryptVault, encryptVault } from './vault';
import { ApiError } from '../../api/ApiError';

const STORAGE_KEY = 'secrets';

/**
 * Implements the interface of native/secretStore.js on one encrypted item of `storage`. While it is locked, every
 * call waits: a null secret would sign its account out. The first `setSecret` waits for a new passphrase.
 * @param {Storage} storage
 */
export function createEncryptedSecretStore(storage) {
  /** `prompt` is what the user has to answer: 'unlock', 'create' or null. */
  const store = createStore(() => ({ prompt: null, hasSecrets: false }));
  let vaultKey = null;
  let secrets = new Map();
  let queueTail = Promise.resolve();

  function refreshState() {
    const hasSecrets = storage.getItem(STORAGE_KEY) !== null;
    store.setState({ hasSecrets, prompt: hasSecrets && !vaultKey ? 'unlock' : null });
  }

  async function waitForAnswer() {
    if (store.getState().prompt === null) return;
    await new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ prompt }) => {
        if (prompt !== null) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Runs the tasks one at a time, so that a slow write cannot replace a later one. */
  function enqueueTask(task) {
    const result = queueTail.then(refreshState).then(waitForAnswer).then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function saveSecrets(newSecrets, newVaultKey = vaultKey) {
    // Without secrets, the next launch has nothing to unlock.
    if (newSecrets.size === 0) storage.removeItem(STORAGE_KEY);
    else storage.setItem(STORAGE_KEY, await encryptVault(newVaultKey, [...newSecrets]));
    secrets = newSecrets;
    vaultKey = newVaultKey;
    refreshState();
  }

  async function saveSecret(key, secret) {
    if (!vaultKey) store.setState({ prompt: 'create' });
    await waitForAnswer();
    if (!vaultKey)
      throw new ApiError('passphrase_required', `Saving the secret "${key}" requires a passphrase.`);
    await saveSecrets(new Map(secrets).set(key, secret));
  }

  const passphraseLock = {
    store,
    /** Call once this window holds the window lock, because another window may have changed `storage`. */
    refreshState,
    cancelCreation: refreshState,

    async createPassphrase(passphrase) {
      vaultKey = await createVaultKey(passphrase);
      refreshState();
    },

    async unlockSecrets(passphrase) {
      const vault = await decryptVault(storage.getItem(STORAGE_KEY), passphrase);
      vaultKey = vault.vaultKey;
      secrets = new Map(vault.content);
      refreshState();
    },

    changePassphrase: (currentPassphrase, newPassphrase) =>
      enqueueTask(async () => {
        await decryptVault(storage.getItem(STORAGE_KEY), currentPassphrase);
        await saveSecrets(secrets, await createVaultKey(newPassphrase));
      }),

    discardLockedSecrets() {
      storage.removeItem(STORAGE_KEY);
      refreshState();
    },
  };

  return {
    passphraseLock,
    getSecret: (key) => enqueueTask(() => secrets.get(key) ?? null),
    setSecret: (key, secret) => enqueueTask(() => saveSecret(key, secret)),
    deleteSecret: (key) =>
      enqueueTask(() => saveSecrets(new Map([...secrets].filter(([storedKey]) => storedKey !== key)))),
  };
}
