import { releaseServerCopy } from './drafts';
import { ensureRoleMailbox } from '../mailboxes';

const ITEM_COLUMNS = `id, account_id, draft_id, message_id, idempotency_key, state, undo_until, next_attempt_at,
  attempt_count, is_possibly_sent, is_resent, last_error_json, refused_recipients_json`;

const IS_SIGNED_IN = "account_id IN (SELECT id FROM accounts WHERE state <> 'needsLogin')";
// The Message-ID is random and no draft has it, so a server copy proves that the message was accepted.
const HAS_SERVER_COPY = 'EXISTS (SELECT 1 FROM messages WHERE messages.id = message_id AND NOT is_local)';

export function insertOutboxItem(connection, { draft, messageId, idempotencyKey, undoUntil, message }) {
  return connection.getFirst(
    `INSERT INTO outbox_items (account_id, draft_id, message_id, idempotency_key, state, undo_until,
       next_attempt_at, message_json)
     VALUES (?, ?, ?, ?, 'queued', ?, ?, ?) RETURNING ${ITEM_COLUMNS}`,
    [draft.accountId, draft.id, messageId, idempotencyKey, undoUntil, undoUntil, message],
  );
}

export function getOutboxItem(connection, itemId) {
  return connection.getFirst(
    `SELECT ${ITEM_COLUMNS}, message_json, ${HAS_SERVER_COPY} AS has_server_copy FROM outbox_items WHERE id = ?`,
    [itemId],
  );
}

export function findOutboxItemByDraft(connection, draftId) {
  return connection.getFirst(`SELECT ${ITEM_COLUMNS} FROM outbox_items WHERE draft_id = ?`, [draftId]);
}

/** Writes the columns that change after queueing. A sent item no longer needs its copy in the Drafts mailbox. */
export async function updateOutboxItem(connection, item) {
  const rowCount = await connection.run(
    `UPDATE outbox_items SET idempotency_key = ?, state = ?, next_attempt_at = ?, attempt_count = ?,
       is_possibly_sent = ?, is_resent = ?, last_error_json = ?, refused_recipients_json = ?
     WHERE id = ?`,
    [
      item.idempotencyKey,
      item.state,
      item.nextAttemptAt,
      item.attemptCount,
      item.isPossiblySent,
      item.isResent,
      item.lastError,
      item.refusedRecipients,
      item.id,
    ],
  );
  if (rowCount === 0 || item.state !== 'sent') return;
  await releaseServerCopy(connection, item.draftId);
  // `listAssumedSentCopies` needs this row also when the server has no Sent mailbox.
  await ensureRoleMailbox(connection, item.accountId, 'sent');
}

/** Call only while no request can have submitted the item. */
export function replaceOutgoingMessage(connection, itemId, message) {
  return connection.run('UPDATE outbox_items SET message_json = ? WHERE id = ?', [message, itemId]);
}

export function deleteOutboxItem(connection, itemId) {
  return connection.run('DELETE FROM outbox_items WHERE id = ?', [itemId]);
}

/** Lists what the user must know about: unsent messages, and sent ones with refused recipients. */
export function listVisibleOutboxItems(connection) {
  return connection.getAll(
    `SELECT ${ITEM_COLUMNS}, ${IS_SIGNED_IN} AS is_signed_in, json_remove(message_json, '$.html') AS message_json,
       (SELECT conversation_id FROM messages WHERE messages.id = message_id) AS conversation_id,
       (SELECT snippet FROM drafts WHERE drafts.id = draft_id) AS snippet,
       (SELECT conversation_id FROM drafts WHERE drafts.id = draft_id) IS NOT NULL AS is_reply
     FROM outbox_items WHERE state <> 'sent' OR refused_recipients_json <> '[]' ORDER BY id`,
  );
}

/** Lists the items of signed-in accounts that have a request scheduled, in queue order. */
export function listScheduledOutboxItems(connection) {
  return connection.getAll(
    `SELECT ${ITEM_COLUMNS} FROM outbox_items WHERE next_attempt_at IS NOT NULL AND ${IS_SIGNED_IN} ORDER BY id`,
  );
}

/** Call only while no request of the account is running. */
export function requeueInterruptedItems(connection, accountId) {
  return connection.run(
    "UPDATE outbox_items SET state = 'queued' WHERE account_id = ? AND state = 'sending'",
    [accountId],
  );
}

/** Keeps the idempotency keys, so it cannot cause a second copy. */
export function requeueFailedItems(connection, accountId, errorCodes) {
  return connection.run(
    `UPDATE outbox_items SET state = 'queued', attempt_count = 0, next_attempt_at = ?, last_error_json = NULL
     WHERE account_id = ? AND state = 'failed' AND last_error_json ->> 'code' IN (SELECT value FROM json_each(?))`,
    [Date.now(), accountId, errorCodes],
  );
}

/** Marks the items that await the user's decision as sent once sync has found their message. */
export function confirmItemsWithServerCopy(connection, accountId) {
  return connection.run(
    `UPDATE outbox_items SET state = 'sent', last_error_json = NULL
     WHERE account_id = ? AND state IN ('failed', 'deliveryUnknown') AND ${HAS_SERVER_COPY}`,
    [accountId],
  );
}

/**
 * Returns a location in Sent for each sent message of which the server has no copy, so that the user can move
 * and delete it like any other. Its operations apply to the server's copy if that still appears.
 */
export function listAssumedSentCopies(connection) {
  return connection.getAll(
    `SELECT message_id, mailboxes.id AS mailbox_id, role, true AS is_seen, false AS is_flagged, false AS is_draft
     FROM outbox_items CROSS JOIN mailboxes USING (account_id)
     WHERE state = 'sent' AND role = 'sent' AND NOT ${HAS_SERVER_COPY}`,
  );
}

/** Returns the drafts of sent items that nothing needs any more. A local bubble still needs the files. */
export function findCompletedDraftIds(connection, accountId) {
  return connection.getColumn(
    `SELECT draft_id FROM outbox_items
     WHERE account_id = ? AND state = 'sent' AND refused_recipients_json = '[]'
       AND (message_id IS NULL OR (next_attempt_at IS NULL AND ${HAS_SERVER_COPY}))`,
    [accountId],
  );
}

export function dismissRefusedRecipients(connection, itemId) {
  return connection.run("UPDATE outbox_items SET refused_recipients_json = '[]' WHERE id = ?", [itemId]);
}

/** Counts the account's unsent messages and the drafts whose latest text only this device has. */
export async function countUnsentMessages(connection, accountId) {
  const [count] = await connection.getColumn(
    `SELECT count(*) FROM drafts LEFT JOIN outbox_items ON draft_id = drafts.id
     WHERE drafts.account_id = ? AND iif(state IS NULL, uploaded_revision IS NOT revision, state <> 'sent')`,
    [accountId],
  );
  return count;
}

export function endUndoPeriods(connection, now) {
  return connection.run(
    "UPDATE outbox_items SET undo_until = ?, next_attempt_at = ? WHERE state = 'queued' AND undo_until > ?",
    [now, now, now],
  );
}
