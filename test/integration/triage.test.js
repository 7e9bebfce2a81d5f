import { createStackRuntime } from './support/createStackRuntime';
import { expectConsistentSync } from './support/expectConsistentSync';
import {
  listConversationRows,
  listUnreadConversationIds,
} from '../../src/database/conversation-list/conversationRows';
import { listMailboxes } from '../../src/database/mailboxes';
import { listAllViewMessages, listViewMessages } from '../../src/database/triage/copies';
import {
  deleteConversations,
  deleteMessage,
  expungeMessages,
  moveConversations,
  moveInboxMail,
  restoreFromTrash,
  unarchiveConversations,
} from '../../src/database/triage/filing';
import { markConversationsRead, markConversationsUnread } from '../../src/database/triage/readState';
import { applyReversal } from '../../src/database/triage/reversal';
import { markNotSpam, markSpam } from '../../src/database/triage/spam';

const MAIN_VIEW = { kind: 'main' };
const CORRESPONDENT = 'alex@example.org';

/** The mailbox and read state of each message of one conversation, by subject. */
const INITIAL_STATE = {
  Filed: 'Receipts',
  Junk: 'Junk',
  Deleted: 'Trash',
  Unread: 'INBOX unread',
  Read: 'INBOX',
  Reply: 'Sent',
};

async function moveToReceipts(connection, conversationIds) {
  const mailboxes = await listMailboxes(connection, context.account.id);
  const mailbox = mailboxes.find(({ remoteName }) => remoteName === 'Receipts');
  return moveConversations(connection, conversationIds, MAIN_VIEW, mailbox);
}

async function deleteOldestMessage(connection, conversationIds) {
  const [message] = await listViewMessages(connection, conversationIds, MAIN_VIEW);
  return deleteMessage(connection, message);
}

/** Each entry has a name, the action, its last parameter, and its expected changes to INITIAL_STATE. */
const ACTIONS = [
  ['archive', moveInboxMail, 'archive', { Unread: 'Archive unread', Read: 'Archive' }],
  ['move to Inbox', unarchiveConversations, null, { Filed: 'INBOX' }],
  ['move to a mailbox', moveToReceipts, null, { Unread: 'Receipts unread', Read: 'Receipts' }],
  ['spam', markSpam, null, { Unread: 'Junk unread', Read: 'Junk' }],
  ['not spam', markNotSpam, null, { Junk: 'INBOX' }],
  [
    'delete',
    deleteConversations,
    MAIN_VIEW,
    { Filed: 'Trash', Unread: 'Trash unread', Read: 'Trash', Reply: 'Trash' },
  ],
  ['delete Inbox messages only', moveInboxMail, 'trash', { Unread: 'Trash unread', Read: 'Trash' }],
  ['delete one message', deleteOldestMessage, null, { Filed: 'Trash' }],
  ['restore', restoreFromTrash, null, { Deleted: 'INBOX' }],
  ['mark read', markConversationsRead, MAIN_VIEW, { Unread: 'INBOX' }],
  ['mark unread', markConversationsUnread, MAIN_VIEW, { Read: 'INBOX unread' }],
  [
    'mark all read',
    async (connection) =>
      markConversationsRead(connection, await listUnreadConversationIds(connection, MAIN_VIEW), MAIN_VIEW),
    null,
    { Unread: 'INBOX' },
  ],
];

let context;

beforeEach(async () => {
  // The account has no Archive, so archiving also creates it.
  context = await createStackRuntime({ mailboxes: ['Sent', 'Junk', 'Trash', 'Receipts'] });
  const deliveries = Object.entries(INITIAL_STATE).map(([subject, state], index) => {
    const [mailbox, unreadMarker] = state.split(' ');
    const addresses =
      mailbox === 'Sent' ? { from: context.account.email, to: CORRESPONDENT } : { from: CORRESPONDENT };
    const date = new Date(Date.now() - (10 - index) * 60_000);
    return { subject, mailbox, date, flags: unreadMarker ? [] : ['\\Seen'], ...addresses };
  });
  await context.stack.deliverAll(context.imapAccount, deliveries);
  await context.syncMail();
});

async function expectServerState(expectedState) {
  const entries = [];
  for (const { remoteName } of await context.queryRows(
    'SELECT remote_name FROM mailboxes WHERE remote_name NOT NULL',
  )) {
    for (const { subject, flags } of await context.stack.listMessages(context.imapAccount, remoteName)) {
      if (flags.includes('\\Deleted')) continue;
      entries.push([subject, flags.includes('\\Seen') ? remoteName : `${remoteName} unread`]);
    }
  }
  expect(entries.sort()).toEqual(Object.entries(expectedState).sort());
}

function listMainRows() {
  return context.database.read((connection) => listConversationRows(connection, MAIN_VIEW, 10));
}

async function syncWhileOffline() {
  context.setReachable(false);
  await expect(context.syncMail()).rejects.toMatchObject({ code: 'server_unreachable' });
  context.setReachable(true);
}

describe.each(ACTIONS)('%s', (_, action, parameter, expectedChanges) => {
  async function applyAction() {
    const [{ id }] = await listMainRows();
    const reversal = await context.database.write((connection) => action(connection, [id], parameter));
    return () => context.database.write((connection) => applyReversal(connection, reversal));
  }

  test('reaches the server, and so does its Undo', async () => {
    const expectedRows = await listMainRows();
    const undoAction = await applyAction();
    await context.syncMail();
    await expectServerState({ ...INITIAL_STATE, ...expectedChanges });

    await undoAction();
    await expectConsistentSync(context);

    await expectServerState(INITIAL_STATE);
    expect(await listMainRows()).toEqual(expectedRows);
  });

  test('replays in order with its Undo and a repetition after being offline', async () => {
    const expectedRows = await listMainRows();
    const undoAction = await applyAction();
    await syncWhileOffline();
    await undoAction();
    expect(await listMainRows()).toEqual(expectedRows);
    await applyAction();
    await syncWhileOffline();
    await expectServerState(INITIAL_STATE);

    await context.syncMail();

    await expectServerState({ ...INITIAL_STATE, ...expectedChanges });
  });
});

test.each([
  ['spam', 'Junk'],
  ['trash', 'Deleted'],
])('emptying %s deletes only its own messages from the server', async (kind, subject) => {
  await context.database.write(async (connection) =>
    expungeMessages(connection, await listAllViewMessages(connection, { kind }), kind),
  );

  await expectConsistentSync(context);

  await expectServerState(
    Object.fromEntries(Object.entries(INITIAL_STATE).filter(([key]) => key !== subject)),
  );
});
