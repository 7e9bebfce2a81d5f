import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { formatWeekdayDate } from '../../../i18n/formats';
import { Card } from '../../../ui/Card';
import { CardRow } from '../../../ui/CardRow';
import { ErrorState } from '../../../ui/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '../../../ui/FloatingActionButton';
import { useBottomInset, useIsWideLayout } from '../../../ui/layout';
import { TextSkeleton } from '../../../ui/TextSkeleton';
import { SIZES, SPACING } from '../../../ui/tokens';
import { useIsFirstFrame } from '../../../ui/useIsFirstFrame';
import { useListPaneWidth } from '../../runtime/SplitView';
import { SyncRefreshControl } from '../../sources/SyncRefreshControl';
import { useIsFirstSyncRunning } from '../../sources/useSources';
import { EventRow } from '../EventRow';
import { useMonthOccurrences } from '../useCalendarQueries';

const MIN_TITLED_GRID_WIDTH = 640;
// More than fit below the grid of a phone.
const FIRST_FRAME_ROW_COUNT = 8;

function DayCard({ day, occurrences, query, onOpenEvent }) {
  const { t } = useTranslation('calendar');
  const isFirstFrame = useIsFirstFrame(query.isSuccess && day);
  const renderedOccurrences = isFirstFrame ? occurrences.slice(0, FIRST_FRAME_ROW_COUNT) : occurrences;
  const isLoading = useIsFirstSyncRunning('event') || query.isPending;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <Card title={formatWeekdayDate(day, 'long')}>
      {occurrences.length === 0 && isLoading && <TextSkeleton style={styles.skeleton} />}
      {occurrences.length === 0 && !isLoading && (
        <CardRow icon={Calendar03Icon} title={t('emptyDay.title')} subtitle={t('emptyDay.hint')} />
      )}
      {renderedOccurrences.map((occurrence, index) => (
        <EventRow key={index} occurrence={occurrence} day={day} onPress={onOpenEvent} />
      ))}
    </Card>
  );
}

export function MonthView({ day, today, topInset, onSelectDay, onOpenEvent }) {
  const isWideLayout = useIsWideLayout();
  const listPaneWidth = useListPaneWidth();
  const { width, height } = useWindowDimensions();
  const hasSidePane = width - listPaneWidth >= MIN_TITLED_GRID_WIDTH;
  const bottomInset = useBottomInset();
  const { query, occurrencesByDay } = useMonthOccurrences(day);
  // The tab bar covers only the side pane.
  const gridBottomInset = bottomInset - SIZES.tabBar;
  const contentStyle = [
    styles.content,
    { paddingTop: topInset, paddingBottom: bottomInset + FLOATING_ACTION_CLEARANCE },
  ];
  const grid = (
    <MonthGrid
      occurrencesByDay={occurrencesByDay}
      selectedDay={day}
      today={today}
      hasTitles={isWideLayout}
      maxHeight={hasSidePane ? height - topInset - gridBottomInset : undefined}
      onSelectDay={onSelectDay}
    />
  );
  const dayCard = (
    <DayCard day={day} occurrences={occurrencesByDay.get(day)} query={query} onOpenEvent={onOpenEvent} />
  );

  if (!hasSidePane) {
    return (
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={<SyncRefreshControl progressViewOffset={topInset} />}
      >
        {grid}
        {dayCard}
      </ScrollView>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={{ width: listPaneWidth }}>
        <ScrollView contentContainerStyle={[contentStyle, { paddingTop: topInset + SPACING.md }]}>
          {dayCard}
        </ScrollView>
      </View>
      <ScrollView
        style={styles.gridPane}
        contentContainerStyle={[contentStyle, styles.gridContent, { paddingBottom: gridBottomInset }]}
      >
        {grid}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SIZES.gutter },
  skeleton: { padding: SPACING.md },
  panes: { flex: 1, flexDirection: 'row' },
  gridPane: { flex: 1 },
  gridContent: { flexGrow: 1, paddingLeft: 0 },
});
