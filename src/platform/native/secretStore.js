import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// The background task reads secrets while the phone is locked, and no backup may carry them to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key has only letters, digits, ".", "-" and "_". `getSecret` resolves with null for an unknown key. */
export const secretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, secret) => setItemAsync(key, secret, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
