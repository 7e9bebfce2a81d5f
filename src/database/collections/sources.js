import { deleteCollectionRow, LOCAL_COLLECTION_IDS } from './collections';
import { pickNextColor } from '../../domain/identityColors';

const IS_UNSENT = '(is_upload_pending OR is_conflict)';

const SELECT_SOURCES = `SELECT id, account_id, dav_json, credential_ref, name, last_sync_at, error_json,
    EXISTS (
      SELECT 1 FROM collections WHERE source_id = collection_sources.id AND (
        EXISTS (SELECT 1 FROM collection_deletions WHERE collection_id = collections.id) OR
        EXISTS (SELECT 1 FROM collection_objects
          WHERE collection_id = collections.id AND is_upload_pending AND upload_error_json IS NULL))
    ) AS has_queued_changes
  FROM collection_sources
  WHERE NOT EXISTS (SELECT 1 FROM accounts WHERE accounts.id = account_id AND is_removed)`;

export function listSources(connection) {
  return connection.getAll(`${SELECT_SOURCES} ORDER BY id`);
}

export function getSource(connection, sourceId) {
  return connection.getFirst(`${SELECT_SOURCES} AND id = ?`, [sourceId]);
}

/** Creates the source of each vendor account that has none. */
export function insertVendorSources(connection) {
  return connection.run(
    `INSERT INTO collection_sources (account_id, name)
     SELECT id, email FROM accounts WHERE kind = 'vendor' AND NOT is_removed
       AND NOT EXISTS (SELECT 1 FROM collection_sources WHERE account_id = accounts.id)`,
  );
}

/** Creates a DAV source, or replaces the login of the source `id`. Returns its id. */
export async function saveDavSource(connection, { id, dav, credentialRef, name }) {
  const [sourceId] = await connection.getColumn(
    `INSERT INTO collection_sources (id, dav_json, credential_ref, name) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET dav_json = excluded.dav_json, credential_ref = excluded.credential_ref,
       name = excluded.name, error_json = NULL
     RETURNING id`,
    [id, dav, credentialRef, name],
  );
  // The new login may lead to another server, for which the tokens mean nothing.
  await connection.run('UPDATE collections SET sync_token = NULL WHERE source_id = ?', [sourceId]);
  return sourceId;
}

/** `error` is null after a complete sync. The result of a login that was replaced meanwhile is ignored. */
export function recordSyncResult(connection, { id, credentialRef }, error) {
  return connection.run(
    `UPDATE collection_sources SET error_json = ?, last_sync_at = coalesce(?, last_sync_at)
     WHERE id = ? AND credential_ref IS ?`,
    [
      error && { code: error.code, message: error.message, details: error.details },
      error ? null : Date.now(),
      id,
      credentialRef,
    ],
  );
}

/** Deletes the source's other collections. Edits that the server never received move to the local collections. */
async function deleteCollectionsExcept(connection, sourceId, remoteIds) {
  const collectionIds = await connection.getColumn(
    'SELECT id FROM collections WHERE source_id = ? AND remote_id NOT IN (SELECT value FROM json_each(?))',
    [sourceId, remoteIds],
  );
  for (const collectionId of collectionIds) {
    await connection.run(
      `UPDATE collection_objects SET collection_id = ? ->> kind, name = lower(hex(randomblob(16))), etag = NULL,
         is_upload_pending = 0, unconfirmed_text = NULL, upload_error_json = NULL
       WHERE collection_id = ? AND ${IS_UNSENT}`,
      [LOCAL_COLLECTION_IDS, collectionId],
    );
    await deleteCollectionRow(connection, collectionId);
  }
}

export async function deleteSource(connection, sourceId) {
  await deleteCollectionsExcept(connection, sourceId, []);
  await connection.run('DELETE FROM collection_sources WHERE id = ?', [sourceId]);
}

/** Has no effect for an IMAP account, which has no source. */
export async function deleteAccountSource(connection, accountId) {
  const [sourceId] = await connection.getColumn('SELECT id FROM collection_sources WHERE account_id = ?', [
    accountId,
  ]);
  if (sourceId) await deleteSource(connection, sourceId);
}

/** Counts the account's events, tasks and contacts whose latest text only this device has. */
export async function countUnsentObjects(connection, accountId) {
  const [objectCount] = await connection.getColumn(
    `SELECT count(*) FROM collection_sources
       CROSS JOIN collections ON source_id = collection_sources.id
       CROSS JOIN collection_objects ON collection_id = collections.id
     WHERE account_id = ? AND ${IS_UNSENT}`,
    [accountId],
  );
  return objectCount;
}

/** Makes the source's collections match the server's list, and returns them with their sync tokens. */
export async function storeRemoteCollections(connection, sourceId, remoteCollections) {
  await deleteCollectionsExcept(
    connection,
    sourceId,
    remoteCollections.map(({ id }) => id),
  );
  for (const { id, name, color, kinds, isReadOnly, hasServerScheduling } of remoteCollections) {
    const storedCollections = await connection.getAll('SELECT source_id, remote_id, color FROM collections');
    const storedColor = storedCollections.find(
      (stored) => stored.sourceId === sourceId && stored.remoteId === id,
    )?.color;
    const newColor = color ?? storedColor ?? pickNextColor(storedCollections.map((stored) => stored.color));
    // An update without a change would make every calendar query run again.
    await connection.run(
      `INSERT INTO collections (source_id, remote_id, name, color, kinds_json, is_read_only, has_server_scheduling)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, color = excluded.color, kinds_json = excluded.kinds_json,
         is_read_only = excluded.is_read_only, has_server_scheduling = excluded.has_server_scheduling
       WHERE (name, color, kinds_json, is_read_only, has_server_scheduling) <> (excluded.name, excluded.color,
         excluded.kinds_json, excluded.is_read_only, excluded.has_server_scheduling)`,
      [sourceId, id, name, newColor, kinds, isReadOnly, hasServerScheduling],
    );
  }
  return connection.getAll(
    'SELECT id, remote_id, kinds_json, sync_token FROM collections WHERE source_id = ? ORDER BY id',
    [sourceId],
  );
}

/** Returns every collection with the numbers that the sources page reports. */
export function listCollectionSummaries(connection) {
  const countObjects = (condition) =>
    `(SELECT count(*) FROM collection_objects WHERE collection_id = collections.id AND ${condition})`;
  return connection.getAll(
    `SELECT id, source_id, source_id IS NULL AS is_local, name, color, kinds_json, is_read_only,
       ${countObjects("kind IN ('event', 'task', 'contact')")} AS object_count,
       ${countObjects("kind = 'malformed'")} AS malformed_count,
       ${countObjects('is_conflict')} AS conflict_count,
       ${countObjects('is_upload_pending AND upload_error_json IS NOT NULL')} AS refused_count
     FROM collections ORDER BY id`,
  );
}
