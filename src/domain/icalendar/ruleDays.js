/** The parts of a Rule that select days (RFC 5545 section 3.3.10). Days are wall times at midnight. */
import { DAY_MS, floorToUnit, WEEK_MS } from './wallTime';

const EPOCH_WEEKDAY = 4;

/** Sunday is 0. */
export function getWeekday(wallTime) {
  return (((Math.floor(wallTime / DAY_MS) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getWeekStart(wallTime, firstWeekday) {
  return floorToUnit(wallTime, DAY_MS) - ((getWeekday(wallTime) - firstWeekday + 7) % 7) * DAY_MS;
}

/** Adds the parts that a rule without a day part takes from DTSTART. */
export function addImpliedParts(rule, start) {
  if (rule.byday || rule.bymonthday || rule.byyearday) return rule;
  const date = new Date(start);
  const bymonthday = [date.getUTCDate()];
  if (rule.freq === 'WEEKLY' || rule.byweekno)
    return { ...rule, byday: [{ weekday: getWeekday(start), ordinal: 0 }] };
  if (rule.freq === 'MONTHLY') return { ...rule, bymonthday };
  if (rule.freq === 'YEARLY') return { bymonth: [date.getUTCMonth() + 1], ...rule, bymonthday };
  return rule;
}

/** Returns true when `day` is in the unit of `range` that `position` names. -1 is the last unit. */
function isAtPosition(day, position, range, unitMs) {
  if (position > 0) return Math.floor((day - range.start) / unitMs) + 1 === position;
  return Math.floor((day - range.end) / unitMs) === position;
}

/** Returns the range of the numbered weeks around `day`. Week 1 is the one that contains 4 January. */
function getWeekYearRange(day, firstWeekday) {
  const year = new Date(getWeekStart(day, firstWeekday) + 3 * DAY_MS).getUTCFullYear();
  const [start, end] = [year, year + 1].map((value) => getWeekStart(Date.UTC(value, 0, 4), firstWeekday));
  return { start, end };
}

function matchesPart(positions, day, range, unitMs) {
  return !positions || positions.some((position) => isAtPosition(day, position, range, unitMs));
}

function describeMonth(day) {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const index = date.getUTCMonth();
  return {
    number: index + 1,
    range: { start: Date.UTC(year, index), end: Date.UTC(year, index + 1) },
    yearRange: { start: Date.UTC(year, 0), end: Date.UTC(year + 1, 0) },
  };
}

/** Returns the function that tells whether the rule selects a day. */
export function createDayMatcher({ freq, weekStart, byday, bymonth, bymonthday, byyearday, byweekno }) {
  const allowsOrdinals = freq === 'MONTHLY' || freq === 'YEARLY';
  // Consecutive calls are mostly about one month, and describing it takes longer than all the checks.
  let month = null;

  function matchesWeekday({ weekday, ordinal }, day) {
    if (weekday !== getWeekday(day)) return false;
    const range = freq === 'MONTHLY' || bymonth ? month.range : month.yearRange;
    return ordinal === 0 || !allowsOrdinals || isAtPosition(day, ordinal, range, WEEK_MS);
  }

  return function matchesDay(day) {
    if (!month || day < month.range.start || day >= month.range.end) month = describeMonth(day);
    return (
      (!bymonth || bymonth.includes(month.number)) &&
      (!byday || byday.some((entry) => matchesWeekday(entry, day))) &&
      matchesPart(bymonthday, day, month.range, DAY_MS) &&
      matchesPart(byyearday, day, month.yearRange, DAY_MS) &&
      (!byweekno || matchesPart(byweekno, day, getWeekYearRange(day, weekStart), WEEK_MS))
    );
  };
}
