import { addTestAccount, createTestRuntime } from '../../../test/createTestRuntime';
import { getAccount } from '../../database/accounts';
import { createRuntime } from '../runtime';

let context;
let announcedIds;

beforeEach(async () => {
  context = await createTestRuntime();
  announcedIds = [];
  context.runtime.events.subscribe('newMessages', ({ messageIds }) => announcedIds.push(...messageIds));
});

function addOldMessages(count) {
  for (let index = 0; index < count; index += 1)
    context.mailStore.addMessage({ date: '2020-01-01T00:00:00Z' });
}

const countMessages = async () => (await context.queryRows('SELECT id FROM messages')).length;
const readAccount = () => context.database.read((connection) => getAccount(connection, context.account.id));

test('the newest page is stored while older mail is still loading', async () => {
  addOldMessages(250);
  context.server.blockCalls('fetchChanges');

  await context.runtime.mailSync.refreshAccount(context.account.id);

  expect(await context.queryRows('SELECT min(uid) AS uid FROM locations')).toEqual([{ uid: 51 }]);
});

test('the mailboxes after the Inbox load their first pages concurrently', async () => {
  for (const mailbox of ['Projects', 'Archive']) context.mailStore.addMessage({ mailbox });
  const unblockCalls = context.server.blockCalls('fetchSummaries');

  const refresh = context.syncMail();
  await new Promise(setImmediate);

  expect(context.server.calls.filter(({ method }) => method === 'fetchSummaries')).toHaveLength(2);
  unblockCalls();
  await refresh;
});

test('the backfill reports its progress', async () => {
  addOldMessages(800);
  const storedCounts = new Set();
  context.runtime.mailSync.statusStore.subscribe((statuses) =>
    storedCounts.add(statuses[context.account.id].progress?.storedCount),
  );

  await context.syncMail();

  expect([...storedCounts]).toEqual(expect.arrayContaining([200, 800]));
});

test('an interrupted backfill continues after a restart', async () => {
  addOldMessages(250);
  const stopFailing = context.server.failCalls('fetchChanges', 'server_unreachable');
  await context.syncMail();
  stopFailing();

  const restartedRuntime = await createRuntime(context.services);
  await restartedRuntime.mailSync.syncAccountFully(context.account.id);

  expect(await countMessages()).toBe(250);
});

test('bodies are prefetched for recent mail only', async () => {
  addOldMessages(1);
  context.mailStore.addMessage({ text: 'Recent' });

  await context.syncMail();

  expect(await context.queryRows('SELECT snippet FROM messages WHERE has_body')).toEqual([
    { snippet: 'Recent' },
  ]);
});

test('new Inbox mail is announced once', async () => {
  await context.syncMail();
  context.mailStore.addMessage();
  context.mailStore.addMessage({ mailbox: 'Sent' });

  await context.syncMail();
  await context.syncMail();

  expect(announcedIds).toHaveLength(1);
});

test('a first sync, a backfill and a resync announce nothing', async () => {
  addOldMessages(250);
  await context.syncMail();
  context.mailStore.renumberMailbox('INBOX');

  await context.syncMail();

  expect(announcedIds).toEqual([]);
});

test('the messages of a deleted mailbox are removed', async () => {
  context.mailStore.addMessage({ mailbox: 'Projects' });
  await context.syncMail();
  context.mailStore.mailboxes.delete('Projects');

  await context.syncMail();

  expect(await countMessages()).toBe(0);
});

test('a refused password sets needsLogin', async () => {
  context.server.failCalls('createGatewaySession', 'wrong_password');

  await context.syncMail();

  expect(await readAccount()).toMatchObject({ state: 'needsLogin' });
});

test('a refused password is not sent again', async () => {
  context.server.failCalls('createGatewaySession', 'wrong_password');

  await context.syncMail();
  await context.syncMail();

  expect(context.server.calls.filter(({ method }) => method === 'createGatewaySession')).toHaveLength(1);
});

test('an unreachable server does not sign the account out', async () => {
  context.server.failCalls('*', 'server_unreachable');

  await context.syncMail();

  expect(await readAccount()).toMatchObject({ state: 'active' });
});

test('a slow account does not delay another', async () => {
  const otherAccount = await addTestAccount(context.runtime, { email: 'sam@home.example' });
  context.mailStore.listMailboxes = () => new Promise(() => {});

  context.syncMail();

  expect(await context.runtime.mailSync.syncAccountFully(otherAccount.id)).toBe(true);
});

test('concurrent body loads share one request', async () => {
  addOldMessages(3);
  await context.syncMail();
  const messages = await context.queryRows('SELECT id FROM messages');

  await Promise.all(messages.map(({ id }) => context.runtime.bodyLoader.loadBodies([id])));

  expect(context.server.calls.filter(({ method }) => method === 'fetchBodies')).toHaveLength(1);
});

test.each([
  ['clears', 'server_unreachable', undefined],
  ['keeps', 'certificate_invalid', 'certificate_invalid'],
])('a reconnection %s the error %s', async (_verb, code, expectedCode) => {
  const { mailSync } = context.runtime;
  context.server.failCalls('*', code);
  await context.syncMail();

  mailSync.clearConnectionErrors();

  expect(mailSync.statusStore.getState()[context.account.id].error?.code).toBe(expectedCode);
});
