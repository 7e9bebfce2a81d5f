import { getChildren, parseCalendar } from '../icalendar/components';
import { getKeyword, getProperty, getText, getUid } from '../icalendar/properties';
import { getTime } from '../icalendar/times';
import { formatIsoDate, parseWallTime } from '../icalendar/wallTime';
import { convertToInstant } from '../icalendar/zones';

/** Returns the VTODO of the series, and not one that records a completed occurrence. */
export function findTaskComponent(calendar) {
  const components = getChildren(calendar, 'VTODO');
  return components.find((component) => !getProperty(component, 'RECURRENCE-ID')) ?? components[0];
}

function formatDue({ wallTime, isDate, zone }) {
  return isDate ? formatIsoDate(wallTime) : new Date(convertToInstant(wallTime, zone)).toISOString();
}

function isTaskDone(component) {
  const status = getKeyword(component, 'STATUS');
  if (status !== '') return status === 'COMPLETED' || status === 'CANCELLED';
  return getText(component, 'COMPLETED') !== '' || getKeyword(component, 'PERCENT-COMPLETE') === '100';
}

/** `due` is a YYYY-MM-DD date, an ISO 8601 instant in UTC, or null. Throws when `text` is malformed. */
export function parseTask(text) {
  const calendar = parseCalendar(text);
  const component = findTaskComponent(calendar);
  const dueTime = getTime(component, 'DUE', calendar);
  return {
    uid: getUid(component),
    title: getText(component, 'SUMMARY'),
    notes: getText(component, 'DESCRIPTION'),
    due: dueTime && formatDue(dueTime),
    isDone: isTaskDone(component),
    completedAt: parseWallTime(getText(component, 'COMPLETED'))?.wallTime ?? null,
    isRepeating: getProperty(component, 'RRULE') !== null,
    url: getText(component, 'URL'),
  };
}
