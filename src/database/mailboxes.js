const MAILBOX_COLUMNS = `id, account_id, remote_name, display_name, role, uid_validity, highest_uid, backfill_uid,
  message_count, synced_status_json`;

/** Lists the account's mailboxes in sync order. */
export function listMailboxes(connection, accountId) {
  return connection.getAll(
    `SELECT ${MAILBOX_COLUMNS} FROM mailboxes WHERE account_id = ?
     ORDER BY CASE role WHEN 'inbox' THEN 0 WHEN 'sent' THEN 1 WHEN 'drafts' THEN 2 WHEN 'archive' THEN 3
       WHEN 'other' THEN 4 ELSE 5 END, display_name`,
    [accountId],
  );
}

export function getMailbox(connection, mailboxId) {
  return connection.getFirst(`SELECT ${MAILBOX_COLUMNS} FROM mailboxes WHERE id = ?`, [mailboxId]);
}

/** Returns the mailbox that has `role`. A missing one is added locally, and the first move creates it. */
export async function ensureRoleMailbox(connection, accountId, role) {
  const mailboxes = await listMailboxes(connection, accountId);
  return (
    mailboxes.find((mailbox) => mailbox.role === role) ??
    connection.getFirst(
      `INSERT INTO mailboxes (account_id, display_name, role) VALUES (?, '', ?) RETURNING ${MAILBOX_COLUMNS}`,
      [accountId, role],
    )
  );
}

/** Updates the sync cursors that `cursors` contains. */
export function updateSyncCursors(connection, mailboxId, { highestUid, backfillUid, syncedStatus }) {
  return connection.run(
    `UPDATE mailboxes SET highest_uid = coalesce(?, highest_uid), backfill_uid = coalesce(?, backfill_uid),
       synced_status_json = coalesce(?, synced_status_json)
     WHERE id = ?`,
    [highestUid, backfillUid, syncedStatus, mailboxId],
  );
}

/** Returns the account's mailboxes that have older messages that are not stored, as `{id, role}`. */
export function listIncompleteMailboxes(connection, accountId) {
  return connection.getAll(
    'SELECT id, role FROM mailboxes WHERE account_id = ? AND remote_name IS NOT NULL AND backfill_uid IS NOT 0',
    [accountId],
  );
}
