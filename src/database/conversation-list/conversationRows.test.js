import { listConversationRows } from './conversationRows';
import { countFiledUnreadMessages, listBrowsableMailboxes, listUnreadCounts } from './unreadCounts';
import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { addTestAccount } from '../../../test/createTestRuntime';
import { ADA, BEN, CLEO } from '../../../test/factories';
import { setConversationsPinned } from '../triage/conversationSettings';
import { moveConversations } from '../triage/filing';

let context;
let mailStore;

beforeEach(async () => {
  context = await createListTestRuntime();
  ({ mailStore } = context);
  mailStore.addMessage({ sender: BEN, text: 'First', isFlagged: true });
  mailStore.addMessage({ text: 'Second' });
  mailStore.addMessage({ text: 'Third' });
  await context.syncMail();
});

async function findBrowsableMailbox(name) {
  const [{ mailboxes }] = await context.database.read(listBrowsableMailboxes);
  return mailboxes.find(({ displayName }) => displayName === name);
}

test('lists conversations newest first with their latest message', async () => {
  expect(await context.listRows()).toMatchObject([
    { participants: [ADA], snippet: 'Third', unreadCount: 2, color: '#3D8BFF' },
    { participants: [BEN], snippet: 'First', unreadCount: 1 },
  ]);
});

test('lists a pinned conversation first', async () => {
  await context.applyAction('starred', setConversationsPinned, true);

  expect(await context.listTitles()).toEqual([BEN.name, ADA.name]);
});

test('filters by account', async () => {
  const { id, email } = await addTestAccount(context.runtime, { email: 'sam@home.example' });
  context.server.getMailStore(email).addMessage({ sender: CLEO, to: [{ name: '', email }] });
  await context.runtime.mailSync.syncAccountFully(id);

  expect(await context.listTitles('main', { accountId: id })).toEqual([CLEO.name]);
  expect(await context.listTitles()).toHaveLength(3);
});

test('a Starred row shows the starred message and not the latest', async () => {
  mailStore.addMessage({ sender: BEN, text: 'Later' });
  await context.syncMail();

  expect(await context.listRows('starred')).toMatchObject([{ snippet: 'First' }]);
});

test('a forged message in Spam neither hides nor changes the real conversation', async () => {
  const expectedRows = await context.listRows();
  mailStore.addMessage({ mailbox: 'Junk', subject: 'Forged' });
  await context.syncMail();

  expect(await context.listRows()).toEqual(expectedRows);
  expect(await context.listRows('spam')).toMatchObject([{ subject: 'Forged', unreadCount: 1 }]);
});

test('a Spam row takes the name of an unknown sender from its message', async () => {
  mailStore.addMessage({ mailbox: 'Junk', sender: CLEO });
  await context.syncMail();

  expect(await context.listTitles('spam')).toEqual([CLEO.name]);
});

test('mail that the server filed is counted in its mailbox and not in the unread badge', async () => {
  mailStore.addMessage({ mailbox: 'Receipts', sender: CLEO });
  mailStore.addMessage({ mailbox: 'Junk' });
  await context.syncMail();

  expect(await context.database.read(listUnreadCounts)).toMatchObject([{ unreadCount: 3 }]);
  expect(await context.database.read(countFiledUnreadMessages)).toBe(1);
  expect(await findBrowsableMailbox('Receipts')).toMatchObject({ unreadCount: 1 });
});

test('a mailbox view includes a move that is still queued', async () => {
  mailStore.getMailbox('Receipts');
  await context.syncMail();
  const mailbox = await findBrowsableMailbox('Receipts');

  await context.applyAction('starred', moveConversations, { kind: 'main' }, mailbox);

  expect(await context.listTitles('mailbox', { mailboxId: mailbox.id })).toEqual([BEN.name]);
});

test.each(['main', 'unread', 'archive', 'starred', 'spam', 'trash', 'mailbox'])(
  'the %s view scans neither the messages nor the conversations table',
  async (kind) => {
    const planSteps = [];
    await context.database.read((connection) => {
      async function explainQuery(sql, parameters) {
        planSteps.push(...(await connection.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
        return connection.getAll(sql, parameters);
      }
      return listConversationRows({ ...connection, getAll: explainQuery }, { kind, mailboxId: 1 }, 50);
    });

    expect(planSteps.filter(({ detail }) => /^SCAN (messages|conversations)$/.test(detail))).toEqual([]);
  },
);
