/** Relates the device's drafts to the messages of the Drafts mailbox, so that each draft exists once. */
import { IS_EDITABLE, releaseServerCopy, saveDraft } from './drafts';
import { listLocations } from '../locations';
import { listIncompleteMailboxes } from '../mailboxes';
import { enqueueOperations } from '../messageStates';

const LIST_LIMIT = 1000;
const MAX_VERSION_COUNT = 50;

const IS_MAILBOX_OF_VERSION =
  "remote_name = version.value ->> 'mailbox' AND uid_validity = version.value ->> 'uidValidity'";
// Other clients keep the Message-ID when they save a draft. A version is known by its UID, or else by its Date.
const IS_OWN_VERSION = `EXISTS (SELECT 1 FROM json_each(server_versions_json) AS version WHERE coalesce(
  (SELECT max(uid) = version.value ->> 'uid' FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id
   WHERE message_id = messages.id AND ${IS_MAILBOX_OF_VERSION}),
  coalesce(unixepoch(headers_json ->> 'date'), 0) = version.value ->> 'timestamp'))`;
const SERVER_ONLY_DRAFTS = `messages INDEXED BY messages_outside_feed
  WHERE visibility <> 'feed' AND visibility = 'draft'
    AND EXISTS (SELECT 1 FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id
                WHERE message_id = messages.id AND role NOT IN ('trash', 'spam'))
    AND NOT EXISTS (
      SELECT 1 FROM (SELECT account_id, server_key, server_versions_json FROM drafts
                     UNION ALL SELECT account_id, server_key, server_versions_json FROM obsolete_server_drafts) AS own
      WHERE own.account_id = messages.account_id AND server_key = lookup_key AND ${IS_OWN_VERSION})`;

/**
 * Lists the device's drafts, which have a `draftId`, and the drafts that only the server has, which have a
 * `messageId`. The newest is first.
 */
export function listAllDrafts(connection) {
  return connection.getAll(
    `SELECT id AS draft_id, NULL AS message_id, updated_at, snippet, content_json ->> 'subject' AS subject,
       content_json -> 'to' AS to_json, content_json -> 'cc' AS cc_json, content_json -> 'bcc' AS bcc_json,
       json_array_length(content_json, '$.attachments') AS has_attachments, true AS has_body
     FROM drafts WHERE ${IS_EDITABLE}
     UNION ALL
     SELECT NULL, id, date, snippet, headers_json ->> 'subject', headers_json -> 'to', headers_json -> 'cc',
       headers_json -> 'bcc', has_attachments, has_body
     FROM ${SERVER_ONLY_DRAFTS}
     ORDER BY updated_at DESC LIMIT ?`,
    [LIST_LIMIT],
  );
}

/** Returns, by conversation id, the `messageId` and `preview` of the newest reply draft that only the server has. */
export async function getServerReplyDrafts(connection) {
  const rows = await connection.getAll(
    `SELECT conversation_id, id AS message_id, coalesce(nullif(snippet, ''), headers_json ->> 'subject') AS preview
     FROM ${SERVER_ONLY_DRAFTS} AND parent_id IS NOT NULL ORDER BY date DESC LIMIT ?`,
    [LIST_LIMIT],
  );
  return Object.fromEntries(rows.reverse().map(({ conversationId, ...draft }) => [conversationId, draft]));
}

export function listDraftIdsToUpload(connection, accountId) {
  return connection.getColumn(
    `SELECT id FROM drafts WHERE account_id = ? AND ${IS_EDITABLE} AND uploaded_revision IS NOT revision`,
    [accountId],
  );
}

/** A key is not reused when another client has saved a version under it, or when it is no Message-ID. */
async function releaseUnusableKey(connection, draftId) {
  const draftIds = await connection.getColumn(
    `SELECT id FROM drafts WHERE id = ? AND (instr(server_key, ' ') OR EXISTS (
       SELECT 1 FROM ${SERVER_ONLY_DRAFTS}
         AND messages.account_id = drafts.account_id AND lookup_key = drafts.server_key))`,
    [draftId],
  );
  if (draftIds.length > 0) await releaseServerCopy(connection, draftId);
}

/**
 * Records the next version of the draft before it is uploaded, because the response can be lost.
 * @returns {Promise<{messageId: string, timestamp: number, replacedVersions: object[]} | null>} Null when the draft is
 *   no longer editable.
 */
export async function beginDraftUpload(connection, draftId, unusedKey) {
  await releaseUnusableKey(connection, draftId);
  const row = await connection.getFirst(
    `SELECT coalesce(server_key, ?) AS server_key, server_versions_json FROM drafts WHERE id = ? AND ${IS_EDITABLE}`,
    [unusedKey, draftId],
  );
  if (!row) return null;
  const confirmedVersion = row.serverVersions.find(({ uid }) => uid !== null);
  const versions = row.serverVersions.filter(
    (version, index) => index < MAX_VERSION_COUNT || version === confirmedVersion,
  );
  const usedTimestamps = new Set(versions.map((version) => version.timestamp));
  let timestamp = Math.floor(Date.now() / 1000);
  while (usedTimestamps.has(timestamp)) timestamp += 1;
  await connection.run('UPDATE drafts SET server_key = ?, server_versions_json = ? WHERE id = ?', [
    row.serverKey,
    [{ timestamp, uidValidity: null, uid: null }, ...versions],
    draftId,
  ]);
  return {
    messageId: row.serverKey,
    timestamp,
    replacedVersions: versions.map(({ mailbox, ...version }) => version),
  };
}

/** Has no effect when the draft has released `serverKey` during the upload. */
export function finishDraftUpload(connection, { id, revision }, serverKey, version) {
  return connection.run(
    `UPDATE drafts SET server_versions_json = json_set(server_versions_json, '$[0]', json(?)), uploaded_revision = ?
     WHERE id = ? AND server_key = ?`,
    [version, revision, id, serverKey],
  );
}

/** Stores `draft` as the unchanged local form of `message`, so that its next upload replaces that message. */
export async function adoptServerDraft(connection, draft, message) {
  const locations = await listLocations(connection, [message.id]);
  const location = locations.find(({ role }) => role === 'drafts') ?? locations[0];
  const version = {
    timestamp: message.headers.date === null ? 0 : Math.floor(Date.parse(message.headers.date) / 1000),
    mailbox: location?.remoteName,
    uidValidity: location?.uidValidity ?? null,
    uid: location?.uid ?? null,
  };
  await saveDraft(connection, draft);
  await connection.run('UPDATE drafts SET server_key = ? WHERE id = ?', [message.lookupKey, draft.id]);
  await finishDraftUpload(connection, draft, message.lookupKey, version);
}

/**
 * Finds the drafts without local changes whose server copy another client has sent, replaced or deleted, and
 * returns their ids. They lose their key, so that deleting them does not delete the replacement.
 */
export function detachDraftsRemovedOnServer(connection, accountId, excludedDraftIds) {
  return connection.getColumn(
    `UPDATE drafts SET server_key = NULL
     WHERE account_id = ? AND ${IS_EDITABLE} AND uploaded_revision = revision
       AND id NOT IN (SELECT value FROM json_each(?))
       AND EXISTS (
         SELECT 1 FROM json_each(server_versions_json) AS version CROSS JOIN mailboxes
         WHERE version.key = 0 AND mailboxes.account_id = drafts.account_id AND ${IS_MAILBOX_OF_VERSION}
           AND highest_uid >= version.value ->> 'uid'
           AND NOT EXISTS (
             SELECT 1 FROM locations WHERE mailbox_id = mailboxes.id AND uid = version.value ->> 'uid'))
     RETURNING id`,
    [accountId, excludedDraftIds],
  );
}

/** Skips a copy from which a draft may still have to download an attachment. */
export function listObsoleteDraftIds(connection, accountId) {
  return connection.getColumn(
    `SELECT id FROM obsolete_server_drafts WHERE account_id = ? AND server_key NOT IN (
       SELECT lookup_key FROM drafts CROSS JOIN json_each(content_json, '$.attachments')
         CROSS JOIN messages ON messages.id = value ->> '$.source.messageId')`,
    [accountId],
  );
}

/** Queues the deletion of the messages' draft copies. A sent copy with the same Message-ID stays. */
export async function expungeServerDrafts(connection, messageIds) {
  const operations = (await listLocations(connection, messageIds))
    .filter(({ isDraft, role }) => isDraft || role === 'drafts')
    .map(({ messageId, mailboxId }) => ({ messageId, kind: 'expunge', sourceMailboxId: mailboxId }));
  await enqueueOperations(connection, operations);
}

/** Has no effect while the Drafts mailbox is syncing again, because its copies may not be stored yet. */
export async function expungeObsoleteDrafts(connection, accountId, obsoleteIds) {
  if ((await listIncompleteMailboxes(connection, accountId)).some(({ role }) => role === 'drafts')) return;
  const messageIds = await connection.getColumn(
    `SELECT messages.id FROM obsolete_server_drafts CROSS JOIN messages USING (account_id)
     WHERE obsolete_server_drafts.id IN (SELECT value FROM json_each(?)) AND lookup_key = server_key
       AND ${IS_OWN_VERSION}`,
    [obsoleteIds],
  );
  await expungeServerDrafts(connection, messageIds);
  await connection.run('DELETE FROM obsolete_server_drafts WHERE id IN (SELECT value FROM json_each(?))', [
    obsoleteIds,
  ]);
}
