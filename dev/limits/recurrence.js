import { expandSeries } from '../../src/domain/calendar/occurrences';
import { readSeries } from '../../src/domain/calendar/series';
import { parseCalendar } from '../../src/domain/icalendar/components';

const RULES = [
  'FREQ=SECONDLY',
  'FREQ=SECONDLY;COUNT=2000000000',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=2',
];
const MONTH_RANGE = [Date.UTC(2027, 0, 1), Date.UTC(2027, 1, 1)];

for (const rule of RULES) {
  const event = `BEGIN:VEVENT\r\nUID:1\r\nDTSTART:20000101T090000Z\r\nRRULE:${rule}\r\nEND:VEVENT`;
  const startUsage = process.cpuUsage();
  const series = readSeries(parseCalendar(`BEGIN:VCALENDAR\r\nVERSION:2.0\r\n${event}\r\nEND:VCALENDAR\r\n`));
  const occurrenceCount = expandSeries(series, ...MONTH_RANGE).length;
  const { user, system } = process.cpuUsage(startUsage);
  console.log(`${rule.padEnd(44)} ${occurrenceCount} occurrences, ${Math.round((user + system) / 1000)} ms`);
}
