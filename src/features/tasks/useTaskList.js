import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { countOpenTasks, listTasks } from '../../database/tasks';
import { useDatabaseQuery } from '../runtime/queries';

const PAGE_SIZE = 100;

/** `data` is `{tasks, isDone, query, openCount}`, and stays that of the previous filter while the next one loads. */
export function useTaskList({ collectionId, query }, isDone) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = { collectionId, query, isDone };
  const { data, error, refetch } = useDatabaseQuery(
    ['tasks', filter, limit],
    async (connection) => ({
      ...filter,
      tasks: await listTasks(connection, filter, limit),
      openCount: await countOpenTasks(connection, collectionId),
    }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return { data, error, refetch, loadNextPage: () => data?.tasks.length === limit && setLimit(2 * limit) };
}
