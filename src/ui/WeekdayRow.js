import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MAX_CONTROL_FONT_SCALE, SPACING } from './tokens';
import { formatWeekday, listWeekdays } from '../i18n/eventTexts';

/** The column headings of a month grid. Screen readers skip them, because each day's label has its weekday. */
export function WeekdayRow({ nameWidth }) {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays().map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(weekday, nameWidth)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'center' },
});
