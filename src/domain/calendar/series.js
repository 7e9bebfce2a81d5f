/** Reads the VEVENTs of a stored object into plain data, which the index stores and the views expand. */
import { getAlarms } from './alarms';
import { getAttendees } from './participants';
import { CalendarError, getChildren } from '../icalendar/components';
import { getKeyword, getProperties, getProperty, getSequence, getText } from '../icalendar/properties';
import { getRules } from '../icalendar/recurrenceRules';
import { findLastInstance } from '../icalendar/ruleExpansion';
import { getTime, parseDuration, parseTime } from '../icalendar/times';
import { DAY_MS, floorToUnit, HOUR_MS, parseWallTime } from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime, UTC_ZONE } from '../icalendar/zones';

/**
 * @typedef {object} Event One VEVENT.
 * @property {string} title
 * @property {string} location
 * @property {import('../icalendar/times').Time} start
 * @property {{wallMs: number, exactMs: number}} duration
 * @property {import('./alarms').Alarm[]} alarms
 * @property {string[]} declinedBy
 * @property {boolean} isCancelled
 * @property {boolean} isTransparent
 */

/**
 * @typedef {object} Series A recurrence id is the original start of an instance, as a wall time of the master.
 * @property {Event | null} master Null when the object has only overrides.
 * @property {(import('../icalendar/recurrenceRules').Rule & {end: number})[]} rules `end` is inclusive.
 * @property {{recurrenceId: number, duration?: object}[]} addedInstances
 * @property {number[]} excludedIds
 * @property {(Event & {recurrenceId: number, isRange: boolean})[]} overrides
 */

const isSameZone = (first, second) => Boolean(first) === Boolean(second) && first?.id === second?.id;

/** Converts a RECURRENCE-ID, EXDATE or RDATE, whose type and zone can differ from those of DTSTART. */
export function convertToRecurrenceId({ wallTime, isDate, zone }, start) {
  if (start.isDate) {
    // Exchange writes the local midnight of an all-day instance in UTC, which is the evening before in the east.
    const toleranceMs = isSameZone(zone, UTC_ZONE) ? 11 * HOUR_MS : 0;
    return floorToUnit(wallTime + toleranceMs, DAY_MS);
  }
  if (isDate) return wallTime + start.wallTime - floorToUnit(start.wallTime, DAY_MS);
  if (!zone || !start.zone || isSameZone(zone, start.zone)) return wallTime;
  return convertToWallTime(convertToInstant(wallTime, zone), start.zone);
}

/** Swaps an end that precedes its start. A DATE next to a DATE-TIME is midnight in the zone of the latter. */
function measureSpan(statedStart, statedEnd) {
  const isDate = statedStart.isDate && statedEnd.isDate;
  const start = { ...statedStart, isDate, zone: statedStart.zone ?? statedEnd.zone };
  const end = { ...statedEnd, isDate, zone: statedEnd.zone ?? statedStart.zone };
  const duration = isSameZone(start.zone, end.zone)
    ? { wallMs: end.wallTime - start.wallTime, exactMs: 0 }
    : {
        wallMs: 0,
        exactMs: convertToInstant(end.wallTime, end.zone) - convertToInstant(start.wallTime, start.zone),
      };
  return duration.wallMs + duration.exactMs < 0 ? measureSpan(end, start) : { start, duration };
}

function readSpan(component, calendar) {
  const start = getTime(component, 'DTSTART', calendar) ?? getTime(component, 'RECURRENCE-ID', calendar);
  if (!start) throw new CalendarError('calendar_date_invalid', 'VEVENT has no DTSTART.');
  const end = getTime(component, 'DTEND', calendar);
  if (end) return measureSpan(start, end);
  // RFC 5545 section 3.6.1: without an end, a DATE lasts one day and a DATE-TIME has no duration.
  const duration = parseDuration(getText(component, 'DURATION')) ?? {
    wallMs: start.isDate ? DAY_MS : 0,
    exactMs: 0,
  };
  const totalMs = duration.wallMs + duration.exactMs;
  if (totalMs >= 0 && !start.isDate) return { start, duration };
  return measureSpan(start, { ...start, wallTime: start.wallTime + totalMs, isDate: totalMs % DAY_MS === 0 });
}

/** @returns {Event} */
export function readEvent(component, calendar) {
  const span = readSpan(component, calendar);
  return {
    title: getText(component, 'SUMMARY'),
    location: getText(component, 'LOCATION'),
    ...span,
    alarms: getAlarms(component, span, calendar),
    declinedBy: getAttendees(component).flatMap(({ email, status }) => (status === 'DECLINED' ? email : [])),
    isCancelled: getKeyword(component, 'STATUS') === 'CANCELLED',
    isTransparent: getKeyword(component, 'TRANSP') === 'TRANSPARENT',
  };
}

/** Reads the EXDATE or RDATE values. An empty or invalid one is skipped. */
function readInstances(component, name, start, calendar) {
  return getProperties(component, name).flatMap(({ value: list, parameters }) =>
    list.split(',').flatMap((period) => {
      const [value, endValue = ''] = period.split('/');
      if (!parseWallTime(value)) return [];
      const time = parseTime(name, { value, parameters }, calendar);
      const duration = parseWallTime(endValue)
        ? measureSpan(time, parseTime(name, { value: endValue, parameters }, calendar)).duration
        : parseDuration(endValue);
      return { recurrenceId: convertToRecurrenceId(time, start), ...(duration && { duration }) };
    }),
  );
}

function findRuleEnd(rule, start) {
  const lastInstance = findLastInstance(rule, start.wallTime);
  if (!rule.until) return lastInstance;
  const { wallTime, isDate, isUtc } = rule.until;
  const until = isUtc && start.zone ? convertToWallTime(wallTime, start.zone) : wallTime;
  return Math.min(lastInstance, isDate ? until + DAY_MS - 1 : until);
}

function readRules(component, start) {
  return getRules(component).map((statedRule) => {
    // RFC 5545 section 3.3.10: the time parts are ignored when DTSTART is a DATE.
    const { byhour, byminute, bysecond, ...dateRule } = statedRule;
    const rule = start.isDate ? dateRule : statedRule;
    return { ...rule, end: findRuleEnd(rule, start) };
  });
}

/** Returns the VEVENTs by recurrence id, with the master under null. Of duplicates, the highest SEQUENCE wins. */
export function indexEventComponents(calendar) {
  const components = getChildren(calendar, 'VEVENT').sort(
    (first, second) => getSequence(second) - getSequence(first),
  );
  const master = components.find((component) => !getTime(component, 'RECURRENCE-ID', calendar));
  const start = master && readSpan(master, calendar).start;
  const componentsById = new Map(master ? [[null, master]] : []);
  for (const component of components) {
    const time = getTime(component, 'RECURRENCE-ID', calendar);
    const recurrenceId = time && convertToRecurrenceId(time, start ?? time);
    if (!componentsById.has(recurrenceId)) componentsById.set(recurrenceId, component);
  }
  return componentsById;
}

export function isRangeOverride(component) {
  return getProperty(component, 'RECURRENCE-ID')?.parameters.range?.toUpperCase() === 'THISANDFUTURE';
}

/** @returns {Series} */
export function readSeries(calendar) {
  const componentsById = indexEventComponents(calendar);
  if (componentsById.size === 0) throw new CalendarError('calendar_missing', 'VCALENDAR has no VEVENT.');
  const overrides = [...componentsById]
    .filter(([recurrenceId]) => recurrenceId !== null)
    .map(([recurrenceId, override]) => ({
      ...readEvent(override, calendar),
      recurrenceId,
      isRange: isRangeOverride(override),
    }))
    .sort((first, second) => first.recurrenceId - second.recurrenceId);
  const component = componentsById.get(null);
  if (!component) return { master: null, rules: [], addedInstances: [], excludedIds: [], overrides };
  const master = readEvent(component, calendar);
  return {
    master,
    rules: readRules(component, master.start),
    addedInstances: readInstances(component, 'RDATE', master.start, calendar),
    excludedIds: readInstances(component, 'EXDATE', master.start, calendar).map(
      ({ recurrenceId }) => recurrenceId,
    ),
    overrides,
  };
}

export function listEvents({ master, overrides }) {
  return master ? [master, ...overrides] : overrides;
}

export function isRecurring(series) {
  return series.rules.length + series.addedInstances.length + listEvents(series).length > 1;
}
