import { useEffect } from 'react';

import { useBusyDays, useMonthOccurrences } from './useCalendarQueries';
import { addPeriods } from '../../domain/calendar/periods';

// A disabled query does not run again after each commit of a sync.
const DISABLED = { enabled: false };

function usePrefetch({ isPending, refetch }, day) {
  useEffect(() => {
    if (isPending) refetch({ cancelRefetch: false });
  }, [isPending, refetch, day]);
}

function MonthPrefetcher({ day }) {
  usePrefetch(useMonthOccurrences(day, DISABLED).query, day);
  return null;
}

function YearPrefetcher({ day }) {
  usePrefetch(useBusyDays(day, DISABLED), day);
  return null;
}

/** Loads the periods that one swipe or one change of `view` can show. It renders nothing. */
export function PeriodPrefetcher({ view, day }) {
  const [unit, AdjacentPrefetcher, OtherViewPrefetcher] =
    view === 'year' ? ['year', YearPrefetcher, MonthPrefetcher] : ['month', MonthPrefetcher, YearPrefetcher];
  return (
    <>
      <AdjacentPrefetcher day={addPeriods(day, unit, 1)} />
      <AdjacentPrefetcher day={addPeriods(day, unit, -1)} />
      <OtherViewPrefetcher day={day} />
    </>
  );
}
