import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCOUNT_KIND_ICONS } from './accountKinds';
import { useAccountStatuses } from './useAccountStatuses';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { showMenu } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';

export function AccountRow({ accountId, onPress }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const entry = useAccountStatuses().find(({ account }) => account.id === accountId);
  if (!entry) return null;

  const isSignedOut = entry.status === 'signedOut';
  return (
    <View style={styles.row}>
      <View style={styles.account}>
        <CardRow
          leading={<Avatar name={entry.account.email} size={36} />}
          title={entry.account.email}
          titleLineCount={1}
          subtitle={entry.label}
          subtitleColor={entry.isFailure ? 'dangerText' : 'secondaryText'}
          trailing={isSignedOut ? null : undefined}
          onPress={onPress}
        />
      </View>
      {isSignedOut && (
        <Button
          variant="secondary"
          isCompact
          label={t('signIn.action')}
          onPress={() => navigation.navigate('SignIn', { accountId })}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function AddAccountRow() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const title = t('add.title');
  const items = Object.entries(ACCOUNT_KIND_ICONS).map(([kind, icon]) => ({
    icon,
    label: t(`add.${kind}`),
    onPress: () => navigation.navigate('AddAccount', { kind }),
  }));
  return (
    <CardRow
      icon={Add01Icon}
      title={title}
      onPress={(event) => showMenu({ title, items, event })}
      testID="add-account"
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  account: { flex: 1 },
  action: { maxWidth: '40%', marginRight: SPACING.sm },
});
