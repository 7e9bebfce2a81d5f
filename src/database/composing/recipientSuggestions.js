import { listFoldedWords } from '../../domain/search/words';
import { getPeople } from '../correspondents';

const SUGGESTION_COUNT = 5;

/** Returns the people whose words start with those of `text`. Those written to most come first. */
export async function suggestRecipients(connection, text, excludedEmails) {
  const prefixes = listFoldedWords(text).map((word) => ` ${word}`);
  if (prefixes.length === 0) return [];
  const condition = prefixes.map(() => 'instr(search_text, ?)').join(' AND ');
  const emails = await connection.getColumn(
    `SELECT email FROM correspondents WHERE ${condition} AND email NOT IN (SELECT value FROM json_each(?))
     GROUP BY email ORDER BY sum(sent_count) DESC, max(last_message_at) DESC LIMIT ?`,
    [...prefixes, excludedEmails, SUGGESTION_COUNT],
  );
  const people = await getPeople(connection, emails);
  return emails.map((email) => people.get(email));
}
