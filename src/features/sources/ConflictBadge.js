import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

/** Marks an object that is only on the device. `problem` is 'conflict' or 'refused'. */
export function ConflictBadge({ problem = 'conflict' }) {
  const { t } = useTranslation('sources');
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="label" color="warningText">
        {t(`problems.${problem}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    maxWidth: '45%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.md,
    backgroundColor: colors.warningSurface,
  },
}));
