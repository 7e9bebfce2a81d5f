import { BULK_POSTPONEMENT_MS, createTaskQueue, MAX_POSTPONEMENT_MS } from './taskQueue';

const BULK = { isBulk: true };

let queue;
let taskNames;

beforeEach(() => {
  jest.useFakeTimers();
  queue = createTaskQueue();
  taskNames = [];
});
afterEach(() => jest.useRealTimers());

const enqueueNamedTask = (name, options) => queue.enqueueTask(async () => taskNames.push(name), options);

test('a task overtakes every waiting bulk task', async () => {
  await Promise.all([
    enqueueNamedTask('backfill', BULK),
    enqueueNamedTask('replay', BULK),
    enqueueNamedTask('query'),
  ]);

  expect(taskNames).toEqual(['query', 'backfill', 'replay']);
});

test('a failed task does not stop the next one', async () => {
  await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('Failed.'))),
    enqueueNamedTask('query'),
  ]);

  expect(taskNames).toEqual(['query']);
});

test('a postponement delays only bulk tasks', async () => {
  queue.postponeBulkTasks();
  enqueueNamedTask('backfill', BULK);
  enqueueNamedTask('query');

  await jest.advanceTimersByTimeAsync(BULK_POSTPONEMENT_MS - 1);

  expect(taskNames).toEqual(['query']);
});

test('a bulk task runs when the postponement ends', async () => {
  queue.postponeBulkTasks();
  enqueueNamedTask('backfill', BULK);

  await jest.advanceTimersByTimeAsync(BULK_POSTPONEMENT_MS);

  expect(taskNames).toEqual(['backfill']);
});

test('repeated postponements do not starve a bulk task', async () => {
  enqueueNamedTask('backfill', BULK);

  for (let elapsedMs = 0; elapsedMs < MAX_POSTPONEMENT_MS; elapsedMs += BULK_POSTPONEMENT_MS / 2) {
    queue.postponeBulkTasks();
    await jest.advanceTimersByTimeAsync(BULK_POSTPONEMENT_MS / 2);
  }

  expect(taskNames).toEqual(['backfill']);
});
