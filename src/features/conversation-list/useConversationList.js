import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { listConversationRows } from '../../database/conversation-list/conversationRows';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { useDatabaseQuery } from '../runtime/queries';
import { usePendingArchiveStore } from '../triage/pendingArchives';

const PAGE_SIZE = 50;
const NO_IDS = new Set();

function useVisibleRows({ view, rows } = {}) {
  const { conversationIds } = usePendingArchiveStore();
  return useMemo(
    () => (view?.kind === 'main' ? rows.filter(({ id }) => !conversationIds.includes(id)) : rows),
    [conversationIds, rows, view],
  );
}

/**
 * Holds the loaded rows of `view` and the selection among them. Until the rows of a new view arrive, the
 * result keeps the previous rows together with their `view`.
 * @param {import('../../database/conversation-list/listViews').ListView} view Must keep its identity.
 */
export function useConversationList(view) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [checkedIds, setCheckedIds] = useState(NO_IDS);
  const [previousView, setPreviousView] = useState(view);
  if (view !== previousView) {
    setPreviousView(view);
    setLimit(PAGE_SIZE);
    setCheckedIds(NO_IDS);
  }

  const { data, error, refetch } = useDatabaseQuery(
    ['conversationRows', view, limit],
    async (connection) => ({ view, rows: await listConversationRows(connection, view, limit) }),
    { placeholderData: keepPreviousData, gcTime: 0, isPrimary: true },
  );
  const rows = useVisibleRows(data);
  const checkedRows = rows?.filter(({ id }) => checkedIds.has(id)) ?? [];
  // A row that left the view must not be selected again when it returns.
  if (checkedRows.length < checkedIds.size) setCheckedIds(new Set(checkedRows.map(({ id }) => id)));

  const toggleRow = useCallback(({ id }) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  const clearSelection = useCallback(() => setCheckedIds(NO_IDS), []);
  useHardwareBack(checkedRows.length > 0, clearSelection);

  return {
    view: data?.view ?? view,
    rows,
    error,
    refetch,
    loadNextPage: () => data?.rows.length === limit && setLimit(limit + PAGE_SIZE),
    isSelecting: checkedRows.length > 0,
    checkedIds,
    checkedRows,
    toggleRow,
    clearSelection,
    selectAllRows: () => setCheckedIds(new Set(rows.map(({ id }) => id))),
  };
}
