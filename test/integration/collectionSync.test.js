import { createStackRuntime } from './support/createStackRuntime';
import { ApiError } from '../../src/api/ApiError';
import { listCollections } from '../../src/database/collections/collections';
import { saveObject } from '../../src/database/collections/objects';
import { listTasks } from '../../src/database/tasks';
import { createContactText } from '../../src/domain/vcard/editContact';
import { addVendorAccount } from '../../src/sync/accounts/addAccount';
import { openAddressBook } from '../addressBook';
import { buildNamedVCard, buildTodo } from '../objectTexts';

async function connectToRadicale() {
  const { stack, runtime, services, database } = await createStackRuntime();
  const davAccount = await stack.createDavAccount();
  runtime.settings.setState({ gatewayUrl: stack.apiUrl });

  let losesNextResponse = false;
  const { createTransport } = services;
  services.createTransport = (options) => {
    const transport = createTransport(options);
    async function putObject(write) {
      const version = await transport.putObject(write);
      if (!losesNextResponse) return version;
      losesNextResponse = false;
      throw new ApiError('server_unreachable', 'Simulated loss of the response.');
    }
    return { ...transport, putObject };
  };

  return {
    ...(await openAddressBook(runtime, { ...davAccount, types: ['caldav', 'carddav'] })),
    stack,
    davAccount,
    database,
    loseNextResponse: () => (losesNextResponse = true),
  };
}

test('on a 412 the server copy wins and the local edit stays as a marked duplicate', async () => {
  const { stack, davAccount, createContact, editContact, syncSources, listTitles } =
    await connectToRadicale();
  const adaId = await createContact(buildNamedVCard('Ada'));
  await syncSources();
  const [name] = Object.keys(await stack.listDavObjects(davAccount, 'contacts'));
  await stack.putDavObject(davAccount, 'contacts', name, buildNamedVCard('Ada Server'));
  await editContact(adaId, { name: 'Ada Local' });

  await syncSources();

  expect(await listTitles()).toEqual(['Ada Local (conflict)', 'Ada Server']);
  expect(await stack.listDavObjects(davAccount, 'contacts')).toEqual({
    [name]: expect.stringContaining('FN:Ada Server'),
  });
});

test('a deletion on the server arrives through the sync token', async () => {
  const { stack, davAccount, syncSources, listTitles } = await connectToRadicale();
  await stack.putDavObject(davAccount, 'contacts', 'a b@c.vcf', buildNamedVCard('Ada'));
  await syncSources();
  expect(await listTitles()).toEqual(['Ada']);

  await stack.deleteDavObject(davAccount, 'contacts', 'a b@c.vcf');
  await syncSources();

  expect(await listTitles()).toEqual([]);
});

test('a contact that the server reserialized is recognized after a lost response', async () => {
  const { createContact, loseNextResponse, syncSources, listTitles } = await connectToRadicale();
  const values = {
    name: 'Zoë Byrne',
    organization: 'A, B',
    notes: 'a; b,\nc',
    phones: [{ value: '+1 555', label: 'cell' }],
  };
  await createContact(createContactText('zoe', values));
  loseNextResponse();
  expect(await syncSources()).toHaveLength(1);

  expect(await syncSources()).toEqual([]);

  expect(await listTitles()).toEqual(['Zoë Byrne']);
});

test('a task that the server reserialized is recognized after a lost response', async () => {
  const { database, loseNextResponse, syncSources } = await connectToRadicale();
  const text = buildTodo([
    'SUMMARY:Pack',
    'URL:mid:a@b',
    'DUE;TZID=Europe/Berlin:20270114T170000',
    'RRULE:INTERVAL=2;FREQ=WEEKLY',
  ]);
  await database.write(async (connection) => {
    const [{ id: collectionId }] = await listCollections(connection, 'task');
    await saveObject(connection, { kind: 'task', collectionId, text });
  });
  loseNextResponse();
  expect(await syncSources()).toHaveLength(1);

  expect(await syncSources()).toEqual([]);

  expect(await database.read((connection) => listTasks(connection, { isDone: false }, 10))).toMatchObject([
    { title: 'Pack', syncProblem: null },
  ]);
});

test('a vendor account carries a contact to a second device', async () => {
  const [firstDevice, secondDevice] = [await createStackRuntime(), await createStackRuntime()];
  const vendorAccount = await firstDevice.stack.createVendorAccount();
  await addVendorAccount(firstDevice.runtime, vendorAccount);
  const { createContact, syncSources } = await openAddressBook(firstDevice.runtime);
  await createContact(buildNamedVCard('Ada'));
  await syncSources();

  await addVendorAccount(secondDevice.runtime, vendorAccount);
  const { listTitles } = await openAddressBook(secondDevice.runtime);

  expect(await listTitles()).toEqual(['Ada']);
});
