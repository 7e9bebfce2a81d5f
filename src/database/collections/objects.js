/** The user's edits of events, tasks and contacts. Sync uploads them later. */
import { getCollection, getDefaultCollection } from './collections';
import { INDEXERS } from './indexers';
import { indexObjects } from './objectIndex';
import { getObjectFormat } from '../../domain/collections/objectFormats';

const OBJECT_COLUMNS =
  'id, collection_id, kind, uid, text, is_conflict, is_upload_pending, upload_error_json';
const RANDOM_NAME_SQL = 'lower(hex(randomblob(16))) || ?';

class ReadOnlyCollectionError extends Error {
  code = 'read_only_collection';
}

async function getWritableCollection(connection, collectionId) {
  const collection = await getCollection(connection, collectionId);
  if (!collection || collection.isReadOnly) {
    throw new ReadOnlyCollectionError(`Collection ${collectionId} is read-only or removed.`);
  }
  return collection;
}

function queueServerDeletion(connection, objectId) {
  return connection.run(
    `INSERT INTO collection_deletions (collection_id, name, etag, unconfirmed_text)
     SELECT collection_id, name, etag, unconfirmed_text FROM collection_objects
     WHERE id = ? AND coalesce(etag, unconfirmed_text) IS NOT NULL`,
    [objectId],
  );
}

async function moveObject(connection, { id, kind }, collectionId) {
  await queueServerDeletion(connection, id);
  await connection.run(
    `UPDATE collection_objects SET collection_id = ?, name = ${RANDOM_NAME_SQL}, etag = NULL,
       unconfirmed_text = NULL WHERE id = ?`,
    [collectionId, getObjectFormat(kind).extension, id],
  );
}

export function getObject(connection, objectId) {
  return connection.getFirst(`SELECT ${OBJECT_COLUMNS} FROM collection_objects WHERE id = ?`, [objectId]);
}

/** Returns `{object, collection, fields}`, or null when there is no such object of `kind`. */
export async function getParsedObject(connection, kind, objectId) {
  const object = await getObject(connection, objectId);
  if (object?.kind !== kind) return null;
  const collection = await getCollection(connection, object.collectionId);
  return { object, collection, fields: INDEXERS[kind].parseText(object.text) };
}

export function listObjectsByUid(connection, kind, uid) {
  return connection.getAll(
    `SELECT ${OBJECT_COLUMNS} FROM collection_objects WHERE uid = ? AND kind = ? ORDER BY id`,
    [uid, kind],
  );
}

/**
 * Creates, changes or moves an object, and returns its id. An `id` that no longer exists is created again,
 * which undoes a deletion. Throws when `text` is malformed or the collection is read-only.
 */
export async function saveObject(connection, { id, collectionId, kind, text }) {
  const fields = INDEXERS[kind].parseText(text);
  const storedObject = id ? await getObject(connection, id) : null;
  const isMoved = storedObject !== null && storedObject.collectionId !== collectionId;
  if (storedObject?.text === text && !isMoved && !storedObject.isConflict) return id;

  const { isLocal } = await getWritableCollection(connection, collectionId);
  if (isMoved) await moveObject(connection, storedObject, collectionId);
  const [objectId] = await connection.getColumn(
    `INSERT INTO collection_objects (id, collection_id, name, kind, uid, is_upload_pending, text)
     VALUES (?, ?, ${RANDOM_NAME_SQL}, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, uid = excluded.uid, text = excluded.text,
       is_upload_pending = excluded.is_upload_pending, is_conflict = 0, upload_error_json = NULL
     RETURNING id`,
    [id, collectionId, getObjectFormat(kind).extension, kind, fields.uid, !isLocal, text],
  );
  await indexObjects(connection, [{ id: objectId, kind, fields }]);
  return objectId;
}

/** Creates an object in the default collection of `kind`, and returns its id. */
export async function createObject(connection, kind, text, preferredCollectionIds) {
  const collection = await getDefaultCollection(connection, kind, preferredCollectionIds);
  return saveObject(connection, { collectionId: collection.id, kind, text });
}

/** Applies `patchText` to the latest text of `object`, which a sync may have changed since it was read. */
export async function patchObject(connection, object, patchText, collectionId = object.collectionId) {
  const { id, kind, text } = (await getObject(connection, object.id)) ?? object;
  return saveObject(connection, { id, collectionId, kind, text: patchText(text) });
}

/** Returns the deleted object, which `saveObject` accepts to undo the deletion. */
export async function deleteObject(connection, objectId) {
  await queueServerDeletion(connection, objectId);
  return connection.getFirst(`DELETE FROM collection_objects WHERE id = ? RETURNING ${OBJECT_COLUMNS}`, [
    objectId,
  ]);
}
