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

/** Halves a batch that is too large, until the object that causes it is alone. */
async function downloadBatch(context, versions) {
  const { database, transport, collection } = context;
  let objects;
  try {
    objects = await transport.fetchObjects({
      collectionId: collection.remoteId,
      names: versions.map(({ name }) => name),
    });
  } catch (error) {
    if (error.code !== 'too_large') throw error;
    if (versions.length > 1) {
      for (const half of splitIntoBatches(versions, Math.ceil(versions.length / 2)))
        await downloadBatch(context, half);
      return;
    }
    // Empty text is reported as malformed, and is not requested again until its ETag changes.
    objects = [{ ...versions[0], text: '' }];
  }
  await database.write((connection) => storeServerObjects(connection, collection.id, objects));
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
    for (const batch of splitIntoBatches(changedVersions, batchSize)) await downloadBatch(context, batch);
  }
  await database.write((connection) => setSyncToken(connection, collection.id, syncToken));
}
