import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEventFill } from './eventColors';
import { splitIntoBatches } from '../../../domain/arrays';
import { getEventTitle } from '../../../i18n/eventTexts';
import { DayNumber, getDayLabel } from '../../../ui/DayNumber';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { WeekdayRow } from '../../../ui/WeekdayRow';
import { CANCELLED_STYLE } from '../EventRow';

const MAX_DOT_COUNT = 3;
const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 4;
const LINE_HEIGHT = 19;
// The day number and the padding of a cell with titles.
const CELL_BASE_HEIGHT = 38;
const WEEKDAY_ROW_HEIGHT = 34;

function countFittingLines(gridHeight, weekCount) {
  const cellHeight = (gridHeight - WEEKDAY_ROW_HEIGHT) / weekCount - SPACING.xs;
  const lineCount = Math.floor((cellHeight - CELL_BASE_HEIGHT) / LINE_HEIGHT);
  return Math.min(Math.max(lineCount, MIN_LINE_COUNT), MAX_LINE_COUNT);
}

function EventDots({ occurrences }) {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {occurrences.slice(0, MAX_DOT_COUNT).map(({ color }, index) => (
        <View key={index} style={[styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

function EventTitles({ occurrences, lineCount }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const shownCount = occurrences.length > lineCount ? lineCount - 1 : occurrences.length;
  return (
    <>
      {occurrences.slice(0, shownCount).map(({ event, color }, index) => (
        <Text
          key={index}
          variant="metadata"
          numberOfLines={1}
          style={[
            styles.title,
            { backgroundColor: getEventFill(color) },
            event.isCancelled && CANCELLED_STYLE,
          ]}
        >
          {getEventTitle(event)}
        </Text>
      ))}
      {shownCount < occurrences.length && (
        <Text variant="metadata" color="secondaryText" style={styles.title}>
          {t('more', { number: occurrences.length - shownCount })}
        </Text>
      )}
    </>
  );
}

/**
 * `occurrencesByDay` is a Map of the days of full weeks. A grid that `hasTitles` names events instead of showing
 * dots, as many as fit in `maxHeight`.
 */
export function MonthGrid({
  occurrencesByDay,
  selectedDay,
  today,
  hasTitles,
  maxHeight = Infinity,
  onSelectDay,
}) {
  const styles = useStyles();
  const month = moment(selectedDay).month();
  const lineCount = countFittingLines(maxHeight, occurrencesByDay.size / 7);
  const largeCellStyle = hasTitles && [
    styles.largeCell,
    { minHeight: CELL_BASE_HEIGHT + lineCount * LINE_HEIGHT },
  ];
  const EventMarks = hasTitles ? EventTitles : EventDots;
  return (
    <View style={hasTitles && styles.largeGrid}>
      <WeekdayRow nameWidth={hasTitles ? 'short' : 'narrow'} />
      {splitIntoBatches([...occurrencesByDay], 7).map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.week, hasTitles && styles.largeGrid]}>
          {week.map(([day, occurrences], dayIndex) => (
            <Touchable
              key={dayIndex}
              aria-label={getDayLabel(day, day === today, occurrences.length)}
              aria-current={day === selectedDay}
              accessibilityState={{ selected: day === selectedDay }}
              onPress={() => onSelectDay(day)}
              style={[
                styles.cell,
                largeCellStyle,
                hasTitles && new Date(day).getMonth() === month && styles.filledCell,
              ]}
            >
              <DayNumber
                day={day}
                size={hasTitles ? 30 : 36}
                isFilled={day === selectedDay}
                isOutlined={day === today}
                isDimmed={new Date(day).getMonth() !== month}
              />
              <EventMarks occurrences={occurrences} lineCount={lineCount} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  largeGrid: { flexGrow: 1, gap: SPACING.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, gap: 2, minHeight: 52, paddingTop: 2, borderRadius: RADII.lg },
  largeCell: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  filledCell: { backgroundColor: colors.capsule },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3, paddingTop: 2 },
  dot: { width: 5, height: 5, borderRadius: RADII.full },
  title: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.xs,
    overflow: 'hidden',
    fontWeight: '500',
  },
}));
