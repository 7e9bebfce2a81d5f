import { addIdentities } from './identities';

const ACCOUNT_COLUMNS = `id, kind, email, display_name, server_url, imap_json, smtp_json, credential_ref, state,
  created_at, last_sync_at`;

export function listAccounts(connection) {
  return connection.getAll(`SELECT ${ACCOUNT_COLUMNS} FROM accounts ORDER BY id`);
}

export function getAccount(connection, accountId) {
  return connection.getFirst(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = ?`, [accountId]);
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

export function markAccountSynced(connection, accountId) {
  return connection.run("UPDATE accounts SET state = 'active', last_sync_at = ? WHERE id = ?", [
    Date.now(),
    accountId,
  ]);
}
