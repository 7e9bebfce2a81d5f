/** The recurrence rules that the editor can express. It keeps any other rule as the frequency 'custom'. */
import { WEEKDAY_CODES } from '../icalendar/recurrenceRules';
import { getWeekday } from '../icalendar/ruleDays';
import {
  DAY_MS,
  floorToUnit,
  formatIsoDate,
  formatWallTime,
  parseWallTime,
  SECOND_MS,
} from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime } from '../icalendar/zones';

/**
 * @typedef {object} Repeat Its weekdays and dates are those of the device, which can differ from the event's.
 * @property {'none' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY' | 'custom'} frequency
 * @property {number} interval
 * @property {number[]} weekdays Of a weekly rule. Empty stands for the weekday of the start.
 * @property {'day' | 'weekday' | 'lastWeekday'} monthlyMode What a monthly rule takes from the start.
 * @property {string | null} untilDate YYYY-MM-DD, inclusive.
 * @property {number | null} count
 */

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

/** @type {Repeat} */
export const NO_REPEAT = {
  frequency: 'none',
  interval: 1,
  weekdays: [],
  monthlyMode: 'day',
  untilDate: null,
  count: null,
};

const UNSUPPORTED_PARTS = ['bysecond', 'byminute', 'byhour', 'byyearday', 'byweekno', 'bysetpos'];

export function getWeekdayOrdinal(dayOfMonth) {
  return Math.ceil(dayOfMonth / 7);
}

/** Returns by how many days the device's date of `start` is ahead of the date in the event's zone. */
function getDayDifference({ wallTime, zone }) {
  const deviceTime = convertToWallTime(convertToInstant(wallTime, zone), null);
  return Math.floor(deviceTime / DAY_MS) - Math.floor(wallTime / DAY_MS);
}

function shiftWeekdays(weekdays, dayCount) {
  return weekdays.map((weekday) => (weekday + dayCount + 7) % 7).sort();
}

function readPattern(rule, start) {
  const { freq, byday, bymonth, bymonthday } = rule;
  const date = new Date(start.wallTime);
  const restatesStart =
    (!bymonth || (freq === 'YEARLY' && bymonth.join() === String(date.getUTCMonth() + 1))) &&
    (!bymonthday ||
      ((freq === 'MONTHLY' || bymonth) && !byday && bymonthday.join() === String(date.getUTCDate())));
  if (!FREQUENCIES.includes(freq) || !restatesStart || UNSUPPORTED_PARTS.some((name) => rule[name]))
    return null;
  if (!byday) return { frequency: freq };

  const isStartWeekday = byday.length === 1 && byday[0].weekday === date.getUTCDay();
  if (freq === 'WEEKLY' || (freq === 'DAILY' && rule.interval === 1)) {
    const weekdays = isStartWeekday ? [] : byday.map(({ weekday }) => weekday);
    return { frequency: 'WEEKLY', weekdays: shiftWeekdays(weekdays, getDayDifference(start)) };
  }
  const monthlyMode = { [-1]: 'lastWeekday', [getWeekdayOrdinal(date.getUTCDate())]: 'weekday' }[
    byday[0].ordinal
  ];
  return freq === 'MONTHLY' && isStartWeekday && monthlyMode ? { frequency: freq, monthlyMode } : null;
}

/** Returns the last day, as a wall time, on which `rule` allows an instance at the time of day of `start`. */
export function getLastRuleDay(rule, start) {
  return floorToUnit(rule.end - start.wallTime, DAY_MS) + floorToUnit(start.wallTime, DAY_MS);
}

export function readRepeatEnd({ master, rules: [rule] }) {
  if (!rule?.until) return { untilDate: null, count: rule?.count ?? null };
  return {
    untilDate: formatIsoDate(getLastRuleDay(rule, master.start) + getDayDifference(master.start) * DAY_MS),
    count: null,
  };
}

/** @returns {Repeat} */
export function readRepeat(series) {
  const { master, rules, addedInstances } = series;
  if (rules.length + addedInstances.length === 0) return NO_REPEAT;
  const pattern = rules.length === 1 && readPattern(rules[0], master.start);
  if (!pattern) return { ...NO_REPEAT, frequency: 'custom' };
  return { ...NO_REPEAT, ...pattern, interval: rules[0].interval, ...readRepeatEnd(series) };
}

/** RFC 5545 section 3.3.10: UNTIL has the type of DTSTART, and is in UTC when DTSTART has a zone. */
export function formatUntilPart(wallTime, { isDate, zone }) {
  return `UNTIL=${zone ? `${formatWallTime(convertToInstant(wallTime, zone))}Z` : formatWallTime(wallTime, isDate)}`;
}

function formatWeekdays({ frequency, weekdays, monthlyMode }, start) {
  if (frequency === 'WEEKLY') {
    return shiftWeekdays(weekdays, -getDayDifference(start))
      .map((weekday) => WEEKDAY_CODES[weekday])
      .join();
  }
  if (frequency !== 'MONTHLY' || monthlyMode === 'day') return '';
  const ordinal = getWeekdayOrdinal(new Date(start.wallTime).getUTCDate());
  return `${monthlyMode === 'weekday' ? ordinal : -1}${WEEKDAY_CODES[getWeekday(start.wallTime)]}`;
}

/** Returns the RRULE value of a Repeat whose frequency is one of FREQUENCIES. */
export function formatRepeat(repeat, start) {
  const { frequency, interval, untilDate, count } = repeat;
  const weekdays = formatWeekdays(repeat, start);
  const parts = [`FREQ=${frequency}`];
  if (interval > 1) parts.push(`INTERVAL=${interval}`);
  if (weekdays) parts.push(`BYDAY=${weekdays}`);
  if (untilDate) {
    const lastDay = parseWallTime(untilDate).wallTime - getDayDifference(start) * DAY_MS;
    parts.push(formatUntilPart(lastDay + DAY_MS - SECOND_MS, start));
  } else if (count) {
    parts.push(`COUNT=${count}`);
  }
  return parts.join(';');
}
