import { View } from 'react-native';

import { getSenderName } from './messageLabels';
import { i18n } from '../../i18n';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Highlights } from '../search/Highlights';

const t = i18n.getFixedT(null, 'conversation');

export function BubbleHeading({ message, subject, hasSenderName, isPrivate }) {
  const styles = useStyles();
  return (
    <>
      {(hasSenderName || isPrivate) && (
        <View style={styles.senderLine}>
          {hasSenderName && (
            <Text variant="label" color="accentText" numberOfLines={1}>
              {getSenderName(message)}
            </Text>
          )}
          {isPrivate && (
            <View style={styles.privateBadge}>
              <Text variant="metadata" color="warningText" style={styles.privateLabel}>
                {t('bubble.onlyToYou')}
              </Text>
            </View>
          )}
        </View>
      )}
      {subject !== '' && (
        <Text variant="subtitle" color={message.isOutgoing ? 'onAccent' : 'text'} numberOfLines={4}>
          <Highlights text={subject} />
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  senderLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  privateBadge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.warningSurface,
  },
  privateLabel: { fontWeight: '600' },
}));
