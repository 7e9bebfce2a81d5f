import { getPhotoUris } from './contacts/contactPhotos';
import { CONTACT_NAME_SQL } from './contacts/contacts';
import { buildSearchText } from '../domain/collections/searchText';

/** A person's own From name outranks the name that others use for them, and a later name an earlier one. */
function rankName(name, isSender, date) {
  if (name === '') return 0;
  return isSender ? date : Math.floor(date / 1000);
}

/** Records the names and the use of the addresses in `messages`. Spam contributes nothing. */
export function recordCorrespondents(connection, accountId, messages) {
  const entriesByEmail = new Map();
  for (const { headers, date, hasSentCopy, visibility } of messages) {
    if (visibility === 'spam' || visibility === 'draft') continue;
    for (const address of [headers.sender, ...headers.to, ...headers.cc, ...headers.bcc].filter(Boolean)) {
      const { email, name } = address;
      const isSender = address === headers.sender;
      const entry = entriesByEmail.get(email) ?? {
        email,
        name: '',
        nameRank: 0,
        lastMessageAt: 0,
        sentCount: 0,
      };
      const nameRank = rankName(name, isSender, date);
      if (nameRank > entry.nameRank) Object.assign(entry, { name, nameRank });
      entry.lastMessageAt = Math.max(entry.lastMessageAt, date);
      if (hasSentCopy && !isSender) entry.sentCount += 1;
      entriesByEmail.set(email, entry);
    }
  }
  for (const entry of entriesByEmail.values()) {
    entry.searchText = buildSearchText([entry.name, entry.email]);
  }
  return connection.run(
    `WITH entries AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO correspondents (account_id, email, name, name_rank, last_message_at, sent_count, search_text)
     SELECT ?, value ->> 'email', value ->> 'name', value ->> 'nameRank', value ->> 'lastMessageAt',
       value ->> 'sentCount', value ->> 'searchText'
     FROM entries WHERE true
     ON CONFLICT DO UPDATE SET name = iif(excluded.name_rank > name_rank, excluded.name, name),
       search_text = iif(excluded.name_rank > name_rank, excluded.search_text, search_text),
       name_rank = max(name_rank, excluded.name_rank),
       last_message_at = max(last_message_at, excluded.last_message_at),
       sent_count = sent_count + excluded.sent_count
     WHERE excluded.name_rank > name_rank OR excluded.last_message_at > last_message_at OR excluded.sent_count > 0`,
    [[...entriesByEmail.values()], accountId],
  );
}

/**
 * Returns how to show each of `emails`. A contact's name wins over one from mail; `name` is empty when none is known.
 * @returns {Promise<Map<string, {email: string, name: string, photoUri: string | null}>>}
 */
export async function getPeople(connection, emails) {
  const people = await connection.getAll(
    `SELECT value AS email,
       coalesce(${CONTACT_NAME_SQL},
         (SELECT name FROM correspondents WHERE email = value ORDER BY name_rank DESC LIMIT 1), '') AS name,
       (SELECT photo_key FROM contact_emails JOIN contacts USING (object_id)
         WHERE contact_emails.email = value AND photo_key IS NOT NULL LIMIT 1) AS photo_key
     FROM json_each(?)`,
    [[...new Set(emails)]],
  );
  const photoUris = await getPhotoUris(
    connection,
    people.map(({ photoKey }) => photoKey),
  );
  return new Map(
    people.map(({ email, name, photoKey }) => [
      email,
      { email, name, photoUri: photoUris.get(photoKey) ?? null },
    ]),
  );
}
