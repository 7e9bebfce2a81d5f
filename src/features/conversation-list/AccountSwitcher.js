import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import InboxIcon from '@hugeicons/core-free-icons/InboxIcon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectedAccountId } from './useSelectedAccountId';
import { useUnreadCounter } from './useUnreadCounter';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { Icon } from '../../ui/Icon';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAccounts, useIdentities } from '../accounts/useAccounts';
import { useSetting } from '../runtime/RuntimeContext';

const MAX_DOT_COUNT = 3;

function IdentityDots({ identities, style }) {
  return (
    <View style={[styles.dots, style]}>
      {identities.slice(0, MAX_DOT_COUNT).map(({ id, color }) => (
        <View key={id} style={[styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

export const AccountSwitcher = memo(function AccountSwitcher() {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const { data: accounts = [] } = useAccounts();
  const { data: identities = [] } = useIdentities();
  const selectedId = useSelectedAccountId();
  const [, setSelectedId] = useSetting('selectedAccountId');
  const countUnread = useUnreadCounter();
  const options = [
    { id: null, label: t('allAccounts') },
    ...accounts.map(({ id, email }) => ({ id, label: email })),
  ];
  const { label } = options.find(({ id }) => id === selectedId);
  const listIdentities = (id) => identities.filter(({ accountId }) => id === null || accountId === id);

  function showAccountMenu(event) {
    const items = options.map((option) => ({
      label: option.label,
      icon: option.id === null ? InboxIcon : undefined,
      leading: <IdentityDots identities={listIdentities(option.id)} style={styles.menuDots} />,
      count: countUnread({ accountId: option.id }),
      isSelected: option.id === selectedId,
      onPress: () => setSelectedId(option.id),
    }));
    const settingsItem = {
      label: t('manageAccounts'),
      icon: Settings01Icon,
      onPress: () => navigation.navigate('Settings'),
    };
    showMenu({ title: t('accounts'), items: [...items, settingsItem], event });
  }

  return (
    <FloatingSurface style={styles.surface}>
      <Touchable
        aria-label={t('switchAccount', { account: label })}
        testID="account-switcher"
        onPress={showAccountMenu}
        style={styles.button}
      >
        <IdentityDots identities={listIdentities(selectedId)} />
        <Text
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon icon={ArrowDown01Icon} size={20} />
      </Touchable>
    </FloatingSurface>
  );
});

const styles = StyleSheet.create({
  surface: { flex: 1 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: SIZES.control,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
  dots: { flexDirection: 'row', gap: 3 },
  menuDots: { flexWrap: 'wrap', justifyContent: 'center', width: 22 },
  dot: { width: 9, height: 9, borderRadius: RADII.full },
});
