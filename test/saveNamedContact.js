import { buildNamedVCard } from './objectTexts';
import { LOCAL_COLLECTION_IDS } from '../src/database/collections/collections';
import { saveObject } from '../src/database/collections/objects';

export function saveNamedContact(database, name, email) {
  const text = buildNamedVCard(name, [`EMAIL:${email}`]);
  return database.write((connection) =>
    saveObject(connection, { kind: 'contact', collectionId: LOCAL_COLLECTION_IDS.contact, text }),
  );
}
