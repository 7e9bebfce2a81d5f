/** The server's copies of messages. After a change here, call `refreshMessageStates` with the returned ids. */

const UIDS_IN_RANGES = `SELECT uid FROM json_each(?) AS uid_range
  CROSS JOIN locations ON mailbox_id = ? AND uid BETWEEN uid_range.value ->> 'first' AND uid_range.value ->> 'last'`;

const FLAG_COLUMNS = { seen: 'is_seen', flagged: 'is_flagged' };

export function listLocations(connection, messageIds) {
  return connection.getAll(
    `SELECT message_id, mailbox_id, uid, is_seen, is_flagged, is_draft, account_id, role, remote_name, uid_validity
     FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id
     WHERE message_id IN (SELECT value FROM json_each(?))`,
    [messageIds],
  );
}

/** @param {{uid: number, messageId: number, isSeen: boolean, isFlagged: boolean, isDraft: boolean}[]} locations */
export function upsertLocations(connection, mailboxId, locations) {
  const rows = locations.map(({ uid, messageId, isSeen, isFlagged, isDraft }) => [
    uid,
    messageId,
    isSeen,
    isFlagged,
    isDraft,
  ]);
  return connection.run(
    `INSERT OR REPLACE INTO locations (mailbox_id, uid, message_id, is_seen, is_flagged, is_draft)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [mailboxId, rows],
  );
}

export function deleteLocationRanges(connection, mailboxId, uidRanges) {
  return connection.getColumn(
    `DELETE FROM locations WHERE mailbox_id = ? AND uid IN (${UIDS_IN_RANGES}) RETURNING message_id`,
    [mailboxId, uidRanges, mailboxId],
  );
}

/** @param {'seen' | 'flagged'} flag */
export function setLocationFlag(connection, mailboxId, uidRanges, flag, isSet) {
  const column = FLAG_COLUMNS[flag];
  return connection.getColumn(
    `UPDATE locations SET ${column} = ?
     WHERE mailbox_id = ? AND uid IN (${UIDS_IN_RANGES} AND ${column} <> ?) RETURNING message_id`,
    [isSet, mailboxId, uidRanges, mailboxId, isSet],
  );
}

export async function countLocations(connection, mailboxId, maxUid) {
  const [count] = await connection.getColumn(
    'SELECT count(*) FROM locations WHERE mailbox_id = ? AND uid <= ?',
    [mailboxId, maxUid],
  );
  return count;
}

export function listStoredUids(connection, mailboxId) {
  return connection.getColumn('SELECT uid FROM locations WHERE mailbox_id = ? ORDER BY uid', [mailboxId]);
}

export function findMessageIdsByUid(connection, mailboxId, uids) {
  return connection.getColumn(
    'SELECT message_id FROM locations WHERE mailbox_id = ? AND uid IN (SELECT value FROM json_each(?))',
    [mailboxId, uids],
  );
}
