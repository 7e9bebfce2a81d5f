import { createSerialTask } from '../serialTask';

// A DAV server does not push its changes.
const POLL_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 30_000;
const WATCHED_TABLES = ['collection_objects', 'collection_deletions', 'accounts'];

const needsRetry = ({ error, accountId, hasQueuedChanges }) =>
  error !== null && (error.code === 'server_unreachable' || accountId !== null || hasQueuedChanges);

/** Syncs the sources now and whenever there is a reason to. Returns the function that stops it. */
export function startForegroundCollectionSync({ collectionSync, database, events, services }) {
  async function syncMatchingSources(isMatch) {
    const sources = await collectionSync.loadSources();
    sources.filter(isMatch).forEach(({ id }) => collectionSync.syncSource(id));
  }

  function hasNewWork({ id, error, lastSyncAt, hasQueuedChanges }) {
    const awaitsFirstSync = lastSyncAt === null && !collectionSync.activityStore.getState()[id];
    // A failing upload writes to a watched table too, so a source with an error waits for the retry timer.
    return !error && (awaitsFirstSync || hasQueuedChanges);
  }
  const syncSourcesWithNewWork = createSerialTask(() => syncMatchingSources(hasNewWork));

  collectionSync.syncAllSources();
  const timers = [
    setInterval(collectionSync.syncAllSources, POLL_INTERVAL_MS),
    setInterval(() => services.connectivity.isOnline() && syncMatchingSources(needsRetry), RETRY_INTERVAL_MS),
  ];
  const stopFunctions = [
    services.connectivity.subscribe((isOnline) => isOnline && collectionSync.syncAllSources()),
    database.subscribe(
      (tables) => WATCHED_TABLES.some((table) => tables.has(table)) && syncSourcesWithNewWork(),
    ),
    events.subscribe('collectionsChanged', ({ accountId }) =>
      syncMatchingSources((source) => source.accountId === accountId),
    ),
  ];
  return () => {
    timers.forEach((timer) => clearInterval(timer));
    stopFunctions.forEach((stop) => stop());
  };
}
