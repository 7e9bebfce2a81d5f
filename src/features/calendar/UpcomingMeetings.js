import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EventRow } from './EventRow';
import { useCalendarNavigation } from './useCalendarNavigation';
import { useCurrentTime } from './useCurrentTime';
import { listUpcomingMeetings } from '../../database/calendar/occurrences';
import { Card } from '../../ui/Card';
import { useDatabaseQuery } from '../runtime/queries';

/** A Card of the next meetings with one of `emails`, or nothing when there is none. */
export function UpcomingMeetings({ emails }) {
  const { t } = useTranslation('calendar');
  const { openEvent } = useCalendarNavigation();
  const now = useCurrentTime();
  const { data: meetings } = useDatabaseQuery(
    ['upcomingMeetings', emails, now],
    (connection) => listUpcomingMeetings(connection, emails, now),
    { placeholderData: keepPreviousData },
  );
  if (!meetings?.length) return null;
  return (
    <Card title={t('upcomingMeetings')}>
      {meetings.map((occurrence) => (
        <EventRow key={occurrence.key} occurrence={occurrence} onPress={openEvent} />
      ))}
    </Card>
  );
}
