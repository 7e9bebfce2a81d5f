import { addIdentities } from './identities';

const ACCOUNT_COLUMNS = `id, kind, email, display_name, server_url, imap_json, smtp_json, credential_ref, state,
  created_at, has_synced`;

export function listAccounts(connection) {
  return connection.getAll(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE NOT is_removed ORDER BY id`);
}

export function getAccount(connection, accountId) {
  return connection.getFirst(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = ? AND NOT is_removed`, [
    accountId,
  ]);
}

/** Inserts the account with its primary identity, and returns the stored account. */
export async function insertAccount(
  connection,
  { kind, email, displayName, serverUrl, imap, smtp, credentialRef },
) {
  const account = await connection.getFirst(
    `INSERT INTO accounts (kind, email, display_name, server_url, imap_json, smtp_json, credential_ref, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) RETURNING ${ACCOUNT_COLUMNS}`,
    [kind, email, displayName, serverUrl, imap, smtp, credentialRef, Date.now()],
  );
  await addIdentities(connection, account.id, [email]);
  return account;
}

export function setAccountState(connection, accountId, state) {
  return connection.run('UPDATE accounts SET state = ? WHERE id = ? AND state <> ?', [
    state,
    accountId,
    state,
  ]);
}

/** A sync that ends after a sign-out leaves the account signed out. */
export async function markAccountSynced(connection, accountId) {
  await connection.run(
    `UPDATE accounts SET state = 'active', has_synced = 1
     WHERE id = ? AND state <> 'needsLogin' AND (state <> 'active' OR NOT has_synced)`,
    [accountId],
  );
  await connection.run(
    `INSERT OR REPLACE INTO account_sync_times (account_id, last_sync_at)
     SELECT id, ? FROM accounts WHERE id = ? AND state <> 'needsLogin'`,
    [Date.now(), accountId],
  );
}

/** Returns the time of the account's last successful refresh, or null. */
export async function getLastSyncTime(connection, accountId) {
  const [time = null] = await connection.getColumn(
    'SELECT last_sync_at FROM account_sync_times WHERE account_id = ?',
    [accountId],
  );
  return time;
}

/** Stores the server settings of a login that succeeded. */
export function activateAccount(connection, { id, imap, smtp }) {
  return connection.run("UPDATE accounts SET state = 'active', imap_json = ?, smtp_json = ? WHERE id = ?", [
    imap,
    smtp,
    id,
  ]);
}

export function setDisplayName(connection, accountId, displayName) {
  return connection.run('UPDATE accounts SET display_name = ? WHERE id = ?', [displayName, accountId]);
}

/** Returns the ids of the accounts that use the gateway. */
export function setGatewayUrl(connection, url) {
  return connection.getColumn("UPDATE accounts SET server_url = ? WHERE kind = 'imap' RETURNING id", [url]);
}
