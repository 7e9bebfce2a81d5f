import { listUnreadConversationIds } from '../conversation-list/conversationRows';
import { listConversationCopies } from './copies';
import { deleteConversations, moveInboxMail, restoreFromTrash, unarchiveConversations } from './filing';
import { markConversationsRead } from './readState';
import { applyReversal } from './reversal';
import { createListTestRuntime } from '../../../test/createListTestRuntime';
import { ADA, SAM } from '../../../test/factories';
import { summarizeRemoval } from '../../domain/triage';

const MAIN_VIEW = { kind: 'main' };
const REPLY = { mailbox: 'Sent', sender: SAM, to: [ADA], text: 'Reply', isSeen: true };

let context;

beforeEach(async () => {
  context = await createListTestRuntime();
});

async function receiveMessages(...messages) {
  const addedMessages = messages.map((message) => context.mailStore.addMessage(message));
  await context.syncMail();
  return addedMessages;
}

async function applyAndSync(...parameters) {
  const reversal = await context.applyAction(...parameters);
  await context.syncMail();
  return reversal;
}

test('a recent reply does not keep an archived conversation in the main list', async () => {
  await receiveMessages({}, REPLY);

  await context.applyAction('main', moveInboxMail, 'archive');

  expect(await context.listTitles()).toEqual([]);
  expect(await context.listTitles('archive')).toEqual([ADA.name]);
});

test('new mail reactivates an archived conversation', async () => {
  await receiveMessages({});
  await applyAndSync('main', moveInboxMail, 'archive');

  await receiveMessages({});

  expect(await context.listTitles()).toEqual([ADA.name]);
});

test('Undo returns an archived conversation that has only sent mail', async () => {
  await receiveMessages(REPLY);
  const reversal = await applyAndSync('main', moveInboxMail, 'archive');

  await context.database.write((connection) => applyReversal(connection, reversal));

  expect(await context.listTitles()).toEqual([ADA.name]);
});

test('unarchiving returns a conversation that has only sent mail', async () => {
  await receiveMessages(REPLY);
  await applyAndSync('main', moveInboxMail, 'archive');

  await applyAndSync('archive', unarchiveConversations);

  expect(await context.listTitles()).toEqual([ADA.name]);
  expect(context.getServerTexts()).toEqual({ Sent: ['Reply'] });
});

test('unarchiving returns the messages that were archived here, and leaves older ones', async () => {
  await receiveMessages({ mailbox: 'Archive', text: 'Old' }, { text: 'A' }, { text: 'B' });
  await applyAndSync('main', moveInboxMail, 'archive');

  await applyAndSync('archive', unarchiveConversations);

  expect(context.getServerTexts()).toEqual({ INBOX: ['A', 'B'], Archive: ['Old'] });
});

test('unarchiving mail that another client archived moves only the latest received message', async () => {
  await receiveMessages({ mailbox: 'Archive', text: 'Old' }, { mailbox: 'Archive', text: 'New' });

  await applyAndSync('archive', unarchiveConversations);

  expect(context.getServerTexts()).toEqual({ INBOX: ['New'], Archive: ['Old'] });
});

test('restoring returns the copies of one message to their different mailboxes', async () => {
  const [{ headers }] = await receiveMessages({ ...REPLY, cc: [SAM] });
  await receiveMessages({ ...headers, text: 'Reply' });
  await applyAndSync('main', deleteConversations, MAIN_VIEW);
  expect(context.getServerTexts()).toEqual({ Trash: ['Reply', 'Reply'] });

  await applyAndSync('trash', restoreFromTrash);

  expect(context.getServerTexts()).toEqual({ INBOX: ['Reply'], Sent: ['Reply'] });
});

test('archiving moves both copies of a message that was delivered twice', async () => {
  const [{ headers }] = await receiveMessages({});
  await receiveMessages(headers);

  await applyAndSync('main', moveInboxMail, 'archive');

  expect(context.getServerTexts()).toEqual({ Archive: ['Hello', 'Hello'] });
});

test('restoring mail that another client deleted moves it to the Inbox or to Sent', async () => {
  await receiveMessages({ mailbox: 'Trash' }, { ...REPLY, mailbox: 'Trash' });

  await applyAndSync('trash', restoreFromTrash);

  expect(context.getServerTexts()).toEqual({ INBOX: ['Hello'], Sent: ['Reply'] });
});

test('"Mark all read" in the main list leaves filed mail unread', async () => {
  const messages = await receiveMessages({}, { mailbox: 'Receipts' });

  await context.database.write(async (connection) =>
    markConversationsRead(connection, await listUnreadConversationIds(connection, MAIN_VIEW), MAIN_VIEW),
  );
  await context.syncMail();

  expect(messages.map(({ isSeen }) => isSeen)).toEqual([true, false]);
});

test.each([
  ['10 Inbox and sent messages', [...Array(9).fill({}), REPLY], false],
  ['11 messages', Array(11).fill({}), true],
  ['archived mail', [{}, { mailbox: 'Archive' }], true],
  ['filed mail', [{}, { mailbox: 'Receipts' }], true],
])('decides whether deleting %s needs confirmation', async (_, messages, needsConfirmation) => {
  await receiveMessages(...messages);

  const copies = await context.applyAction('main', listConversationCopies, MAIN_VIEW);

  expect(summarizeRemoval(copies)).toMatchObject({ messageCount: messages.length, needsConfirmation });
});
