import { fetchIsolatingFailures, UNUSED_UID } from './failureIsolation';
import { getMailboxReference } from './mailboxReference';
import { isRefusal } from '../../api/ApiError';
import { filterMessageIdsWithoutBody, findMessageIdsWithoutBody, storeBodies } from '../../database/bodies';
import { storeInvitations } from '../../database/calendar/invitations';
import { listLocations } from '../../database/locations';
import { groupBy, splitIntoBatches } from '../../domain/arrays';
import { createSerialTask } from '../serialTask';

const BATCH_SIZE = 50;
const PREFETCH_PERIOD_MS = 90 * 24 * 60 * 60 * 1000;
const PREFETCH_RETRY_DELAY_MS = 15 * 60_000;

export function createBodyLoader({ database, transports }) {
  const requestedIds = new Set();
  const pendingLoadsByMessageId = new Map();
  const prefetchingIds = new Set();
  const prefetchRetryTimesByMessageId = new Map();

  async function storeFetchedBodies(locations, bodies) {
    const messageIdsByUid = new Map(locations.map(({ uid, messageId }) => [uid, messageId]));
    const entries = bodies.map(({ uid, body }) => ({ messageId: messageIdsByUid.get(uid), body }));
    async function storeEntries(connection) {
      await storeBodies(connection, entries);
      await storeInvitations(connection, entries);
    }
    await database.write(storeEntries, {
      isBulk: entries.every(({ messageId }) => prefetchingIds.has(messageId)),
    });
  }

  /** `locations` are in one mailbox. Returns the error of each message on which the server fails, by its id. */
  async function fetchBatch(locations) {
    const transport = await transports.getTransport(locations[0].accountId);
    const fetchBodies = (uids) => transport.fetchBodies({ ...getMailboxReference(locations[0]), uids });
    // The server omits the bodies that exceed the size limit of a response, and those of deleted messages.
    async function fetchPages(uids) {
      const bodies = await fetchBodies(uids);
      await storeFetchedBodies(locations, bodies);
      const omittedUids = uids.filter((uid) => !bodies.some((body) => body.uid === uid));
      if (omittedUids.length > 0 && omittedUids.length < uids.length) await fetchPages(omittedUids);
    }
    const fetchRange = ({ first, last }) =>
      fetchPages(locations.slice(first, last + 1).map(({ uid }) => uid));

    try {
      const indexes = { first: 0, last: locations.length - 1 };
      const errorsByIndex = await fetchIsolatingFailures(indexes, fetchRange, () =>
        fetchBodies([UNUSED_UID]),
      );
      return new Map([...errorsByIndex].map(([index, error]) => [locations[index].messageId, error]));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return new Map(locations.map(({ messageId }) => [messageId, error]));
    }
  }

  function startBatch(locations) {
    const load = fetchBatch(locations).finally(() => {
      locations.forEach(({ messageId }) => pendingLoadsByMessageId.delete(messageId));
    });
    locations.forEach(({ messageId }) => pendingLoadsByMessageId.set(messageId, load));
  }

  // The bubbles of a feed ask for their bodies one by one, and share one query and one request here.
  const startRequestedLoads = createSerialTask(async () => {
    const messageIds = [...requestedIds];
    requestedIds.clear();
    const locations = await database.read(async (connection) =>
      listLocations(connection, await filterMessageIdsWithoutBody(connection, messageIds)),
    );
    const locationsToFetch = [...groupBy(locations, ({ messageId }) => messageId).values()]
      .map(([firstLocation]) => firstLocation)
      .filter(({ messageId }) => !pendingLoadsByMessageId.has(messageId));
    for (const group of groupBy(locationsToFetch, ({ mailboxId }) => mailboxId).values()) {
      splitIntoBatches(group, BATCH_SIZE).forEach(startBatch);
    }
    return new Map(pendingLoadsByMessageId);
  });

  /** Returns the errors that concern single messages. Any other failure is thrown. */
  async function loadAvailableBodies(messageIds) {
    messageIds.forEach((messageId) => requestedIds.add(messageId));
    const loadsByMessageId = await startRequestedLoads();
    const errors = await Promise.all(messageIds.map(async (id) => (await loadsByMessageId.get(id))?.get(id)));
    return errors.filter(Boolean);
  }

  /** Fetches and stores those bodies of `messageIds` that are neither stored nor being fetched. */
  async function loadBodies(messageIds) {
    // A prefetch that the user is waiting for is no bulk task any more.
    messageIds.forEach((id) => prefetchingIds.delete(id));
    const [error] = await loadAvailableBodies(messageIds);
    if (error) throw error;
  }

  /** Runs as one database task, so that concurrent prefetches get different ids. */
  async function claimIdsToPrefetch(connection, accountId) {
    for (const [messageId, retryTime] of prefetchRetryTimesByMessageId) {
      if (retryTime <= Date.now()) prefetchRetryTimesByMessageId.delete(messageId);
    }
    const messageIds = await findMessageIdsWithoutBody(connection, accountId, {
      minDate: Date.now() - PREFETCH_PERIOD_MS,
      excludedIds: [...prefetchingIds, ...prefetchRetryTimesByMessageId.keys()],
      limit: BATCH_SIZE,
    });
    messageIds.forEach((id) => prefetchingIds.add(id));
    return messageIds;
  }

  /**
   * Loads the next batch of the last 90 days, newest first, and defers the bodies that the server does not
   * return. Returns false when there was none to load.
   */
  async function prefetchNextBodies(accountId) {
    const messageIds = await database.read((connection) => claimIdsToPrefetch(connection, accountId));
    await loadAvailableBodies(messageIds).finally(() =>
      messageIds.forEach((id) => prefetchingIds.delete(id)),
    );
    const remainingIds = await database.read((connection) =>
      filterMessageIdsWithoutBody(connection, messageIds),
    );
    remainingIds.forEach((id) => prefetchRetryTimesByMessageId.set(id, Date.now() + PREFETCH_RETRY_DELAY_MS));
    return messageIds.length > 0;
  }

  return { loadAvailableBodies, loadBodies, prefetchNextBodies };
}
