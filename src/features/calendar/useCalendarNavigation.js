import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

export function useCalendarNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openSearch: () => navigation.navigate('EventSearch'),
      openDay: (day) => navigation.navigate('CalendarDay', { day }),
      openEvent: ({ objectId, recurrenceId }) => navigation.navigate('Event', { objectId, recurrenceId }),
      /** @param {{start: number, title?: string, notes?: string, url?: string}} draft */
      createEvent: (draft) => navigation.navigate('EventEditor', { draft }),
    }),
    [navigation],
  );
}
