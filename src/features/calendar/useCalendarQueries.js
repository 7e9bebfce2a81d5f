import { getEventDetails } from '../../database/calendar/events';
import { listBusyDays, listOccurrences } from '../../database/calendar/occurrences';
import { getNextDay } from '../../domain/calendar/periods';
import { useDatabaseQuery } from '../runtime/queries';

// Comparing thousands of occurrences with their previous values takes longer than rendering the view.
const LARGE_RESULT_OPTIONS = { structuralSharing: false };

/** `days` are consecutive. */
export function useOccurrences(days) {
  const range = [days[0], getNextDay(days.at(-1))];
  return useDatabaseQuery(
    ['occurrences', range],
    (connection) => listOccurrences(connection, ...range),
    LARGE_RESULT_OPTIONS,
  );
}

export function useBusyDays(from, to) {
  return useDatabaseQuery(['busyDays', from, to], (connection) => listBusyDays(connection, from, to));
}

/** `target` is `{objectId, recurrenceId}`. */
export function useEventDetails(target) {
  return useDatabaseQuery(['eventDetails', target], (connection) => getEventDetails(connection, target), {
    gcTime: 0,
  });
}
