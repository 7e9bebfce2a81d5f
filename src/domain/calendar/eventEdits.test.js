import moment from 'moment';

import { createEventText, deleteOccurrences, editEvent, listScopes, readEventDetails } from './eventEdits';
import { createEventValues, eventValuesSchema, moveStart } from './eventValues';
import { NO_REPEAT } from './repeat';
import { buildAlarmLines, buildEventText, expandText } from '../../../test/calendarFixtures';

const NOW = Date.UTC(2027, 0, 1);
// Five Mondays, across the start of DST in both America and Europe.
const WEEKLY = { ...NO_REPEAT, frequency: 'WEEKLY', untilDate: '2027-03-29' };

const parseLocal = (text) => moment(`2027-${text}`).valueOf();
const listStarts = (text) => expandText(text).map(({ start }) => moment(start).format('MM-DD HH:mm'));
const listDays = (text) => expandText(text).map(({ start }) => moment(start).date());
const listTitles = (text) => expandText(text).map(({ event }) => event.title);
const buildTimes = (start) => ({
  start: parseLocal(start),
  end: moment(parseLocal(start)).add(1, 'hour').valueOf(),
});
const readDetails = (text, index = 0) => readEventDetails(text, expandText(text)[index].recurrenceId);

function createText(values) {
  return createEventText(
    { ...createEventValues({ start: parseLocal('03-01 09:00'), title: 'A' }), ...values },
    { uid: 'first', now: NOW },
  );
}

function applyEdit(text, index, scope, changes) {
  return editEvent(text, {
    recurrenceId: expandText(text)[index].recurrenceId,
    scope,
    changes,
    uid: 'second',
    now: NOW,
  });
}

function applyDeletion(text, index, scope) {
  return deleteOccurrences(text, { recurrenceId: expandText(text)[index].recurrenceId, scope, now: NOW });
}

describe('a new event', () => {
  test.each([
    { location: 'Studio; floor 2', notes: 'One\nTwo', reminderMinutes: 0 },
    { isAllDay: true, end: parseLocal('03-29 10:00'), reminderMinutes: -540 },
    { repeat: { ...WEEKLY, interval: 2, weekdays: [1, 4] }, reminderMinutes: null },
    { repeat: { ...NO_REPEAT, frequency: 'MONTHLY', monthlyMode: 'weekday', count: 3 } },
  ])('reads back as %j', (values) => {
    expect(readDetails(createText(values)).values).toMatchObject(values);
  });

  test('repeats at the same clock time across DST', () => {
    expect(listStarts(createText({ repeat: WEEKLY }))).toEqual([
      '03-01 09:00',
      '03-08 09:00',
      '03-15 09:00',
      '03-22 09:00',
      '03-29 09:00',
    ]);
  });

  test('starts on the first of its weekdays', () => {
    expect(listDays(createText({ repeat: { ...WEEKLY, weekdays: [3] } }))).toEqual([3, 10, 17, 24]);
  });
});

describe('editing one field', () => {
  const TEXT = buildEventText(
    'SUMMARY;LANGUAGE=de:Probe',
    'DTSTART;TZID="W. Europe Standard Time":20270301T090000',
    'DURATION:PT45M',
    'RRULE:INTERVAL=1;FREQ=MONTHLY;BYSETPOS=1;BYDAY=MO,TU',
    'ATTENDEE;CN="Byrne, Ada";X-SEAT=4:mailto:ada@studio.example',
    'CATEGORIES:one,two\\,three',
    'GEO:52.5200;13.4050',
    'x-vendor;VALUE=URI:a,b;c\\d',
    'a line without a colon',
    ...buildAlarmLines('TRIGGER:-PT15M'),
    ...buildAlarmLines('TRIGGER:-P1D', 'EMAIL'),
  );

  test.each([
    [{ title: 'Konzert' }, ['SUMMARY;LANGUAGE=de:Probe'], ['SUMMARY;LANGUAGE=de:Konzert']],
    [{ location: 'Hall' }, [], ['LOCATION:Hall']],
    [{ reminderMinutes: 5 }, ['TRIGGER:-PT15M'], ['TRIGGER:-PT5M']],
  ])('%j leaves every other line intact', (changes, removedLines, addedLines) => {
    const before = TEXT.split('\r\n');
    const after = applyEdit(TEXT, 0, 'series', changes)
      .text.split('\r\n')
      .filter((line) => !/^(DTSTAMP|LAST-MODIFIED|SEQUENCE)/.test(line));

    expect(before.filter((line) => !after.includes(line))).toEqual(removedLines);
    expect(after.filter((line) => !before.includes(line))).toEqual(addedLines);
  });

  test('a new time keeps the zone of the event', () => {
    expect(applyEdit(TEXT, 0, 'series', buildTimes('03-01 11:00')).text).toContain(
      'DTSTART;TZID=W. Europe Standard Time:',
    );
  });

  test('another day of a custom rule applies to one occurrence only', () => {
    expect(listScopes(readDetails(TEXT, 1), buildTimes('04-20 09:00'))).toEqual(['occurrence']);
  });
});

describe('a series', () => {
  const SERIES = createText({ repeat: WEEKLY });

  test('moves one occurrence', () => {
    expect(listDays(applyEdit(SERIES, 1, 'occurrence', buildTimes('03-10 14:00')).text)).toEqual([
      1, 10, 15, 22, 29,
    ]);
  });

  test('moves with its exceptions and its last occurrence', () => {
    const text = applyDeletion(applyEdit(SERIES, 2, 'occurrence', { title: 'B' }).text, 1, 'occurrence');

    const moved = applyEdit(text, 2, 'series', buildTimes('03-23 18:00')).text;

    expect(listStarts(moved)).toEqual(['03-02 18:00', '03-16 18:00', '03-23 18:00', '03-30 18:00']);
    expect(listTitles(moved)).toEqual(['A', 'B', 'A', 'A']);
  });

  test('keeps the title of an occurrence that has its own', () => {
    const renamed = applyEdit(SERIES, 1, 'occurrence', { title: 'B' }).text;
    const text = applyEdit(renamed, 2, 'occurrence', { location: 'Hall' }).text;

    expect(listTitles(applyEdit(text, 0, 'series', { title: 'C' }).text)).toEqual(['C', 'B', 'C', 'C', 'C']);
  });

  test('keeps a deleted occurrence deleted when it becomes all-day', () => {
    const { text } = applyEdit(applyDeletion(SERIES, 1, 'occurrence'), 0, 'series', { isAllDay: true });

    expect(listStarts(text)).toEqual(['03-01 00:00', '03-15 00:00', '03-22 00:00', '03-29 00:00']);
  });

  test('keeps its COUNT across a split', () => {
    const counted = createText({ repeat: { ...WEEKLY, untilDate: null, count: 4 } });

    const { earlierText, text } = applyEdit(counted, 2, 'following', buildTimes('03-16 18:00'));

    expect([listStarts(earlierText), listStarts(text)]).toEqual([
      ['03-01 09:00', '03-08 09:00'],
      ['03-16 18:00', '03-23 18:00'],
    ]);
    expect(text).toContain('UID:second');
  });

  test('becomes the edited occurrence when it stops repeating', () => {
    expect(listStarts(applyEdit(SERIES, 2, 'series', { repeat: NO_REPEAT }).text)).toEqual(['03-15 09:00']);
  });

  test.each([
    ['occurrence', [1, 8, 22, 29]],
    ['following', [1, 8]],
  ])('deletes an edited occurrence in the scope %s', (scope, expected) => {
    const { text } = applyEdit(SERIES, 2, 'occurrence', { title: 'B' });

    expect(listDays(applyDeletion(text, 2, scope))).toEqual(expected);
  });
});

describe('editor values', () => {
  const VALUES = createEventValues({ start: parseLocal('03-01 09:00'), title: 'A' });

  test.each([
    [{ end: parseLocal('03-01 08:00') }, ['end']],
    [{ end: parseLocal('03-01 08:00'), isAllDay: true }, []],
    [{ title: ' ', repeat: { ...WEEKLY, untilDate: '2027-02-28' } }, ['title', 'repeat']],
  ])('%j has errors in %j', (changes, expected) => {
    const issues = eventValuesSchema.safeParse({ ...VALUES, ...changes }).error?.issues ?? [];

    expect(issues.flatMap(({ path }) => path)).toEqual(expected);
  });

  test('the end follows the start', () => {
    expect(moveStart(VALUES, parseLocal('03-28 23:30')).end).toBe(parseLocal('03-29 00:30'));
  });
});
