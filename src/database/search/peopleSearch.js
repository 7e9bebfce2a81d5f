import { parseQuery } from '../../domain/search/query';
import { attachParticipants } from '../conversations';

/**
 * Returns the one-to-one conversations whose person matches by name or address, most recent first.
 * @param {import('./messageSearch').MessageQuery} query
 */
export async function searchPeople(connection, { text, accountId }, limit) {
  const prefixes = parseQuery(text).map((phrase) => ` ${phrase.join(' ')}`);
  if (prefixes.length === 0) return [];
  const rows = await connection.getAll(
    `SELECT conversations.id AS conversation_id, conversations.account_id, participant_key, color
     FROM correspondents
       CROSS JOIN conversations ON conversations.account_id = correspondents.account_id AND participant_key = email
       LEFT JOIN identities ON identities.account_id = conversations.account_id AND address = receiving_address
     WHERE ${prefixes.map(() => 'instr(search_text, ?)').join(' AND ')} AND state <> 'hidden'
       AND correspondents.account_id = coalesce(?, correspondents.account_id)
     ORDER BY conversations.last_message_at DESC LIMIT ?`,
    [...prefixes, accountId, limit],
  );
  return attachParticipants(connection, rows);
}
