import { createFolderMatcher } from '../../domain/folderRules';

const SORTING_BATCH_SIZE = 500;
const SELECT_RULE_INPUTS = 'SELECT id, participant_key, receiving_address, folder_id FROM conversations';

/** @returns {Promise<import('../../domain/folderRules').DialogueFolder[]>} In position order. */
export function listFolders(connection) {
  return connection.getAll('SELECT id, name, rules_json FROM dialogue_folders ORDER BY position');
}

function storeFolderIds(connection, folders, conversations) {
  const findMatch = createFolderMatcher(folders);
  const changes = conversations.flatMap((conversation) => {
    const folderId = findMatch(conversation)?.folder.id ?? null;
    return folderId === conversation.folderId ? [] : [{ id: conversation.id, folderId }];
  });
  return connection.run(
    `UPDATE conversations SET folder_id = value ->> 'folderId'
     FROM json_each(?) WHERE conversations.id = value ->> 'id'`,
    [changes],
  );
}

/** Assigns each of the conversations to the first folder that matches it. */
export async function sortConversations(connection, conversationIds) {
  const folders = await listFolders(connection);
  if (folders.length === 0) return;
  const conversations = await connection.getAll(
    `${SELECT_RULE_INPUTS} WHERE id IN (SELECT value FROM json_each(?))`,
    [conversationIds],
  );
  await storeFolderIds(connection, folders, conversations);
}

/** Sorts the next conversations that await it after a rule change. Returns true while more remain. */
export async function sortNextBatch(connection) {
  const [nextId] = await connection.getColumn('SELECT next_conversation_id FROM folder_sorting');
  if (nextId === null) return false;
  const conversations = await connection.getAll(`${SELECT_RULE_INPUTS} WHERE id >= ? ORDER BY id LIMIT ?`, [
    nextId,
    SORTING_BATCH_SIZE,
  ]);
  await storeFolderIds(connection, await listFolders(connection), conversations);
  const hasMore = conversations.length === SORTING_BATCH_SIZE;
  await connection.run('UPDATE folder_sorting SET next_conversation_id = ?', [
    hasMore ? conversations.at(-1).id + 1 : null,
  ]);
  return hasMore;
}

/**
 * Replaces the folders with the result of `update(folders)`, in which a new folder has no id. The top of the
 * main list is sorted in this transaction; `sortNextBatch` sorts the rest.
 */
export async function updateFolders(connection, update) {
  const folders = update(await listFolders(connection));
  await connection.run('DELETE FROM dialogue_folders WHERE id NOT IN (SELECT value FROM json_each(?))', [
    folders.map(({ id }) => id).filter(Boolean),
  ]);
  await connection.run(
    `INSERT OR REPLACE INTO dialogue_folders (id, name, position, rules_json)
     SELECT value ->> 'id', value ->> 'name', key, value ->> 'rules' FROM json_each(?)`,
    [folders],
  );
  await connection.run('UPDATE folder_sorting SET next_conversation_id = 0');
  const storedFolders = await listFolders(connection);
  const topConversations = await connection.getAll(
    `${SELECT_RULE_INPUTS} WHERE state = 'active' ORDER BY is_pinned DESC, last_message_at DESC LIMIT ?`,
    [SORTING_BATCH_SIZE],
  );
  await storeFolderIds(connection, storedFolders, topConversations);
  return storedFolders;
}
