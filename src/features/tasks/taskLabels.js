import moment from 'moment';

import { getDueDate, getRelativeDate, hasDueTime } from '../../domain/tasks/dueGroups';
import { formatDay, formatTime, formatWeekdayDate } from '../../i18n/formats';

export function formatDue(due) {
  const instant = moment(due).valueOf();
  const hasRelativeName = [-1, 0, 1].some((dayCount) => getRelativeDate(dayCount) === getDueDate(due));
  const day = hasRelativeName ? formatDay(instant) : formatWeekdayDate(instant);
  return hasDueTime(due) ? `${day}, ${formatTime(instant)}` : day;
}
