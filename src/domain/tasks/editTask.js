import { findTaskComponent } from './readTask';
import { createCalendar, formatComponent, parseCalendar } from '../icalendar/components';
import { createItem } from '../icalendar/objects';
import { getProperty, removeProperties, setProperties, setText } from '../icalendar/properties';
import { getRules } from '../icalendar/recurrenceRules';
import { expandRule } from '../icalendar/ruleExpansion';
import { getTime, markModified, setTime, setUtcTime } from '../icalendar/times';
import { DAY_MS, floorToUnit, parseWallTime } from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime } from '../icalendar/zones';

// A yearly rule on 29 February can skip eight years.
const RECURRENCE_LOOKAHEAD_MS = 10 * 366 * DAY_MS;

const getInstant = ({ wallTime, zone }) => convertToInstant(wallTime, zone);

/** Returns `time` moved to the wall time `day`, at the same time of day on the device. */
function moveToDay(time, day) {
  if (time.isDate) return { ...time, wallTime: day };
  const deviceWallTime = convertToWallTime(getInstant(time), null);
  const instant = convertToInstant(day + deviceWallTime - floorToUnit(deviceWallTime, DAY_MS), null);
  return { ...time, wallTime: convertToWallTime(instant, time.zone) };
}

function setDueDate(component, calendar, dueDate) {
  const start = getTime(component, 'DTSTART', calendar);
  // RFC 5545, sections 3.6.2 and 3.8.2.3: DUE excludes DURATION, has the type of DTSTART and is not before it.
  const template = getTime(component, 'DUE', calendar) ?? start ?? { isDate: true, zone: null };
  const due = dueDate && moveToDay(template, parseWallTime(dueDate).wallTime);
  setTime(component, 'DUE', due);
  removeProperties(component, ['DURATION']);
  if (due && start && getInstant(start) > getInstant(due)) setTime(component, 'DTSTART', due);
}

function editTaskComponent(text, now, editComponent) {
  const calendar = parseCalendar(text);
  const component = findTaskComponent(calendar);
  editComponent(component, calendar);
  markModified(component, now);
  return formatComponent(calendar);
}

/** Writes to `text` the fields in which `values` differs from `previousValues`. Without any it returns `text`. */
export function patchTask(text, previousValues, values, now = Date.now()) {
  const isChanged = (field) => values[field] !== previousValues[field];
  if (!['title', 'notes', 'dueDate'].some(isChanged)) return text;
  return editTaskComponent(text, now, (component, calendar) => {
    if (isChanged('title')) setText(component, 'SUMMARY', values.title.trim());
    if (isChanged('notes')) setText(component, 'DESCRIPTION', values.notes.trim());
    if (isChanged('dueDate')) setDueDate(component, calendar, values.dueDate);
  });
}

export function createTaskText(uid, { title, notes = '', dueDate = null, url }, now = Date.now()) {
  const component = createItem('VTODO', uid, now);
  setText(component, 'STATUS', 'NEEDS-ACTION');
  if (url) setProperties(component, 'URL', [{ value: url }]);
  return patchTask(formatComponent(createCalendar([component])), {}, { title, notes, dueDate }, now);
}

/** Moves a repeating task to its next occurrence. Returns false when there is none. */
function advanceRecurrence(component, calendar) {
  const [rule] = getRules(component);
  const times = {
    DTSTART: getTime(component, 'DTSTART', calendar),
    DUE: getTime(component, 'DUE', calendar),
  };
  const anchor = times.DTSTART ?? times.DUE;
  if (!rule || !anchor || rule.count === 1) return false;

  const { wallTime: start, zone } = anchor;
  const until = rule.until?.isUtc
    ? convertToWallTime(rule.until.wallTime, zone)
    : (rule.until?.wallTime ?? Infinity);
  const [nextStart] = expandRule(rule, start, start + 1, Math.min(until, start + RECURRENCE_LOOKAHEAD_MS));
  if (nextStart === undefined) return false;

  for (const [name, time] of Object.entries(times)) {
    if (time) setTime(component, name, { ...time, wallTime: time.wallTime + nextStart - start });
  }
  if (rule.count) {
    const value = getProperty(component, 'RRULE').value.replace(/COUNT=\d+/i, `COUNT=${rule.count - 1}`);
    setProperties(component, 'RRULE', [{ value }]);
  }
  return true;
}

/** Completing a repeating task leaves it open at its next occurrence. */
export function setTaskDone(text, isDone, now = Date.now()) {
  return editTaskComponent(text, now, (component, calendar) => {
    if (isDone && !advanceRecurrence(component, calendar)) {
      setText(component, 'STATUS', 'COMPLETED');
      setText(component, 'PERCENT-COMPLETE', '100');
      setUtcTime(component, 'COMPLETED', now);
    } else {
      setText(component, 'STATUS', 'NEEDS-ACTION');
      removeProperties(component, ['COMPLETED', 'PERCENT-COMPLETE']);
    }
  });
}
