import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

// A sent item is visible only while it has refused recipients.
const STATE_ICONS = {
  queued: Clock01Icon,
  sending: SentIcon,
  sent: AlertCircleIcon,
  failed: AlertCircleIcon,
  deliveryUnknown: HelpCircleIcon,
};

export function OutboxStatus({ item, color = 'onAccent' }) {
  const { t } = useTranslation('composer');
  return (
    <View aria-live="polite" style={styles.status}>
      <Text variant="metadata" color={color}>
        {t(`outbox.states.${item.state}`)}
      </Text>
      <Icon icon={STATE_ICONS[item.state]} size={13} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
