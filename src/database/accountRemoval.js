import { deleteAccountSource } from './collections/sources';
import { compactSearchIndex } from './search/searchIndex';

// Conversations go first, which takes the account's mail out of the lists. Other tables follow by cascade.
const LARGE_TABLES = ['conversations', 'messages'];

/** Hides the account. Its unsent events, tasks and contacts move to the local collections. */
export async function markAccountRemoved(connection, accountId) {
  await connection.run('UPDATE accounts SET is_removed = 1 WHERE id = ?', [accountId]);
  await deleteAccountSource(connection, accountId);
}

export function listRemovedAccounts(connection) {
  return connection.getAll(
    'SELECT id, kind, email, server_url, credential_ref FROM accounts WHERE is_removed',
  );
}

/** Deletes up to `limit` rows of a large table, or else the account. Returns true while the account exists. */
export async function deleteNextAccountRows(connection, accountId, limit) {
  for (const table of LARGE_TABLES) {
    const rowCount = await connection.run(
      `DELETE FROM ${table} WHERE id IN (SELECT id FROM ${table} WHERE account_id = ? LIMIT ?)`,
      [accountId, limit],
    );
    if (rowCount > 0) return true;
  }
  await compactSearchIndex(connection);
  await connection.run('DELETE FROM accounts WHERE id = ?', [accountId]);
  return false;
}
