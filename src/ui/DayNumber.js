import { memo } from 'react';
import { View } from 'react-native';

import { i18n } from '../i18n';
import { formatWeekdayDate } from '../i18n/formats';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MAX_CONTROL_FONT_SCALE, RADII } from './tokens';

/** Returns the screen reader's label for the button of a day. `eventCount` is undefined while it loads. */
export function getDayLabel(day, isToday, eventCount) {
  const parts = [
    isToday && i18n.t('today'),
    formatWeekdayDate(day, 'long'),
    eventCount > 0 && i18n.t('calendar:eventCount', { count: eventCount }),
  ];
  return parts.filter(Boolean).join(', ');
}

export const DayNumber = memo(function DayNumber({ day, isFilled, isOutlined, isDimmed, size = 36 }) {
  const styles = useStyles();
  const plainColor = isDimmed ? 'secondaryText' : 'text';
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        isFilled ? styles.filled : isOutlined && styles.outlined,
      ]}
    >
      <Text
        variant={isFilled || isOutlined ? 'title' : 'body'}
        color={isFilled ? 'onAccent' : plainColor}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={isDimmed && styles.dimmed}
      >
        {new Date(day).getDate()}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  circle: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center', borderRadius: RADII.full },
  filled: { backgroundColor: colors.accentFill },
  outlined: { borderWidth: 1.5, borderColor: colors.accentText },
  dimmed: { fontSize: 13, fontWeight: '300' },
}));
