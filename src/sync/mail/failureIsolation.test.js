import { createTestRuntime } from '../../../test/createTestRuntime';
import { ApiError } from '../../api/ApiError';

const MESSAGE_COUNT = 220;

let context;

beforeEach(async () => {
  context = await createTestRuntime();
  for (let index = 0; index < MESSAGE_COUNT; index += 1) context.mailStore.addMessage();
});

function failMatchingQueries(method, isMatch) {
  const handleQuery = context.mailStore[method].bind(context.mailStore);
  context.mailStore[method] = (query) => {
    if (isMatch(query)) throw new ApiError('server_unreachable', 'The IMAP server closed the connection.');
    return handleQuery(query);
  };
}

const failSummary = (uid) =>
  failMatchingQueries('fetchSummaries', ({ minUid, maxUid }) => minUid <= uid && uid <= maxUid);
const failBody = (uid) => failMatchingQueries('fetchBodies', ({ uids }) => uids.includes(uid));
const listMessagesWithBody = () => context.queryRows('SELECT id FROM messages WHERE has_body');

test.each([
  ['first page', MESSAGE_COUNT],
  ['backfill', 10],
])('an unreadable summary does not stop the %s', async (_phase, uid) => {
  failSummary(uid);

  await context.syncMail();

  expect(await listMessagesWithBody()).toHaveLength(MESSAGE_COUNT - 1);
});

test('an unreadable summary does not hide other new mail', async () => {
  await context.syncMail();
  failSummary(context.mailStore.addMessage().uid);
  context.mailStore.addMessage();

  await context.syncMail();

  expect(await listMessagesWithBody()).toHaveLength(MESSAGE_COUNT + 1);
});

test('an omitted summary is stored once the server can read it', async () => {
  failSummary(10);
  await context.syncMail();
  delete context.mailStore.fetchSummaries;

  await context.syncMail();

  expect(await listMessagesWithBody()).toHaveLength(MESSAGE_COUNT);
});

test('an unreadable body stops neither the prefetch nor the backfill', async () => {
  failBody(MESSAGE_COUNT);

  await context.syncMail();

  expect(await listMessagesWithBody()).toHaveLength(MESSAGE_COUNT - 1);
});

test('the next sync does not request an unreadable body again', async () => {
  failBody(MESSAGE_COUNT);
  await context.syncMail();
  context.server.calls.length = 0;

  await context.syncMail();

  expect(context.server.calls.filter(({ method }) => method === 'fetchBodies')).toEqual([]);
});

test('opening an unreadable body reports its error', async () => {
  failBody(MESSAGE_COUNT);
  await context.syncMail();
  const [{ id }] = await context.queryRows('SELECT id FROM messages WHERE NOT has_body');

  await expect(context.runtime.bodyLoader.loadBodies([id])).rejects.toMatchObject({
    code: 'server_unreachable',
  });
});

test('an outage costs one probe and is not bisected', async () => {
  context.server.failCalls('fetchSummaries', 'server_unreachable');

  await context.syncMail();

  expect(context.server.calls.filter(({ method }) => method === 'fetchSummaries')).toHaveLength(2);
});
