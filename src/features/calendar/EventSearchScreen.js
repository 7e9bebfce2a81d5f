import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { EventRow } from './EventRow';
import { useCalendarNavigation } from './useCalendarNavigation';
import { useCurrentTime } from './useCurrentTime';
import { searchEvents } from '../../database/calendar/occurrences';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { useHeaderHeight } from '../../ui/Header';
import { useBottomInset } from '../../ui/layout';
import { SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';
import { SearchHeader } from '../search/SearchHeader';

const MAX_ROW_COUNT = 25;

function ResultCard({ title, occurrences }) {
  const { t } = useTranslation('calendar');
  const { openEvent } = useCalendarNavigation();
  if (occurrences.length === 0) return null;
  return (
    <Card title={title} footnote={occurrences.length > MAX_ROW_COUNT && t('search.hasMore')}>
      {occurrences.slice(0, MAX_ROW_COUNT).map((occurrence, index) => (
        <EventRow key={index} occurrence={occurrence} onPress={openEvent} />
      ))}
    </Card>
  );
}

function SearchResults({ text }) {
  const { t } = useTranslation('calendar');
  const now = useCurrentTime();
  const { data, error, refetch } = useDatabaseQuery(
    ['eventSearch', text, now],
    async (connection) => ({ text, ...(await searchEvents(connection, text, now, MAX_ROW_COUNT + 1)) }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data || data.upcoming.length + data.past.length === 0) {
    return (
      <EmptyState
        icon={Search01Icon}
        title={t(data?.text.trim() ? 'search.noMatch' : 'search.title')}
        message={t('search.hint')}
      />
    );
  }
  return (
    <>
      <ResultCard title={t('search.upcoming')} occurrences={data.upcoming} />
      <ResultCard title={t('search.past')} occurrences={data.past} />
    </>
  );
}

export function EventSearchScreen({ navigation }) {
  const { t } = useTranslation('calendar');
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const paddingBottom = useBottomInset() + SPACING.xl;
  const [text, setText] = useState('');
  return (
    <View style={styles.screen}>
      <SearchHeader
        label={t('search.title')}
        input={{ text, setText }}
        onClose={navigation.goBack}
        onHeightChange={setHeaderHeight}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={[styles.content, { paddingTop: headerHeight + SPACING.sm, paddingBottom }]}
      >
        <SearchResults text={text} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.pageWidth },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SIZES.gutter },
});
