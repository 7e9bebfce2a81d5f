import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { StyleSheet, View } from 'react-native';

import { describeAddressing } from './messageLabels';
import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/formats';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { OutboxStatus } from '../outbox/OutboxStatus';

const t = i18n.getFixedT(null, 'conversation');

const ICON_SIZE = 13;

export function BubbleMetadata({ message, outboxItem, identityAddresses, hasSenderName }) {
  const { isOutgoing, isFlagged, date } = message;
  const color = isOutgoing ? 'onAccent' : 'secondaryText';
  return (
    <View style={styles.line}>
      {isFlagged && (
        <Icon
          icon={StarIcon}
          label={t('bubble.starred')}
          size={ICON_SIZE}
          strokeWidth={2.5}
          color={isOutgoing ? color : 'warningText'}
        />
      )}
      <Text
        variant="metadata"
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.addressing}
      >
        {describeAddressing(message, identityAddresses, hasSenderName)}
      </Text>
      <Text variant="metadata" color={color} aria-hidden style={styles.time}>
        {outboxItem ? '·' : `· ${formatTime(date)}`}
      </Text>
      {outboxItem && <OutboxStatus item={outboxItem} />}
      {isOutgoing && !outboxItem && (
        <Icon icon={Tick02Icon} label={t('bubble.sent')} size={ICON_SIZE} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  addressing: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
