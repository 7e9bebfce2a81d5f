import { getRelativeDate } from '../../domain/tasks/dueGroups';
import { useCurrentTime } from '../calendar/useCurrentTime';

/** Returns today's date as YYYY-MM-DD. */
export function useToday() {
  return getRelativeDate(0, useCurrentTime());
}
