import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ConversationRow } from './ConversationRow';
import { MIN_ROW_HEIGHT } from './ConversationSummary';
import { ListPlaceholder } from './ListPlaceholder';
import { useRefresh } from './useRefresh';
import { useRowHandlers } from './useRowHandlers';
import { useSnippetLoading } from './useSnippetLoading';
import { useUnsentState } from './useUnsentState';
import { FLOATING_ACTION_CLEARANCE } from '../../ui/FloatingActionButton';
import { useBottomInset } from '../../ui/layout';
import { RefreshControl } from '../../ui/RefreshControl';
import { LIST_DRAW_DISTANCE } from '../../ui/tokens';
import { useIsFirstFrame } from '../../ui/useIsFirstFrame';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { useListShortcuts } from '../shortcuts/useListShortcuts';

// FlashList would otherwise follow the first row, and hide a conversation that arrives above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const getRowKey = ({ id }) => String(id);

/** `list` is the result of `useConversationList`. */
export function ConversationList({ list, headerHeight }) {
  const { view, rows, isSelecting, checkedIds, toggleRow } = list;
  const listRef = useRef(null);
  const paddingBottom = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const [swipedId, setSwipedId] = useState(null);
  const handlers = useRowHandlers({ view, toggleRow, setSwipedId });
  const insets = { top: headerHeight, bottom: paddingBottom };
  const cursorId = useListShortcuts({ list, listRef, insets, onOpenRow: handlers.openRow });
  const addUnsentState = useUnsentState(view);
  const viewabilityProps = useSnippetLoading(rows);
  const { isRefreshing, refreshMail } = useRefresh();
  // The first frame of another view updates only the rows that it shows.
  const isFirstFrame = useIsFirstFrame(view);
  const visibleRowCount = (useWindowDimensions().height - headerHeight) / MIN_ROW_HEIGHT;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [view]);

  function renderRow({ item: row, index }) {
    return (
      <ConversationRow
        row={addUnsentState(row)}
        isOpen={row.id === cursorId}
        isChecked={isSelecting ? checkedIds.has(row.id) : undefined}
        isSwiped={row.id === swipedId}
        isFrozen={isFirstFrame && index >= visibleRowCount}
        handlers={handlers}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      drawDistance={LIST_DRAW_DISTANCE}
      testID="conversation-list"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={view.kind === 'main' && rows?.length > 0 ? NotificationPrompt : null}
      ListEmptyComponent={<ListPlaceholder list={list} />}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      onScrollBeginDrag={() => setSwipedId(null)}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ flexGrow: 1, paddingTop: headerHeight, paddingBottom }}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshMail} progressViewOffset={headerHeight} />
      }
      {...viewabilityProps}
    />
  );
}
