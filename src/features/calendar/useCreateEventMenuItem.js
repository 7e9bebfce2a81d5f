import CalendarAdd01Icon from '@hugeicons/core-free-icons/CalendarAdd01Icon';
import { useTranslation } from 'react-i18next';

import { useCalendarNavigation } from './useCalendarNavigation';
import { suggestStart } from '../../domain/calendar/eventValues';
import { createMessageUrl } from '../../domain/collections/messageLinks';
import { stripSubjectPrefixes } from '../../domain/subjects';

/** Returns the item of a bubble's menu that makes an event from its message. */
export function useCreateEventMenuItem(message) {
  const { t } = useTranslation('calendar');
  const { createEvent } = useCalendarNavigation();
  return {
    label: t('createEvent'),
    icon: CalendarAdd01Icon,
    onPress: () =>
      createEvent({
        start: suggestStart(Date.now(), Date.now()),
        title: stripSubjectPrefixes(message.headers.subject),
        notes: message.snippet,
        url: createMessageUrl(message),
      }),
  };
}
