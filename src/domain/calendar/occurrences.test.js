import ICAL from 'ical.js';

import {
  buildCalendarText,
  buildEventLines,
  buildEventText,
  expandText,
  listUtcStarts,
} from '../../../test/calendarFixtures';
import { formatComponent } from '../icalendar/components';
import { MAX_INSTANCES_PER_DAY } from '../icalendar/ruleExpansion';
import { createZoneDefinition } from '../icalendar/zoneDefinitions';

const START = 'DTSTART:20270104T090000Z';

const listDates = (text, from, to) => listUtcStarts(text, from, to).map((start) => start.slice(5, 10));

describe('rules', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=10;COUNT=3', ['01-04', '01-14', '01-24']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;COUNT=4', ['01-04', '01-10', '01-18', '01-24']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;WKST=SU;COUNT=4', ['01-04', '01-17', '01-18', '01-31']],
    ['FREQ=MONTHLY;BYDAY=1MO,-1FR;COUNT=4', ['01-04', '01-29', '02-01', '02-26']],
    ['FREQ=MONTHLY;BYMONTHDAY=4,31;COUNT=5', ['01-04', '01-31', '02-04', '03-04', '03-31']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=2,-1;COUNT=3', ['01-04', '01-29', '02-02']],
    ['FREQ=YEARLY;BYWEEKNO=1,20;BYDAY=MO', ['01-04', '05-17']],
    ['FREQ=YEARLY;BYYEARDAY=4,-1', ['01-04', '12-31']],
    ['FREQ=HOURLY;INTERVAL=20;COUNT=3', ['01-04', '01-05', '01-06']],
    ['FREQ=DAILY;UNTIL=20270105', ['01-04', '01-05']],
    ['freq=weekly;byday=MO, TU;until=20270105T090000Z;', ['01-04', '01-05']],
  ])('expands %s', (rule, expected) => {
    expect(listDates(buildEventText(START, `RRULE:${rule}`))).toEqual(expected);
  });

  test('reaches a distant range of an unbounded rule', () => {
    expect(listDates(buildEventText(START, 'RRULE:FREQ=DAILY'), '9000-05-01', '9000-05-03')).toEqual([
      '05-01',
      '05-02',
    ]);
  });

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=SECONDLY;INTERVAL=2;BYSECOND=1',
    'FREQ=MINUTELY;BYSETPOS=2;COUNT=5',
    'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31;COUNT=999999999',
    'FREQ=YEARLY;INTERVAL=999999999999;COUNT=2',
    'FREQ=DAILY;INTERVAL=99999999999999999999;BYSETPOS=1',
  ])('ends for %s, which has no further instance', (rule) => {
    expect(listDates(buildEventText(START, `RRULE:${rule}`))).toEqual(['01-04']);
  });

  test('limits the instances of a day', () => {
    const text = buildEventText(START, 'RRULE:FREQ=SECONDLY');

    expect(expandText(text, '2027-06-01', '2027-06-03')).toHaveLength(2 * MAX_INSTANCES_PER_DAY);
  });
});

describe('exceptions', () => {
  const MASTER = ['DTSTART;TZID=Europe/Berlin:20270104T100000', 'RRULE:FREQ=DAILY;COUNT=3'];

  test.each([
    'EXDATE:20270105T090000Z',
    'EXDATE;TZID=Asia/Tokyo:20270105T180000',
    'EXDATE;VALUE=DATE:20270105',
  ])('%s removes its instance', (line) => {
    expect(listDates(buildEventText(...MASTER, line))).toEqual(['01-04', '01-06']);
  });

  test('an RDATE period has its own duration', () => {
    const [, added] = expandText(buildEventText(START, 'RDATE;VALUE=PERIOD:20270201T100000Z/PT3H'));

    expect(added.end).toBe(Date.parse('2027-02-01T13:00Z'));
  });

  test('RECURRENCE-ID replaces its occurrence', () => {
    const text = buildCalendarText(
      buildEventLines('RECURRENCE-ID:20270105T090000Z', 'DTSTART:20270301T090000Z'),
      buildEventLines(...MASTER),
    );

    expect(listDates(text)).toEqual(['01-04', '01-06', '03-01']);
  });

  test('RANGE=THISANDFUTURE also moves the later occurrences', () => {
    const text = buildCalendarText(
      buildEventLines(...MASTER),
      buildEventLines('RECURRENCE-ID;RANGE=THISANDFUTURE:20270105T090000Z', 'DTSTART:20270105T150000Z'),
    );

    expect(listUtcStarts(text)).toEqual(['2027-01-04T09:00', '2027-01-05T15:00', '2027-01-06T15:00']);
  });

  test('a RECURRENCE-ID at local midnight in UTC replaces its all-day occurrence', () => {
    const text = buildCalendarText(
      buildEventLines('DTSTART;VALUE=DATE:20270104', 'RRULE:FREQ=DAILY;COUNT=2'),
      buildEventLines('RECURRENCE-ID:20270104T230000Z', 'DTSTART;VALUE=DATE:20270109'),
    );

    expect(expandText(text).map(({ start }) => new Date(start).getDate())).toEqual([4, 9]);
  });
});

describe('time zones', () => {
  const buildWeeklyLines = (zoneId, date) =>
    buildEventLines(`DTSTART;TZID=${zoneId}:${date}T090000`, 'RRULE:FREQ=WEEKLY;COUNT=2');

  test.each([
    'Europe/Berlin',
    'W. Europe Standard Time',
    '/vendor.example/2007/Europe/Berlin',
    '"(UTC+01:00) Amsterdam, Berlin"',
    '(UTC+01:00) Amsterdam, Berlin',
  ])('keeps the clock time across DST in %s without a VTIMEZONE', (zoneId) => {
    expect(listUtcStarts(buildCalendarText(buildWeeklyLines(zoneId, '20270322')))).toEqual([
      '2027-03-22T08:00',
      '2027-03-29T07:00',
    ]);
  });

  test.each(['America/Los_Angeles', 'Pacific Standard Time'])(
    'keeps the clock time when DST ends in %s',
    (zoneId) => {
      expect(listUtcStarts(buildCalendarText(buildWeeklyLines(zoneId, '20271101')))).toEqual([
        '2027-11-01T16:00',
        '2027-11-08T17:00',
      ]);
    },
  );

  test('follows the VTIMEZONE of an unknown TZID', () => {
    const buildObservance = (name, month, from, to) => [
      `BEGIN:${name}`,
      'DTSTART:16010101T020000',
      `RRULE:FREQ=YEARLY;BYMONTH=${month};BYDAY=1SU`,
      `TZOFFSETFROM:${from}`,
      `TZOFFSETTO:${to}`,
      `END:${name}`,
    ];
    const text = buildCalendarText(
      ['BEGIN:VTIMEZONE', 'TZID:Island'],
      buildObservance('DAYLIGHT', 5, '+0300', '+0430'),
      buildObservance('STANDARD', 9, '+0430', '+0300'),
      'END:VTIMEZONE',
      buildWeeklyLines('Island', '20270426'),
    );

    expect(listUtcStarts(text)).toEqual(['2027-04-26T06:00', '2027-05-03T04:30']);
  });

  test.each([
    ['skipped', '20270328T023000', '2027-03-28T01:30'],
    ['repeated', '20271031T023000', '2027-10-31T00:30'],
  ])('a %s wall time has the offset from before the transition', (_name, value, expected) => {
    expect(listUtcStarts(buildEventText(`DTSTART;TZID=Europe/Berlin:${value}`))).toEqual([expected]);
  });

  test('a floating time follows the device', () => {
    expect(expandText(buildEventText('DTSTART:20270704T090000'))[0].start).toBe(
      new Date(2027, 6, 4, 9).getTime(),
    );
  });

  test.each([14, 28])('an all-day event on %i March is that local day, without its DTEND', (day) => {
    const text = buildEventText(`DTSTART;VALUE=DATE:202703${day}`, `DTEND;VALUE=DATE:202703${day + 1}`);

    expect(expandText(text)).toMatchObject([
      { isAllDay: true, start: new Date(2027, 2, day).getTime(), end: new Date(2027, 2, day + 1).getTime() },
    ]);
  });

  test('another reader gets the right offsets from a written VTIMEZONE', () => {
    const definition = formatComponent(createZoneDefinition('America/Los_Angeles', Date.UTC(2027, 0)));
    const zone = new ICAL.Timezone(ICAL.Component.fromString(definition));

    const offsets = [1, 7].map(
      (month) => zone.utcOffset(new ICAL.Time({ year: 2030, month, day: 1 })) / 3600,
    );

    expect(offsets).toEqual([-8, -7]);
  });
});
