import { buildAccount } from './factories';
import { createNodeServices } from './fakes/createNodeServices';
import { FAKE_PASSWORD, FakeServer } from './fakes/FakeServer';
import { insertAccount } from '../src/database/accounts';
import { getSharedRuntime } from '../src/sync/runtime';

export async function addTestAccount({ database, services }, overrides) {
  const account = await database.write((connection) => insertAccount(connection, buildAccount(overrides)));
  await services.secretStore.setSecret(account.credentialRef, FAKE_PASSWORD);
  return account;
}

/** Returns a runtime on real SQLite and a FakeServer, by default with Sam's account and its `mailStore`. */
export async function createTestRuntime({ hasAccount = true } = {}) {
  const server = new FakeServer();
  const services = createNodeServices({
    createTransport: (options) => server.createTransport({ ...options, files: services.files }),
  });
  const runtime = await getSharedRuntime(services);
  const account = hasAccount ? await addTestAccount(runtime) : null;
  return {
    runtime,
    services,
    server,
    account,
    database: runtime.database,
    mailStore: server.getMailStore(),
    syncMail: () => runtime.mailSync.syncAccountFully(account.id),
    queryRows: (sql, parameters) => runtime.database.read((connection) => connection.getAll(sql, parameters)),
  };
}
