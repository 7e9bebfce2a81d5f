import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { CalendarHeader } from './CalendarHeader';
import { PeriodPrefetcher } from './PeriodPrefetcher';
import { useCalendarNavigation } from './useCalendarNavigation';
import { useCurrentTime } from './useCurrentTime';
import { useNewEventAction } from './useNewEventAction';
import { usePeriodSwipe } from './usePeriodSwipe';
import { MonthView } from './views/MonthView';
import { WeekView } from './views/WeekView';
import { YearView } from './views/YearView';
import { addPeriods, getDay } from '../../domain/calendar/periods';
import { Button } from '../../ui/Button';
import { FloatingActionButton } from '../../ui/FloatingActionButton';
import { useHeaderHeight } from '../../ui/Header';
import { useBottomInset, useIsWideLayout } from '../../ui/layout';
import { useShortcuts } from '../../ui/useShortcuts';
import { useSetting } from '../runtime/RuntimeContext';

const VIEW_COMPONENTS = { week: WeekView, month: MonthView, year: YearView };
const FLOATING_MARGIN = 18;

export function CalendarScreen() {
  const { t, i18n } = useTranslation();
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const bottom = useBottomInset() + FLOATING_MARGIN;
  const isWideLayout = useIsWideLayout();
  const [view, setView] = useSetting('calendarView');
  const today = getDay(useCurrentTime());
  // Null follows today, also across midnight.
  const [selectedDay, setSelectedDay] = useState(null);
  const day = getDay(selectedDay ?? today);
  const { openSearch, openDay, openEvent, createEvent } = useCalendarNavigation();
  const newEventAction = useNewEventAction(day);
  const { gesture, animatedStyle, stepPeriod, guardPress } = usePeriodSwipe((direction) =>
    setSelectedDay((previousDay) => addPeriods(previousDay ?? today, view, direction)),
  );
  const viewHandlers = useMemo(
    () => ({
      onSelectDay: guardPress(setSelectedDay),
      onOpenDay: guardPress(openDay),
      onOpenEvent: guardPress(openEvent),
      onCreateEvent: guardPress(createEvent),
    }),
    [guardPress, openDay, openEvent, createEvent],
  );
  const showToday = () => setSelectedDay(null);
  const ViewComponent = VIEW_COMPONENTS[view];

  useShortcuts({
    nextPeriod: () => stepPeriod(1),
    previousPeriod: () => stepPeriod(-1),
    showToday,
    search: openSearch,
    showWeek: () => setView('week'),
    showMonth: () => setView('month'),
    showYear: () => setView('year'),
  });

  function openMonth(dayOfMonth) {
    setSelectedDay(dayOfMonth);
    setView('month');
  }

  return (
    <View style={styles.screen}>
      <CalendarHeader
        view={view}
        day={day}
        newEventAction={newEventAction}
        onChangeView={setView}
        onSelectDay={setSelectedDay}
        onStep={stepPeriod}
        onSearch={openSearch}
        onShowToday={showToday}
        onHeightChange={setHeaderHeight}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View testID={`calendar-${view}`} style={[styles.screen, animatedStyle]}>
          <ViewComponent
            // Its memoized parts contain formatted dates.
            key={i18n.language}
            day={day}
            today={today}
            topInset={headerHeight}
            onOpenMonth={guardPress(openMonth)}
            {...viewHandlers}
          />
        </Animated.View>
      </GestureDetector>
      <PeriodPrefetcher view={view} day={day} />
      {!isWideLayout && day !== today && (
        <Button
          variant="secondary"
          isCompact
          label={t('today')}
          onPress={showToday}
          style={[styles.todayButton, { bottom }]}
        />
      )}
      {!isWideLayout && <FloatingActionButton {...newEventAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  todayButton: { position: 'absolute', left: FLOATING_MARGIN },
});
