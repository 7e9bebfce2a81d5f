import { createStackRuntime } from './support/createStackRuntime';
import { expectConsistentSync } from './support/expectConsistentSync';
import { ensureRoleMailbox } from '../../src/database/mailboxes';
import { enqueueFlagChange, enqueueOperations } from '../../src/database/messageStates';
import { startForegroundMailSync } from '../../src/sync/mail/foregroundMailSync';

let context;
let stack;
let imapAccount;

beforeEach(async () => {
  context = await createStackRuntime();
  ({ stack, imapAccount } = context);
  for (const subject of ['First', 'Second', 'Third']) await stack.deliver(imapAccount, { subject });
  await context.syncMail();
});

async function findMessageId(subject) {
  const [{ id }] = await context.queryRows("SELECT id FROM messages WHERE headers_json ->> 'subject' = ?", [
    subject,
  ]);
  return id;
}

async function findServerUids(subject) {
  const messages = await stack.listMessages(imapAccount);
  return messages.filter((message) => message.subject === subject).map(({ uid }) => uid);
}

async function listServerSubjects(mailbox, requiredFlag) {
  const messages = await stack.listMessages(imapAccount, mailbox);
  return messages
    .filter(({ flags }) => !flags.includes('\\Deleted') && (!requiredFlag || flags.includes(requiredFlag)))
    .map(({ subject }) => subject);
}

async function queueFlag(subject, flag) {
  const messageId = await findMessageId(subject);
  await context.database.write((connection) => enqueueFlagChange(connection, [messageId], flag, true));
}

async function queueMove(subject, sourceRole, destinationRole) {
  const messageId = await findMessageId(subject);
  await context.database.write(async (connection) => {
    const source = await ensureRoleMailbox(connection, context.account.id, sourceRole);
    const destination = await ensureRoleMailbox(connection, context.account.id, destinationRole);
    await enqueueOperations(connection, [
      { messageId, kind: 'move', sourceMailboxId: source.id, destinationMailboxId: destination.id },
    ]);
  });
}

describe('changes made by another client', () => {
  test('new mail is stored', async () => {
    await stack.deliver(imapAccount, { subject: 'Fourth' });

    await expectConsistentSync(context);
  });

  test('flag changes are stored', async () => {
    await stack.changeFlags(imapAccount, {
      uids: await findServerUids('Second'),
      add: ['\\Seen', '\\Flagged'],
    });

    await expectConsistentSync(context);
  });

  test('a moved message keeps its row', async () => {
    const expectedId = await findMessageId('Second');
    await stack.moveMessages(imapAccount, { uids: await findServerUids('Second'), destination: 'Archive' });

    await expectConsistentSync(context);
    expect(await findMessageId('Second')).toBe(expectedId);
  });

  test('an expunged message is deleted', async () => {
    await stack.expungeMessages(imapAccount, { uids: await findServerUids('Third') });

    await expectConsistentSync(context);
  });

  test('a message returns when its \\Deleted flag is cleared', async () => {
    const uids = await findServerUids('First');
    await stack.changeFlags(imapAccount, { uids, add: ['\\Deleted'] });
    await context.syncMail();
    await stack.changeFlags(imapAccount, { uids, remove: ['\\Deleted'] });

    await expectConsistentSync(context);
  });

  test('a UIDVALIDITY change resyncs the mailbox', async () => {
    await stack.changeUidValidity(imapAccount);

    await expectConsistentSync(context);
  });

  test('a mailbox larger than the first page is backfilled', async () => {
    context = await createStackRuntime();
    await stack.deliverAll(
      context.imapAccount,
      Array.from({ length: 210 }, () => ({ date: new Date('2020-01-01') })),
    );

    await expectConsistentSync(context);
  });
});

describe('queued operations', () => {
  test('fetching bodies sets no \\Seen flag', async () => {
    expect(await listServerSubjects('INBOX', '\\Seen')).toEqual([]);
  });

  test('a flag change follows a move that has not reached the server', async () => {
    await queueMove('Second', 'inbox', 'archive');
    await queueFlag('Second', 'flagged');

    await expectConsistentSync(context);
    expect(await listServerSubjects('Archive', '\\Flagged')).toEqual(['Second']);
  });

  test('a move follows a move that has not reached the server', async () => {
    await queueMove('Second', 'inbox', 'archive');
    await queueMove('Second', 'archive', 'trash');

    await expectConsistentSync(context);
    expect(await listServerSubjects('Trash')).toEqual(['Second']);
  });

  test('an operation reaches its own message after a UIDVALIDITY change', async () => {
    await queueFlag('Second', 'flagged');
    await stack.expungeMessages(imapAccount, { uids: await findServerUids('First') });
    await stack.changeUidValidity(imapAccount);

    await expectConsistentSync(context);
    expect(await listServerSubjects('INBOX', '\\Flagged')).toEqual(['Second']);
  });

  test('an operation on a message that another client expunged is dropped', async () => {
    await queueMove('Second', 'inbox', 'archive');
    await stack.expungeMessages(imapAccount, { uids: await findServerUids('Second') });

    await expectConsistentSync(context);
  });
});

test('new mail arrives live in the foreground', async () => {
  const { runtime } = context;
  const waitForEvent = (eventName) => new Promise((resolve) => runtime.events.subscribe(eventName, resolve));
  const stopSync = startForegroundMailSync(runtime);
  await waitForEvent('accountSynced');

  const [{ messageIds }] = await Promise.all([
    waitForEvent('newMessages'),
    stack.deliver(imapAccount, { subject: 'Live' }),
  ]);
  stopSync();

  expect(messageIds).toEqual([await findMessageId('Live')]);
});
