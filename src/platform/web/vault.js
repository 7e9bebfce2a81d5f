/** Encrypts a JSON value with AES-256-GCM, under a key that PBKDF2-HMAC-SHA-256 derives from a passphrase. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { ApiError } from '../../api/ApiError';

const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const IV_BYTE_COUNT = 12;

const createRandomBytes = (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount));

async function deriveVaultKey(passphrase, { salt, iterations }) {
  const bytes = new TextEncoder().encode(passphrase);
  const material = await crypto.subtle.importKey('raw', bytes, 'PBKDF2', false, ['deriveKey']);
  const cryptoKey = await crypto.subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt: fromBase64(salt), iterations },
    material,
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  return { cryptoKey, salt, iterations };
}

export function createVaultKey(passphrase) {
  const salt = toBase64(createRandomBytes(SALT_BYTE_COUNT));
  return deriveVaultKey(passphrase, { salt, iterations: ITERATION_COUNT });
}

/** Returns the text to store, which includes the parameters of the key derivation. */
export async function encryptVault({ cryptoKey, salt, iterations }, content) {
  const iv = createRandomBytes(IV_BYTE_COUNT);
  const plaintext = new TextEncoder().encode(JSON.stringify(content));
  const ciphertext = new Uint8Array(
    await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, cryptoKey, plaintext),
  );
  return JSON.stringify({ salt, iterations, iv: toBase64(iv), ciphertext: toBase64(ciphertext) });
}

/** Returns the `content` of `text` and its `vaultKey`. Rejects with the code `wrong_passphrase`. */
export async function decryptVault(text, passphrase) {
  const { iv, ciphertext, ...parameters } = JSON.parse(text);
  const vaultKey = await deriveVaultKey(passphrase, parameters);
  try {
    const algorithm = { name: 'AES-GCM', iv: fromBase64(iv) };
    const plaintext = await crypto.subtle.decrypt(algorithm, vaultKey.cryptoKey, fromBase64(ciphertext));
    return { vaultKey, content: JSON.parse(new TextDecoder().decode(plaintext)) };
  } catch (error) {
    if (error.name !== 'OperationError') throw error;
    throw new ApiError(
      'wrong_passphrase',
      'The key derived from passphrase does not authenticate the vault.',
    );
  }
}
