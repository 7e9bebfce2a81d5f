/** Days and periods in the zone of the device. A day is the instant of its midnight. */
import moment from 'moment';

import { overlapsRange } from './occurrences';
import { getWeekStart } from '../icalendar/ruleDays';
import { DAY_MS, floorToUnit, WEEK_MS } from '../icalendar/wallTime';
import { convertToInstant, convertToWallTime } from '../icalendar/zones';

export const VIEWS = ['week', 'month', 'year'];

export function getPeriodStart(instant, unit) {
  return moment(instant).startOf(unit).valueOf();
}

export function getDay(instant) {
  return getPeriodStart(instant, 'day');
}

export function getNextDay(day) {
  return addPeriods(day, 'day', 1);
}

export function addPeriods(day, unit, count) {
  return getDay(moment(day).add(count, unit));
}

/** Returns the date of `instant` as a wall time. */
export function getWallDay(instant) {
  return floorToUnit(convertToWallTime(instant, null), DAY_MS);
}

/** Lists the days of the full weeks that cover the 'week' or 'month' around `day`. */
export function listGridDays(day, view, firstWeekday) {
  const bounds = view === 'week' ? [day, day] : [moment(day).startOf('month'), moment(day).endOf('month')];
  const [firstWeek, lastWeek] = bounds.map((time) => getWeekStart(getWallDay(time.valueOf()), firstWeekday));
  const dayCount = (lastWeek + WEEK_MS - firstWeek) / DAY_MS;
  return Array.from({ length: dayCount }, (_, index) => convertToInstant(firstWeek + index * DAY_MS, null));
}

/** Returns a Map from each of `days` to the occurrences that overlap it. */
export function groupByDay(occurrences, days) {
  return new Map(
    days.map((day) => {
      const nextDay = getNextDay(day);
      return [day, occurrences.filter((occurrence) => overlapsRange(occurrence, day, nextDay))];
    }),
  );
}

/** Returns the sorted wall days from `from` to `to` that one of `spans` (`{start, end}` instants) touches. */
export function listCoveredDays(spans, from, to) {
  const days = new Set();
  for (const { start, end } of spans) {
    const lastDay = getWallDay(Math.min(Math.max(start, end - 1), to - 1));
    for (let day = getWallDay(Math.max(start, from)); day <= lastDay; day += DAY_MS) days.add(day);
  }
  return [...days].sort((first, second) => first - second);
}
