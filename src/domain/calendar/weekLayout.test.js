import moment from 'moment';

import { listCoveredDays, listGridDays } from './periods';
import { layOutAllDayRow, layOutDay } from './weekLayout';
import { formatIsoDate } from '../icalendar/wallTime';

const getMarchTime = (day, hour = 0) => new Date(2027, 2, day, hour).getTime();
const buildTimed = (day, from, to) => ({ start: getMarchTime(day, from), end: getMarchTime(day, to) });
const buildAllDay = (from, to) => ({ start: getMarchTime(from), end: getMarchTime(to), isAllDay: true });

test.each([
  [0, '02-28 00:00', '04-03 00:00'],
  [1, '03-01 00:00', '04-04 00:00'],
])('a month across DST has full weeks from weekday %i', (firstWeekday, ...expected) => {
  const days = listGridDays(getMarchTime(10), 'month', firstWeekday).map((day) =>
    moment(day).format('MM-DD HH:mm'),
  );

  expect([days[0], days.at(-1)]).toEqual(expected);
});

test('only overlapping events share the width', () => {
  const occurrences = [
    buildTimed(1, 9, 12),
    buildTimed(1, 9, 10),
    buildTimed(1, 10, 11),
    buildTimed(1, 12, 13),
  ];

  const blocks = layOutDay(occurrences, getMarchTime(1), 4);

  expect(blocks.map(({ lane, laneCount }) => `${lane}/${laneCount}`)).toEqual(['0/2', '1/2', '1/2', '0/1']);
});

test('events beyond the last lane become a count', () => {
  const blocks = layOutDay(Array(5).fill(buildTimed(1, 9, 10)), getMarchTime(1), 2);

  expect(blocks).toMatchObject([{ lane: 0 }, { lane: 1, hiddenCount: 4 }]);
});

test.each([14, 28])('a block on %i March, a day of DST change, matches the hour labels', (day) => {
  expect(layOutDay([buildTimed(day, 9, 10)], getMarchTime(day), 2)).toMatchObject([{ from: 9, to: 10 }]);
});

test('an event across midnight has a block on both days', () => {
  const blocks = [1, 2].flatMap((day) => layOutDay([buildTimed(1, 22, 26)], getMarchTime(day), 2));

  expect(blocks).toMatchObject([
    { from: 22, to: 24 },
    { from: 0, to: 2 },
  ]);
});

test('all-day bars are clipped to the week and end before DTEND', () => {
  const bars = layOutAllDayRow(
    [buildAllDay(5, 10), buildAllDay(9, 20)],
    listGridDays(getMarchTime(8), 'week', 1),
  );

  expect(bars).toMatchObject([
    { from: 0, to: 2, lane: 0 },
    { from: 1, to: 7, lane: 1 },
  ]);
});

test('covered days exclude an end at midnight and spans outside the range', () => {
  const spans = [
    buildTimed(1, 9, 10),
    buildAllDay(13, 15),
    buildTimed(14, 9, 10),
    buildTimed(28, 9, 9),
    buildTimed(30, 9, 10),
  ];

  expect(listCoveredDays(spans, getMarchTime(2), getMarchTime(30)).map(formatIsoDate)).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-28',
  ]);
});
