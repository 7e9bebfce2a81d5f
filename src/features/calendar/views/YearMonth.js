import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { getWallDay, listGridDays } from '../../../domain/calendar/periods';
import { formatMonthName } from '../../../i18n/eventTexts';
import { getFirstWeekday } from '../../../i18n/formats';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const ROW_COUNT = 6;
const MIN_ROW_HEIGHT = 21;
const MAX_ROW_HEIGHT = 32;

/** One text per weekday and one path for all dots keep a year at about 150 views instead of 1,000. */
export function YearMonth({ firstDay, today, busyDays, width, onPress }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const colors = useColors();
  const padding = Math.round(width * 0.05);
  const columnWidth = (width - 2 * padding) / COLUMNS.length;
  const rowHeight = Math.round(Math.min(Math.max(columnWidth, MIN_ROW_HEIGHT), MAX_ROW_HEIGHT));
  const numberStyle = [styles.number, { fontSize: Math.min(13, columnWidth * 0.61), lineHeight: rowHeight }];
  const month = new Date(firstDay).getMonth();
  const cells = listGridDays(firstDay, 'month', getFirstWeekday()).map((day, index) => ({
    day,
    number: new Date(day).getMonth() === month ? new Date(day).getDate() : null,
    column: index % COLUMNS.length,
    centerX: ((index % COLUMNS.length) + 0.5) * columnWidth,
    top: Math.floor(index / COLUMNS.length) * rowHeight,
  }));
  const busyCells = cells.filter(({ day, number }) => number && busyDays.has(getWallDay(day)));
  const todayCell = cells.find(({ day, number }) => number && day === today);
  const name = formatMonthName(firstDay);

  return (
    <Touchable
      aria-label={busyCells.length > 0 ? `${name}, ${t('busyDayCount', { count: busyCells.length })}` : name}
      onPress={() => onPress(todayCell ? today : firstDay)}
      style={[styles.month, { width, paddingHorizontal: padding }]}
    >
      <Text
        variant="title"
        color={todayCell ? 'accentText' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{ paddingLeft: columnWidth / 5 }}
      >
        {name}
      </Text>
      <View aria-hidden style={[styles.days, { height: ROW_COUNT * rowHeight }]}>
        {COLUMNS.map((column) => (
          <Text key={column} allowFontScaling={false} style={[numberStyle, { width: columnWidth }]}>
            {cells.flatMap((cell) => (cell.column === column ? (cell.number ?? ' ') : [])).join('\n')}
          </Text>
        ))}
        <Svg width={width - 2 * padding} height={ROW_COUNT * rowHeight} style={styles.dots}>
          <Path
            d={busyCells.map(({ centerX, top }) => `M${centerX} ${top + rowHeight * 0.86}h0.01`).join('')}
            stroke={colors.accentText}
            strokeWidth={rowHeight * 0.14}
            strokeLinecap="round"
          />
        </Svg>
        {todayCell && (
          <View
            style={[
              styles.today,
              { left: todayCell.centerX - rowHeight / 2, top: todayCell.top, width: rowHeight },
            ]}
          >
            <Text variant="title" color="onAccent" allowFontScaling={false} style={numberStyle}>
              {todayCell.number}
            </Text>
            {busyCells.includes(todayCell) && <View style={styles.todayDot} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: { gap: 2, paddingTop: SPACING.sm, borderRadius: RADII.lg },
  days: { flexDirection: 'row', pointerEvents: 'none' },
  number: { textAlign: 'center', letterSpacing: -0.3 },
  dots: { position: 'absolute' },
  today: { position: 'absolute', borderRadius: RADII.full, backgroundColor: colors.accentFill },
  todayDot: {
    position: 'absolute',
    bottom: '5%',
    alignSelf: 'center',
    width: 3,
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.onAccent,
  },
}));
