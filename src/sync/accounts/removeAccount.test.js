import { addImapAccount, addVendorAccount } from './addAccount';
import { purgeRemovedAccounts, removeAccount } from './removeAccount';
import { openAddressBook } from '../../../test/addressBook';
import { addTestAccount, createTestRuntime } from '../../../test/createTestRuntime';
import { buildAccount, CLEO } from '../../../test/factories';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeServer';
import { buildNamedVCard } from '../../../test/objectTexts';
import { markAccountRemoved } from '../../database/accountRemoval';
import { listAccounts } from '../../database/accounts';
import { countUnsentObjects } from '../../database/collections/sources';
import { createRuntime } from '../runtime';

/** Counts the rows of every table, so that a table added later is checked too. */
async function countRowsByTable({ queryRows }) {
  const tables = await queryRows(
    "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'",
  );
  const countRows = async ({ name }) => [name, (await queryRows(`SELECT 1 FROM ${name}`)).length];
  return Object.fromEntries(await Promise.all(tables.map(countRows)));
}

async function addSyncedAccount({ runtime, server }, email, messageCount = 2) {
  const account = await addTestAccount(runtime, { email });
  for (let index = 0; index < messageCount; index += 1) {
    server.getMailStore(email).addMessage({ inReplyTo: 'parent@mail.example' });
  }
  await runtime.mailSync.syncAccountFully(account.id);
  return account;
}

test('deletes every row of the account and none of another', async () => {
  const context = await createTestRuntime({ hasAccount: false });
  await addSyncedAccount(context, 'sam@home.example');
  const expectedCounts = await countRowsByTable(context);
  const account = await addSyncedAccount(context, CLEO.email);

  await removeAccount(context.runtime, account.id);

  expect(await countRowsByTable(context)).toEqual(expectedCounts);
});

test('deletes the keychain entry', async () => {
  const { runtime, services, account } = await createTestRuntime();

  await removeAccount(runtime, account.id);

  expect(await services.secretStore.getSecret(account.credentialRef)).toBeNull();
});

test('lets a query run between two batches of messages', async () => {
  const messageCount = 400;
  const context = await createTestRuntime({ hasAccount: false });
  const account = await addSyncedAccount(context, CLEO.email, messageCount);
  const queries = [];
  context.database.subscribe(() => queries.push(context.queryRows('SELECT id FROM messages')));

  await removeAccount(context.runtime, account.id);

  const results = await Promise.all(queries);
  expect(results.some(({ length }) => length > 0 && length < messageCount)).toBe(true);
});

test('neither waits for a hanging request nor stores its late response', async () => {
  const context = await createTestRuntime({ hasAccount: false });
  const { runtime, mailStore } = context;
  const expectedCounts = await countRowsByTable(context);
  const account = await addTestAccount(runtime);
  mailStore.addMessage();
  const fetchSummaries = mailStore.fetchSummaries.bind(mailStore);
  mailStore.fetchSummaries = (query) => removeAccount(runtime, account.id).then(() => fetchSummaries(query));

  await runtime.mailSync.refreshAccount(account.id);

  expect(await countRowsByTable(context)).toEqual(expectedCounts);
});

describe('a vendor account with a synced and an unsent contact', () => {
  async function createVendorAccount() {
    const { runtime } = await createTestRuntime({ hasAccount: false });
    const account = await addVendorAccount(runtime, { ...buildAccount(), password: FAKE_PASSWORD });
    await runtime.mailSync.stopAllAccounts();
    const { createContact, syncSources, listTitles } = await openAddressBook(runtime);
    await createContact(buildNamedVCard('Ada'));
    await syncSources();
    await createContact(buildNamedVCard('Ben'));
    return { runtime, account, listTitles };
  }

  test('counts the unsent contact', async () => {
    const { runtime, account } = await createVendorAccount();

    expect(await runtime.database.read((connection) => countUnsentObjects(connection, account.id))).toBe(1);
  });

  test('leaves only the unsent contact on the device', async () => {
    const { runtime, account, listTitles } = await createVendorAccount();

    await removeAccount(runtime, account.id);

    expect(await listTitles()).toEqual(['Ben']);
  });
});

describe('after an interrupted removal', () => {
  async function restartDuringRemoval() {
    const context = await createTestRuntime();
    context.mailStore.addMessage();
    await context.syncMail();
    await context.database.write((connection) => markAccountRemoved(connection, context.account.id));
    return { ...context, runtime: await createRuntime(context.services) };
  }

  test('the account stays hidden', async () => {
    const { runtime } = await restartDuringRemoval();

    expect(await runtime.database.read(listAccounts)).toEqual([]);
  });

  test('the next purge deletes its messages', async () => {
    const { runtime, queryRows } = await restartDuringRemoval();

    await purgeRemovedAccounts(runtime);

    expect(await queryRows('SELECT id FROM messages')).toEqual([]);
  });

  test('the same address can be added again', async () => {
    const { runtime, account } = await restartDuringRemoval();

    await addImapAccount(runtime, { ...buildAccount(), password: FAKE_PASSWORD });
    await runtime.mailSync.stopAllAccounts();

    expect(await runtime.database.read(listAccounts)).toMatchObject([{ email: account.email }]);
  });
});
