/** The queue of flag changes, moves and deletions that have not reached the server. */

const SELECT_OPERATIONS = `SELECT operations.id, message_id, kind, is_set, source_mailbox_id, destination_mailbox_id,
    copy_count, remaining_count, destination.role AS destination_role
  FROM operations LEFT JOIN mailboxes AS destination ON destination.id = destination_mailbox_id`;

// The operations of a message without a copy wait until sync finds one, or deletes them with the message.
const IS_REPLAYABLE = 'EXISTS (SELECT 1 FROM locations WHERE locations.message_id = operations.message_id)';

export function listQueuedOperations(connection, accountId, limit) {
  return connection.getAll(
    `${SELECT_OPERATIONS} WHERE operations.account_id = ? AND ${IS_REPLAYABLE} ORDER BY operations.id LIMIT ?`,
    [accountId, limit],
  );
}

export function listMessageOperations(connection, messageIds) {
  return connection.getAll(
    `${SELECT_OPERATIONS} WHERE message_id IN (SELECT value FROM json_each(?)) ORDER BY operations.id`,
    [messageIds],
  );
}

/** Appends the operations in order. One whose message no longer exists is skipped. */
export function insertOperations(connection, operations) {
  return connection.run(
    `INSERT INTO operations (account_id, message_id, kind, is_set, source_mailbox_id, destination_mailbox_id, copy_count)
     SELECT account_id, messages.id, value ->> 'kind', value ->> 'isSet', value ->> 'sourceMailboxId',
       value ->> 'destinationMailboxId', (SELECT count(*) FROM locations WHERE message_id = messages.id)
     FROM json_each(?) CROSS JOIN messages ON messages.id = value ->> 'messageId'`,
    [operations],
  );
}

/** @param {{id: number, remainingCount: number}[]} moves */
export function setRemainingCounts(connection, moves) {
  return connection.run(
    `UPDATE operations SET remaining_count = value ->> 1 FROM json_each(?) WHERE operations.id = value ->> 0`,
    [moves.map(({ id, remainingCount }) => [id, remainingCount])],
  );
}

export function deleteOperations(connection, operationIds) {
  return connection.run('DELETE FROM operations WHERE id IN (SELECT value FROM json_each(?))', [
    operationIds,
  ]);
}

export function listAccountIdsWithOperations(connection) {
  return connection.getColumn(
    'SELECT id FROM accounts WHERE EXISTS (SELECT 1 FROM operations WHERE account_id = accounts.id)',
  );
}

export async function countOperations(connection, accountId) {
  const [count] = await connection.getColumn(
    `SELECT count(*) FROM operations WHERE account_id = ? AND ${IS_REPLAYABLE}`,
    [accountId],
  );
  return count;
}
