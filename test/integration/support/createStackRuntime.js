import { ApiError } from '../../../src/api/ApiError';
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

/** Returns `transport` with methods that fail as without a network while `isReachable()` is false. */
function simulateOutages(transport, isReachable) {
  const rejectCall = () => Promise.reject(new ApiError('server_unreachable', 'Simulated network outage.'));
  return new Proxy(transport, {
    get: (target, name) => (isReachable() || !(name in target) ? target[name] : rejectCall),
  });
}

/** Returns a runtime that is signed in, through the real API, to a new account on the real IMAP server. */
export async function createStackRuntime(accountOptions) {
  const stack = await connectStack(process.env.KITHMAIL_CONTROL_URL);
  const imapAccount = await stack.createImapAccount(accountOptions);
  let isReachable = true;
  const setReachable = (value) => (isReachable = value);
  const services = createNodeServices({
    createTransport: (options) =>
      simulateOutages(createHttpTransport({ ...options, files: services.files }), () => isReachable),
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
  return {
    stack,
    imapAccount,
    services,
    runtime,
    database: runtime.database,
    account,
    syncMail,
    queryRows,
    setReachable,
  };
}
