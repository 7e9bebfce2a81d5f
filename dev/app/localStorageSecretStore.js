const KEY_PREFIX = 'dev-secret:';

/** Stands in for the keychain, so that test logins survive a reload. It does not protect them. */
export const localStorageSecretStore = {
  getSecret: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setSecret: async (key, secret) => localStorage.setItem(KEY_PREFIX + key, secret),
  deleteSecret: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
