import { LOGIN_SETTINGS_CODES } from '../../api/ApiError';
import { activateAccount } from '../../database/accounts';
import { requeueFailedItems } from '../../database/composing/outboxItems';
import { getRequiredSecret, saveVendorSession } from '../tokenSources';

/** Returns a gateway session when both the IMAP and the SMTP server accept `password`. */
export function testMailLogin(services, { serverUrl, email, imap, smtp }, password) {
  const mail = { email, imap, smtp, shouldTestSmtp: true };
  return services.createTransport({ serverUrl }).createGatewaySession({ mail, password });
}

/** Replaces the login of `account`. Its sync stops first, so that a late refusal cannot sign it out again. */
async function replaceLogin({ database, transports, mailSync }, account, saveCredential) {
  await mailSync.stopAccount(account.id);
  await saveCredential();
  await database.write((connection) => activateAccount(connection, account));
  transports.discardTransport(account.id);
  await database.write((connection) => requeueFailedItems(connection, account.id, LOGIN_SETTINGS_CODES));
  mailSync.refreshAccount(account.id);
}

/** Tests and saves new server settings. An empty `password` keeps the stored one. */
export async function signInToImapAccount(runtime, account, { imap, smtp, password }) {
  const { secretStore } = runtime.services;
  const updatedAccount = { ...account, imap, smtp };
  const secret = password || (await getRequiredSecret(secretStore, account.credentialRef));
  await testMailLogin(runtime.services, updatedAccount, secret);
  await replaceLogin(runtime, updatedAccount, () => secretStore.setSecret(account.credentialRef, secret));
}

export async function signInToVendorAccount(runtime, account, password) {
  const { serverUrl, email, credentialRef } = account;
  const { createTransport, secretStore } = runtime.services;
  const session = await createTransport({ serverUrl }).createSession({ email, password });
  await replaceLogin(runtime, account, () => saveVendorSession(secretStore, credentialRef, session));
}
