/** react-query over the local database. A query runs again after a commit changes a table that it read. */
import { NavigationContext } from '@react-navigation/native';
import { MutationCache, QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext, useEffectEvent, useLayoutEffect } from 'react';

import { useRuntime } from './RuntimeContext';
import { createSerialTask } from '../../sync/serialTask';
import { showErrorToast } from '../../ui/overlays/overlayStore';

// A sync commits many times a second, and rendering after each commit would slow it down.
const MIN_REFETCH_INTERVAL_MS = 40;
export const MIN_BULK_REFETCH_INTERVAL_MS = 400;
// The iOS back gesture reveals a screen before it has the focus, so its queries cannot wait for that.
export const UNFOCUSED_REFETCH_DELAY_MS = 500;
const PREFETCH_LIFETIME_MS = 1000;

const selectResult = ({ result }) => result;
const hasFocusedObserver = ({ observers }) =>
  observers.some(({ options }) => options.meta.navigation?.isFocused() ?? true);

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

export function refetchInvalidatedQueries(queryClient, predicate = () => true) {
  return queryClient.refetchQueries(
    {
      queryKey: ['database'],
      type: 'active',
      predicate: (query) => query.state.isInvalidated && predicate(query),
    },
    // The database runs one task at a time, so an unfinished read sees every commit that has been reported.
    { cancelRefetch: false },
  );
}

export function refetchFocusedQueries(queryClient) {
  return Promise.all([
    refetchInvalidatedQueries(queryClient, (query) => query.meta?.isPrimary && hasFocusedObserver(query)),
    refetchInvalidatedQueries(queryClient, hasFocusedObserver),
  ]);
}

function createThrottledRefetch(queryClient, intervalMs) {
  return createSerialTask(() =>
    Promise.all([
      refetchFocusedQueries(queryClient),
      new Promise((resolve) => setTimeout(resolve, intervalMs)),
    ]),
  );
}

/**
 * Runs the queries that a commit affects again: those of the focused screen at once, and the others when
 * the commits pause. Returns the unsubscribe function.
 */
export function subscribeQueriesToDatabase(queryClient, database) {
  let unfocusedTimer;
  const requestRefetch = createThrottledRefetch(queryClient, MIN_REFETCH_INTERVAL_MS);
  const requestBulkRefetch = createThrottledRefetch(queryClient, MIN_BULK_REFETCH_INTERVAL_MS);

  const unsubscribe = database.subscribe((changedTables, { isBulk }) => {
    const isAffected = ({ state: { data } }) =>
      !data || data.tables.some((table) => changedTables.has(table));
    queryClient.invalidateQueries({ queryKey: ['database'], predicate: isAffected, refetchType: 'none' });
    if (isBulk) requestBulkRefetch();
    else requestRefetch();
    clearTimeout(unfocusedTimer);
    unfocusedTimer = setTimeout(() => refetchInvalidatedQueries(queryClient), UNFOCUSED_REFETCH_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(unfocusedTimer);
  };
}

/** A new observer means that a screen opens or changes its content. Returns the unsubscribe function. */
export function prioritizeNewQueries(queryClient, database) {
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'observerAdded') database.postponeBulkTasks();
  });
  return () => {
    unsubscribe();
    database.resumeBulkTasks();
  };
}

function buildQueryOptions(database, queryKey, read) {
  return {
    queryKey: ['database', ...queryKey],
    queryFn: () =>
      database.read(async (connection) => ({
        result: await read(connection),
        tables: [...connection.readTables],
      })),
  };
}

/** Returns `prefetch(queryKey, read)`, which loads the result for a `useDatabaseQuery` that is about to mount. */
export function useDatabasePrefetch() {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  return useCallback(
    (queryKey, read) => {
      database.postponeBulkTasks();
      return queryClient.prefetchQuery({
        ...buildQueryOptions(database, queryKey, read),
        gcTime: PREFETCH_LIFETIME_MS,
      });
    },
    [database, queryClient],
  );
}

/**
 * Returns the react-query result of `read(connection)`. `queryKey` must contain every value that `read` uses.
 * Unchanged parts of a plain result keep their identity, so memoized rows do not render again. With
 * `select`, the component renders only when that part of the result changes. With `isPrimary`, the query
 * runs before the screen's other queries.
 */
export function useDatabaseQuery(queryKey, read, { select, isPrimary, ...options } = {}) {
  const { database } = useRuntime();
  const navigation = useContext(NavigationContext);
  const query = useQuery({
    ...buildQueryOptions(database, queryKey, read),
    select: select ? ({ result }) => select(result) : selectResult,
    meta: { navigation, isPrimary },
    ...options,
  });
  const startQuery = useEffectEvent(() => {
    if (isPrimary && query.isPending) query.refetch({ cancelRefetch: false });
  });
  useLayoutEffect(() => startQuery(), []);
  return query;
}

/** Returns the react-query mutation that runs `write(connection, variables)` in one transaction. */
export function useDatabaseMutation(write, options) {
  const { database } = useRuntime();
  return useMutation({
    mutationFn: (variables) => database.write((connection) => write(connection, variables)),
    ...options,
  });
}
