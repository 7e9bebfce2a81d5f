/** Writes many objects at once, for sync and import. */
import { getCollection } from './collections';
import { indexObjects, parseObject } from './objectIndex';
import { getObjectFormat } from '../../domain/collections/objectFormats';

/**
 * Stores results of `parseObject` that also have `text`. One without a `name` is new.
 * @param {{kind: string, fields: object | null, text: string, name?: string, etag?: string,
 *   isUploadPending?: boolean, isConflict?: boolean}[]} objects
 */
export async function upsertObjects(connection, collectionId, objects) {
  const [namePrefix] = await connection.getColumn('SELECT lower(hex(randomblob(16)))');
  const rows = objects.map(({ fields, ...object }, index) => ({
    name: `${namePrefix}-${index}${getObjectFormat(object.kind).extension}`,
    uid: fields?.uid,
    isUploadPending: false,
    isConflict: false,
    ...object,
  }));
  const storedRows = await connection.getAll(
    `INSERT INTO collection_objects (collection_id, name, kind, uid, etag, is_upload_pending, is_conflict, text)
     SELECT ?, value ->> 'name', value ->> 'kind', value ->> 'uid', value ->> 'etag', value ->> 'isUploadPending',
       value ->> 'isConflict', value ->> 'text'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET kind = excluded.kind, uid = excluded.uid, etag = excluded.etag, text = excluded.text
     RETURNING id, name`,
    [collectionId, rows],
  );
  const objectsByName = new Map(rows.map(({ name }, index) => [name, objects[index]]));
  const idsByName = new Map(storedRows.map(({ id, name }) => [name, id]));
  await indexObjects(
    connection,
    [...idsByName].map(([name, id]) => ({ ...objectsByName.get(name), id })),
  );
}

/** Returns the ETag of each stored object by its name. */
export async function getStoredEtags(connection, collectionId) {
  const rows = await connection.getAll('SELECT name, etag FROM collection_objects WHERE collection_id = ?', [
    collectionId,
  ]);
  return new Map(rows.map(({ name, etag }) => [name, etag]));
}

/** Stores server versions, except where a local change is queued: its upload will detect the conflict. */
export async function storeServerObjects(connection, collectionId, serverObjects) {
  const changedNames = new Set(
    await connection.getColumn(
      `SELECT name FROM collection_objects WHERE collection_id = ? AND is_upload_pending
       UNION ALL SELECT name FROM collection_deletions WHERE collection_id = ?`,
      [collectionId, collectionId],
    ),
  );
  const objects = serverObjects
    .filter(({ name }) => !changedNames.has(name))
    .map((object) => ({ ...object, ...parseObject(object.text) }));
  await upsertObjects(connection, collectionId, objects);
}

/** Applies deletions of the server, except to objects that hold a local edit. */
export function deleteServerObjects(connection, collectionId, names) {
  return connection.run(
    `DELETE FROM collection_objects WHERE collection_id = ? AND name IN (SELECT value FROM json_each(?))
       AND NOT is_upload_pending AND NOT is_conflict`,
    [collectionId, names],
  );
}

export function setSyncToken(connection, collectionId, syncToken) {
  return connection.run('UPDATE collections SET sync_token = ? WHERE id = ? AND sync_token IS NOT ?', [
    syncToken,
    collectionId,
    syncToken,
  ]);
}

/** Adds the `objects` whose UID the collection does not have, and returns their number. */
export async function importObjects(connection, collectionId, objects) {
  const { isLocal } = await getCollection(connection, collectionId);
  const objectsByUid = new Map(objects.map((object) => [object.fields.uid, object]));
  const storedUids = await connection.getColumn(
    'SELECT uid FROM json_each(?) CROSS JOIN collection_objects ON uid = value WHERE +collection_id = ?',
    [[...objectsByUid.keys()], collectionId],
  );
  storedUids.forEach((uid) => objectsByUid.delete(uid));
  const newObjects = [...objectsByUid.values()].map((object) => ({ ...object, isUploadPending: !isLocal }));
  await upsertObjects(connection, collectionId, newObjects);
  return newObjects.length;
}

export function listObjectTexts(connection, collectionId) {
  return connection.getColumn(
    "SELECT text FROM collection_objects WHERE collection_id = ? AND kind <> 'malformed' ORDER BY id",
    [collectionId],
  );
}
