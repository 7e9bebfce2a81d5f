/** The queue of local changes. Results are recorded by name, because the user may move or delete an object meanwhile. */
import { deleteServerObjects, setSyncToken, storeServerObjects, upsertObjects } from './objectBatches';
import { parseObject } from './objectIndex';
import { getObjectFormat } from '../../domain/collections/objectFormats';
import { hasSameContent } from '../../domain/collections/objectText';

/**
 * Returns the next `{name, etag, text}` to upload, or null. An upload whose result is unknown is repeated
 * unchanged before any later edit, so that the server's copy can be recognized as ours.
 */
export function beginNextUpload(connection, collectionId) {
  return connection.getFirst(
    `UPDATE collection_objects SET unconfirmed_text = coalesce(unconfirmed_text, text)
     WHERE id = (SELECT id FROM collection_objects
       WHERE collection_id = ? AND is_upload_pending AND upload_error_json IS NULL ORDER BY id LIMIT 1)
     RETURNING name, etag, unconfirmed_text AS text`,
    [collectionId],
  );
}

/** An object that was edited during its upload stays queued. */
export async function confirmUpload(connection, collectionId, name, etag) {
  await connection.run(
    `UPDATE collection_objects SET etag = ?, is_upload_pending = text IS NOT unconfirmed_text, unconfirmed_text = NULL
     WHERE collection_id = ? AND name = ?`,
    [etag, collectionId, name],
  );
  await connection.run(
    'UPDATE collection_deletions SET etag = ?, unconfirmed_text = NULL WHERE collection_id = ? AND name = ?',
    [etag, collectionId, name],
  );
}

/** The edit stays on the device, and is not sent again until the user changes or retries it. */
export function recordRefusedUpload(connection, collectionId, name, { code, message }) {
  return connection.run(
    `UPDATE collection_objects SET upload_error_json = iif(text = unconfirmed_text, ?, NULL), unconfirmed_text = NULL
     WHERE collection_id = ? AND name = ?`,
    [{ code, message }, collectionId, name],
  );
}

export function retryRefusedUploads(connection, collectionId) {
  return connection.run(
    'UPDATE collection_objects SET upload_error_json = NULL WHERE collection_id = ? AND is_upload_pending',
    [collectionId],
  );
}

/** Forgets a refused edit. The next sync restores the server's version, if there is one. */
export async function discardRefusedUpload(connection, { id, collectionId }) {
  await connection.run('DELETE FROM collection_objects WHERE id = ? AND upload_error_json IS NOT NULL', [id]);
  await setSyncToken(connection, collectionId, null);
}

/** The server's version, or its deletion when `serverObject` is null, wins. The local edit becomes a marked copy. */
export async function resolveConflict(connection, collectionId, name, serverObject, copyUid) {
  const localObject = await connection.getFirst(
    `UPDATE collection_objects SET is_upload_pending = 0, unconfirmed_text = NULL
     WHERE collection_id = ? AND name = ? RETURNING kind, text`,
    [collectionId, name],
  );
  if (!localObject) return;
  if (serverObject) await storeServerObjects(connection, collectionId, [serverObject]);
  else await deleteServerObjects(connection, collectionId, [name]);

  if (serverObject && hasSameContent(serverObject.text, localObject.text)) return;
  const text = getObjectFormat(localObject.kind).duplicateText(localObject.text, copyUid);
  await upsertObjects(connection, collectionId, [{ ...parseObject(text), text, isConflict: true }]);
}

export function getNextDeletion(connection, collectionId) {
  return connection.getFirst(
    'SELECT name, etag, unconfirmed_text FROM collection_deletions WHERE collection_id = ? LIMIT 1',
    [collectionId],
  );
}

/** `remainingObject` is the server's version when the server kept it, otherwise null. */
export async function finishDeletion(connection, collectionId, name, remainingObject) {
  await connection.run('DELETE FROM collection_deletions WHERE collection_id = ? AND name = ?', [
    collectionId,
    name,
  ]);
  if (remainingObject) await storeServerObjects(connection, collectionId, [remainingObject]);
}
