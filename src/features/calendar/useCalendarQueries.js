import { useMemo } from 'react';

import { getEventDetails } from '../../database/calendar/events';
import { listBusyDays, listOccurrences } from '../../database/calendar/occurrences';
import {
  addPeriods,
  getNextDay,
  getPeriodStart,
  groupByDay,
  listGridDays,
} from '../../domain/calendar/periods';
import { getFirstWeekday } from '../../i18n/formats';
import { useDatabaseQuery } from '../runtime/queries';

/**
 * Returns the `query` of the month grid around `day`, and its `occurrencesByDay`, whose lists are empty while it
 * loads. The grid contains the week of `day`, so the month, week and day views share one query.
 */
export function useMonthOccurrences(day, options) {
  const firstDay = getPeriodStart(day, 'month');
  const firstWeekday = getFirstWeekday();
  const days = useMemo(() => listGridDays(firstDay, 'month', firstWeekday), [firstDay, firstWeekday]);
  const range = [days[0], getNextDay(days.at(-1))];
  const query = useDatabaseQuery(
    ['occurrences', range],
    async (connection) => groupByDay(await listOccurrences(connection, ...range), days),
    options,
  );
  return { query, occurrencesByDay: query.data ?? groupByDay([], days) };
}

/** Returns the query of the wall days that have an event in the year of `day`. */
export function useBusyDays(day, options) {
  const from = getPeriodStart(day, 'year');
  return useDatabaseQuery(
    ['busyDays', from],
    (connection) => listBusyDays(connection, from, addPeriods(from, 'year', 1)),
    options,
  );
}

/** `target` is `{objectId, recurrenceId}`. */
export function useEventDetails(target) {
  return useDatabaseQuery(['eventDetails', target], (connection) => getEventDetails(connection, target), {
    gcTime: 0,
  });
}
