import { createFeedReader } from './feedReader';
import { markConversationsRead } from './triage/readState';
import { createTestRuntime } from '../../test/createTestRuntime';
import { ADA, BEN, SAM } from '../../test/factories';
import { saveNamedContact } from '../../test/saveNamedContact';
import { addNewerPage, addOlderPage, FEED_PAGE_SIZE, INITIAL_FEED_RANGE } from '../domain/feedRanges';

/** Syncs one message per entry of `messageOptions`. The subject of each is its index. */
async function createConversation(messageOptions) {
  const context = await createTestRuntime();
  messageOptions.forEach((options, index) =>
    context.mailStore.addMessage({ subject: String(index), isSeen: true, ...options }),
  );
  await context.syncMail();
  const [{ conversationId }] = await context.queryRows('SELECT conversation_id FROM messages');
  const filter = { conversationId, visibility: 'feed' };

  function openFeed(target) {
    const readFeed = createFeedReader({ ...filter, ...target });
    return (range = INITIAL_FEED_RANGE) => context.database.read((connection) => readFeed(connection, range));
  }
  return { ...context, filter, openFeed };
}

const listIndexes = (feed) => feed.messageIds.map((id) => Number(feed.messagesById[id].headers.subject));
const buildSequence = (first, length) => Array.from({ length }, (_, offset) => first + offset);

test('opens a read conversation at its latest message, with one older page', async () => {
  const { openFeed } = await createConversation(Array(100).fill({}));

  const feed = await openFeed()();

  expect(listIndexes(feed)).toEqual(buildSequence(99 - FEED_PAGE_SIZE, FEED_PAGE_SIZE + 1));
  expect(feed.start).toMatchObject({ cursor: { id: feed.latestMessage.id }, unreadCount: 0 });
});

test('starts at the trailing unread run, and not at an earlier unread message', async () => {
  const { openFeed } = await createConversation([
    { isSeen: false },
    {},
    { isSeen: false },
    { isSeen: false },
  ]);

  const { start, messageIds } = await openFeed()();

  expect(start).toMatchObject({ cursor: { id: messageIds[2] }, unreadCount: 2 });
});

test('ends the unread run at an outgoing message', async () => {
  const reply = { mailbox: 'Sent', sender: SAM, to: [ADA], isSeen: false };
  const { openFeed } = await createConversation([{ isSeen: false }, reply]);

  expect((await openFeed()()).start.unreadCount).toBe(0);
});

test('keeps its start after the messages are marked as read', async () => {
  const { openFeed, database, filter } = await createConversation([{}, { isSeen: false }]);
  const readFeed = openFeed();
  await readFeed();

  await database.write((connection) =>
    markConversationsRead(connection, [filter.conversationId], { kind: 'main' }),
  );

  expect(await readFeed()).toMatchObject({ start: { unreadCount: 1 }, conversation: { unreadCount: 0 } });
});

test('opens at an old message with a page on each side', async () => {
  const { openFeed, queryRows } = await createConversation(Array(120).fill({}));
  const [{ id }] = await queryRows("SELECT id FROM messages WHERE headers_json ->> 'subject' = '50'");

  const feed = await openFeed({ messageId: id })();

  expect(listIndexes(feed)).toEqual(buildSequence(50 - FEED_PAGE_SIZE, 2 * FEED_PAGE_SIZE));
  expect(feed).toMatchObject({ start: { cursor: { id }, isHighlighted: true }, hasNewerMessages: true });
});

test('pages forward through messages that have the same date', async () => {
  const options = { date: '2024-03-01T09:00:00Z', isSeen: false };
  const { openFeed } = await createConversation(Array(50).fill(options));

  const feed = await openFeed()(addNewerPage(INITIAL_FEED_RANGE));

  expect(listIndexes(feed)).toEqual(buildSequence(0, 50));
  expect(feed.hasNewerMessages).toBe(false);
});

test('drops its newest pages on the way to the first message of a long conversation', async () => {
  const { openFeed } = await createConversation(Array(400).fill({}));
  const readFeed = openFeed();
  let range = INITIAL_FEED_RANGE;
  let feed = await readFeed(range);

  while (feed.precedingMessageId !== null) {
    range = addOlderPage(range, feed.messagesById[feed.messageIds[0]]);
    feed = await readFeed(range);
  }

  expect(listIndexes(feed)).toEqual(buildSequence(0, feed.messageIds.length));
  expect(feed.hasNewerMessages).toBe(true);
});

test.each([
  ['feed', [0, 1]],
  ['spam', [2]],
  ['trash', [3]],
])('reads only the messages whose visibility is %s', async (visibility, expectedIndexes) => {
  const mailboxes = ['INBOX', 'Projects', 'Junk', 'Trash', 'Drafts'].map((mailbox) => ({ mailbox }));
  const { openFeed } = await createConversation([...mailboxes, { isDraft: true }]);

  expect(listIndexes(await openFeed({ visibility })())).toEqual(expectedIndexes);
});

test('follows a conversation that regrouping merged into another', async () => {
  const { openFeed, mailStore, syncMail } = await createConversation([{ inReplyTo: 'root@x.example' }]);
  const readFeed = openFeed();
  await readFeed();

  mailStore.addMessage({ messageId: 'root@x.example', cc: [BEN] });
  await syncMail();

  expect(await readFeed()).toMatchObject({ conversation: { kind: 'group' }, messageIds: { length: 2 } });
});

test('returns null for a conversation without messages', async () => {
  const { openFeed } = await createConversation([{}]);

  expect(await openFeed({ visibility: 'trash' })()).toBeNull();
});

test("a message has its sender's contact name outside its headers", async () => {
  const { database, openFeed } = await createConversation([{}]);
  await saveNamedContact(database, 'Landlady', ADA.email);

  const { messagesById } = await openFeed()();

  expect(Object.values(messagesById)).toMatchObject([
    { contactNames: { [ADA.email]: 'Landlady' }, headers: { sender: ADA } },
  ]);
});
