import ICAL from 'ical.js';

import { CalendarError } from './components';
import { getProperties } from './properties';
import { parseWallTime } from './wallTime';

/**
 * @typedef {object} Rule An RRULE. Each BY part that it has is a list of numbers under its lower-case name.
 * @property {string} text
 * @property {string} freq
 * @property {number} interval
 * @property {number} weekStart Sunday is 0.
 * @property {number | null} count
 * @property {ReturnType<typeof parseWallTime>} until
 * @property {{weekday: number, ordinal: number}[]} [byday] The ordinal 0 stands for every such weekday.
 */

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const NUMERIC_PARTS = [
  'bysecond',
  'byminute',
  'byhour',
  'bymonthday',
  'byyearday',
  'byweekno',
  'bymonth',
  'bysetpos',
];
const MAX_RULE_COUNT = 8;

function parseRuleParts(value) {
  // Exchange writes spaces into lists, and other exporters leave parts empty.
  const parts = value.toUpperCase().replace(/\s/g, '').split(';');
  try {
    return ICAL.parse.property(`RRULE:${parts.filter((part) => /=./.test(part)).join(';')}`)[3];
  } catch (error) {
    throw new CalendarError('calendar_rule_invalid', `RRULE "${value}" is invalid: ${error.message}`);
  }
}

/** @returns {Rule} */
function parseRule(value) {
  const parts = parseRuleParts(value);
  const until = parts.until ? parseWallTime(parts.until) : null;
  if (!parts.freq || (parts.until && !until))
    throw new CalendarError('calendar_rule_invalid', `RRULE "${value}" has no FREQ or an invalid UNTIL.`);
  const rule = {
    text: value,
    freq: parts.freq,
    interval: parts.interval ?? 1,
    weekStart: (parts.wkst ?? ICAL.Time.MONDAY) - ICAL.Time.SUNDAY,
    count: parts.count > 0 ? parts.count : null,
    until,
  };
  for (const name of NUMERIC_PARTS) {
    if (name in parts) rule[name] = [parts[name]].flat().sort((first, second) => first - second);
  }
  if (parts.byday) {
    rule.byday = [parts.byday].flat().map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
      ordinal: Number(code.slice(0, -2)),
    }));
  }
  return rule;
}

export function getRules(component) {
  const values = new Set(getProperties(component, 'RRULE').map(({ value }) => value.trim()));
  values.delete('');
  if (values.size > MAX_RULE_COUNT)
    throw new CalendarError(
      'calendar_rule_invalid',
      `${component.name} has more than ${MAX_RULE_COUNT} RRULEs.`,
    );
  return [...values].map(parseRule);
}
