/** The ids of the collections that exist only on the device. */
export const LOCAL_COLLECTION_IDS = { event: 1, task: 2, contact: 3 };

const SELECT_COLLECTIONS = `SELECT collections.id, source_id, collections.name, color, kinds_json, is_read_only,
    is_hidden, has_server_scheduling, source_id IS NULL AS is_local, account_id,
    collection_sources.name AS source_name
  FROM collections LEFT JOIN collection_sources ON collection_sources.id = source_id`;

/** Returns the collections that accept `kind`. The local one comes last, and its `name` is empty. */
export function listCollections(connection, kind) {
  return connection.getAll(
    `${SELECT_COLLECTIONS} WHERE ? IN (SELECT value FROM json_each(kinds_json))
     ORDER BY source_id NULLS LAST, collections.id`,
    [kind],
  );
}

export function getCollection(connection, collectionId) {
  return connection.getFirst(`${SELECT_COLLECTIONS} WHERE collections.id = ?`, [collectionId]);
}

export function setCollectionHidden(connection, collectionId, isHidden) {
  return connection.run('UPDATE collections SET is_hidden = ? WHERE id = ?', [isHidden, collectionId]);
}
