import { addDavSources, changeDavLogin, removeDavSource } from './davSources';
import { startForegroundCollectionSync } from './foregroundCollectionSync';
import { DAV_LOGIN, openAddressBook } from '../../../test/addressBook';
import { buildNamedVCard } from '../../../test/objectTexts';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ApiError } from '../../api/ApiError';
import { LOCAL_COLLECTION_IDS } from '../../database/collections/collections';
import { deleteObject, getObject, saveObject } from '../../database/collections/objects';
import { listCollectionSummaries, listSources } from '../../database/collections/sources';
import { discardRefusedUpload } from '../../database/collections/uploads';
import { parseContact } from '../../domain/vcard/readContact';
import { runBackgroundSync } from '../backgroundSync';

/** Returns an address book that has the synced contact Ada. */
async function createSyncedAddressBook() {
  const context = await createTestRuntime();
  const { runtime, database, server } = context;
  const store = server.collectionStore;
  const addressBook = await openAddressBook(runtime, DAV_LOGIN);
  const adaId = await addressBook.createContact(buildNamedVCard('Ada'));
  await addressBook.syncSources();
  const [{ name }] = store.syncCollection({ collectionId: 'contacts' }).versions;
  const [source] = await database.read(listSources);

  /** Calls `callback` after the server has applied the next write, and before it responds. */
  function interceptNextWrite(callback) {
    store.putObject = async (write) => {
      delete store.putObject;
      const version = store.putObject(write);
      await callback();
      return version;
    };
  }

  return {
    ...context,
    ...addressBook,
    store,
    source,
    adaId,
    interceptNextWrite,
    loseNextResponse: () =>
      interceptNextWrite(() => Promise.reject(new ApiError('server_unreachable', 'No response.'))),
    setServerAda: (text) => store.setObject('contacts', name, text),
    deleteContact: (id) => database.write((connection) => deleteObject(connection, id)),
    listServerNames: () => store.listTexts('contacts').map((text) => parseContact(text).name),
  };
}

describe('download', () => {
  test('the background task applies changes and deletions of the server', async () => {
    const { runtime, store, setServerAda, listTitles } = await createSyncedAddressBook();
    store.setObject('contacts', 'ben.vcf', buildNamedVCard('Ben'));
    setServerAda(null);

    await runBackgroundSync(runtime);

    expect(await listTitles()).toEqual(['Ben']);
  });

  test('a sync without a change neither fetches nor writes', async () => {
    const { server, syncSources } = await createSyncedAddressBook();
    server.calls.length = 0;

    await syncSources();

    expect(new Set(server.calls.map(({ method }) => method))).toEqual(
      new Set(['listCollections', 'syncCollection']),
    );
  });

  test('malformed and oversized objects are counted and do not stop the others', async () => {
    const { database, store, syncSources, listTitles } = await createSyncedAddressBook();
    store.maxResponseLength = 200;
    store.setObject('contacts', 'cut.vcf', 'BEGIN:VCARD\r\nFN:Cut');
    store.setObject('contacts', 'large.vcf', buildNamedVCard('Large', [`NOTE:${'x'.repeat(200)}`]));
    ['Ben', 'Cy', 'Di'].forEach((name) => store.setObject('contacts', name, buildNamedVCard(name)));

    expect(await syncSources()).toEqual([]);

    expect(await listTitles()).toEqual(['Ada', 'Ben', 'Cy', 'Di']);
    expect((await database.read(listCollectionSummaries)).at(-1).malformedCount).toBe(2);
  });
});

describe('upload', () => {
  test('an edit is uploaded without a request to sync', async () => {
    const { runtime, adaId, editContact, syncSources, interceptNextWrite, listServerNames } =
      await createSyncedAddressBook();
    const stopSync = startForegroundCollectionSync(runtime);
    await syncSources();

    await Promise.all([new Promise(interceptNextWrite), editContact(adaId, { name: 'Ada B' })]);
    stopSync();

    expect(listServerNames()).toEqual(['Ada B']);
  });

  test('an offline edit waits for the connection', async () => {
    const { server, adaId, editContact, syncSources, listServerNames } = await createSyncedAddressBook();
    const endOutage = server.failCalls('*', 'server_unreachable');
    await editContact(adaId, { name: 'Ada B' });
    await syncSources();
    endOutage();

    await syncSources();

    expect(listServerNames()).toEqual(['Ada B']);
  });

  test('an edit during an upload is sent after it', async () => {
    const { adaId, editContact, interceptNextWrite, syncSources, listTitles, listServerNames } =
      await createSyncedAddressBook();
    await editContact(adaId, { name: 'Ada B' });
    interceptNextWrite(() => editContact(adaId, { name: 'Ada C' }));

    await syncSources();

    expect([await listTitles(), listServerNames()]).toEqual([['Ada C'], ['Ada C']]);
  });

  test('a deletion during the first upload reaches the server', async () => {
    const { createContact, deleteContact, interceptNextWrite, syncSources, listTitles, listServerNames } =
      await createSyncedAddressBook();
    const benId = await createContact(buildNamedVCard('Ben'));
    interceptNextWrite(() => deleteContact(benId));

    await syncSources();

    expect([await listTitles(), listServerNames()]).toEqual([['Ada'], ['Ada']]);
  });

  test('an edit after a lost response causes no conflict or duplicate', async () => {
    const { createContact, editContact, loseNextResponse, syncSources, listTitles, listServerNames } =
      await createSyncedAddressBook();
    const benId = await createContact(buildNamedVCard('Ben'));
    loseNextResponse();
    await syncSources();
    await editContact(benId, { name: 'Ben C' });

    await syncSources();

    expect(await listTitles()).toEqual(['Ada', 'Ben C']);
    expect(listServerNames()).toEqual(['Ada', 'Ben C']);
  });

  test('a deletion after a lost response reaches the server', async () => {
    const { adaId, editContact, deleteContact, loseNextResponse, syncSources, listTitles, listServerNames } =
      await createSyncedAddressBook();
    await editContact(adaId, { name: 'Ada B' });
    loseNextResponse();
    await syncSources();
    await deleteContact(adaId);

    await syncSources();

    expect([await listTitles(), listServerNames()]).toEqual([[], []]);
  });

  test('undoing a synced deletion restores the object on the server', async () => {
    const { database, adaId, deleteContact, syncSources, listServerNames } = await createSyncedAddressBook();
    const deletedObject = await deleteContact(adaId);
    await syncSources();

    await database.write((connection) => saveObject(connection, deletedObject));
    await syncSources();

    expect(listServerNames()).toEqual(['Ada']);
  });

  test('a move to the local address book deletes the server copy', async () => {
    const { database, adaId, syncSources, listTitles, listServerNames } = await createSyncedAddressBook();

    await database.write(async (connection) =>
      saveObject(connection, {
        ...(await getObject(connection, adaId)),
        collectionId: LOCAL_COLLECTION_IDS.contact,
      }),
    );
    await syncSources();

    expect([await listTitles(), listServerNames()]).toEqual([['Ada'], []]);
  });

  test('a refused edit stays marked until the user discards it', async () => {
    const { database, server, adaId, collectionId, editContact, syncSources, listTitles } =
      await createSyncedAddressBook();
    server.failCalls('putObject', 'operation_refused');
    await editContact(adaId, { name: 'Ada B' });
    await syncSources();
    expect(await listTitles()).toEqual(['Ada B (refused)']);

    await database.write((connection) => discardRefusedUpload(connection, { id: adaId, collectionId }));
    await syncSources();

    expect(await listTitles()).toEqual(['Ada']);
  });
});

describe('conflicts', () => {
  test.each([
    ['changed', buildNamedVCard('Ada Server'), ['Ada Server']],
    ['deleted', null, []],
  ])(
    'an edit of an object that the server %s stays as a marked copy',
    async (_, serverText, expectedServerNames) => {
      const { adaId, editContact, setServerAda, syncSources, listTitles, listServerNames } =
        await createSyncedAddressBook();
      await editContact(adaId, { name: 'Ada Local' });
      setServerAda(serverText);

      await syncSources();
      await syncSources();

      expect(await listTitles()).toEqual(['Ada Local (conflict)', ...expectedServerNames]);
      expect(listServerNames()).toEqual(expectedServerNames);
    },
  );

  test('a change on the server wins over a local deletion', async () => {
    const { adaId, deleteContact, setServerAda, syncSources, listTitles } = await createSyncedAddressBook();
    await deleteContact(adaId);
    setServerAda(buildNamedVCard('Ada Server'));

    await syncSources();

    expect(await listTitles()).toEqual(['Ada Server']);
  });

  test('an unsent edit survives the removal of its collection on the server', async () => {
    const { store, createContact, syncSources, listTitles } = await createSyncedAddressBook();
    await createContact(buildNamedVCard('Ben'));
    store.collections = [];

    await syncSources();

    expect(await listTitles()).toEqual(['Ben']);
  });
});

describe('sources', () => {
  test('the password is only in the keychain', async () => {
    const { services, source, queryRows } = await createSyncedAddressBook();

    expect(await services.secretStore.getSecret(source.credentialRef)).toBe(DAV_LOGIN.password);
    expect(JSON.stringify(await queryRows('SELECT * FROM collection_sources'))).not.toContain(
      DAV_LOGIN.password,
    );
  });

  test('the same login cannot be added twice', async () => {
    const { runtime } = await createSyncedAddressBook();

    await expect(
      addDavSources(runtime, { ...DAV_LOGIN, url: `https://${DAV_LOGIN.url}/` }),
    ).rejects.toMatchObject({ code: 'duplicate_account' });
  });

  test('a refused password is not sent again until the login changes', async () => {
    const { runtime, server, source, syncSources } = await createSyncedAddressBook();
    const acceptPassword = server.failCalls('*', 'wrong_password');
    await syncSources();
    acceptPassword();
    expect(await syncSources()).toMatchObject([{ code: 'wrong_password' }]);

    await changeDavLogin(runtime, source, DAV_LOGIN);

    expect(await syncSources()).toEqual([]);
  });

  test('removal deletes the password', async () => {
    const { runtime, services, source } = await createSyncedAddressBook();

    await removeDavSource(runtime, source);

    expect(await services.secretStore.getSecret(source.credentialRef)).toBeNull();
  });

  test('removal leaves only the unsent edits on the device', async () => {
    const { runtime, source, createContact, listTitles, listServerNames } = await createSyncedAddressBook();
    await createContact(buildNamedVCard('Ben'));

    await removeDavSource(runtime, source);

    expect([await listTitles(), listServerNames()]).toEqual([['Ben'], ['Ada']]);
  });
});
