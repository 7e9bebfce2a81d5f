/** A stored object is one VCALENDAR with the components of one UID (RFC 4791 section 4.1). */
import {
  CalendarError,
  createCalendar,
  createComponent,
  formatComponent,
  getChildren,
  parseCalendar,
  parseCalendars,
} from './components';
import { getProperties, getText, getUid, removeProperties, setText } from './properties';
import { getRules } from './recurrenceRules';
import { getTime, setUtcTime } from './times';
import { groupBy } from '../arrays';

const KINDS_BY_COMPONENT_NAME = { VEVENT: 'event', VTODO: 'task' };
const TIME_NAMES = ['DTSTART', 'DTEND', 'DUE', 'RECURRENCE-ID'];

const isItem = ({ name }) => Object.hasOwn(KINDS_BY_COMPONENT_NAME, name);

/** Returns a new VEVENT or VTODO. */
export function createItem(name, uid, now) {
  const item = createComponent(name);
  setText(item, 'UID', uid);
  setUtcTime(item, 'DTSTAMP', now);
  setUtcTime(item, 'CREATED', now);
  return item;
}

function indexZoneDefinitions(calendars) {
  const definitions = calendars.flatMap((calendar) => getChildren(calendar, 'VTIMEZONE'));
  return new Map(definitions.map((definition) => [getText(definition, 'TZID').trim(), definition]));
}

function validateItem(item, calendar) {
  if (item.isTruncated) throw new CalendarError('calendar_truncated', `${item.name} has no END line.`);
  const [start, , , recurrenceId] = TIME_NAMES.map((name) => getTime(item, name, calendar));
  if (item.name === 'VEVENT' && !start && !recurrenceId)
    throw new CalendarError('calendar_date_invalid', 'VEVENT has no DTSTART.');
  getRules(item);
}

function buildObject(entries) {
  const [{ source, definitionsById }] = entries;
  const items = entries.map(({ item }) => item);
  const definitions = items
    .flatMap((item) => [...TIME_NAMES, 'EXDATE', 'RDATE'].flatMap((name) => getProperties(item, name)))
    .flatMap(({ parameters }) => definitionsById.get(parameters.tzid?.trim()) ?? []);
  const calendar = createCalendar([...new Set(definitions), ...items]);
  if (getText(source, 'PRODID')) setText(calendar, 'PRODID', getText(source, 'PRODID'));
  items.forEach((item) => validateItem(item, calendar));
  return formatComponent(calendar);
}

/**
 * Splits a file into one object per UID. An item without a UID gets one from `createUid`.
 * Throws a CalendarError when `text` is not iCalendar.
 * @returns {{objects: {kind: 'event' | 'task', uid: string, text: string}[],
 *   errors: {kind: 'event' | 'task', uid: string, title: string, error: CalendarError}[]}}
 */
export function splitCalendarFile(text, createUid) {
  const entries = parseCalendars(text).flatMap((source) => {
    const definitionsById = indexZoneDefinitions([source]);
    return source.children.filter(isItem).map((item) => {
      if (!getUid(item)) setText(item, 'UID', createUid());
      return { source, definitionsById, item, kind: KINDS_BY_COMPONENT_NAME[item.name], uid: getUid(item) };
    });
  });
  const objects = [];
  const errors = [];
  for (const group of groupBy(entries, ({ kind, uid }) => `${kind}:${uid}`).values()) {
    const [{ kind, uid, item }] = group;
    try {
      objects.push({ kind, uid, text: buildObject(group) });
    } catch (error) {
      if (!(error instanceof CalendarError)) throw error;
      errors.push({ kind, uid, title: getText(item, 'SUMMARY'), error });
    }
  }
  return { objects, errors };
}

/** Joins the texts of stored objects into one file that has each VTIMEZONE once. */
export function joinCalendarObjects(texts) {
  const calendars = texts.map(parseCalendar);
  const items = calendars.flatMap(({ children }) => children.filter(({ name }) => name !== 'VTIMEZONE'));
  return formatComponent(createCalendar([...indexZoneDefinitions(calendars).values(), ...items]));
}

/** Returns a copy under `uid`. It has no ORGANIZER, or a scheduling server would invite everyone again. */
export function duplicateCalendarObject(text, uid) {
  const calendar = parseCalendar(text);
  for (const item of calendar.children.filter(isItem)) {
    setText(item, 'UID', uid);
    removeProperties(item, ['ORGANIZER']);
  }
  return formatComponent(calendar);
}
