import { chooseDefaultCollection } from '../../domain/collections/defaultCollection';

/** The ids of the built-in collections, which exist only on the device and cannot be deleted. */
export const LOCAL_COLLECTION_IDS = { event: 1, task: 2, contact: 3 };

const IS_BUILT_IN = `collections.id IN (${Object.values(LOCAL_COLLECTION_IDS)})`;
const SELECT_COLLECTIONS = `SELECT collections.id, source_id, remote_id, collections.name, color, kinds_json,
    is_read_only, is_hidden, has_server_scheduling, source_id IS NULL AS is_local, ${IS_BUILT_IN} AS is_built_in,
    account_id, collection_sources.name AS source_name
  FROM collections LEFT JOIN collection_sources ON collection_sources.id = source_id`;

/** Returns the collections that accept `kind`. Local ones come last. A built-in `name` is empty until it is changed. */
export function listCollections(connection, kind) {
  return connection.getAll(
    `${SELECT_COLLECTIONS} WHERE ? IN (SELECT value FROM json_each(kinds_json))
     ORDER BY source_id NULLS LAST, collections.id`,
    [kind],
  );
}

export function listLocalCollections(connection) {
  return connection.getAll(`${SELECT_COLLECTIONS} WHERE source_id IS NULL ORDER BY collections.id`);
}

export async function getDefaultCollection(connection, kind, preferredIds) {
  return chooseDefaultCollection(await listCollections(connection, kind), kind, preferredIds);
}

export function getCollection(connection, collectionId) {
  return connection.getFirst(`${SELECT_COLLECTIONS} WHERE collections.id = ?`, [collectionId]);
}

export async function findCollectionId(connection, sourceId, remoteId) {
  const [collectionId] = await connection.getColumn(
    'SELECT id FROM collections WHERE source_id = ? AND remote_id = ?',
    [sourceId, remoteId],
  );
  return collectionId;
}

export function setCollectionHidden(connection, collectionId, isHidden) {
  return connection.run('UPDATE collections SET is_hidden = ? WHERE id = ?', [isHidden, collectionId]);
}

/** Returns the id of the new collection. */
export async function insertLocalCollection(connection, { kind, name, color }) {
  const [collectionId] = await connection.getColumn(
    'INSERT INTO collections (name, color, kinds_json) VALUES (?, ?, ?) RETURNING id',
    [name, color, [kind]],
  );
  return collectionId;
}

/** A null `name` or `color` stays unchanged. */
export function setCollectionProperties(connection, collectionId, { name, color }) {
  return connection.run(
    'UPDATE collections SET name = coalesce(?, name), color = coalesce(?, color) WHERE id = ?',
    [name, color, collectionId],
  );
}

/** Deletes the collection with its objects and queued changes, unless it is built in. */
export function deleteCollectionRow(connection, collectionId) {
  return connection.run(`DELETE FROM collections WHERE id = ? AND NOT ${IS_BUILT_IN}`, [collectionId]);
}
