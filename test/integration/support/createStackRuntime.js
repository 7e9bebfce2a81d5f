import { createHttpTransport } from '../../../src/api/httpTransport';
import { insertAccount } from '../../../src/database/accounts';
import { createRuntime } from '../../../src/sync/runtime';
import { buildAccount } from '../../factories';
import { createNodeServices } from '../../fakes/createNodeServices';
import { connectStack } from '../../stack';

const runtimes = [];

afterEach(() => Promise.all(runtimes.splice(0).map(({ mailSync }) => mailSync.stopAllAccounts())));

/** Returns a runtime on `services` that stops after the test. A second call acts as a restart of the app. */
export async function startRuntime(services) {
  runtimes.push(await createRuntime(services));
  return runtimes.at(-1);
}

/** Returns a runtime that is signed in, through the real API, to a new account on the real IMAP server. */
export async function createStackRuntime(accountOptions) {
  const stack = await connectStack(process.env.KITHMAIL_CONTROL_URL);
  const imapAccount = await stack.createImapAccount(accountOptions);
  const services = createNodeServices({
    createTransport: (options) => createHttpTransport({ ...options, files: services.files }),
  });
  const runtime = await startRuntime(services);
  const { email, imap, smtp, password } = imapAccount;
  const account = await runtime.database.write((connection) =>
    insertAccount(connection, buildAccount({ email, imap, smtp, serverUrl: stack.apiUrl })),
  );
  await services.secretStore.setSecret(account.credentialRef, password);

  async function syncMail() {
    if (!(await runtime.mailSync.syncAccountFully(account.id))) {
      throw runtime.mailSync.statusStore.getState()[account.id].error;
    }
  }

  const queryRows = (sql, parameters) =>
    runtime.database.read((connection) => connection.getAll(sql, parameters));
  return { stack, imapAccount, services, runtime, database: runtime.database, account, syncMail, queryRows };
}
