import { io } from 'socket.io-client';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Calls `onChange` with 'mail' or 'collections' when the server reports a change, and with both after each
 * connection, because changes during the gap were not reported. Returns the unsubscribe function.
 */
export function subscribeToChanges({ serverUrl, tokenSource, onChange }) {
  const { origin, pathname } = new URL(serverUrl);
  // Socket.IO's own reconnection neither waits for a token nor follows a refusal by the server.
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let reconnectDelay = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer;
  let attemptStartedAt = 0;
  let isSubscribed = true;

  async function connectSocket(isTokenRejected) {
    attemptStartedAt = Date.now();
    if (isTokenRejected) await tokenSource.discardToken(socket.auth.token);
    socket.auth = { token: await tokenSource.getToken() };
    if (isSubscribed) socket.connect();
  }

  function scheduleReconnect(cause) {
    if (!isSubscribed) return;
    if (Date.now() - attemptStartedAt > MAX_RECONNECT_DELAY_MS) reconnectDelay = MIN_RECONNECT_DELAY_MS;
    const isTokenRejected = cause?.message === 'invalid_token';
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      () => connectSocket(isTokenRejected).catch(scheduleReconnect),
      reconnectDelay,
    );
    reconnectDelay = Math.min(2 * reconnectDelay, MAX_RECONNECT_DELAY_MS);
  }

  socket.on('connect', () => ['mail', 'collections'].forEach((scope) => onChange(scope)));
  socket.on('changed', ({ scope }) => onChange(scope));
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);
  connectSocket(false).catch(scheduleReconnect);

  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
