import { deleteLocationRanges } from './locations';
import { refreshMessageStates } from './messageStates';
import { MAX_UID } from '../domain/uidRanges';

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

async function resetMailbox(connection, mailboxId) {
  const messageIds = await deleteLocationRanges(connection, mailboxId, [{ first: 1, last: MAX_UID }]);
  await connection.run(
    'UPDATE mailboxes SET highest_uid = NULL, backfill_uid = NULL, synced_status_json = NULL WHERE id = ?',
    [mailboxId],
  );
  await refreshMessageStates(connection, messageIds);
}

async function deleteMailbox(connection, mailboxId) {
  await resetMailbox(connection, mailboxId);
  const movedMessageIds = await connection.getColumn(
    'SELECT message_id FROM operations WHERE destination_mailbox_id = ?',
    [mailboxId],
  );
  await connection.run('DELETE FROM mailboxes WHERE id = ?', [mailboxId]);
  await refreshMessageStates(connection, movedMessageIds);
}

/**
 * Makes the stored mailboxes match the server's list. A mailbox whose UIDVALIDITY changed is emptied, so
 * that it syncs again.
 * @param {import('../api/generated/schemas').Mailbox[]} remoteMailboxes
 */
export async function storeMailboxList(connection, accountId, remoteMailboxes) {
  const mailboxes = await listMailboxes(connection, accountId);
  const storedNames = new Set(mailboxes.map(({ remoteName }) => remoteName));
  for (const mailbox of mailboxes) {
    if (mailbox.remoteName === null) {
      const created = remoteMailboxes.find(
        ({ role, name }) => role === mailbox.role && !storedNames.has(name),
      );
      if (created)
        await connection.run('UPDATE mailboxes SET remote_name = ? WHERE id = ?', [created.name, mailbox.id]);
      continue;
    }
    const remote = remoteMailboxes.find(({ name }) => name === mailbox.remoteName);
    if (!remote) await deleteMailbox(connection, mailbox.id);
    else if (remote.uidValidity !== mailbox.uidValidity) await resetMailbox(connection, mailbox.id);
  }
  await connection.run(
    `INSERT INTO mailboxes (account_id, remote_name, display_name, role, uid_validity, message_count)
     SELECT ?, value ->> 'name', value ->> 'displayName', value ->> 'role', value ->> 'uidValidity',
       value ->> 'messageCount'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET (display_name, role, uid_validity, message_count)
       = (excluded.display_name, excluded.role, excluded.uid_validity, excluded.message_count)
     WHERE (display_name, role, uid_validity, message_count)
       IS NOT (excluded.display_name, excluded.role, excluded.uid_validity, excluded.message_count)`,
    [accountId, remoteMailboxes],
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

/** Returns true while a mailbox of the account has older messages that are not stored. */
export async function hasIncompleteMailbox(connection, accountId) {
  const row = await connection.getFirst(
    'SELECT id FROM mailboxes WHERE account_id = ? AND remote_name IS NOT NULL AND backfill_uid IS NOT 0 LIMIT 1',
    [accountId],
  );
  return row !== null;
}
