/** Relates the device's drafts to the messages of the Drafts mailbox, so that each draft exists once. */
import { IS_EDITABLE, releaseServerCopy, saveDraft } from './drafts';
import { listLocations } from '../locations';
import { listIncompleteMailboxes } from '../mailboxes';
import { enqueueOperations } from '../messageStates';

const LIST_LIMIT = 1000;

const IS_MAILBOX_OF_COPY =
  "remote_name = server_copy_json ->> 'mailbox' AND uid_validity = server_copy_json ->> 'uidValidity'";
// Some clients keep the Message-ID when they save their edit of a draft.
const IS_NEWER_THAN_COPY = `EXISTS (SELECT 1 FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id
  WHERE message_id = messages.id AND ${IS_MAILBOX_OF_COPY} AND uid > server_copy_json ->> 'uid')`;
const SERVER_ONLY_DRAFTS = `messages INDEXED BY messages_outside_feed
  WHERE visibility <> 'feed' AND visibility = 'draft'
    AND EXISTS (SELECT 1 FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id
                WHERE message_id = messages.id AND role NOT IN ('trash', 'spam'))
    AND (account_id, lookup_key) NOT IN (
      SELECT account_id, server_key FROM drafts WHERE server_key IS NOT NULL
      UNION ALL SELECT account_id, server_key FROM obsolete_server_drafts)`;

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

/**
 * Returns the Message-ID to upload the draft with, or null when it is no longer editable.
 * When another client has saved a newer version, `unusedKey` replaces the key, so that both versions remain.
 */
export async function beginDraftUpload(connection, draftId, unusedKey) {
  const [storedKey] = await connection.getColumn('SELECT server_key FROM drafts WHERE id = ?', [draftId]);
  // The server replaces a draft by its Message-ID. A key with a space is the substitute for a missing one.
  if (storedKey?.includes(' ')) await releaseServerCopy(connection, draftId);
  const [serverKey = null] = await connection.getColumn(
    `UPDATE drafts SET server_copy_json = NULL, server_key = iif(
       server_key IS NULL OR EXISTS (
         SELECT 1 FROM messages
         WHERE messages.account_id = drafts.account_id AND lookup_key = server_key AND ${IS_NEWER_THAN_COPY}),
       ?, server_key)
     WHERE id = ? AND ${IS_EDITABLE} RETURNING server_key`,
    [unusedKey, draftId],
  );
  return serverKey;
}

/** Has no effect when the draft has released `serverKey` during the upload. */
export function finishDraftUpload(connection, { id, revision }, serverKey, serverCopy) {
  return connection.run(
    'UPDATE drafts SET server_copy_json = ?, uploaded_revision = ? WHERE id = ? AND server_key = ?',
    [serverCopy, revision, id, serverKey],
  );
}

/** Stores `draft` as the unchanged local form of `message`, so that its next upload replaces that message. */
export async function adoptServerDraft(connection, draft, message) {
  const locations = await listLocations(connection, [message.id]);
  const location = locations.find(({ role }) => role === 'drafts') ?? locations[0];
  const serverCopy = location && {
    mailbox: location.remoteName,
    uidValidity: location.uidValidity,
    uid: location.uid,
  };
  await saveDraft(connection, draft);
  await connection.run('UPDATE drafts SET server_key = ? WHERE id = ?', [message.lookupKey, draft.id]);
  await finishDraftUpload(connection, draft, message.lookupKey, serverCopy);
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
         SELECT 1 FROM mailboxes
         WHERE mailboxes.account_id = drafts.account_id AND ${IS_MAILBOX_OF_COPY}
           AND highest_uid >= server_copy_json ->> 'uid'
           AND NOT EXISTS (
             SELECT 1 FROM locations WHERE mailbox_id = mailboxes.id AND uid = server_copy_json ->> 'uid'))
     RETURNING id`,
    [accountId, excludedDraftIds],
  );
}

/** Skips a copy from which a draft may still have to download an attachment. */
export function listObsoleteServerKeys(connection, accountId) {
  return connection.getColumn(
    `SELECT server_key FROM obsolete_server_drafts WHERE account_id = ? AND server_key NOT IN (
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
export async function expungeObsoleteDrafts(connection, accountId, serverKeys) {
  if ((await listIncompleteMailboxes(connection, accountId)).some(({ role }) => role === 'drafts')) return;
  const messageIds = await connection.getColumn(
    `SELECT messages.id FROM obsolete_server_drafts CROSS JOIN messages USING (account_id)
     WHERE account_id = ? AND server_key IN (SELECT value FROM json_each(?)) AND lookup_key = server_key
       AND NOT ${IS_NEWER_THAN_COPY}`,
    [accountId, serverKeys],
  );
  await expungeServerDrafts(connection, messageIds);
  await connection.run(
    'DELETE FROM obsolete_server_drafts WHERE account_id = ? AND server_key IN (SELECT value FROM json_each(?))',
    [accountId, serverKeys],
  );
}
