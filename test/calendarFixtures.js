import { ADA, SAM } from './factories';
import { compareOccurrences, expandSeries } from '../src/domain/calendar/occurrences';
import { readSeries } from '../src/domain/calendar/series';
import { parseCalendar } from '../src/domain/icalendar/components';

export function buildCalendarText(...lines) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Test//EN', ...lines.flat(), 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}

/** Returns the lines of a VEVENT. UID and SUMMARY have defaults. */
export function buildEventLines(...lines) {
  const defaults = ['UID:event-1', 'SUMMARY:Review'].filter(
    (line) => !lines.some((other) => other.startsWith(line.split(':')[0])),
  );
  return ['BEGIN:VEVENT', ...defaults, ...lines, 'END:VEVENT'];
}

export function buildEventText(...lines) {
  return buildCalendarText(buildEventLines(...lines));
}

export function buildAlarmLines(trigger, action = 'DISPLAY') {
  return ['BEGIN:VALARM', `ACTION:${action}`, trigger, 'END:VALARM'];
}

export function formatUtcValue(instant) {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Returns Ada's invitation to a meeting of one hour. */
export function buildInvitationText({
  method = 'REQUEST',
  start,
  sequence = 0,
  attendee = SAM.email,
  lines = [],
}) {
  return buildCalendarText(
    `METHOD:${method}`,
    buildEventLines(
      'DTSTAMP:20260101T000000Z',
      `DTSTART:${formatUtcValue(start)}`,
      'DURATION:PT1H',
      `SEQUENCE:${sequence}`,
      `ORGANIZER;CN=${ADA.name}:mailto:${ADA.email}`,
      `ATTENDEE;RSVP=TRUE;PARTSTAT=NEEDS-ACTION:MAILTO:${attendee}`,
      'ATTENDEE:mailto:ben@shop.example',
      ...lines,
    ),
  );
}

/** Returns the sorted occurrences of an object between two dates in UTC. */
export function expandText(text, from = '2027-01-01', to = '2028-01-01') {
  return expandSeries(readSeries(parseCalendar(text)), Date.parse(from), Date.parse(to)).sort(
    compareOccurrences,
  );
}

export function listUtcStarts(text, from, to) {
  return expandText(text, from, to).map(({ start }) => new Date(start).toISOString().slice(0, 16));
}
