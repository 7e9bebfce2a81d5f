import { searchOnServer } from './serverSearch';
import { addTestAccount, createTestRuntime } from '../../test/createTestRuntime';
import { setAccountState } from '../database/accounts';
import { searchMessages } from '../database/search/messageSearch';

const OLD_MESSAGE = { date: '2019-05-01T10:00:00Z', subject: 'Lease', text: 'The deposit is refundable.' };
const QUERY = { text: 'deposit' };

let context;

beforeEach(async () => {
  context = await createTestRuntime();
  context.mailStore.addMessage(OLD_MESSAGE);
  context.mailStore.addMessage({ ...OLD_MESSAGE, mailbox: 'Junk', subject: 'Prize' });
  await context.syncMail();
});

async function findSubjects(query, serverMatchIds) {
  const results = await context.database.read((connection) =>
    searchMessages(connection, query, 50, serverMatchIds),
  );
  return results.map(({ headers }) => headers.subject);
}

test('finds mail whose body is not on the device', async () => {
  const { messageIds } = await searchOnServer(context.runtime, QUERY);
  expect(await findSubjects(QUERY)).toEqual([]);
  expect(await findSubjects(QUERY, messageIds)).toEqual(['Lease']);
});

test('finds spam in the spam scope', async () => {
  const query = { ...QUERY, visibility: 'spam' };
  const { messageIds } = await searchOnServer(context.runtime, query);
  expect(await findSubjects(query, messageIds)).toEqual(['Prize']);
});

test('sends pasted text without its quotes and control characters', async () => {
  const { messageIds } = await searchOnServer(context.runtime, { text: ' “deposit\r\n\tis” ' });
  expect(messageIds).toHaveLength(1);
});

test('leaves a match that has not been synced to raise its notification', async () => {
  context.mailStore.addMessage({ text: 'Your deposit arrived.' });
  await searchOnServer(context.runtime, QUERY);
  await context.syncMail();
  expect(context.services.notifications.shownNotifications).toHaveLength(1);
});

test('reports a failed account and keeps the matches of the others', async () => {
  const { id, email } = await addTestAccount(context.runtime, { email: 'sam@home.example' });
  await context.runtime.mailSync.syncAccountFully(id);
  await context.database.write((connection) => setAccountState(connection, id, 'needsLogin'));
  context.runtime.transports.discardTransport(id);

  const { messageIds, failures } = await searchOnServer(context.runtime, QUERY);

  expect(messageIds).toHaveLength(1);
  expect(failures).toMatchObject([{ email }]);
});

test('a late response does not restore a message that was deleted meanwhile', async () => {
  const { mailStore } = context;
  mailStore.searchMessages = async (query) => {
    delete mailStore.searchMessages;
    const summaries = mailStore.searchMessages(query);
    mailStore.expungeMessages({ mailbox: 'INBOX', uids: [1] });
    await context.syncMail();
    return summaries;
  };

  const { messageIds } = await searchOnServer(context.runtime, QUERY);

  expect(messageIds).toEqual([]);
});
