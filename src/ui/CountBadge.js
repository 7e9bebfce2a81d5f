import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MAX_CONTROL_FONT_SCALE, RADII } from './tokens';

const MAX_SHOWN_COUNT = 999;

/** Shows nothing for 0. The label of the surrounding control must state the count for screen readers. */
export function CountBadge({ count, isMuted, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, isMuted && styles.mutedBadge, style]}>
      <Text
        variant="metadata"
        color={isMuted ? 'secondaryText' : 'onAccent'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.accentFill,
  },
  mutedBadge: { backgroundColor: colors.selected },
  count: { fontWeight: '700' },
}));
