import moment from 'moment';

import { groupBy } from '../arrays';

const DUE_GROUPS = ['overdue', 'today', 'tomorrow', 'upcoming', 'undated'];
const DATE_FORMAT = 'YYYY-MM-DD';

export function hasDueTime(due) {
  return due !== null && due.length > DATE_FORMAT.length;
}

/** Returns the day on the device of a task's `due` as YYYY-MM-DD, or null. */
export function getDueDate(due) {
  return hasDueTime(due) ? moment(due).format(DATE_FORMAT) : due;
}

/** Returns the YYYY-MM-DD date that is `dayCount` days after `now`. */
export function getRelativeDate(dayCount, now = Date.now()) {
  return moment(now).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the groups that have tasks, as `{name, tasks}`, most urgent first. `today` is a YYYY-MM-DD date. */
export function groupTasksByDueDate(tasks, today) {
  const tomorrow = getRelativeDate(1, today);
  const tasksByGroup = groupBy(tasks, ({ due }) => {
    const dueDate = getDueDate(due);
    if (dueDate === null) return 'undated';
    if (dueDate < today) return 'overdue';
    if (dueDate === today) return 'today';
    return dueDate === tomorrow ? 'tomorrow' : 'upcoming';
  });
  return DUE_GROUPS.filter((name) => tasksByGroup.has(name)).map((name) => ({
    name,
    tasks: tasksByGroup.get(name),
  }));
}

/** Returns the `{name, dueDate}` of today and tomorrow, where that would change the due date of an open task. */
export function listDueShortcuts({ due, isDone }) {
  if (isDone) return [];
  return ['dueToday', 'dueTomorrow']
    .map((name, dayCount) => ({ name, dueDate: getRelativeDate(dayCount) }))
    .filter(({ dueDate }) => dueDate !== getDueDate(due));
}
