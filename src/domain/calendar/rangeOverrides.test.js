import { deleteOccurrences, editEvent } from './eventEdits';
import { applyUpdate, parseInvitation } from './invitations';
import { answerInvitation } from './invitationState';
import { buildCalendarText, buildEventLines, expandText } from '../../../test/calendarFixtures';
import { ADA, SAM } from '../../../test/factories';
import { formatComponent, parseCalendar } from '../icalendar/components';

const NOW = Date.UTC(2027, 0, 1);
const ORGANIZER_LINE = `ORGANIZER:mailto:${ADA.email}`;
// Five days. From the second on, the title is B and the start is 15:00.
const TEXT = buildCalendarText(
  buildEventLines('SUMMARY:A', 'DTSTART:20270104T090000Z', 'RRULE:FREQ=DAILY;COUNT=5', ORGANIZER_LINE),
  buildEventLines(
    'SUMMARY:B',
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270105T090000Z',
    'DTSTART:20270105T150000Z',
  ),
);

const getRecurrenceId = (index) => expandText(TEXT)[index].recurrenceId;

/** Returns the title and the UTC hour of each occurrence that is not cancelled. */
function describeOccurrences(text) {
  return expandText(text)
    .filter(({ event }) => !event.isCancelled)
    .map(({ event, start }) => `${event.title}${new Date(start).getUTCHours()}`)
    .join(' ');
}

test.each([
  [1, 'occurrence', 'A9 C17 B15 B15 B15'],
  [2, 'occurrence', 'A9 B15 C17 B15 B15'],
  [1, 'following', 'C17 C17 C17 C17'],
  [3, 'following', 'C17 C17'],
  [3, 'series', 'C17 C17 C17 C17 C17'],
])('editing occurrence %i in the scope "%s" gives %s', (index, scope, expected) => {
  const start = Date.UTC(2027, 0, 4 + index, 17);
  const changes = { title: 'C', start, end: start };

  const { text } = editEvent(TEXT, {
    recurrenceId: getRecurrenceId(index),
    scope,
    changes,
    uid: 'new',
    now: NOW,
  });

  expect(describeOccurrences(text)).toBe(expected);
});

test('a split inside the range keeps the inherited title and time', () => {
  const edit = { scope: 'following', changes: { location: 'Studio' }, uid: 'new', now: NOW };

  const { text } = editEvent(TEXT, { ...edit, recurrenceId: getRecurrenceId(3) });

  expect(describeOccurrences(text)).toBe('B15 B15');
});

test('deleting the first occurrence of the range leaves the later ones unchanged', () => {
  const text = deleteOccurrences(TEXT, { recurrenceId: getRecurrenceId(1), scope: 'occurrence', now: NOW });

  expect(describeOccurrences(text)).toBe('A9 B15 B15 B15');
});

test.each([
  ['RECURRENCE-ID:20270105T090000Z', 'A9 B15 B15 B15'],
  ['RECURRENCE-ID:20270106T090000Z', 'A9 B15 B15 B15'],
  ['RECURRENCE-ID;RANGE=THISANDFUTURE:20270105T090000Z', 'A9'],
])('a cancellation with %s leaves %s', (line, expected) => {
  const calendar = parseCalendar(TEXT);
  const invitation = parseInvitation(
    buildCalendarText('METHOD:CANCEL', buildEventLines(line, 'SEQUENCE:1', ORGANIZER_LINE)),
  );

  applyUpdate(calendar, { invitation, senderEmail: ADA.email }, new Set());

  expect(describeOccurrences(formatComponent(calendar))).toBe(expected);
});

test('the answer to an invitation for a range covers that range', () => {
  const line = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270105T090000Z';
  const invitation = parseInvitation(
    buildCalendarText('METHOD:REQUEST', buildEventLines(line, ORGANIZER_LINE)),
  );
  const context = { invitation, storedText: TEXT, relatedMessages: [], identityAddresses: new Set() };

  const { reply } = answerInvitation(context, { answer: 'ACCEPTED', fallbackAddress: SAM.email, now: NOW });

  expect(reply.text).toContain(line);
});
