import { findIdentity } from '../domain/identities';
import { pickNextColor } from '../domain/identityColors';

const SUGGESTION_SAMPLE_SIZE = 500;
const MAX_SUGGESTION_COUNT = 5;

/** Lists the identities of all accounts. An account's primary address precedes its aliases. */
export function listIdentities(connection) {
  return connection.getAll(
    `SELECT id, account_id, address, color, signature FROM identities
     WHERE NOT is_removed AND account_id IN (SELECT id FROM accounts WHERE NOT is_removed)
     ORDER BY account_id, id`,
  );
}

/** A removed account counts until it is purged. */
export async function getAllIdentityAddresses(connection) {
  return new Set(await connection.getColumn('SELECT address FROM identities WHERE NOT is_removed'));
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
    await connection.run(
      `INSERT OR IGNORE INTO identities (account_id, address, color, is_regroup_pending)
       VALUES (?, ?, ?, EXISTS (SELECT 1 FROM messages WHERE account_id = ?))`,
      [accountId, address, pickNextColor(usedColors), accountId],
    );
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

export function setIdentityColor(connection, { id, color }) {
  return connection.run('UPDATE identities SET color = ? WHERE id = ?', [color, id]);
}

export function setIdentitySignature(connection, { id, signature }) {
  return connection.run('UPDATE identities SET signature = ? WHERE id = ?', [signature, id]);
}

/**
 * Lists the Delivered-To addresses of the newest Inbox mail that were never identities, most frequent first.
 * List mail is skipped, because a list server adds its own address as Delivered-To.
 */
export async function listAliasSuggestions(connection, accountId) {
  const knownAddresses = new Set(
    await connection.getColumn('SELECT address FROM identities WHERE account_id = ?', [accountId]),
  );
  const candidates = await connection.getAll(
    `SELECT recipient.value AS address, count(DISTINCT messages.id) AS message_count
     FROM messages, json_each(headers_json, '$.deliveredTo') AS recipient
     WHERE headers_json ->> 'listPost' IS NULL AND messages.id IN (
       SELECT message_id FROM locations
       WHERE mailbox_id = (SELECT id FROM mailboxes WHERE account_id = ? AND role = 'inbox')
       ORDER BY uid DESC LIMIT ?)
     GROUP BY address ORDER BY message_count DESC, address`,
    [accountId, SUGGESTION_SAMPLE_SIZE],
  );
  return candidates
    .filter(({ address }) => !findIdentity(address, knownAddresses))
    .slice(0, MAX_SUGGESTION_COUNT);
}
