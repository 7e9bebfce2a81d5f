import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YearMonth } from './YearMonth';
import { addPeriods, getPeriodStart } from '../../../domain/calendar/periods';
import { ErrorState } from '../../../ui/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '../../../ui/FloatingActionButton';
import { useBottomInset } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { useBusyDays } from '../useCalendarQueries';

const MONTH_COUNT = 12;
const MIN_MONTH_WIDTH = 120;

export function YearView({ day, today, topInset, onOpenMonth }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const yearStart = getPeriodStart(day, 'year');
  const { data, error, refetch } = useBusyDays(day);
  if (error) return <ErrorState error={error} onRetry={refetch} />;

  const busyDays = new Set(data);
  const columnCount = Math.min(width > height ? 4 : 3, Math.floor(width / MIN_MONTH_WIDTH));
  const monthWidth = Math.floor((width - insets.left - insets.right - 2 * SPACING.sm) / columnCount);
  return (
    // A desktop scroll bar would take its width from the months.
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.months, { paddingTop: topInset, paddingBottom }]}
    >
      {Array.from({ length: MONTH_COUNT }, (_, index) => (
        <YearMonth
          key={index}
          firstDay={addPeriods(yearStart, 'month', index)}
          today={today}
          busyDays={busyDays}
          width={monthWidth}
          onPress={onOpenMonth}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm },
});
