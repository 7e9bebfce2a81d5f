import { listOccurrences, searchEvents } from './occurrences';
import { buildEventText } from '../../../test/calendarFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { WEEK_MS } from '../../domain/icalendar/wallTime';
import { createObject } from '../collections/objects';

test('a mail refresh changes no table that the calendar reads', async () => {
  const { database, mailStore, syncMail } = await createTestRuntime();
  const readTables = await database.read(async (connection) => {
    await listOccurrences(connection, 0, WEEK_MS);
    return connection.readTables;
  });
  const changedTables = [];
  database.subscribe((tables) => changedTables.push(...tables));

  mailStore.addMessage();
  await syncMail();

  expect(changedTables).toContain('messages');
  expect(changedTables.filter((table) => readTables.has(table))).toEqual([]);
});

describe('searchEvents', () => {
  const START_LINE = 'DTSTART:20270104T090000Z';

  /** Returns the dates of the results on 20 January 2027. */
  async function searchEvent(query, ...lines) {
    const { database } = await createTestRuntime();
    await database.write((connection) => createObject(connection, 'event', buildEventText(...lines), []));
    const { upcoming, past } = await database.read((connection) =>
      searchEvents(connection, query, Date.parse('2027-01-20'), 10),
    );
    const listDates = (occurrences) =>
      occurrences.map(({ start }) => new Date(start).toISOString().slice(0, 10));
    return { upcoming: listDates(upcoming), past: listDates(past) };
  }

  test.each([
    ['zahn', 'SUMMARY:Zum Zahnarzt'],
    ['cafe', 'LOCATION:Café Lumen'],
    ['red torch', 'DESCRIPTION:Bring the torch\\, the red one'],
    ['byrne', 'ATTENDEE;CN=Ada Byrne:mailto:ada@studio.example'],
  ])('finds "%s" in %s', async (query, line) => {
    expect((await searchEvent(query, START_LINE, line)).past).toEqual(['2027-01-04']);
  });

  test.each(['', 'review lunch'])('finds nothing for "%s"', async (query) => {
    expect(await searchEvent(query, START_LINE)).toEqual({ upcoming: [], past: [] });
  });

  test.each([
    ['the next occurrence of a running series', [START_LINE, 'RRULE:FREQ=MONTHLY'], ['2027-02-04'], []],
    ['the last occurrence of an ended series', [START_LINE, 'RRULE:FREQ=DAILY;COUNT=3'], [], ['2027-01-06']],
    ['an event that is decades away', ['DTSTART:20600301T090000Z'], ['2060-03-01'], []],
  ])('returns %s', async (_description, lines, upcoming, past) => {
    expect(await searchEvent('review', ...lines)).toEqual({ upcoming, past });
  });
});
