import { pickNextColor } from '../domain/identityColors';

/** Lists the identities of all accounts. An account's primary address precedes its aliases. */
export function listIdentities(connection) {
  return connection.getAll(
    'SELECT id, account_id, address, color, signature FROM identities WHERE NOT is_removed ORDER BY account_id, id',
  );
}

export async function getIdentityAddresses(connection, accountId) {
  return new Set(
    await connection.getColumn('SELECT address FROM identities WHERE account_id = ? AND NOT is_removed', [
      accountId,
    ]),
  );
}

/** Adds each address with the next palette color. An address that the user removed stays removed. */
export async function addIdentities(connection, accountId, addresses) {
  for (const address of addresses) {
    const usedColors = await connection.getColumn('SELECT color FROM identities WHERE NOT is_removed');
    await connection.run('INSERT OR IGNORE INTO identities (account_id, address, color) VALUES (?, ?, ?)', [
      accountId,
      address,
      pickNextColor(usedColors),
    ]);
  }
}

export function setIdentityRemoved(connection, accountId, address, isRemoved) {
  return connection.run(
    'UPDATE identities SET is_removed = ?, is_regroup_pending = 1 WHERE account_id = ? AND address = ?',
    [isRemoved, accountId, address],
  );
}

export function listIdentitiesToRegroup(connection, accountId) {
  return connection.getAll(
    'SELECT id, address, is_removed FROM identities WHERE account_id = ? AND is_regroup_pending',
    [accountId],
  );
}

/** Has no effect when the user removed or restored the identity during the regrouping. */
export function markIdentityRegrouped(connection, { id, isRemoved }) {
  return connection.run('UPDATE identities SET is_regroup_pending = 0 WHERE id = ? AND is_removed = ?', [
    id,
    isRemoved,
  ]);
}
