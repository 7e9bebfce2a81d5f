/** Writes editor values into one VEVENT, in place. */
import { setReminder } from './alarms';
import { removeProperties, setText } from '../icalendar/properties';
import { setTime } from '../icalendar/times';
import { DAY_MS, floorToUnit } from '../icalendar/wallTime';
import { createZoneDefinition } from '../icalendar/zoneDefinitions';
import { convertToWallTime, findZoneDefinition, getDeviceZone } from '../icalendar/zones';

export const TEXT_PROPERTY_NAMES = { title: 'SUMMARY', location: 'LOCATION', notes: 'DESCRIPTION' };

// Other clients prefer these to the standard property, and would go on showing the old value.
const ALTERNATIVE_PROPERTY_NAMES = {
  title: [],
  location: ['X-APPLE-STRUCTURED-LOCATION'],
  notes: ['X-ALT-DESC'],
};

/** Writes the texts and the reminder among `changes`. */
export function patchDetails(component, changes) {
  for (const [field, name] of Object.entries(TEXT_PROPERTY_NAMES)) {
    if (!(field in changes)) continue;
    setText(component, name, changes[field].trim());
    removeProperties(component, ALTERNATIVE_PROPERTY_NAMES[field]);
  }
  if ('reminderMinutes' in changes) setReminder(component, changes.reminderMinutes);
  if ('isAllDay' in changes) removeProperties(component, ['X-MICROSOFT-CDO-ALLDAYEVENT']);
}

/** Returns the times of `values` as `{start, wallMs}`, in the zone of `previousStart` if that has a time. */
export function convertToSpan({ start, end, isAllDay }, previousStart) {
  if (isAllDay) {
    const [firstDay, lastDay] = [start, end].map((instant) =>
      floorToUnit(convertToWallTime(instant, null), DAY_MS),
    );
    return { start: { wallTime: firstDay, isDate: true, zone: null }, wallMs: lastDay + DAY_MS - firstDay };
  }
  const zone = previousStart && !previousStart.isDate ? previousStart.zone : getDeviceZone();
  const wallTime = convertToWallTime(start, zone);
  // An event in the hour that the end of DST repeats can end at an earlier wall time.
  const wallMs = convertToWallTime(end, zone) - wallTime;
  return { start: { wallTime, isDate: false, zone }, wallMs: wallMs > 0 ? wallMs : end - start };
}

export function patchSpan(calendar, component, { start, wallMs }) {
  const { zone, wallTime } = start;
  setTime(component, 'DTSTART', start);
  // RFC 5545 section 3.8.2.2: DTEND is later than DTSTART, so an event without a duration has none.
  setTime(component, 'DTEND', wallMs > 0 ? { ...start, wallTime: wallTime + wallMs } : null);
  removeProperties(component, ['DURATION']);
  if (zone?.name && zone.id === zone.name && !findZoneDefinition(calendar, zone.id))
    calendar.children.unshift(createZoneDefinition(zone.name, wallTime));
}
