import { buildLinkedMessageSql } from './collections/linkedMessages';
import { buildWordMatchSql, SYNC_PROBLEM_SQL } from './collections/listingSql';
import { getObject, saveObject } from './collections/objects';
import { parseMessageUrl } from '../domain/collections/messageLinks';
import { buildSearchText, listWordPrefixes } from '../domain/collections/searchText';
import { parseTask } from '../domain/tasks/readTask';

const SELECT_TASKS = `SELECT object_id AS id, title, due, is_done, is_repeating, ${SYNC_PROBLEM_SQL} AS sync_problem,
    collections.name AS list_name, color, is_read_only,
    messages.id AS message_id, conversation_id, visibility,
    iif(is_outgoing, NULL, headers_json -> 'sender') AS sender_json
  FROM tasks
    CROSS JOIN collection_objects ON collection_objects.id = object_id
    CROSS JOIN collections ON collections.id = collection_id
    LEFT JOIN messages ON messages.id = iif(message_key IS NULL, NULL, ${buildLinkedMessageSql('message_key')})`;
const OPEN_ORDER = 'due NULLS LAST, object_id DESC';

/** @type {import('./collections/indexers').Indexer} */
export const TASK_INDEXER = {
  table: 'tasks',
  parseText: parseTask,
  insertRows(connection, tasks) {
    const rows = tasks.map(({ notes, url, ...task }) => ({
      ...task,
      messageKey: parseMessageUrl(url),
      searchText: buildSearchText([task.title, notes]),
    }));
    return connection.run(
      `INSERT INTO tasks (object_id, title, due, is_done, is_repeating, completed_at, message_key, search_text)
       SELECT value ->> 'objectId', value ->> 'title', value ->> 'due', value ->> 'isDone', value ->> 'isRepeating',
         value ->> 'completedAt', value ->> 'messageKey', value ->> 'searchText'
       FROM json_each(?)`,
      [rows],
    );
  },
};

/** Returns open tasks by due date, or done tasks most recent first. A null `collectionId` stands for all lists. */
export function listTasks(connection, { isDone, collectionId = null, query = '' }, limit) {
  const prefixes = listWordPrefixes(query);
  return connection.getAll(
    `${SELECT_TASKS} WHERE is_done = ? AND collection_id = coalesce(?, collection_id) AND ${buildWordMatchSql(prefixes)}
     ORDER BY ${isDone ? 'completed_at DESC' : OPEN_ORDER} LIMIT ?`,
    [isDone, collectionId, ...prefixes, limit],
  );
}

export async function countOpenTasks(connection, collectionId) {
  const [taskCount] = await connection.getColumn(
    `SELECT count(*) FROM tasks CROSS JOIN collection_objects ON id = object_id
     WHERE is_done = 0 AND collection_id = coalesce(?, collection_id)`,
    [collectionId],
  );
  return taskCount;
}

/** Returns the open tasks that were created from a message of the conversation. */
export function listConversationTasks(connection, { id, accountId }) {
  return connection.getAll(
    `${SELECT_TASKS} WHERE is_done = 0 AND EXISTS (SELECT 1 FROM messages AS source
       WHERE source.account_id = ? AND source.lookup_key = message_key AND +source.conversation_id = ?)
     ORDER BY ${OPEN_ORDER}`,
    [accountId, id],
  );
}

/** Applies `patchText` to a task. Returns the new `task` and the `previousObject`, or null for a deleted task. */
export async function changeTask(connection, { taskId, patchText }) {
  const previousObject = await getObject(connection, taskId);
  if (!previousObject) return null;
  const text = patchText(previousObject.text);
  await saveObject(connection, { ...previousObject, text });
  return { previousObject, task: parseTask(text) };
}
