import ICAL from 'ical.js';

import { CalendarError } from './components';
import { getProperty, getSequence, setProperties, setText } from './properties';
import { DAY_MS, formatWallTime, parseWallTime, SECOND_MS } from './wallTime';
import { resolveZone, UTC_ZONE } from './zones';

/** @typedef {{wallTime: number, isDate: boolean, zone: import('./zones').Zone}} Time */

/**
 * Parses the DATE or DATE-TIME of the property `name`. `calendar` supplies the VTIMEZONE components.
 * @returns {Time}
 */
export function parseTime(name, { value, parameters }, calendar) {
  const parsed = parseWallTime(value);
  if (!parsed)
    throw new CalendarError('calendar_date_invalid', `${name} "${value}" is not a DATE or DATE-TIME.`);
  const { wallTime, isDate, isUtc } = parsed;
  if (isUtc) return { wallTime, isDate, zone: UTC_ZONE };
  const zoneId = isDate ? '' : parameters.tzid?.trim();
  return { wallTime, isDate, zone: zoneId ? resolveZone(zoneId, calendar) : null };
}

/** Returns null when the property is missing or empty. */
export function getTime(component, name, calendar) {
  const property = getProperty(component, name);
  return property?.value.trim() ? parseTime(name, property, calendar) : null;
}

/** Returns the Property of a Time. */
export function formatTimeProperty({ wallTime, isDate, zone }, parameters = {}) {
  const value = formatWallTime(wallTime, isDate);
  if (isDate) return { value, parameters, type: 'date' };
  if (zone?.id) return { value, parameters: { ...parameters, tzid: zone.id } };
  return { value: zone ? `${value}Z` : value, parameters };
}

/** Keeps the parameters other than TZID. A null `time` removes the property. */
export function setTime(component, name, time) {
  const { tzid, ...parameters } = getProperty(component, name)?.parameters ?? {};
  setProperties(component, name, time ? [formatTimeProperty(time, parameters)] : []);
}

export function setUtcTime(component, name, instant) {
  setTime(component, name, { wallTime: instant, isDate: false, zone: UTC_ZONE });
}

/** Returns `{wallMs, exactMs}`, or null for an invalid value. RFC 5545 section 3.3.6: only days follow the clock. */
export function parseDuration(value) {
  const text = value.trim().toUpperCase();
  if (!/^[+-]?P(\d{1,5}[WD]|T?\d{1,9}[HMS])+T?$/.test(text)) return null;
  const duration = ICAL.Duration.fromString(text);
  const wallMs = (duration.isNegative ? -1 : 1) * (duration.weeks * 7 + duration.days) * DAY_MS;
  return { wallMs, exactMs: duration.toSeconds() * SECOND_MS - wallMs };
}

/** Records a user's edit at the instant `now`. */
export function markModified(component, now) {
  setUtcTime(component, 'DTSTAMP', now);
  setUtcTime(component, 'LAST-MODIFIED', now);
  // RFC 5546 section 2.1.4: the organizer owns SEQUENCE, and a raised one would make the next update look old.
  if (!getProperty(component, 'ORGANIZER'))
    setText(component, 'SEQUENCE', String(getSequence(component) + 1));
}
