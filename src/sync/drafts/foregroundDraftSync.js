import { sumDraftRevisions } from '../../database/composing/drafts';

const IDLE_DELAY_MS = 8000;
const RETRY_INTERVAL_MS = 5 * 60_000;

/** Syncs drafts when the user pauses or leaves the app, and after a reconnection. Returns the stop function. */
export function startForegroundDraftSync({ database, draftSync, services }) {
  let idleTimer;
  let lastRevisionSum = null;
  let isStopped = false;

  function scheduleSync() {
    clearTimeout(idleTimer);
    if (!isStopped) idleTimer = setTimeout(draftSync.syncDrafts, IDLE_DELAY_MS);
  }

  // An upload writes to the table too, and a failing one must not schedule itself.
  async function scheduleSyncAfterEdit() {
    const revisionSum = await database.read(sumDraftRevisions);
    if (revisionSum !== lastRevisionSum) scheduleSync();
    lastRevisionSum = revisionSum;
  }

  scheduleSync();
  const retryTimer = setInterval(draftSync.syncDrafts, RETRY_INTERVAL_MS);
  const stopFunctions = [
    database.subscribe((tables) => tables.has('drafts') && scheduleSyncAfterEdit()),
    database.subscribe((tables) => tables.has('obsolete_server_drafts') && scheduleSync()),
    services.connectivity.subscribe((isOnline) => isOnline && draftSync.syncDrafts()),
  ];
  return () => {
    isStopped = true;
    clearTimeout(idleTimer);
    clearInterval(retryTimer);
    stopFunctions.forEach((stop) => stop());
    if (!services.lifecycle.isInForeground()) draftSync.syncDrafts();
  };
}
