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
function isAtPosition(day, position, [rangeStart, rangeEnd], unitMs) {
  if (position > 0) return Math.floor((day - rangeStart) / unitMs) + 1 === position;
  return Math.floor((day - rangeEnd) / unitMs) === position;
}

/** Returns the range of the numbered weeks around `day`. Week 1 is the one that contains 4 January. */
function getWeekYearRange(day, firstWeekday) {
  const year = new Date(getWeekStart(day, firstWeekday) + 3 * DAY_MS).getUTCFullYear();
  return [year, year + 1].map((value) => getWeekStart(Date.UTC(value, 0, 4), firstWeekday));
}

export function matchesDay({ freq, weekStart, byday, bymonth, bymonthday, byyearday, byweekno }, day) {
  const weekday = getWeekday(day);
  if (byday && !byday.some((entry) => entry.weekday === weekday)) return false;
  const allowsOrdinals = freq === 'MONTHLY' || freq === 'YEARLY';
  if (!(allowsOrdinals || bymonth || bymonthday || byyearday || byweekno)) return true;

  const date = new Date(day);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth();
  const monthRange = [Date.UTC(year, month), Date.UTC(year, month + 1)];
  const yearRange = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  const matchesPart = (positions, range, unitMs) =>
    !positions || positions.some((position) => isAtPosition(day, position, range, unitMs));
  const ordinals = byday?.filter((entry) => entry.weekday === weekday).map(({ ordinal }) => ordinal);
  return (
    (!bymonth || bymonth.includes(month + 1)) &&
    matchesPart(bymonthday, monthRange, DAY_MS) &&
    matchesPart(byyearday, yearRange, DAY_MS) &&
    (!byweekno || matchesPart(byweekno, getWeekYearRange(day, weekStart), WEEK_MS)) &&
    (!allowsOrdinals ||
      ordinals?.includes(0) ||
      matchesPart(ordinals, freq === 'MONTHLY' || bymonth ? monthRange : yearRange, WEEK_MS))
  );
}
