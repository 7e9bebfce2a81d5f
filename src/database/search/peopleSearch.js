import { listWordPrefixes } from '../../domain/collections/searchText';
import { buildWordMatchSql } from '../collections/listingSql';
import { attachParticipants } from '../conversations';

/**
 * Returns the one-to-one conversations whose person matches by name, contact name or address, most recent first.
 * @param {import('./messageSearch').MessageQuery} query
 */
export async function searchPeople(connection, { text, accountId }, limit) {
  const prefixes = listWordPrefixes(text);
  if (prefixes.length === 0) return [];
  const matchSql = buildWordMatchSql(prefixes);
  const rows = await connection.getAll(
    // Sorting before the join lets it stop at `limit`. "LIMIT -1" keeps SQLite from merging the two queries.
    `SELECT conversations.id AS conversation_id, conversations.account_id, participant_key, color
     FROM (SELECT email, account_id, last_message_at FROM correspondents
       WHERE (${matchSql} OR email IN (SELECT email FROM contact_emails WHERE ${matchSql}))
         AND account_id = coalesce(?, account_id)
       ORDER BY last_message_at DESC LIMIT -1) AS person
       CROSS JOIN conversations ON conversations.account_id = person.account_id AND participant_key = email
       LEFT JOIN identities ON identities.account_id = person.account_id AND address = receiving_address
     WHERE state <> 'hidden' ORDER BY person.last_message_at DESC LIMIT ?`,
    [...prefixes, ...prefixes, accountId, limit],
  );
  return attachParticipants(connection, rows);
}
