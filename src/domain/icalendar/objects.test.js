import { formatComponent, getChildren, parseCalendar } from './components';
import { duplicateCalendarObject, joinCalendarObjects, splitCalendarFile } from './objects';
import { getText, setText } from './properties';
import { buildCalendarText, buildEventLines, buildEventText } from '../../../test/calendarFixtures';

const START = 'DTSTART:20270114T090000Z';
const ZONE_LINES = [
  'BEGIN:VTIMEZONE',
  'TZID:Island',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0300',
  'TZOFFSETTO:+0300',
  'END:STANDARD',
  'END:VTIMEZONE',
];

const splitFile = (text) => splitCalendarFile(text, () => 'generated');

describe('splitCalendarFile', () => {
  test('makes one object of the components that share a UID', () => {
    const { objects } = splitFile(
      buildCalendarText(
        buildEventLines(START, 'RRULE:FREQ=DAILY'),
        ['BEGIN:VTODO', 'END:VTODO'],
        buildEventLines('RECURRENCE-ID:20270115T090000Z'),
      ),
    );

    expect(objects).toMatchObject([
      { kind: 'event', uid: 'event-1' },
      { kind: 'task', uid: 'generated' },
    ]);
  });

  test('gives an object only the time zones that it uses, and no METHOD', () => {
    const { objects } = splitFile(
      buildCalendarText(
        'METHOD:PUBLISH',
        buildEventLines('UID:a', 'DTSTART;TZID=Island:20270114T090000'),
        buildEventLines('UID:b', START),
        ZONE_LINES,
      ),
    );

    expect(objects.map(({ text }) => text.match(/METHOD|BEGIN:VTIMEZONE/g))).toEqual([
      ['BEGIN:VTIMEZONE'],
      null,
    ]);
  });

  test.each([
    ['calendar_date_invalid', buildEventLines('UID:bad', 'DTSTART:20270231T090000')],
    ['calendar_date_invalid', buildEventLines('UID:bad')],
    ['calendar_rule_invalid', buildEventLines('UID:bad', START, 'RRULE:FREQ=SOMETIMES')],
    ['calendar_truncated', ['BEGIN:VEVENT', 'UID:bad', START]],
  ])('reports %s for one object and keeps the next', (code, lines) => {
    expect(splitFile(buildCalendarText(lines, buildEventLines(START)))).toMatchObject({
      objects: [{ uid: 'event-1' }],
      errors: [{ uid: 'bad', error: { code } }],
    });
  });

  test.each([
    ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
    ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
    ['blank lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['text around the calendar', (text) => `Exported today\n${text}The end`],
    ['lower-case boundaries', (text) => text.replace(/(BEGIN|END):\w+/g, (line) => line.toLowerCase())],
    ['a line folded with a tab', (text) => text.replace('Review', 'Rev\r\n\tiew')],
    ['a misspelled END line', (text) => text.replace('END:VEVENT', 'END:VEVNET')],
    ['no END:VCALENDAR', (text) => text.replace('END:VCALENDAR', '')],
  ])('reads a file with %s like a clean one', (_name, transform) => {
    const text = buildEventText(START);

    expect(splitFile(transform(text))).toEqual(splitFile(text));
  });

  test('rejects text that is not iCalendar', () => {
    expect(() => splitFile('Subject,Start\nReview,2027-01-14')).toThrow('BEGIN:VCALENDAR');
  });
});

test('an export has a shared time zone once', () => {
  const texts = ['UID:a', 'UID:b'].map((uid) => buildCalendarText(ZONE_LINES, buildEventLines(uid, START)));

  expect(parseCalendar(joinCalendarObjects(texts)).children.map(({ name }) => name)).toEqual([
    'VTIMEZONE',
    'VEVENT',
    'VEVENT',
  ]);
});

test('a duplicate has the new UID and no ORGANIZER', () => {
  const text = buildEventText('UID:old', START, 'ORGANIZER:mailto:ada@studio.example');

  expect(duplicateCalendarObject(text, 'new')).toBe(buildEventText('UID:new', START));
});

test('user text cannot add a content line', () => {
  const notes = `a;b,c\\n\nEND:VEVENT\nATTENDEE:mailto:x@y.example ${'Привет 🎉 '.repeat(20)}`;
  const calendar = parseCalendar(buildEventText(START));
  setText(calendar.children[0], 'DESCRIPTION', notes);

  const [event] = getChildren(parseCalendar(formatComponent(calendar)), 'VEVENT');

  expect([getText(event, 'DESCRIPTION'), getText(event, 'ATTENDEE')]).toEqual([notes, '']);
});
