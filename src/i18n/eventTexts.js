import moment from 'moment';

import { formatDate, formatTime, formatWeekdayDate, getFirstWeekday } from './formats';
import { i18n } from './index';

const MINUTES_BY_UNIT = { weeks: 7 * 24 * 60, days: 24 * 60, hours: 60, minutes: 1 };
const NO_BREAK_SPACE = '\u00A0';
const WORKING_WEEKDAYS = '1,2,3,4,5';

const translateKey = (key, options) => i18n.t(`calendar:${key}`, options);

export function getEventTitle({ title }) {
  return title.trim() || translateKey('untitled');
}

/** Lists the weekdays in the order of the locale. Sunday is 0. */
export function listWeekdays() {
  return Array.from({ length: 7 }, (_, index) => (getFirstWeekday() + index) % 7);
}

/** @param {'long' | 'short' | 'narrow'} width */
export function formatWeekday(weekday, width) {
  // 2 January 2000 was a Sunday.
  return formatDate(new Date(2000, 0, 2 + weekday, 12), { weekday: width });
}

/** Russian month names are lower case, also where they stand alone. */
export function formatMonthName(day) {
  return formatDate(day, { month: 'long' }).replace(/^./, (letter) => letter.toUpperCase());
}

/** Formats "11–17 January" or "25 Jan – 3 Feb". Hermes has no Intl.DateTimeFormat#formatRange. */
export function formatDayRange(firstDay, lastDay) {
  const year = moment(lastDay).isSame(moment(), 'year') ? undefined : 'numeric';
  const shortDate = { day: 'numeric', month: 'short' };
  if (!moment(firstDay).isSame(lastDay, 'month'))
    return `${formatDate(firstDay, shortDate)} – ${formatDate(lastDay, { ...shortDate, year })}`;
  const [first, last] = [firstDay, lastDay].map((day) => moment(day).date());
  const lastDate = formatDate(lastDay, year ? { ...shortDate, year } : { day: 'numeric', month: 'long' });
  return lastDate.replace(new RegExp(`\\b${last}\\b`), translateKey('dayRange', { first, last }));
}

/** Formats the day and the time of day of an occurrence, as in "Thu 14 Jan, 10:00 – 11:00". */
export function formatOccurrenceTime({ start, end, isAllDay }, width = 'short') {
  const [firstDay, lastDay] = [start, Math.max(start, end - 1)].map((time) => formatWeekdayDate(time, width));
  if (isAllDay) return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  if (firstDay === lastDay) return `${firstDay}, ${formatTimeRange({ start, end })}`;
  return `${firstDay}, ${formatTime(start)} – ${formatWeekdayDate(end, width)}, ${formatTime(end)}`;
}

export function formatTimeRange({ start, end }) {
  return [...new Set([start, end])]
    .map((time) => formatTime(time).replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}– `);
}

/** @param {import('../domain/calendar/repeat').Repeat} repeat */
export function describeRepeat({ frequency, interval, weekdays }) {
  if (frequency === 'none') return '';
  if (frequency === 'custom') return translateKey('repeat.repeats');
  if (interval === 1 && weekdays.join() === WORKING_WEEKDAYS) return translateKey('repeat.everyWeekday');
  const period =
    interval === 1
      ? translateKey(`repeat.frequencies.${frequency}`)
      : translateKey(`repeat.intervals.${frequency}`, { count: interval });
  const names = listWeekdays().flatMap((weekday) =>
    weekdays.includes(weekday) ? formatWeekday(weekday, 'short') : [],
  );
  return names.length > 0 ? `${period}: ${names.join(', ')}` : period;
}

/** Returns '' for a series without an end. */
export function describeRepeatEnd({ untilDate, count }) {
  if (untilDate)
    return translateKey('repeat.until', { date: formatWeekdayDate(moment(untilDate).valueOf()) });
  return count ? translateKey('repeat.times', { count }) : '';
}

export function describeReminder(minutes, isAllDay) {
  if (minutes === null) return translateKey('reminder.none');
  if (isAllDay && minutes > -MINUTES_BY_UNIT.days) {
    const count = Math.ceil(minutes / MINUTES_BY_UNIT.days);
    const time = formatTime(new Date(2000, 0, 1, 0, count * MINUTES_BY_UNIT.days - minutes));
    return count > 0
      ? translateKey('reminder.daysBeforeAt', { count, time })
      : translateKey('reminder.sameDayAt', { time });
  }
  if (minutes === 0) return translateKey('reminder.atStart');
  if (minutes < 0) return translateKey('reminder.minutesAfter', { count: -minutes });
  const [unit, unitMinutes] = Object.entries(MINUTES_BY_UNIT).find(([, size]) => minutes % size === 0);
  return translateKey(`reminder.${unit}Before`, { count: minutes / unitMinutes });
}
