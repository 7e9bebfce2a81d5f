import {
  deleteServerObjects,
  getStoredEtags,
  setSyncToken,
  storeServerObjects,
} from '../../database/collections/objectBatches';
import { splitIntoBatches } from '../../domain/arrays';

// A contact can contain a photo.
const CONTACT_BATCH_SIZE = 50;
const CALENDAR_BATCH_SIZE = 200;

/** Halves a batch that is too large, until the object that causes it is alone. `result` is that of `startFetch`. */
async function storeBatch(context, versions, result) {
  const { database, collection } = context;
  if (result.status === 'rejected') {
    if (result.reason.code !== 'too_large') throw result.reason;
    if (versions.length > 1) return downloadObjects(context, versions, Math.ceil(versions.length / 2));
  }
  // Empty text is reported as malformed, and is not requested again until its ETag changes.
  const objects = result.value ?? [{ ...versions[0], text: '' }];
  await database.write((connection) => storeServerObjects(connection, collection.id, objects), {
    isBulk: true,
  });
}

/** Never rejects, so that a batch that fails before its turn is no unhandled rejection. */
async function startFetch({ transport, collection }, versions) {
  const names = versions.map(({ name }) => name);
  const [result] = await Promise.allSettled([
    transport.fetchObjects({ collectionId: collection.remoteId, names }),
  ]);
  return result;
}

/** The next batch loads while one is stored. */
async function downloadObjects(context, versions, batchSize) {
  const batches = splitIntoBatches(versions, batchSize);
  const pendingFetches = batches.slice(0, 1).map((batch) => startFetch(context, batch));
  for (const [index, batch] of batches.entries()) {
    if (index + 1 < batches.length) pendingFetches.push(startFetch(context, batches[index + 1]));
    await storeBatch(context, batch, await pendingFetches.shift());
  }
}

/** Stores the server's changes. The sync token is saved last, so an interrupted run resumes by ETag comparison. */
export async function downloadChanges(context) {
  const { database, transport, collection } = context;
  const { syncToken, isFullListing, versions, deletedNames } = await transport.syncCollection({
    collectionId: collection.remoteId,
    syncToken: collection.syncToken,
  });

  if (isFullListing || versions.length > 0 || deletedNames.length > 0) {
    const storedEtags = await database.read((connection) => getStoredEtags(connection, collection.id));
    const listedNames = new Set(versions.map(({ name }) => name));
    const missingNames = isFullListing
      ? [...storedEtags.keys()].filter((name) => !listedNames.has(name))
      : deletedNames;
    await database.write((connection) => deleteServerObjects(connection, collection.id, missingNames));

    const changedVersions = versions.filter(({ name, etag }) => storedEtags.get(name) !== etag);
    const batchSize = collection.kinds.includes('contact') ? CONTACT_BATCH_SIZE : CALENDAR_BATCH_SIZE;
    await downloadObjects(context, changedVersions, batchSize);
  }
  await database.write((connection) => setSyncToken(connection, collection.id, syncToken));
}
