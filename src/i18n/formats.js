import moment from 'moment';

import { getFormatLocale, i18n } from './index';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

// Creating a formatter is slow on Hermes, and lists format a date per row.
const dateFormatters = new Map();

/**
 * @param {Date | number} date
 * @param {Intl.DateTimeFormatOptions} options
 */
export function formatDate(date, options) {
  const { tag } = getFormatLocale();
  // A formatter keeps the time zone of its creation, so the key changes with the device's UTC offset.
  const key = JSON.stringify([tag, options, new Date().getTimezoneOffset()]);
  if (!dateFormatters.has(key)) dateFormatters.set(key, new Intl.DateTimeFormat(tag, options));
  return dateFormatters.get(key).format(date);
}

function chooseYearFormat(date) {
  return new Date(date).getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
}

export function formatTime(date) {
  const { uses24HourClock } = getFormatLocale();
  const clock = uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  return formatDate(date, { hour: 'numeric', minute: '2-digit', ...clock });
}

/** Formats a full `hour` from 0 to 23 as "15:00" or "3 PM". */
export function formatHour(hour) {
  return formatTime(new Date(2000, 0, 1, hour)).replace(/:00(?=\s)/, '');
}

/**
 * Formats a date with its weekday, and with its year unless that is the current one.
 * @param {'long' | 'short'} width
 */
export function formatWeekdayDate(date, width = 'short') {
  return formatDate(date, { weekday: width, day: 'numeric', month: width, year: chooseYearFormat(date) });
}

/** Sunday is 0. A device that reports no first weekday gets Monday, as in ISO 8601. */
export function getFirstWeekday() {
  return getFormatLocale().firstWeekday ?? 1;
}

export function formatDateTime(date) {
  return `${formatDate(date, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' })}, ${formatTime(date)}`;
}

function countDaysSince(date) {
  return moment().startOf('day').diff(moment(date).startOf('day'), 'days');
}

/**
 * Names a day relative to today: "Today", "Yesterday", a weekday of the past week, or a date.
 * @param {'long' | 'short'} width
 */
export function formatDay(date, width = 'long') {
  const dayCount = countDaysSince(date);
  if (dayCount === -1) return i18n.t('tomorrow');
  if (dayCount === 0) return i18n.t('today');
  if (dayCount === 1) return i18n.t('yesterday');
  if (dayCount > 1 && dayCount < 7) return formatDate(date, { weekday: width });
  return formatDate(date, { day: 'numeric', month: width, year: chooseYearFormat(date) });
}

/** Formats the time for today, and the short day otherwise. */
export function formatListTimestamp(date) {
  return countDaysSince(date) === 0 ? formatTime(date) : formatDay(date, 'short');
}

export function formatByteCount(byteCount) {
  const exponent = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), BYTE_UNITS.length - 1);
  const options = { maximumFractionDigits: exponent >= 2 ? 1 : 0 };
  const value = (byteCount / 1024 ** exponent).toLocaleString(getFormatLocale().tag, options);
  return i18n.t(`sizes.${BYTE_UNITS[exponent]}`, { value });
}
