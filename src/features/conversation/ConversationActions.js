import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/Button';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { showMenu } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';
import { useListPaneWidth } from '../runtime/SplitView';

const HEADER_ACTION_NAMES = ['search', 'archive', 'unarchive', 'delete'];
const FOOTER_ACTION_NAMES = ['notSpam', 'restore', 'delete', 'deleteForever'];
// In a narrower pane, the buttons would leave no room for the title.
const MIN_PANE_WIDTH_FOR_BUTTONS = 460;

/** The menu of all `items`, and in a wide pane the most common ones as buttons. */
export function HeaderActions({ items }) {
  const { t } = useTranslation();
  const paneWidth = useWindowDimensions().width - useListPaneWidth();
  const buttonNames = paneWidth >= MIN_PANE_WIDTH_FOR_BUTTONS ? HEADER_ACTION_NAMES : [];
  return (
    <FloatingSurface>
      {items
        .filter(({ name }) => buttonNames.includes(name))
        .map(({ name, icon, label, onPress }) => (
          <IconButton key={name} icon={icon} label={label} onPress={onPress} />
        ))}
      <IconButton
        icon={MoreVerticalIcon}
        label={t('moreActions')}
        disabled={items.length === 0}
        onPress={(event) => showMenu({ items, event })}
      />
    </FloatingSurface>
  );
}

/** Takes the position of the reply bar in Spam and Trash. */
export function FooterActions({ items }) {
  return (
    <View style={styles.footer}>
      {items
        .filter(({ name }) => FOOTER_ACTION_NAMES.includes(name))
        .map(({ name, icon, label, isDestructive, onPress }) => (
          <Button
            key={name}
            icon={icon}
            label={label}
            variant={isDestructive ? 'dangerSecondary' : 'secondary'}
            isCompact
            onPress={onPress}
            style={styles.button}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  button: { flexGrow: 1, maxWidth: 296 },
});
