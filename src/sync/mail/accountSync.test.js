import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA } from '../../../test/factories';
import { enqueueFlagChange } from '../../database/messageStates';

const ALIAS = { name: '', email: 'hello@work.example' };

let context;

beforeEach(async () => {
  context = await createTestRuntime();
});

/** Returns the methods that the server received during the replay. */
async function replayFlagChange() {
  const { database, runtime, server, account } = context;
  await database.write((connection) => enqueueFlagChange(connection, [1], 'flagged', true));
  const previousCallCount = server.calls.length;
  await runtime.mailSync.replayOperations(account.id);
  return server.calls.slice(previousCallCount).map(({ method }) => method);
}

test('replaying a flag change does not refresh the account', async () => {
  context.mailStore.addMessage();
  await context.syncMail();

  expect(await replayFlagChange()).toEqual(['setFlags']);
});

test('a replay after a failed refresh starts with a refresh', async () => {
  context.mailStore.addMessage();
  await context.syncMail();
  const stopFailing = context.server.failCalls('*', 'server_unreachable');
  await context.syncMail();
  stopFailing();

  const [firstMethod] = await replayFlagChange();

  expect(firstMethod).toBe('listMailboxes');
});

test('a first sync never creates a conversation with an alias as a participant', async () => {
  context.mailStore.addMessage({ sender: ADA, to: [ALIAS] });
  context.mailStore.addMessage({ mailbox: 'Sent', sender: ALIAS, to: [ADA], deliveredTo: [] });

  await context.syncMail();

  expect(await context.queryRows('SELECT participant_key FROM conversations')).toEqual([
    { participantKey: ADA.email },
  ]);
});

async function listChangedTables(task) {
  const changedTables = new Set();
  context.database.subscribe((tables) => tables.forEach((table) => changedTables.add(table)));
  await task();
  return [...changedTables];
}

test('a replay changes no message or conversation row', async () => {
  const { database, runtime, account } = context;
  context.mailStore.addMessage();
  await context.syncMail();
  await database.write((connection) => enqueueFlagChange(connection, [1], 'flagged', true));

  const changedTables = await listChangedTables(() => runtime.mailSync.replayOperations(account.id));

  expect(changedTables).toEqual(['locations', 'operations']);
});

test('a refresh that finds nothing changes only the time of the last sync', async () => {
  context.mailStore.addMessage();
  await context.syncMail();
  await context.syncMail();

  expect(await listChangedTables(context.syncMail)).toEqual(['account_sync_times']);
});

test('concurrent prefetches request different bodies', async () => {
  for (let index = 0; index < 160; index += 1) context.mailStore.addMessage();

  await context.syncMail();

  const requests = context.server.calls.filter(({ method }) => method === 'fetchBodies');
  expect(requests.map(({ parameters: [{ uids }] }) => uids.length)).toEqual([50, 50, 50, 10]);
});
