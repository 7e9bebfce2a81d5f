import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyBindings } from './KeyBindings';
import { KEYMAP } from './keymap';
import { CardRow } from '../../ui/CardRow';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

function ShortcutGroup({ group }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="label" color="accentText" role="heading" aria-level={2}>
        {t(`shortcuts.groups.${group}`)}
      </Text>
      <View role="list">
        {Object.entries(KEYMAP[group]).map(([command, bindings]) => (
          <View key={command} role="listitem" style={styles.row}>
            <Text variant="preview" style={styles.label}>
              {t(`commands.${command}`)}
            </Text>
            <KeyBindings bindings={bindings} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Every shortcut, in as many columns as fit. It takes the focus so that the keyboard can scroll it. */
export function ShortcutTable() {
  const styles = useStyles();
  return (
    <View tabIndex={0} style={styles.table}>
      {Object.keys(KEYMAP).map((group) => (
        <ShortcutGroup key={group} group={group} />
      ))}
    </View>
  );
}

export function ShortcutsRow({ onPress }) {
  const { t } = useTranslation('desktop');
  return <CardRow icon={KeyboardIcon} title={t('shortcuts.title')} onPress={onPress} />;
}

export function ShortcutsPage({ onBack }) {
  const { t } = useTranslation('desktop');
  return (
    <Page title={t('shortcuts.title')} onBack={onBack}>
      <ShortcutTable />
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: {
    flexGrow: 1,
    flexBasis: 288,
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 30 },
  label: { flex: 1 },
}));
