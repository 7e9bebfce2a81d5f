import assert from 'node:assert/strict';

import { expandSeries } from '../../src/domain/calendar/occurrences';
import { readSeries } from '../../src/domain/calendar/series';
import { parseCalendar } from '../../src/domain/icalendar/components';
import { MAX_INSTANCES_PER_DAY } from '../../src/domain/icalendar/ruleExpansion';

const EXCESSIVE_RULES = [
  'FREQ=SECONDLY',
  'FREQ=SECONDLY;COUNT=2000000000',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2',
];
const MAX_COST_RATIO = 20;
const REPETITION_COUNT = 20;

/** Returns the mean CPU time of reading a series with `rule` and expanding `dayCount` days of it. */
function measureExpansion(rule, dayCount, repetitionCount = 1) {
  const event = `BEGIN:VEVENT\r\nUID:1\r\nDTSTART:20000101T090000Z\r\nRRULE:${rule}\r\nEND:VEVENT`;
  const text = `BEGIN:VCALENDAR\r\nVERSION:2.0\r\n${event}\r\nEND:VCALENDAR\r\n`;
  const range = [Date.UTC(2027, 0, 1), Date.UTC(2027, 0, 1 + dayCount)];
  let occurrenceCount;
  const startUsage = process.cpuUsage();
  for (let index = 0; index < repetitionCount; index += 1)
    occurrenceCount = expandSeries(readSeries(parseCalendar(text)), ...range).length;
  const { user, system } = process.cpuUsage(startUsage);
  const milliseconds = (user + system) / 1000 / repetitionCount;
  console.log(
    `${rule.padEnd(48)} ${dayCount} days, ${occurrenceCount} occurrences, ${milliseconds.toFixed(1)} ms CPU`,
  );
  assert.ok(occurrenceCount <= dayCount * MAX_INSTANCES_PER_DAY);
  return milliseconds;
}

for (const rule of EXCESSIVE_RULES) measureExpansion(rule, 31);
const [usualTime, largeTime] = [365, 3650].map((dayCount) =>
  measureExpansion('FREQ=DAILY', dayCount, REPETITION_COUNT),
);
assert.ok(largeTime <= MAX_COST_RATIO * usualTime, 'The expansion time grows faster than the range.');
