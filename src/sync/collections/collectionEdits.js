/** Creates, changes and deletes calendars and task lists. One that belongs to a source changes on its server first. */
import {
  deleteCollectionRow,
  findCollectionId,
  insertLocalCollection,
  setCollectionProperties,
} from '../../database/collections/collections';
import { getSource } from '../../database/collections/sources';

async function getTransport({ database, collectionSync }, sourceId) {
  return collectionSync.getTransport(await database.read((connection) => getSource(connection, sourceId)));
}

/**
 * Resolves with the id of the new collection. `sourceId` is null for the device. Repeating a failed call with the
 * same `key` creates no second collection on a server.
 */
export async function createCollection(runtime, { sourceId, key, ...properties }) {
  const { database, collectionSync } = runtime;
  if (sourceId === null) return database.write((connection) => insertLocalCollection(connection, properties));
  const transport = await getTransport(runtime, sourceId);
  const { collectionId: remoteId } = await transport.createCollection({ key, ...properties });
  const syncError = await collectionSync.syncSource(sourceId);
  const collectionId = await database.read((connection) => findCollectionId(connection, sourceId, remoteId));
  if (!collectionId && syncError) throw syncError;
  return collectionId;
}

async function applyChange(runtime, { sourceId }, sendChange, storeChange) {
  if (sourceId !== null) await sendChange(await getTransport(runtime, sourceId));
  await runtime.database.write(storeChange);
  // A running sync may still store the server's list from before the change.
  if (sourceId !== null) runtime.collectionSync.syncSource(sourceId);
}

/** A null `name` or `color` stays unchanged. */
export function updateCollection(runtime, collection, { name, color }) {
  return applyChange(
    runtime,
    collection,
    (transport) => transport.updateCollection({ collectionId: collection.remoteId, name, color }),
    (connection) => setCollectionProperties(connection, collection.id, { name, color }),
  );
}

export function deleteCollection(runtime, collection) {
  return applyChange(
    runtime,
    collection,
    (transport) => transport.deleteCollection({ collectionId: collection.remoteId }),
    (connection) => deleteCollectionRow(connection, collection.id),
  );
}
