import { adjustBatchSize, createBatchWriter } from './batchWriter';
import { createDatabase } from './createDatabase';
import { openNodeDatabaseDriver } from '../../test/fakes/nodeDatabaseDriver';

const ITEMS = Array.from({ length: 600 }, (_, index) => index);

test.each([
  ['grows after a short transaction', 100, 10, 150],
  ['shrinks after a long transaction', 100, 80, 75],
  ['stays the same after one in between', 100, 40, 100],
  ['has a maximum', 500, 0, 500],
  ['has a minimum', 50, 5000, 50],
])('the batch size %s', (_description, batchSize, transactionMs, expectedSize) => {
  expect(adjustBatchSize(batchSize, transactionMs)).toBe(expectedSize);
});

test('transactions are shorter while the user is active', () => {
  expect(adjustBatchSize(100, 40, true)).toBe(75);
});

test('writes each item once, in order', async () => {
  const writeInBatches = createBatchWriter(createDatabase(openNodeDatabaseDriver()));
  const writtenItems = [];

  await writeInBatches(ITEMS, (_connection, batch) => writtenItems.push(...batch));

  expect(writtenItems).toEqual(ITEMS);
});

test('a query that arrives during a batch runs before the next batch', async () => {
  const database = createDatabase(openNodeDatabaseDriver());
  const taskNames = [];

  await createBatchWriter(database)(ITEMS, () => {
    taskNames.push('batch');
    database.read(() => taskNames.push('query'));
  });

  expect(taskNames.slice(0, 3)).toEqual(['batch', 'query', 'batch']);
});

test("the first and the last batch of a user's action are not bulk tasks", async () => {
  const database = createDatabase(openNodeDatabaseDriver());
  const write = jest.spyOn(database, 'write');

  await createBatchWriter(database, { isUserAction: true })(ITEMS, () => {});

  const bulkFlags = write.mock.calls.map(([, { isBulk }]) => isBulk);
  expect([bulkFlags[0], bulkFlags[1], bulkFlags.at(-1)]).toEqual([false, true, false]);
});
