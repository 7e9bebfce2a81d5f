import { ApiError, isTransientError } from '../api/ApiError';

const EXPIRY_MARGIN_MS = 60_000;

export async function getRequiredSecret(secretStore, credentialRef) {
  const secret = await secretStore.getSecret(credentialRef);
  if (secret === null) throw new ApiError('signed_out', `The keychain has no entry "${credentialRef}".`);
  return secret;
}

/** Returns a function that shares one running call of `load` among its concurrent callers. */
function shareConcurrentCalls(load) {
  let pendingResult = null;
  return () => {
    pendingResult ??= load().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}

/**
 * Keeps a gateway token in memory, and renews it with the password from the keychain.
 * @param {{mail: object} | {dav: object}} login
 * @param {import('../api/generated/schemas').Session} [initialSession]
 * @returns {import('../api/httpTransport').TokenSource}
 */
export function createGatewayTokenSource(services, { serverUrl, credentialRef }, login, initialSession) {
  let session = initialSession;

  async function getToken() {
    if (!session || Date.parse(session.expiresAt) - EXPIRY_MARGIN_MS < Date.now()) {
      const password = await getRequiredSecret(services.secretStore, credentialRef);
      session = await services.createTransport({ serverUrl }).createGatewaySession({ ...login, password });
    }
    return session.token;
  }

  return {
    getToken: shareConcurrentCalls(getToken),
    async discardToken(token) {
      if (session?.token === token) session = null;
    },
  };
}

/** Saves a vendor session in the keychain, with the time at which half of its lifetime has passed. */
export function saveVendorSession(secretStore, credentialRef, { token, expiresAt }) {
  const renewAt = Math.round((Date.now() + Date.parse(expiresAt)) / 2);
  return secretStore.setSecret(credentialRef, JSON.stringify({ token, expiresAt, renewAt }));
}

/** @returns {import('../api/httpTransport').TokenSource} */
export function createVendorTokenSource(services, { serverUrl, credentialRef }) {
  const loadSession = async () => JSON.parse(await getRequiredSecret(services.secretStore, credentialRef));

  async function getToken() {
    const { token, renewAt } = await loadSession();
    if (Date.now() < renewAt) return token;
    try {
      const session = await services.createTransport({ serverUrl }).renewSession(token);
      await saveVendorSession(services.secretStore, credentialRef, session);
      return session.token;
    } catch (error) {
      // The request that needs the token finds out whether it is still valid.
      if (isTransientError(error)) return token;
      throw error;
    }
  }

  return {
    getToken: shareConcurrentCalls(getToken),
    async discardToken(token) {
      if ((await loadSession()).token === token)
        throw new ApiError('signed_out', 'The server rejected the session.');
    },
  };
}
