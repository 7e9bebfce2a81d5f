import { setAccountState } from '../../database/accounts';

/** Deletes the keychain entry of an account, and asks a vendor server to revoke the session in it. */
export async function deleteCredential({ secretStore, createTransport }, { kind, serverUrl, credentialRef }) {
  const secret = await secretStore.getSecret(credentialRef);
  await secretStore.deleteSecret(credentialRef);
  if (kind === 'vendor' && secret !== null) {
    // Signing out must work offline too. A session that is not revoked expires on the server.
    Promise.allSettled([createTransport({ serverUrl }).deleteSession(JSON.parse(secret).token)]);
  }
}

/** Ends the login of `account`. Its stored mail stays readable. */
export async function signOutOfAccount({ services, database, transports, mailSync }, account) {
  mailSync.stopAccount(account.id);
  await database.write((connection) => setAccountState(connection, account.id, 'needsLogin'));
  transports.discardTransport(account.id);
  await deleteCredential(services, account);
}
