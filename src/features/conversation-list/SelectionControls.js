import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/tokens';
import { CONVERSATION_ACTIONS, listFilingActionNames } from '../triage/conversationActions';
import { useConversationActions } from '../triage/useConversationActions';

/** Replaces a Header's controls while rows of `list` are selected. */
export function SelectionControls({ list: { view, rows, checkedRows, clearSelection, selectAllRows } }) {
  const { t } = useTranslation('list');
  const actions = useConversationActions();
  const items = actions.getMenuItems(checkedRows, view, clearSelection).map((item) => ({
    ...item,
    onPress() {
      item.onPress();
      // The other actions can be cancelled, so they end the selection only when they succeed.
      if (!CONVERSATION_ACTIONS[item.name].closesConversation) clearSelection();
    },
  }));
  const filingNames = listFilingActionNames(checkedRows, view);
  const shortcutItems = items.filter(({ name }) => name === filingNames[0] || name === filingNames.at(-1));
  const selectAllItem = checkedRows.length < rows.length && {
    label: t('selection.selectAll', { rowCount: rows.length }),
    icon: CheckmarkCircle02Icon,
    onPress: selectAllRows,
  };
  const title = t('selection.title', { rowCount: checkedRows.length });

  return (
    <FloatingSurface style={styles.bar}>
      <IconButton icon={Cancel01Icon} label={t('selection.cancel')} onPress={clearSelection} />
      <Text
        variant="header"
        role="heading"
        aria-live="polite"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {shortcutItems.map(({ name, icon, label, onPress }) => (
        <IconButton key={name} icon={icon} label={label} onPress={onPress} />
      ))}
      <IconButton
        icon={MoreVerticalIcon}
        label={t('selection.moreActions')}
        onPress={(event) => showMenu({ title, items: [selectAllItem, ...items], event })}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  title: { flex: 1 },
});
