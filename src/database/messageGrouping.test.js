import { getConversation } from './conversations';
import { addIdentities, listIdentities } from './identities';
import { createTestRuntime } from '../../test/createTestRuntime';
import { ADA, BEN, CLEO, SAM } from '../../test/factories';

const ALIAS = { name: '', email: 'sam@alias.example' };
const LIST = { name: '', email: 'climbers@lists.example' };
const LIST_FIELDS = { to: [LIST], listId: 'climbers.lists.example', listPost: LIST.email };

let context;

beforeEach(async () => {
  context = await createTestRuntime();
});

const receiveMessage = (fields) => context.mailStore.addMessage(fields).headers;
const sendMessage = (fields) => receiveMessage({ mailbox: 'Sent', sender: SAM, to: [ADA], ...fields });

/** Syncs, and returns the number of feed messages by participant key. */
async function syncFeedSizes() {
  await context.syncMail();
  const rows = await context.queryRows(
    `SELECT conversations.participant_key, count(*) AS size FROM messages
     JOIN conversations ON conversations.id = conversation_id WHERE visibility = 'feed' GROUP BY conversation_id`,
  );
  return Object.fromEntries(rows.map(({ participantKey, size }) => [participantKey, size]));
}

async function syncRows(sql) {
  await context.syncMail();
  return context.queryRows(sql);
}

async function addAlias() {
  await context.database.write((connection) => addIdentities(connection, context.account.id, [ALIAS.email]));
}

describe('participant keys', () => {
  test('mail from and to one person is one conversation', async () => {
    receiveMessage();
    sendMessage({ subject: 'Another topic' });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('a group is the same whoever of its members writes', async () => {
    receiveMessage({ sender: BEN, cc: [ADA] });
    receiveMessage({ sender: ADA, to: [BEN, SAM] });

    expect(await syncFeedSizes()).toEqual({ [`${ADA.email},${BEN.email}`]: 2 });
  });

  test('the +tag form of an identity is not a participant', async () => {
    receiveMessage({ to: [{ name: '', email: 'sam+shop@work.example' }] });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1 });
  });

  test("a discussion list includes the user's posts", async () => {
    sendMessage({ to: [LIST], cc: [CLEO] });
    receiveMessage({ sender: ADA, ...LIST_FIELDS });
    receiveMessage({ sender: BEN, ...LIST_FIELDS });

    expect(await syncFeedSizes()).toEqual({ 'list:climbers.lists.example': 3 });
  });

  test("spam cannot turn a correspondent's address into a list", async () => {
    sendMessage();
    receiveMessage({
      mailbox: 'Junk',
      sender: BEN,
      to: [ADA],
      listId: 'forged.example',
      listPost: ADA.email,
    });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1 });
  });

  test('a newsletter groups by its sender although To and List-Id change', async () => {
    receiveMessage({ to: [BEN], listId: 'issue-1.example' });
    receiveMessage({ to: [CLEO], isBulk: true });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('mail without another party has the empty key', async () => {
    sendMessage({ to: [SAM] });

    expect(await syncFeedSizes()).toEqual({ '': 1 });
  });

  test('sent mail with only Bcc recipients groups by them', async () => {
    sendMessage({ to: [], bcc: [BEN] });

    expect(await syncFeedSizes()).toEqual({ [BEN.email]: 1 });
  });

  test('mail to undisclosed recipients groups by its sender', async () => {
    receiveMessage({ to: [] });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1 });
  });
});

describe('threading', () => {
  test("a reply that adds a participant joins its parent's conversation", async () => {
    receiveMessage({ inReplyTo: receiveMessage().messageId, cc: [BEN] });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('a reply whose parent is missing joins its nearest known ancestor', async () => {
    const references = [receiveMessage({ sender: CLEO }).messageId, receiveMessage().messageId, 'missing@x'];
    receiveMessage({ sender: BEN, references });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2, [CLEO.email]: 1 });
  });

  test('a reply moves when its parent arrives later', async () => {
    receiveMessage({ sender: BEN, inReplyTo: 'parent@x' });
    await context.syncMail();
    receiveMessage({ messageId: 'parent@x' });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('a forward groups by its own key', async () => {
    receiveMessage({ sender: BEN, subject: 'Fwd: Plans', inReplyTo: receiveMessage().messageId });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1, [BEN.email]: 1 });
  });

  test("the user's reply to someone else groups by its own key", async () => {
    sendMessage({ to: [BEN], inReplyTo: receiveMessage().messageId });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1, [BEN.email]: 1 });
  });

  test("the user's reply to the Reply-To address stays with its parent", async () => {
    sendMessage({ to: [BEN], inReplyTo: receiveMessage({ replyTo: [BEN] }).messageId });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('a reference cycle takes the key of its earliest message', async () => {
    receiveMessage({ messageId: 'first@x', inReplyTo: 'second@x' });
    receiveMessage({ messageId: 'second@x', inReplyTo: 'first@x', sender: BEN });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });
});

describe('copies', () => {
  test('copies in two mailboxes are one message', async () => {
    receiveMessage({ ...receiveMessage(), mailbox: 'Archive' });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1 });
  });

  test('different messages that share a Message-ID stay separate', async () => {
    receiveMessage({ ...receiveMessage(), subject: 'Another subject' });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test('messages without a Message-ID are kept', async () => {
    receiveMessage({ ...receiveMessage({ messageId: null }), text: 'A longer text' });

    expect(await syncFeedSizes()).toEqual({ [ADA.email]: 2 });
  });

  test.each([{ mailbox: 'Junk' }, { mailbox: 'Trash' }, { mailbox: 'Drafts' }, { isDraft: true }])(
    'a message with %j is not in the feed',
    async (fields) => {
      receiveMessage();
      receiveMessage(fields);

      expect(await syncFeedSizes()).toEqual({ [ADA.email]: 1 });
    },
  );

  test("Inbox mail with the user's address in From is not outgoing", async () => {
    receiveMessage({ sender: SAM });

    expect(await syncRows('SELECT is_outgoing FROM messages')).toEqual([{ isOutgoing: false }]);
  });

  test.each([null, '2099-01-01T00:00:00Z'])('the Date %s falls back to the arrival time', async (date) => {
    receiveMessage({ date, receivedAt: '2026-05-01T10:00:00Z' });

    expect(await syncRows('SELECT date FROM messages')).toEqual([{ date: Date.UTC(2026, 4, 1, 10) }]);
  });
});

describe('identities', () => {
  async function syncIdentityAddresses() {
    await context.syncMail();
    return (await context.database.read(listIdentities)).map(({ address }) => address);
  }

  test('a From address in Sent becomes an identity', async () => {
    sendMessage({ sender: ALIAS });

    expect(await syncIdentityAddresses()).toEqual([SAM.email, ALIAS.email]);
  });

  test('the sender of received mail that is filed in Sent does not become an identity', async () => {
    receiveMessage({ mailbox: 'Sent' });

    expect(await syncIdentityAddresses()).toEqual([SAM.email]);
  });

  test('a conversation takes the receiving address of its latest incoming message', async () => {
    await addAlias();
    receiveMessage();
    receiveMessage({ to: [], deliveredTo: [ALIAS.email] });
    sendMessage();

    expect(await syncRows('SELECT receiving_address FROM conversations')).toEqual([
      { receivingAddress: ALIAS.email },
    ]);
  });

  test('the id and the pin of a conversation follow it when a new identity regroups it', async () => {
    receiveMessage({ to: [ALIAS] });
    const [{ id }] = await syncRows('SELECT id FROM conversations');
    await context.database.write((connection) => connection.run('UPDATE conversations SET is_pinned = 1'));

    await addAlias();
    await context.syncMail();

    const conversation = await context.database.read((connection) => getConversation(connection, id));
    expect(conversation).toMatchObject({ participantKey: ADA.email, isPinned: true });
  });
});

describe('conversation state', () => {
  test.each([
    ['Inbox mail', 'active', {}],
    ['only filed mail', 'archived', { mailbox: 'Projects' }],
    ['recently sent mail', 'active', { mailbox: 'Sent', sender: SAM, to: [ADA] }],
    [
      'only old sent mail',
      'archived',
      { mailbox: 'Sent', sender: SAM, to: [ADA], date: '2020-01-01T00:00:00Z' },
    ],
    ['only spam', 'hidden', { mailbox: 'Junk' }],
  ])('a conversation with %s is %s', async (_description, state, fields) => {
    receiveMessage(fields);

    expect(await syncRows('SELECT state FROM conversations')).toEqual([{ state }]);
  });

  test('only Inbox mail counts as unread', async () => {
    receiveMessage();
    receiveMessage({ mailbox: 'Projects' });

    expect(await syncRows('SELECT unread_count FROM conversations')).toEqual([{ unreadCount: 1 }]);
  });
});
