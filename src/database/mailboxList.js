/** Makes the stored mailboxes match the server's list, and keeps the queued operations that name them. */
import { deleteLocationRanges } from './locations';
import { listMailboxes } from './mailboxes';
import { refreshMessageStates } from './messageStates';
import { MAX_UID } from '../domain/uidRanges';

/** Empties the mailbox, so that it syncs again from `remoteName`. */
async function resetMailbox(connection, mailboxId, remoteName) {
  const messageIds = await deleteLocationRanges(connection, mailboxId, [{ first: 1, last: MAX_UID }]);
  await connection.run(
    `UPDATE mailboxes SET remote_name = ?, highest_uid = NULL, backfill_uid = NULL, message_count = 0,
       synced_status_json = NULL
     WHERE id = ?`,
    [remoteName, mailboxId],
  );
  await refreshMessageStates(connection, messageIds);
}

/** Returns the number of queued operations that are deleted with the mailbox. */
async function deleteMailbox(connection, mailboxId) {
  await resetMailbox(connection, mailboxId, null);
  const messageIds = await connection.getColumn(
    'SELECT message_id FROM operations WHERE ? IN (source_mailbox_id, destination_mailbox_id)',
    [mailboxId],
  );
  await connection.run('DELETE FROM mailboxes WHERE id = ?', [mailboxId]);
  await refreshMessageStates(connection, messageIds);
  return messageIds.length;
}

async function redirectOperations(connection, mailboxId, successorId) {
  for (const column of ['source_mailbox_id', 'destination_mailbox_id']) {
    await connection.run(`UPDATE operations SET ${column} = ? WHERE ${column} = ?`, [successorId, mailboxId]);
  }
}

/** IMAP does not report a rename, but most servers keep the UIDVALIDITY. */
function isSuccessor(remote, { role, uidValidity }) {
  return remote.role === role && (role !== 'other' || remote.uidValidity === uidValidity);
}

function upsertMailboxes(connection, accountId, remoteMailboxes) {
  return connection.run(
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

/**
 * A mailbox whose name or UIDVALIDITY changed syncs again. A deleted one that had a role keeps its row, and
 * the next move creates it again.
 * @param {import('../api/generated/schemas').Mailbox[]} remoteMailboxes
 * @returns {Promise<number>} The number of queued operations that were rolled back.
 */
export async function storeMailboxList(connection, accountId, remoteMailboxes) {
  const mailboxes = await listMailboxes(connection, accountId);
  const storedIdsByName = new Map(mailboxes.map(({ remoteName, id }) => [remoteName, id]));
  let rolledBackCount = 0;

  async function replaceUnlistedMailbox(mailbox) {
    const successors = remoteMailboxes.filter((remote) => isSuccessor(remote, mailbox));
    const newNames = successors.map(({ name }) => name).filter((name) => !storedIdsByName.has(name));
    if (newNames.length === 1) {
      storedIdsByName.set(newNames[0], mailbox.id);
      await resetMailbox(connection, mailbox.id, newNames[0]);
    } else if (mailbox.role === 'other' || newNames.length > 1) {
      rolledBackCount += await deleteMailbox(connection, mailbox.id);
    } else if (successors.length > 0) {
      await redirectOperations(connection, mailbox.id, storedIdsByName.get(successors[0].name));
      await deleteMailbox(connection, mailbox.id);
    } else if (mailbox.remoteName !== null) {
      await resetMailbox(connection, mailbox.id, null);
    }
  }

  for (const mailbox of mailboxes) {
    const remote = remoteMailboxes.find(({ name }) => name === mailbox.remoteName);
    if (!remote) await replaceUnlistedMailbox(mailbox);
    else if (remote.uidValidity !== mailbox.uidValidity)
      await resetMailbox(connection, mailbox.id, remote.name);
  }
  await upsertMailboxes(connection, accountId, remoteMailboxes);
  return rolledBackCount;
}
