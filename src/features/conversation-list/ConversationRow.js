import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationSummary } from './ConversationSummary';
import { describeRow } from './rowTexts';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

// A query result shares structure by index, so a row that only shifted has a new identity.
const arePropsEqual = (previous, next) => replaceEqualDeep(previous, next) === previous;

export const ConversationRow = memo(function ConversationRow({ row, onPress }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  return (
    <Touchable
      testID="conversation-row"
      aria-label={describeRow(row, t)}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <ConversationSummary row={row} />
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(() => ({
  row: { marginHorizontal: SPACING.sm, marginBottom: SPACING.xs, borderRadius: RADII.xl },
}));
