import { insertAccount } from './accounts';
import { storeBodies } from './bodies';
import { listConversationRows } from './conversation-list/conversationRows';
import { INBOX_SCOPE } from './conversation-list/listViews';
import { listUnreadCounts } from './conversation-list/unreadCounts';
import { sortNextBatch, updateFolders } from './dialogue-folders/folders';
import { listUnreadMessageIds } from './feed';
import { createFeedReader } from './feedReader';
import { listIdentitiesToRegroup } from './identities';
import { deleteLocationRanges, setLocationFlag } from './locations';
import { ensureRoleMailbox } from './mailboxes';
import { groupMessages } from './messageGrouping';
import { findOrphanedMessageIds, getMessages } from './messages';
import { enqueueFlagChange } from './messageStates';
import { deleteMessages, storeSummaries } from './messageStorage';
import { searchMessages } from './search/messageSearch';
import { listViewMessageIds } from './triage/copies';
import { moveInboxMail } from './triage/filing';
import { markConversationsUnread } from './triage/readState';
import { createStatementRecorder } from '../../test/createStatementRecorder';
import { buildAccount, buildBody, buildHeaders } from '../../test/factories';
import { convertUidsToRanges } from '../domain/uidRanges';

const LARGE_TABLE = '(messages|conversations|locations|message_ancestors|message_bodies|correspondents)';
// A search by account or mailbox alone also visits every row.
const UNBOUNDED_STEP = new RegExp(
  `^SCAN ${LARGE_TABLE}\\b|^SEARCH ${LARGE_TABLE} .*(AUTOMATIC|\\((account_id|mailbox_id)=\\?\\))`,
);
const FOLDER = { name: 'Studio', rules: [{ type: 'domain', value: 'studio.example' }] };

/** Every second message replies to its predecessor, and each such pair has its own sender. */
function buildSummary(uid) {
  const headers = buildHeaders({
    messageId: `${uid}@mail.example`,
    inReplyTo: uid % 2 === 0 ? `${uid - 1}@mail.example` : null,
    sender: { name: '', email: `person${Math.ceil(uid / 2)}@studio.example` },
  });
  return {
    uid,
    headers,
    receivedAt: headers.date,
    size: 100,
    isSeen: false,
    isFlagged: false,
    isDraft: false,
  };
}

async function storeMail(connection, messageCount) {
  const { id: accountId } = await insertAccount(connection, buildAccount());
  const inbox = await ensureRoleMailbox(connection, accountId, 'inbox');
  await ensureRoleMailbox(connection, accountId, 'archive');
  const uids = Array.from({ length: messageCount }, (_, index) => index + 1);
  const { messageIds } = await storeSummaries(connection, inbox, uids.map(buildSummary));
  await updateFolders(connection, () => [FOLDER]);
  const messages = await getMessages(connection, messageIds);
  const conversationIds = messages.map(({ conversationId }) => conversationId);
  const feed = { conversationId: conversationIds[0], visibility: 'feed' };
  return { accountId, inbox, uids, messageIds, messages, conversationIds, feed };
}

async function recordOperation(operation, messageCount = 2) {
  const { database, recordStatements } = await createStatementRecorder();
  const mail = await database.write((connection) => storeMail(connection, messageCount));
  return recordStatements((connection) => operation(connection, mail));
}

async function listPlanSteps(operation) {
  return (await recordOperation(operation)).flatMap(({ planSteps }) => planSteps);
}

const listMainView = (connection) => listConversationRows(connection, { kind: 'main' }, 50);
const readFeed = (connection, { feed }) =>
  createFeedReader(feed)(connection, { olderCount: 30, newerCount: 30 });

const OPERATIONS = {
  'listing conversations': listMainView,
  'reading a feed': readFeed,
  searching: (connection) => searchMessages(connection, { text: 'plans' }, 50),
  'storing summaries': (connection, { inbox, uids }) =>
    storeSummaries(
      connection,
      inbox,
      uids.map((uid) => buildSummary(uid + uids.length)),
    ),
  'storing bodies': (connection, { messageIds }) =>
    storeBodies(
      connection,
      messageIds.map((messageId) => ({ messageId, body: buildBody('Hello') })),
    ),
  'storing flag changes': (connection, { inbox, uids }) =>
    setLocationFlag(connection, inbox.id, convertUidsToRanges(uids), 'seen', true),
  'storing removals': (connection, { inbox, uids }) =>
    deleteLocationRanges(connection, inbox.id, convertUidsToRanges(uids)),
  'finding orphaned messages': (connection, { accountId }) =>
    findOrphanedMessageIds(connection, accountId, 1),
  'deleting messages': (connection, { accountId, messageIds }) =>
    deleteMessages(connection, accountId, messageIds),
  'listing unread messages': (connection, { feed }) => listUnreadMessageIds(connection, feed, 0),
  'marking as read': (connection, { messageIds }) => enqueueFlagChange(connection, messageIds, 'seen', true),
  'marking as unread': (connection, { conversationIds }) =>
    markConversationsUnread(connection, conversationIds, { kind: 'main' }),
  'planning a bulk action': (connection, { conversationIds }) =>
    listViewMessageIds(connection, conversationIds, INBOX_SCOPE),
  archiving: (connection, { conversationIds, messageIds }) =>
    moveInboxMail(connection, conversationIds, 'archive', messageIds),
  regrouping: (connection, { accountId, messages }) => groupMessages(connection, accountId, messages),
  'sorting into folders': sortNextBatch,
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test('visits no large table in full', async () => {
    const planSteps = await listPlanSteps(operation);

    expect(planSteps).not.toEqual([]);
    expect(planSteps.filter((step) => UNBOUNDED_STEP.test(step))).toEqual([]);
  });

  test('runs as many statements for 100 messages as for 2', async () => {
    const statements = await recordOperation(operation, 2);

    expect(await recordOperation(operation, 100)).toHaveLength(statements.length);
  });
});

test.each([
  ['the main list', listMainView, 'conversations_by_state'],
  ['a feed', readFeed, 'messages_by_conversation'],
  ['the unread badge', listUnreadCounts, 'conversations_unread'],
])('%s is read through its index', async (_name, operation, indexName) => {
  expect(await listPlanSteps(operation)).toContainEqual(expect.stringMatching(`INDEX ${indexName}\\b`));
});

test('a feed is read in index order, without sorting its messages', async () => {
  const statements = await recordOperation(readFeed);

  const planSteps = statements
    .filter(({ sql }) => sql.includes('FROM messages'))
    .flatMap(({ planSteps }) => planSteps);
  expect(planSteps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
});

test('the primary address of a new account causes no regrouping', async () => {
  const { database } = await createStatementRecorder();

  const { accountId } = await database.write((connection) => storeMail(connection, 2));

  expect(await database.read((connection) => listIdentitiesToRegroup(connection, accountId))).toEqual([]);
});
