import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGatewayUrl } from './useAccounts';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** Says which Kithmail server makes the connection, and offers to change it. */
export function GatewayNotice() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { host } = new URL(useGatewayUrl());
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {t('gateway.notice', { host })}
      </Text>
      <Button
        variant="plain"
        isCompact
        label={t('gateway.change')}
        onPress={() => navigation.navigate('Gateway')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingHorizontal: SPACING.lg },
  text: { textAlign: 'center' },
});
