/** react-query over the local database. A query runs again after a commit changes a table that it read. */
import { MutationCache, QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from './RuntimeContext';
import { createSerialTask } from '../../sync/serialTask';
import { showErrorToast } from '../../ui/overlays/overlayStore';

// A backfill commits many times a second, and rendering after each commit would slow it down.
const MIN_REFETCH_INTERVAL_MS = 40;

const selectResult = ({ result }) => result;

/** A failed mutation shows a toast, unless it sets `meta.hasInlineError`. */
export function createQueryClient() {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, refetchOnWindowFocus: false },
      // A finished mutation must not keep its variables, which can contain a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Invalidates the database queries that a commit affects. Returns the unsubscribe function. */
export function subscribeQueriesToDatabase(queryClient, database) {
  let pendingTables = new Set();

  const invalidateQueries = createSerialTask(async () => {
    const tables = pendingTables;
    pendingTables = new Set();
    const isAffected = ({ state: { data } }) => !data || data.tables.some((table) => tables.has(table));
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: ['database'], predicate: isAffected }),
      new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
    ]);
  });

  return database.subscribe((changedTables) => {
    changedTables.forEach((table) => pendingTables.add(table));
    invalidateQueries();
  });
}

/**
 * Returns the react-query result of `read(connection)`. `queryKey` must contain every value that `read` uses.
 * Unchanged parts of a plain result keep their identity, so memoized rows do not render again. With
 * `select`, the component renders only when that part of the result changes.
 */
export function useDatabaseQuery(queryKey, read, { select, ...options } = {}) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['database', ...queryKey],
    queryFn: () =>
      database.read(async (connection) => ({
        result: await read(connection),
        tables: [...connection.readTables],
      })),
    select: select ? ({ result }) => select(result) : selectResult,
    ...options,
  });
}

/** Returns the react-query mutation that runs `write(connection, variables)` in one transaction. */
export function useDatabaseMutation(write, options) {
  const { database } = useRuntime();
  return useMutation({
    mutationFn: (variables) => database.write((connection) => write(connection, variables)),
    ...options,
  });
}
