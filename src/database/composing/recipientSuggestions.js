import { listWordPrefixes } from '../../domain/collections/searchText';
import { buildWordMatchSql } from '../collections/listingSql';
import { getPeople } from '../correspondents';

const SUGGESTION_COUNT = 5;
// A contact ranks like someone to whom the user has sent this many messages.
const CONTACT_WEIGHT = 3;

/** Returns the contacts and correspondents whose words start with those of `text`, most written to first. */
export async function suggestRecipients(connection, text, excludedEmails) {
  const prefixes = listWordPrefixes(text);
  if (prefixes.length === 0) return [];
  const condition = buildWordMatchSql(prefixes);
  const emails = await connection.getColumn(
    `SELECT email FROM (
       SELECT email, sent_count AS weight, last_message_at FROM correspondents WHERE ${condition}
       UNION ALL SELECT email, ?, 0 FROM contact_emails WHERE ${condition})
     WHERE email NOT IN (SELECT value FROM json_each(?))
     GROUP BY email ORDER BY sum(weight) DESC, max(last_message_at) DESC LIMIT ?`,
    [...prefixes, CONTACT_WEIGHT, ...prefixes, excludedEmails, SUGGESTION_COUNT],
  );
  const people = await getPeople(connection, emails);
  return emails.map((email) => people.get(email));
}
