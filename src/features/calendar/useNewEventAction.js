import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useTranslation } from 'react-i18next';

import { useCalendarNavigation } from './useCalendarNavigation';
import { suggestStart } from '../../domain/calendar/eventValues';

/** Returns `{icon, label, onPress}` for a button that creates an event on `day`. */
export function useNewEventAction(day) {
  const { t } = useTranslation('calendar');
  const { createEvent } = useCalendarNavigation();
  return {
    icon: PlusSignIcon,
    label: t('newEvent'),
    onPress: () => createEvent({ start: suggestStart(day, Date.now()) }),
  };
}
