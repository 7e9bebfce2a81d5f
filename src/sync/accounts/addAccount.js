import { getGatewayUrl } from './gatewayUrl';
import { purgeRemovedAccounts } from './removeAccount';
import { testMailLogin } from './signIn';
import { deleteCredential } from './signOut';
import { ApiError } from '../../api/ApiError';
import { insertAccount, listAccounts } from '../../database/accounts';
import { addIdentities } from '../../database/identities';
import { createVendorTokenSource, saveVendorSession } from '../tokenSources';

/** Rejects with the code `duplicate_account` when an account has the address `email`. */
export async function refuseDuplicateAccount({ database }, email) {
  const accounts = await database.read(listAccounts);
  if (accounts.some((account) => account.email === email)) {
    throw new ApiError('duplicate_account', `An account with the address ${email} exists.`);
  }
}

/** Calls `createAccount` with `account` and a new keychain key, whose entry is deleted when that fails. */
async function addAccount(runtime, account, createAccount) {
  const newAccount = { ...account, credentialRef: `account.${runtime.services.createUuid()}` };
  // A removed account keeps its unique address until its rows are gone.
  await purgeRemovedAccounts(runtime);
  try {
    const storedAccount = await createAccount(newAccount);
    runtime.mailSync.refreshAccount(storedAccount.id);
    return storedAccount;
  } catch (error) {
    await deleteCredential(runtime, newAccount);
    throw error;
  }
}

/** Logs in to IMAP and SMTP, then stores the account and starts its sync. */
export async function addImapAccount(runtime, { password, ...fields }) {
  const { services, database } = runtime;
  await refuseDuplicateAccount(runtime, fields.email);
  return addAccount(
    runtime,
    { ...fields, kind: 'imap', serverUrl: getGatewayUrl(runtime) },
    async (account) => {
      runtime.transports.reuseGatewaySession(account, await testMailLogin(services, account, password));
      await services.secretStore.setSecret(account.credentialRef, password);
      return database.write((connection) => insertAccount(connection, account));
    },
  );
}

/** Exchanges `password` for a session, then stores the account of its profile and starts its sync. */
export async function addVendorAccount(runtime, { serverUrl, email, password }) {
  const { services, database } = runtime;
  await refuseDuplicateAccount(runtime, email);
  return addAccount(runtime, { kind: 'vendor', serverUrl }, async (account) => {
    const tokenSource = createVendorTokenSource(services, account);
    const transport = services.createTransport({ serverUrl, tokenSource });
    const session = await transport.createSession({ email, password });
    await saveVendorSession(services.secretStore, account.credentialRef, session);

    const { displayName, addresses } = await transport.getProfile();
    // The user may have signed in with an alias of an existing account.
    await refuseDuplicateAccount(runtime, addresses[0]);
    return database.write(async (connection) => {
      const storedAccount = await insertAccount(connection, { ...account, email: addresses[0], displayName });
      await addIdentities(connection, storedAccount.id, addresses);
      return storedAccount;
    });
  });
}
