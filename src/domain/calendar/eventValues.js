/** The values of the event editor, and their rules. */
import moment from 'moment';
import { z } from 'zod';

import { NO_REPEAT, readRepeat } from './repeat';
import { HOUR_MS } from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime } from '../icalendar/zones';

/**
 * @typedef {object} EventValues
 * @property {string} title
 * @property {string} location
 * @property {string} notes
 * @property {boolean} isAllDay
 * @property {number} start An instant. For an all-day event only its day counts.
 * @property {number} end An instant. For an all-day event it is on the last day.
 * @property {number | null} reminderMinutes
 * @property {import('./repeat').Repeat} repeat
 */

const MORNING_HOUR = 9;
const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_REMINDER_MINUTES = 10;
const TIMED_REMINDER_MINUTES = [0, 5, 10, 15, 30, 60, 120, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];
const ALL_DAY_REMINDER_MINUTES = [0, 1, 2, 7].map(
  (dayCount) => dayCount * MINUTES_PER_DAY - MORNING_HOUR * 60,
);

/** Each message is a key of the i18n catalog. */
export const eventValuesSchema = z
  .looseObject({ title: z.string().regex(/\S/, 'calendar:errors.titleMissing') })
  .refine(({ start, end, isAllDay }) => !moment(end).isBefore(start, isAllDay ? 'day' : 'minute'), {
    path: ['end'],
    error: 'calendar:errors.endBeforeStart',
  })
  .refine(({ start, repeat }) => !repeat.untilDate || !moment(repeat.untilDate).isBefore(start, 'day'), {
    path: ['repeat'],
    error: 'calendar:errors.repeatEndsBeforeStart',
  });

export function getDefaultReminderMinutes(isAllDay) {
  return isAllDay ? ALL_DAY_REMINDER_MINUTES[0] : DEFAULT_REMINDER_MINUTES;
}

export function listReminderChoices(isAllDay) {
  return isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
}

/** Returns the next full hour when `day` is today, and the morning of any other day. */
export function suggestStart(day, now) {
  const time = moment(day).isSame(now, 'day') ? moment(now).add(1, 'hour') : moment(day).hour(MORNING_HOUR);
  return time.startOf('hour').valueOf();
}

/** @returns {EventValues} */
export function createEventValues({ start, title = '', notes = '' }) {
  return {
    title,
    location: '',
    notes,
    isAllDay: false,
    start,
    end: start + HOUR_MS,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    repeat: NO_REPEAT,
  };
}

/** @returns {EventValues} */
export function readEventValues(series, { event, isAllDay, start, end }, notes) {
  return {
    title: event.title,
    location: event.location,
    notes,
    isAllDay,
    // The hours appear when the user turns All-day off.
    start: isAllDay ? moment(start).hour(MORNING_HOUR).valueOf() : start,
    end: isAllDay
      ? moment(Math.max(start, end - 1))
          .hour(MORNING_HOUR + 1)
          .startOf('hour')
          .valueOf()
      : end,
    reminderMinutes: event.alarms[0]?.minutes ?? null,
    repeat: readRepeat(series),
  };
}

/** Returns the values that change with the start: the end keeps the duration, and the weekdays include the start. */
export function moveStart(values, start) {
  const durationMs = Math.max(0, convertToWallTime(values.end, null) - convertToWallTime(values.start, null));
  const [oldWeekday, newWeekday] = [values.start, start].map((instant) => moment(instant).day());
  const { weekdays } = values.repeat;
  const movedWeekdays = weekdays.map((weekday) => (weekday === oldWeekday ? newWeekday : weekday)).sort();
  return {
    start,
    end: convertToInstant(convertToWallTime(start, null) + durationMs, null),
    repeat: weekdays.includes(newWeekday) ? values.repeat : { ...values.repeat, weekdays: movedWeekdays },
  };
}

/** Returns the values that change with All-day, where "10 minutes before" would be in the night. */
export function switchAllDay({ reminderMinutes }, isAllDay) {
  return { isAllDay, reminderMinutes: reminderMinutes === null ? null : getDefaultReminderMinutes(isAllDay) };
}

/** Returns the entries of `values` that differ from `original`. */
export function pickChangedValues(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]),
    ),
  );
}
