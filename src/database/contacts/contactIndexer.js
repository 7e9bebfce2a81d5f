import { buildContactListing, listMailNames } from '../../domain/vcard/contactListing';
import { parseContact } from '../../domain/vcard/readContact';

async function insertRows(connection, contacts) {
  await connection.run(
    `INSERT INTO contacts (object_id, title, subtitle, email, section, sort_key, search_text, photo_key)
     SELECT value ->> 'objectId', value ->> 'title', value ->> 'subtitle', value ->> 'email', value ->> 'section',
       value ->> 'sortKey', value ->> 'searchText', iif(value ->> 'hasPhoto', hex(randomblob(8)), NULL)
     FROM json_each(?)`,
    [
      contacts.map((contact) => ({
        ...buildContactListing(contact),
        objectId: contact.objectId,
        hasPhoto: contact.photoUri !== null,
      })),
    ],
  );
  await connection.run(
    `INSERT OR IGNORE INTO contact_emails (object_id, email, name, search_text)
     SELECT value ->> 'objectId', value ->> 'email', value ->> 'name', value ->> 'searchText' FROM json_each(?)`,
    [
      contacts.flatMap((contact) =>
        listMailNames(contact).map((entry) => ({ ...entry, objectId: contact.objectId })),
      ),
    ],
  );
  await connection.run(
    `INSERT INTO contact_photos (object_id, photo_key, uri)
     SELECT object_id, photo_key, value ->> 'photoUri'
     FROM json_each(?) CROSS JOIN contacts ON object_id = value ->> 'objectId' WHERE photo_key IS NOT NULL`,
    [contacts.map(({ objectId, photoUri }) => ({ objectId, photoUri }))],
  );
}

/** @type {import('../collections/indexers').Indexer} */
export const CONTACT_INDEXER = { table: 'contacts', parseText: parseContact, insertRows };
