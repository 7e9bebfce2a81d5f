import { backfillAccount } from './backfill';
import { deleteOrphanedMessages, regroupForIdentities } from './maintenance';
import { refreshMailboxes } from './refreshMailboxes';
import { replayOperations } from './replayOperations';
import { waitForAll } from './waitForAll';
import { ApiError, isLoginError } from '../../api/ApiError';
import { markAccountSynced, setAccountState } from '../../database/accounts';
import { listQueuedOperations } from '../../database/operations';
import { logFailures } from '../logFailures';
import { createSerialTask } from '../serialTask';

const NEWEST_BODY_COUNT = 50;
// The server parses the next batches while the device stores one.
const CONCURRENT_PREFETCH_COUNT = 3;

/**
 * Syncs one account with two independent tasks, so that new mail and the user's changes never wait for
 * older mail. Neither task rejects: a failure goes to `updateStatus` as `error`.
 */
export function createAccountSync({ database, events, transports, bodyLoader }, accountId, updateStatus) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const regroupMessages = createSerialTask(
    logFailures('Regrouping', () => regroupForIdentities(database, accountId)),
  );
  let wasLastRunSuccessful = false;
  let isRefreshRequested = false;

  /** Returns true when `task` succeeded. */
  async function runWithSession(task) {
    try {
      if (signal.aborted) return false;
      await task({
        database,
        events,
        accountId,
        signal,
        transport: await transports.getTransport(accountId),
      });
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (!(error instanceof ApiError)) console.error(`Sync of account ${accountId} failed.`, error);
      updateStatus({ error });
      if (isLoginError(error))
        await database.write((connection) => setAccountState(connection, accountId, 'needsLogin'));
      return false;
    }
  }

  async function announceMessages(messageIds) {
    // A message is announced even without its snippet.
    await Promise.allSettled([bodyLoader.loadBodies(messageIds.slice(-NEWEST_BODY_COUNT))]);
    await events.emit('newMessages', { accountId, messageIds });
  }

  async function refreshAccount(session) {
    const refreshAllMailboxes = () => refreshMailboxes(session, announceMessages);
    const queuedOperations = await database.read((connection) =>
      listQueuedOperations(connection, accountId, 1),
    );
    // During an outage, other clients may have moved the messages, and a change to a stale UID has no effect.
    if (queuedOperations.length > 0 && !wasLastRunSuccessful) await refreshAllMailboxes();
    await replayOperations(session, refreshAllMailboxes);
    await refreshAllMailboxes();
    // New mail from a recorded spam sender queues a move, and a resync releases waiting operations.
    await replayOperations(session, refreshAllMailboxes);
    await regroupMessages();
    await deleteOrphanedMessages(database, accountId, refreshAllMailboxes);
    await database.write((connection) => markAccountSynced(connection, accountId));
    updateStatus({ error: null });
    await events.emit('accountSynced', { accountId });
  }

  async function replayQueue(session) {
    const refreshAllMailboxes = () => refreshMailboxes(session, announceMessages);
    await replayOperations(session, refreshAllMailboxes);
    await deleteOrphanedMessages(database, accountId, refreshAllMailboxes);
  }

  /** Each run replays the queue. It also refreshes the account on request and after a failure. */
  const requestReplay = createSerialTask(async () => {
    if (isRefreshRequested || !wasLastRunSuccessful) {
      isRefreshRequested = false;
      updateStatus({ isRefreshing: true });
      wasLastRunSuccessful = await runWithSession(refreshAccount);
      updateStatus({ isRefreshing: false });
    } else {
      wasLastRunSuccessful = await runWithSession(replayQueue);
    }
    return wasLastRunSuccessful;
  });

  function requestRefresh() {
    isRefreshRequested = true;
    return requestReplay();
  }

  async function prefetchBodies() {
    let hasMoreBodies = true;
    while (hasMoreBodies && !signal.aborted) hasMoreBodies = await bodyLoader.prefetchNextBodies(accountId);
  }

  async function fetchOlderMail(session) {
    const [, hasBackfilled] = await waitForAll([
      bodyLoader.prefetchNextBodies(accountId),
      backfillAccount(session, {
        onProgress: (progress) => updateStatus({ progress }),
        onSentMailStored: regroupMessages,
      }).finally(() => updateStatus({ progress: null })),
    ]);
    if (hasBackfilled) await requestRefresh();
    await waitForAll(Array.from({ length: CONCURRENT_PREFETCH_COUNT }, prefetchBodies));
  }

  const requestOlderMail = createSerialTask(() => runWithSession(fetchOlderMail));

  /** Resolves when no task of the account is running any more. */
  async function stopSync() {
    abortController.abort();
    await Promise.all([requestRefresh(), requestOlderMail()]);
  }

  return { requestRefresh, requestReplay, requestOlderMail, regroupMessages, stopSync };
}
