import { listWordPrefixes, parsePhoneQuery } from '../../domain/collections/searchText';
import { createContactText } from '../../domain/vcard/editContact';
import { buildWordMatchSql, SYNC_PROBLEM_SQL } from '../collections/listingSql';
import { createObject } from '../collections/objects';

const FROM_CONVERSATIONS = `FROM contact_emails CROSS JOIN accounts
    CROSS JOIN conversations ON account_id = accounts.id AND participant_key = contact_emails.email
  WHERE conversations.state <> 'hidden'`;

/** Returns the matching contacts in list order. A null `collectionId` stands for all address books. */
export async function listContacts(connection, { collectionId = null, query = '' } = {}) {
  const prefixes = listWordPrefixes(query);
  // One JSON value crosses the driver much faster than thousands of rows.
  const { contacts } = await connection.getFirst(
    `SELECT json_group_array(json_object('id', object_id, 'title', title, 'subtitle', subtitle, 'section', section,
       'email', email, 'photoKey', photo_key, 'syncProblem', ${SYNC_PROBLEM_SQL}) ORDER BY sort_key, object_id) AS contacts_json
     FROM contacts CROSS JOIN collection_objects ON id = object_id
     WHERE collection_id = coalesce(?, collection_id) AND (${buildWordMatchSql(prefixes)} OR instr(search_text, ?))`,
    [collectionId, ...prefixes, parsePhoneQuery(query)],
  );
  return contacts;
}

/** Returns the id of the first contact that has the address `email`, or null. */
export async function findContactId(connection, email) {
  const [contactId] = await connection.getColumn(
    'SELECT min(object_id) FROM contact_emails WHERE email = ?',
    [email],
  );
  return contactId;
}

/** Saves a mail address as a contact with `uid`, unless a contact has it. Returns `{contactId, isNew}`. */
export async function ensureContact(connection, { name, email }, uid, preferredCollectionIds) {
  const existingId = await findContactId(connection, email);
  if (existingId) return { contactId: existingId, isNew: false };
  const text = createContactText(uid, { name, emails: [{ value: email, label: '' }] });
  return { contactId: await createObject(connection, 'contact', text, preferredCollectionIds), isNew: true };
}

/** Selects the name of the oldest contact that has the address `value`. */
export const CONTACT_NAME_SQL =
  "(SELECT name FROM contact_emails WHERE email = value AND name <> '' ORDER BY object_id LIMIT 1)";

/** Maps each of `emails` to the name of its contact, or to null. */
export async function getContactNames(connection, emails) {
  const rows = await connection.getAll(
    `SELECT value AS email, ${CONTACT_NAME_SQL} AS name FROM json_each(?)`,
    [[...new Set(emails)]],
  );
  return new Map(rows.map(({ email, name }) => [email, name]));
}

/** Returns the one-to-one conversations with any address of the contact, most recent first. */
export function listContactConversations(connection, contactId) {
  return connection.getAll(
    `SELECT conversations.id, contact_emails.email, accounts.email AS account_email
     ${FROM_CONVERSATIONS} AND object_id = ? ORDER BY last_message_at DESC`,
    [contactId],
  );
}

/** Returns the contacts that match `query` and have no one-to-one conversation, in the form of `listContacts`. */
export async function searchContactsWithoutConversation(connection, query, limit) {
  const prefixes = listWordPrefixes(query);
  if (prefixes.length === 0) return [];
  return connection.getAll(
    `SELECT object_id AS id, title, subtitle, email, photo_key FROM contacts
     WHERE ${buildWordMatchSql(prefixes)}
       AND NOT EXISTS (SELECT 1 ${FROM_CONVERSATIONS} AND contact_emails.object_id = contacts.object_id)
     ORDER BY sort_key LIMIT ?`,
    [...prefixes, limit],
  );
}
