import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { useTranslation } from 'react-i18next';

import { EventRow } from './EventRow';
import { useCalendarNavigation } from './useCalendarNavigation';
import { useMonthOccurrences } from './useCalendarQueries';
import { useNewEventAction } from './useNewEventAction';
import { getDay } from '../../domain/calendar/periods';
import { formatWeekdayDate } from '../../i18n/formats';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/Header';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';

export function DayScreen({ navigation, route }) {
  const day = getDay(route.params.day);
  const { t } = useTranslation('calendar');
  const { openEvent } = useCalendarNavigation();
  const newEventAction = useNewEventAction(day);
  const { data: occurrencesByDay, error, isPending, refetch } = useMonthOccurrences(day).query;
  const occurrences = occurrencesByDay?.get(day);
  return (
    <Page
      title={formatWeekdayDate(day, 'long')}
      onBack={navigation.goBack}
      actions={<HeaderButton {...newEventAction} />}
    >
      {isPending && <ListSkeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {occurrences?.length === 0 && (
        <EmptyState
          icon={Calendar03Icon}
          title={t('emptyDay.title')}
          message={t('emptyDay.message')}
          action={newEventAction}
        />
      )}
      {occurrences?.length > 0 && (
        <Card>
          {occurrences.map((occurrence) => (
            <EventRow key={occurrence.key} occurrence={occurrence} day={day} onPress={openEvent} />
          ))}
        </Card>
      )}
    </Page>
  );
}
