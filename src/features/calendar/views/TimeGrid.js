import moment from 'moment';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { EventBlock, OverflowBlock } from './EventBlock';
import { layOutDay } from '../../../domain/calendar/weekLayout';
import { formatHour } from '../../../i18n/formats';
import { FLOATING_ACTION_CLEARANCE } from '../../../ui/FloatingActionButton';
import { useBottomInset } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SIZES, SPACING } from '../../../ui/tokens';
import { useIsFirstFrame } from '../../../ui/useIsFirstFrame';
import { useCurrentTime } from '../useCurrentTime';

export const HOUR_LABEL_WIDTH = 48;
const HOUR_HEIGHT = 52;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const ALL_HOURS = { from: -Infinity, to: Infinity };
const MORNING_HOUR = 8;
// The day row, the all-day row and the tab bar cover up to this many hours of the height below the header.
const COVERED_HOUR_COUNT = 6;
const MIN_LANE_WIDTH = 36;
const SCROLL_EVENT_INTERVAL_MS = 100;

function CurrentTimeLine({ left, width }) {
  const styles = useStyles();
  const now = moment(useCurrentTime());
  return (
    <View
      testID="current-time-line"
      style={[styles.nowLine, { top: (now.hour() + now.minute() / 60) * HOUR_HEIGHT }]}
    >
      <View style={[styles.todayLine, { left, width }]} />
      <View style={[styles.nowDot, { left }]} />
    </View>
  );
}

const HourLine = memo(function HourLine({ hour }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.hourLine, { top: hour * HOUR_HEIGHT }]}>
      <Text variant="metadata" color="secondaryText" maxFontSizeMultiplier={1.15} style={styles.hourLabel}>
        {formatHour(hour)}
      </Text>
    </View>
  );
});

/** Renders the blocks that overlap `renderedHours`, which is `{from, to}`. */
function DayColumn({ day, occurrences, renderedHours, width, onOpenDay, onOpenEvent, onCreateEvent }) {
  const styles = useStyles();
  const blocks = layOutDay(occurrences, day, Math.max(2, Math.floor(width / MIN_LANE_WIDTH)));

  function createEventAtPress({ nativeEvent }) {
    // On the web a press carries a mouse event.
    const hour = Math.floor((nativeEvent.locationY ?? nativeEvent.offsetY) / HOUR_HEIGHT);
    onCreateEvent({ start: moment(day).hour(hour).valueOf() });
  }

  return (
    <View style={{ width }}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={createEventAtPress}
        style={styles.freeTime}
      />
      {blocks.map(({ occurrence, hiddenCount, from, to, lane, laneCount }, index) => {
        if (to <= renderedHours.from || from >= renderedHours.to) return null;
        const laneWidth = width / laneCount;
        const frame = {
          left: lane * laneWidth,
          width: laneWidth,
          top: from * HOUR_HEIGHT + 1,
          height: (to - from) * HOUR_HEIGHT,
        };
        if (!occurrence)
          return <OverflowBlock key={index} count={hiddenCount} {...frame} onPress={() => onOpenDay(day)} />;
        return <EventBlock key={index} occurrence={occurrence} {...frame} onPress={onOpenEvent} />;
      })}
    </View>
  );
}

/** Starts in the morning, or later if the current time would be out of view. */
function getInitialOffset(showsToday, windowHourCount) {
  const earlierHourCount = Math.max(0, Math.floor(windowHourCount) - COVERED_HOUR_COUNT);
  const hour = showsToday ? Math.max(MORNING_HOUR, moment().hour() - earlierHourCount) : MORNING_HOUR;
  return { x: 0, y: hour * HOUR_HEIGHT };
}

export function TimeGrid({ days, occurrencesByDay, isLoaded, today, topInset, columnWidth, ...handlers }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const paddingBottom = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const todayIndex = days.indexOf(today);
  const windowHourCount = (useWindowDimensions().height - topInset) / HOUR_HEIGHT;
  const [initialOffset] = useState(() => getInitialOffset(todayIndex !== -1, windowHourCount));
  const [topHour, setTopHour] = useState(initialOffset.y / HOUR_HEIGHT);
  // `topHour` is rounded, and the day row above the grid is higher than an hour.
  const visibleHours = { from: topHour - 0.75, to: topHour + windowHourCount - 0.5 };
  const renderedHours = useIsFirstFrame(isLoaded && days[0]) ? visibleHours : ALL_HOURS;

  // The web ignores `contentOffset`.
  useLayoutEffect(
    () => void scrollViewRef.current.scrollTo({ ...initialOffset, animated: false }),
    [initialOffset],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onScroll={({ nativeEvent }) => setTopHour(Math.round(nativeEvent.contentOffset.y / HOUR_HEIGHT))}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentOffset={initialOffset}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.columns}>
        {HOURS.filter((hour) => hour > renderedHours.from && hour < renderedHours.to).map((hour) => (
          <HourLine key={hour} hour={hour} />
        ))}
        {days.map((day, index) => (
          <DayColumn
            key={index}
            day={day}
            occurrences={occurrencesByDay.get(day)}
            renderedHours={renderedHours}
            width={columnWidth}
            {...handlers}
          />
        ))}
        {todayIndex !== -1 && <CurrentTimeLine left={todayIndex * columnWidth} width={columnWidth} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: SPACING.md, paddingLeft: HOUR_LABEL_WIDTH, paddingRight: SIZES.gutter },
  columns: { flexDirection: 'row', height: HOURS.length * HOUR_HEIGHT },
  hourLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  hourLabel: {
    position: 'absolute',
    top: -7,
    left: -HOUR_LABEL_WIDTH,
    width: HOUR_LABEL_WIDTH - 6,
    height: 18,
    textAlign: 'right',
  },
  freeTime: { flex: 1, cursor: 'auto' },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: `${colors.dangerText}80`,
    pointerEvents: 'none',
  },
  todayLine: { position: 'absolute', top: -0.5, height: 2, backgroundColor: colors.dangerText },
  nowDot: {
    position: 'absolute',
    top: -4,
    width: 9,
    height: 9,
    marginLeft: -4,
    borderRadius: RADII.full,
    backgroundColor: colors.dangerText,
  },
}));
