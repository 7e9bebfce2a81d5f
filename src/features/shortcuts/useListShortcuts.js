import { useState } from 'react';

import { revealRow } from './revealRow';
import { createTriageHandlers } from './triageHandlers';
import { useIsWideLayout } from '../../ui/layout';
import { useShortcuts } from '../../ui/useShortcuts';
import { useOpenConversationStore } from '../conversation/useOpenConversation';
import { useConversationActions } from '../triage/useConversationActions';

/**
 * Moves a cursor through `list`, the result of `useConversationList`, and returns the id of the row to highlight.
 * In a wide layout the cursor opens each conversation, except while rows are selected.
 */
export function useListShortcuts({ list, listRef, insets, onOpenRow }) {
  const { view, rows = [], isSelecting } = list;
  const isWideLayout = useIsWideLayout();
  const { getMenuItems } = useConversationActions();
  const openId = useOpenConversationStore(({ conversationId }) => (isWideLayout ? conversationId : null));
  const [cursorId, setCursorId] = useState(openId);
  const [previousOpenId, setPreviousOpenId] = useState(openId);
  if (openId !== previousOpenId) {
    setPreviousOpenId(openId);
    setCursorId(openId);
  }
  const cursorIndex = rows.findIndex(({ id }) => id === cursorId);
  const cursorRow = rows[cursorIndex];

  function moveCursor(row, shouldOpen) {
    if (!row) return;
    setCursorId(row.id);
    if (shouldOpen) onOpenRow(row);
  }

  function stepCursor(step) {
    const index = Math.max(cursorIndex + step, 0);
    if (index === cursorIndex || index >= rows.length) return;
    moveCursor(rows[index], isWideLayout && !isSelecting);
    revealRow(listRef.current, index, insets);
  }

  function createActionHandlers() {
    if (isSelecting) return createTriageHandlers(getMenuItems(list.checkedRows, view, list.clearSelection));
    if (!cursorRow) return {};
    const createHandlers = (onClose) => createTriageHandlers(getMenuItems([cursorRow], view, onClose));
    const nextRow = rows[cursorIndex + 1] ?? rows[cursorIndex - 1];

    function keepCursor() {
      setPreviousOpenId(null);
      setCursorId(cursorRow.id);
    }

    return {
      ...createHandlers(() => moveCursor(nextRow, isWideLayout)),
      // Marking a conversation unread closes it, but its row stays.
      toggleRead: createHandlers(keepCursor).toggleRead,
    };
  }

  useShortcuts({
    ...createActionHandlers(),
    nextConversation: () => stepCursor(1),
    previousConversation: () => stepCursor(-1),
    openConversation: cursorRow && cursorId !== openId && (() => onOpenRow(cursorRow)),
    toggleSelection: cursorRow && (() => list.toggleRow(cursorRow)),
    selectAll: rows.length > 0 && list.selectAllRows,
  });
  return cursorId;
}
