import { setAccountState } from '../../database/accounts';

/** Deletes the keychain entry of an account, and asks a vendor server to revoke the session in it. */
export async function deleteCredential({ services, sessionRevoker }, { kind, serverUrl, credentialRef }) {
  const secret = await services.secretStore.getSecret(credentialRef);
  if (kind === 'vendor' && secret !== null)
    await sessionRevoker.addSession({ ...JSON.parse(secret), serverUrl });
  await services.secretStore.deleteSecret(credentialRef);
  // Signing out does not wait for the server.
  sessionRevoker.revokeSessions();
}

/** Ends the login of `account`. Its stored mail stays readable. */
export async function signOutOfAccount(runtime, account) {
  const { database, transports, mailSync } = runtime;
  mailSync.stopAccount(account.id);
  await database.write((connection) => setAccountState(connection, account.id, 'needsLogin'));
  transports.discardTransport(account.id);
  await deleteCredential(runtime, account);
}
