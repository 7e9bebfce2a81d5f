import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationSummary } from './ConversationSummary';
import { describeRow } from './rowTexts';
import { SwipeableRow } from './SwipeableRow';
import { createAccessibilityActionProps } from '../../ui/accessibilityActions';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { createMenuTriggerProps } from '../../ui/Touchable';
import { getReadActionName, listFilingActionNames } from '../triage/conversationActions';

// A query result shares structure by index, so a row that only shifted has a new identity.
const arePropsEqual = (previous, next) => next.isFrozen || replaceEqualDeep(previous, next) === previous;

/**
 * `handlers` is the result of `useRowHandlers`. `isChecked` is undefined outside selection mode. While `isFrozen`,
 * the row keeps what it last rendered.
 */
export const ConversationRow = memo(function ConversationRow({ row, isOpen, isChecked, isSwiped, handlers }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const isSelecting = isChecked !== undefined;
  const items = isSelecting ? [] : handlers.getMenuItems(row);
  const findItem = (name) => items.find((item) => item.name === name);

  return (
    <SwipeableRow
      testID="conversation-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={describeRow(row, t)}
      aria-checked={isChecked}
      aria-current={isOpen}
      accessibilityState={{ selected: isOpen }}
      {...createAccessibilityActionProps(() => items)}
      leadingAction={findItem(getReadActionName([row]))}
      trailingActions={listFilingActionNames([row], handlers.view).map(findItem).filter(Boolean)}
      isSwiped={isSwiped && !isSelecting}
      onSwipeChange={(isNowSwiped) => handlers.setRowSwiped(row, isNowSwiped)}
      onPress={(event) => (isSelecting ? handlers.toggleRow(row) : handlers.pressRow(row, event))}
      {...createMenuTriggerProps((event) => handlers.showRowMenu(row, event))}
      onLongPress={() => handlers.toggleRow(row)}
      style={[styles.row, (isOpen || isChecked) && styles.selectedRow]}
    >
      <ConversationSummary row={row} isChecked={isChecked} />
    </SwipeableRow>
  );
}, arePropsEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: SPACING.sm, marginVertical: 2, borderRadius: RADII.xl },
  selectedRow: { backgroundColor: colors.selected },
}));
