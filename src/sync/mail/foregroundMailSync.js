import { listAccounts } from '../../database/accounts';
import { listAccountIdsWithOperations } from '../../database/operations';
import { createSerialTask } from '../serialTask';

// IMAP IDLE reports only the Inbox, so other mailboxes are polled.
const POLL_INTERVAL_MS = 2 * 60_000;
const RETRY_INTERVAL_MS = 15_000;

/** Keeps a live connection for each signed-in account. Returns the function that closes them. */
function startLiveUpdates({ database, events, transports, mailSync }) {
  const unsubscribeByTransport = new Map();
  let isStopped = false;

  function handleChange(accountId, scope) {
    if (scope === 'mail') mailSync.refreshAccount(accountId);
    else events.emit('collectionsChanged', { accountId });
  }

  const updateSubscriptions = createSerialTask(async () => {
    const accounts = isStopped ? [] : await database.read(listAccounts);
    // getTransport rejects for an account that is signed out.
    const results = await Promise.allSettled(accounts.map(({ id }) => transports.getTransport(id)));
    const activeTransports = results.map(({ value }) => value);
    for (const [transport, unsubscribe] of unsubscribeByTransport) {
      if (activeTransports.includes(transport)) continue;
      unsubscribe();
      unsubscribeByTransport.delete(transport);
    }
    activeTransports.forEach((transport, index) => {
      if (!transport || unsubscribeByTransport.has(transport)) return;
      unsubscribeByTransport.set(
        transport,
        transport.subscribeToChanges((scope) => handleChange(accounts[index].id, scope)),
      );
    });
  });

  updateSubscriptions();
  const unsubscribeFromDatabase = database.subscribe((tables) => {
    if (tables.has('accounts')) updateSubscriptions();
  });
  return () => {
    isStopped = true;
    unsubscribeFromDatabase();
    updateSubscriptions();
  };
}

/** Refreshes mail now and whenever there is a reason to. Returns the function that stops it. */
export function startForegroundMailSync(runtime) {
  const { database, mailSync, services } = runtime;

  async function replayQueuedOperations() {
    const accountIds = await database.read(listAccountIdsWithOperations);
    accountIds.forEach((accountId) => mailSync.replayOperations(accountId));
  }

  function handleReconnection() {
    mailSync.clearConnectionErrors();
    mailSync.refreshAllAccounts();
  }

  function retryFailedAccounts() {
    for (const [accountId, { error, isRefreshing }] of Object.entries(mailSync.statusStore.getState())) {
      if (error && !isRefreshing && services.connectivity.isOnline())
        mailSync.refreshAccount(Number(accountId));
    }
  }

  mailSync.refreshAllAccounts();
  const timers = [
    setInterval(mailSync.refreshAllAccounts, POLL_INTERVAL_MS),
    setInterval(retryFailedAccounts, RETRY_INTERVAL_MS),
  ];
  const stopFunctions = [
    startLiveUpdates(runtime),
    services.connectivity.subscribe((isOnline) => isOnline && handleReconnection()),
    database.subscribe((tables) => tables.has('operations') && replayQueuedOperations()),
  ];
  return () => {
    timers.forEach((timer) => clearInterval(timer));
    stopFunctions.forEach((stop) => stop());
  };
}
