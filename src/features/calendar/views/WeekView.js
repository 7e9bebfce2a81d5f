import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventBlock, OverflowBlock } from './EventBlock';
import { HOUR_LABEL_WIDTH, TimeGrid } from './TimeGrid';
import { listGridDays } from '../../../domain/calendar/periods';
import { countLanes, layOutAllDayRow } from '../../../domain/calendar/weekLayout';
import { formatDate, getFirstWeekday } from '../../../i18n/formats';
import { DayNumber, getDayLabel } from '../../../ui/DayNumber';
import { ErrorState } from '../../../ui/EmptyState';
import { useIsWideLayout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useMonthOccurrences } from '../useCalendarQueries';

const BAR_HEIGHT = 26;
const MAX_BAR_LANE_COUNT = 3;

function AllDayRow({ occurrences, days, columnWidth, onOpenDay, onOpenEvent }) {
  const bars = layOutAllDayRow(occurrences, days);
  const laneCount = countLanes(bars);
  const shownLaneCount = laneCount > MAX_BAR_LANE_COUNT ? MAX_BAR_LANE_COUNT - 1 : laneCount;
  const getFrame = ({ from, to, lane }) => ({
    left: from * columnWidth,
    width: (to - from) * columnWidth,
    top: lane * BAR_HEIGHT,
    height: BAR_HEIGHT,
  });
  return (
    <View style={[styles.row, { height: Math.min(laneCount, MAX_BAR_LANE_COUNT) * BAR_HEIGHT }]}>
      {bars
        .filter(({ lane }) => lane < shownLaneCount)
        .map((bar) => (
          <EventBlock
            key={bar.occurrence.key}
            occurrence={bar.occurrence}
            {...getFrame(bar)}
            isBar
            onPress={onOpenEvent}
          />
        ))}
      {days.map((day, index) => {
        const count = bars.filter(
          ({ from, to, lane }) => lane >= shownLaneCount && from <= index && index < to,
        ).length;
        const frame = getFrame({ from: index, to: index + 1, lane: shownLaneCount });
        return (
          count > 0 && <OverflowBlock key={day} count={count} {...frame} onPress={() => onOpenDay(day)} />
        );
      })}
    </View>
  );
}

export function WeekView({ day: selectedDay, today, topInset, onOpenDay, onOpenEvent, onCreateEvent }) {
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const gridWidth =
    useWindowDimensions().width - insets.left - insets.right - HOUR_LABEL_WIDTH - SIZES.gutter;
  const days = listGridDays(selectedDay, 'week', getFirstWeekday());
  const { query, occurrencesByDay } = useMonthOccurrences(selectedDay);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;

  const occurrences = [...new Set(days.flatMap((day) => occurrencesByDay.get(day)))];
  const sharedProps = { columnWidth: gridWidth / days.length, onOpenDay, onOpenEvent };
  return (
    <View style={[styles.view, { paddingTop: topInset }]}>
      <View style={styles.row}>
        {days.map((day, index) => (
          <Touchable
            key={index}
            aria-label={getDayLabel(day, day === today, occurrencesByDay.get(day).length)}
            onPress={() => onOpenDay(day)}
            style={styles.dayButton}
          >
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {formatDate(day, { weekday: isWideLayout ? 'short' : 'narrow' })}
            </Text>
            <DayNumber day={day} size={34} isFilled={day === today} />
          </Touchable>
        ))}
      </View>
      <AllDayRow occurrences={occurrences} days={days} {...sharedProps} />
      <TimeGrid
        days={days}
        isLoaded={query.isSuccess}
        occurrencesByDay={occurrencesByDay}
        today={today}
        topInset={topInset}
        onCreateEvent={onCreateEvent}
        {...sharedProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  row: { flexDirection: 'row', marginLeft: HOUR_LABEL_WIDTH, marginRight: SIZES.gutter },
  dayButton: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: SPACING.xs, borderRadius: RADII.lg },
});
