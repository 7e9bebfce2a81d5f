import { reverseBulkAction, runBulkAction } from './bulkActions';
import { moveInboxMail, unarchiveConversations } from './filing';
import { createReadMarker, markConversationsUnread } from './readState';
import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { ADA, SAM } from '../../../test/factories';
import { INBOX_SCOPE } from '../conversation-list/listViews';

const LARGE_MESSAGE_COUNT = 600;
const REPLY = { mailbox: 'Sent', sender: SAM, to: [ADA], isSeen: true };

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
});

async function receiveMessages(messageCount, options) {
  for (let index = 0; index < messageCount; index += 1) context.mailStore.addMessage(options);
  await context.syncMail();
}

async function applyBulkAction(scope, action) {
  const conversations = await context.queryRows('SELECT id FROM conversations');
  const conversationIds = conversations.map(({ id }) => id);
  return runBulkAction(context.database, conversationIds, scope, action);
}

function archiveBatch(connection, conversationIds, messageIds) {
  return moveInboxMail(connection, conversationIds, 'archive', messageIds);
}

function unarchiveAll() {
  const returnedIds = new Set();
  return applyBulkAction({ kind: 'archive' }, (...batch) => unarchiveConversations(...batch, returnedIds));
}

const listInboxMessages = () => context.queryRows('SELECT snippet FROM messages WHERE is_in_inbox');

test('archives all of a large conversation in several transactions', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT);

  const reversals = await applyBulkAction(INBOX_SCOPE, archiveBatch);

  expect(reversals.length).toBeGreaterThan(2);
  expect(await listInboxMessages()).toEqual([]);
});

test('Undo reverses every transaction', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT);
  const reversals = await applyBulkAction(INBOX_SCOPE, archiveBatch);

  await reverseBulkAction(context.database, reversals);

  expect(await listInboxMessages()).toHaveLength(LARGE_MESSAGE_COUNT);
});

test('archives a conversation that has no message in the Inbox', async () => {
  await receiveMessages(1, REPLY);

  await applyBulkAction(INBOX_SCOPE, archiveBatch);

  expect(await context.listTitles('archive')).toEqual([ADA.name]);
});

test('mail that arrives between two transactions stays in the Inbox', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT);
  jest.spyOn(context.database, 'write').mockImplementationOnce(async (...parameters) => {
    await context.database.write(...parameters);
    await receiveMessages(1, { text: 'New' });
  });

  await applyBulkAction(INBOX_SCOPE, archiveBatch);

  expect(await listInboxMessages()).toEqual([{ snippet: 'New' }]);
});

test('unarchiving a large conversation that was filed elsewhere moves only its latest received message', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT, { mailbox: 'Archive', date: '2020-01-01T00:00:00Z' });
  await receiveMessages(1, { mailbox: 'Archive', text: 'Latest' });
  await receiveMessages(LARGE_MESSAGE_COUNT, REPLY);

  await unarchiveAll();

  expect(await listInboxMessages()).toEqual([{ snippet: 'Latest' }]);
});

test('unarchiving returns only what Kithmail archived, although that is in an earlier batch', async () => {
  await receiveMessages(1, { text: 'Archived here' });
  await applyBulkAction(INBOX_SCOPE, archiveBatch);
  await receiveMessages(LARGE_MESSAGE_COUNT, { mailbox: 'Archive' });

  await unarchiveAll();

  expect(await listInboxMessages()).toEqual([{ snippet: 'Archived here' }]);
});

test('an action that starts during an Undo applies to all that the Undo restores', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT);
  const reversals = await applyBulkAction(INBOX_SCOPE, archiveBatch);

  await Promise.all([
    reverseBulkAction(context.database, reversals),
    applyBulkAction(INBOX_SCOPE, archiveBatch),
  ]);

  expect(await listInboxMessages()).toEqual([]);
});

test('"Mark as unread" lasts although a feed is still being marked as read', async () => {
  await receiveMessages(LARGE_MESSAGE_COUNT);
  const { database } = context;
  const [{ id }] = await context.listRows();
  const markUnread = (connection) => markConversationsUnread(connection, [id], { kind: 'main' });

  await Promise.all([
    createReadMarker(database)({ conversationId: id, visibility: 'feed' }),
    database.enqueueUserAction(() => database.write(markUnread)),
  ]);

  expect(await context.listRows()).toMatchObject([{ unreadCount: 1 }]);
});
