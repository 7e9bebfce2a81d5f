import { isDiscussionListPost } from '../domain/participantKeys';

export async function getListIdsByPostAddress(connection, accountId) {
  const rows = await connection.getAll(
    `SELECT post_address, min(list_id) AS list_id FROM discussion_lists
     WHERE account_id = ? AND post_address IS NOT NULL GROUP BY post_address`,
    [accountId],
  );
  return new Map(rows.map(({ postAddress, listId }) => [postAddress, listId]));
}

export function getDiscussionLists(connection, listIds) {
  return connection.getAll(
    `SELECT account_id, list_id, name, post_address FROM discussion_lists
     WHERE list_id IN (SELECT value FROM json_each(?))`,
    [listIds],
  );
}

/** Records the lists that `messages` came through, and returns the post addresses of new or changed lists. */
export async function recordDiscussionLists(connection, accountId, messages) {
  const lists = messages
    // Spam must not be able to declare a correspondent's address a list.
    .filter(({ headers, visibility }) => isDiscussionListPost(headers) && visibility !== 'spam')
    .map(({ headers: { listId, listName, listPost, to, cc } }) => {
      const isAddressedToList = [...to, ...cc].some(({ email }) => email === listPost);
      return [listId, listName || null, isAddressedToList ? listPost : null];
    });
  if (lists.length === 0) return [];
  const postAddresses = await connection.getColumn(
    `INSERT INTO discussion_lists (account_id, list_id, name, post_address)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET name = coalesce(name, excluded.name),
       post_address = coalesce(post_address, excluded.post_address)
     WHERE (name IS NULL AND excluded.name IS NOT NULL)
       OR (post_address IS NULL AND excluded.post_address IS NOT NULL)
     RETURNING post_address`,
    [accountId, lists],
  );
  return [...new Set(postAddresses.filter(Boolean))];
}
