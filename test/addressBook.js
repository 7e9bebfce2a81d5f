import { FAKE_PASSWORD } from './fakes/FakeServer';
import { listCollections } from '../src/database/collections/collections';
import { getObject, patchObject, saveObject } from '../src/database/collections/objects';
import { listContacts } from '../src/database/contacts/contacts';
import { patchContact } from '../src/domain/vcard/editContact';
import { parseContact } from '../src/domain/vcard/readContact';
import { addDavSources } from '../src/sync/collections/davSources';

export const DAV_LOGIN = {
  types: ['carddav'],
  url: 'dav.work.example',
  username: 'sam',
  password: FAKE_PASSWORD,
  certificateFingerprint: null,
};

/** Syncs, after adding `login` if there is one, and returns functions that work on the first address book. */
export async function openAddressBook(runtime, login) {
  const { database, collectionSync } = runtime;
  if (login) await addDavSources(runtime, { ...DAV_LOGIN, ...login });
  await collectionSync.syncAllSources();
  const [{ id: collectionId }] = await database.read((connection) => listCollections(connection, 'contact'));

  return {
    collectionId,
    syncSources: collectionSync.syncAllSources,
    createContact: (text) =>
      database.write((connection) => saveObject(connection, { kind: 'contact', collectionId, text })),
    editContact: (id, changes) =>
      database.write(async (connection) =>
        patchObject(connection, await getObject(connection, id), (text) =>
          patchContact(text, parseContact(text), { ...parseContact(text), ...changes }),
        ),
      ),
    /** A contact with a sync problem reads like "Ada (conflict)". */
    async listTitles() {
      const contacts = await database.read(listContacts);
      return contacts.map(({ title, syncProblem }) => (syncProblem ? `${title} (${syncProblem})` : title));
    },
  };
}
