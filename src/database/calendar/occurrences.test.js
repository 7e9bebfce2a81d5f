import { listOccurrences } from './occurrences';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { WEEK_MS } from '../../domain/icalendar/wallTime';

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
