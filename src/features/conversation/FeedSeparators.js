import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSenderShortName } from './messageLabels';
import { formatDay } from '../../i18n/formats';
import { getDisplayName } from '../../i18n/names';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const MAX_NAME_COUNT = 4;

export function DateSeparator({ date }) {
  const styles = useStyles();
  return (
    <View style={styles.date}>
      <Text variant="label" color="secondaryText" role="heading" aria-level={2}>
        {formatDay(date)}
      </Text>
    </View>
  );
}

export function UnreadSeparator({ count }) {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="label" color="accentText" role="heading" aria-level={2}>
        {t('unreadSeparator', { count })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** @param {{kind: 'added' | 'removed'}} props */
export function RecipientChangeLine({ message, kind, addresses }) {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const names = addresses.slice(0, MAX_NAME_COUNT).map(getDisplayName).join(', ');
  const count = addresses.length - MAX_NAME_COUNT;
  return (
    <Text variant="caption" color="secondaryText" style={styles.recipientChange}>
      {t(`recipientChange.${kind}${message.isOutgoing ? 'ByYou' : ''}`, {
        sender: getSenderShortName(message),
        names: count > 0 ? t('recipientChange.namesAndMore', { names, count }) : names,
      })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  date: {
    alignSelf: 'center',
    marginTop: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  recipientChange: { paddingHorizontal: SPACING.xl, textAlign: 'center' },
}));
