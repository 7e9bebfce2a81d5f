import { createComponent, getChildren } from '../icalendar/components';
import { getKeyword, getProperty, setProperties } from '../icalendar/properties';
import { parseDuration, parseTime } from '../icalendar/times';
import { MINUTE_MS, parseWallTime } from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime } from '../icalendar/zones';

/**
 * @typedef {object} Alarm
 * @property {number} minutes Before the start of the event; negative for an alarm after it.
 * @property {number} [instant] Set for an absolute trigger, which fires once for a whole series.
 */

// The server sends an EMAIL alarm itself, and NONE is Apple's placeholder (RFC 9074).
const SILENT_ACTIONS = ['EMAIL', 'NONE'];

function parseTrigger(trigger, { start, duration }, calendar) {
  if (parseWallTime(trigger.value)) {
    const { wallTime, zone } = parseTime('TRIGGER', trigger, calendar);
    const instant = convertToInstant(wallTime, zone);
    return {
      instant,
      minutes: Math.round((convertToInstant(start.wallTime, start.zone) - instant) / MINUTE_MS),
    };
  }
  const offset = parseDuration(trigger.value);
  const baseMs = trigger.parameters.related?.toUpperCase() === 'END' ? duration.wallMs + duration.exactMs : 0;
  return { minutes: 0 - Math.round((baseMs + offset.wallMs + offset.exactMs) / MINUTE_MS) };
}

function getAlarmComponents(component) {
  return getChildren(component, 'VALARM').filter((alarm) => {
    const value = getProperty(alarm, 'TRIGGER')?.value ?? '';
    return (
      (parseDuration(value) || parseWallTime(value)) && !SILENT_ACTIONS.includes(getKeyword(alarm, 'ACTION'))
    );
  });
}

/** @returns {Alarm[]} */
export function getAlarms(component, span, calendar) {
  return getAlarmComponents(component).map((alarm) =>
    parseTrigger(getProperty(alarm, 'TRIGGER'), span, calendar),
  );
}

/** Changes the first alarm and keeps the others. Null `minutes` removes them all. */
export function setReminder(component, minutes) {
  const alarms = getAlarmComponents(component);
  if (minutes === null) {
    component.children = component.children.filter((child) => !alarms.includes(child));
    return;
  }
  const alarm = alarms[0] ?? createComponent('VALARM', ['ACTION:DISPLAY', 'DESCRIPTION:Reminder']);
  if (alarms.length === 0) component.children.push(alarm);
  setProperties(alarm, 'TRIGGER', [{ value: `${minutes > 0 ? '-' : ''}PT${Math.abs(minutes)}M` }]);
}

function getAlarmTime({ instant, minutes }, { start, isAllDay }) {
  if (instant !== undefined) return instant;
  // "At 9:00 on the day" stays at 9:00 on the day of a DST change.
  if (isAllDay) return convertToInstant(convertToWallTime(start, null) - minutes * MINUTE_MS, null);
  return start - minutes * MINUTE_MS;
}

/** Lists `{time, occurrence}` for each distinct time between `from` and `to` at which an alarm fires. */
export function listAlarmTimes(occurrences, from, to) {
  const occurrencesByTime = new Map();
  for (const occurrence of occurrences) {
    for (const alarm of occurrence.event.alarms) {
      const time = getAlarmTime(alarm, occurrence);
      if (time > from && time < to && !occurrencesByTime.has(time)) occurrencesByTime.set(time, occurrence);
    }
  }
  return [...occurrencesByTime].map(([time, occurrence]) => ({ time, occurrence }));
}
