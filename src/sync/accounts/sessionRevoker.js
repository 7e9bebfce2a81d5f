import { isTransientError } from '../../api/ApiError';
import { logFailures } from '../logFailures';
import { createSerialTask } from '../serialTask';

const SECRET_KEY = 'sessionsToRevoke';
const RETRY_INTERVAL_MS = 5 * 60_000;

/** Keeps the token of an ended vendor session in the keychain until its server has revoked it or it has expired. */
export function createSessionRevoker({ services }) {
  const { secretStore } = services;
  const loadSessions = async () => JSON.parse(await secretStore.getSecret(SECRET_KEY)) ?? [];
  let lastUpdate = Promise.resolve();

  function updateSessions(update) {
    lastUpdate = Promise.allSettled([lastUpdate]).then(async () => {
      const sessions = update(await loadSessions());
      if (sessions.length === 0) await secretStore.deleteSecret(SECRET_KEY);
      else await secretStore.setSecret(SECRET_KEY, JSON.stringify(sessions));
    });
    return lastUpdate;
  }

  async function revokeSession({ serverUrl, token, expiresAt }) {
    try {
      await services.createTransport({ serverUrl }).deleteSession(token);
    } catch (error) {
      const isStillValid = error.code !== 'invalid_token' && Date.now() < Date.parse(expiresAt);
      if (isTransientError(error) && isStillValid) return;
    }
    await updateSessions((sessions) => sessions.filter((session) => session.token !== token));
  }

  return {
    addSession: (session) => updateSessions((sessions) => [...sessions, session]),
    revokeSessions: createSerialTask(
      logFailures('Revoking sessions', async () => Promise.all((await loadSessions()).map(revokeSession))),
    ),
  };
}

/** A foreground task that repeats the revocations that have failed. Returns the stop function. */
export function startSessionRevocation({ services, sessionRevoker: { revokeSessions } }) {
  revokeSessions();
  const retryTimer = setInterval(revokeSessions, RETRY_INTERVAL_MS);
  const unsubscribe = services.connectivity.subscribe((isOnline) => isOnline && revokeSessions());
  return () => {
    clearInterval(retryTimer);
    unsubscribe();
  };
}
