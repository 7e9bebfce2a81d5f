import { getMailboxReference } from './mailboxReference';
import { filterMessageIdsWithoutBody, findMessageIdsWithoutBody, storeBodies } from '../../database/bodies';
import { storeInvitations } from '../../database/calendar/invitations';
import { listLocations } from '../../database/locations';
import { groupBy, splitIntoBatches } from '../../domain/arrays';
import { createSerialTask } from '../serialTask';

const BATCH_SIZE = 50;
const PREFETCH_PERIOD_MS = 90 * 24 * 60 * 60 * 1000;

export function createBodyLoader({ database, transports }) {
  const requestedIds = new Set();
  const pendingLoadsByMessageId = new Map();

  /** `locations` are in one mailbox. */
  async function fetchBatch(locations) {
    const transport = await transports.getTransport(locations[0].accountId);
    const messageIdsByUid = new Map(locations.map(({ uid, messageId }) => [uid, messageId]));
    const bodies = await transport.fetchBodies({
      ...getMailboxReference(locations[0]),
      uids: [...messageIdsByUid.keys()],
    });
    const entries = bodies.map(({ uid, body }) => ({ messageId: messageIdsByUid.get(uid), body }));
    await database.write(async (connection) => {
      await storeBodies(connection, entries);
      await storeInvitations(connection, entries);
    });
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

  /** Fetches and stores those bodies of `messageIds` that are neither stored nor being fetched. */
  async function loadBodies(messageIds) {
    messageIds.forEach((messageId) => requestedIds.add(messageId));
    const loadsByMessageId = await startRequestedLoads();
    await Promise.all(messageIds.map((messageId) => loadsByMessageId.get(messageId)));
  }

  /** Loads the next bodies of the last 90 days, newest first. Returns true when any was stored. */
  async function prefetchNextBodies(accountId, limit) {
    const minDate = Date.now() - PREFETCH_PERIOD_MS;
    const messageIds = await database.read((connection) =>
      findMessageIdsWithoutBody(connection, accountId, minDate, limit),
    );
    await loadBodies(messageIds);
    const remainingIds = await database.read((connection) =>
      filterMessageIdsWithoutBody(connection, messageIds),
    );
    return remainingIds.length < messageIds.length;
  }

  return { loadBodies, prefetchNextBodies };
}
