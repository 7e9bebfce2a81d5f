import { createTestRuntime } from '../../../test/createTestRuntime';
import { ApiError } from '../../api/ApiError';
import { ensureRoleMailbox } from '../../database/mailboxes';
import { enqueueFlagChange, enqueueOperations } from '../../database/messageStates';

let context;
let messageId;

beforeEach(async () => {
  context = await createTestRuntime();
  context.mailStore.addMessage({ subject: 'Target' });
  context.mailStore.addMessage({ subject: 'Other' });
  await context.syncMail();
  [{ id: messageId }] = await context.queryRows('SELECT min(id) AS id FROM messages');
});

function queueFlag(flag) {
  return context.database.write((connection) => enqueueFlagChange(connection, [messageId], flag, true));
}

function queueMove(sourceRole, destinationRole) {
  return context.database.write(async (connection) => {
    const source = await ensureRoleMailbox(connection, context.account.id, sourceRole);
    const destination = await ensureRoleMailbox(connection, context.account.id, destinationRole);
    await enqueueOperations(connection, [
      { messageId, kind: 'move', sourceMailboxId: source.id, destinationMailboxId: destination.id },
    ]);
  });
}

async function readMessage() {
  const [message] = await context.queryRows('SELECT is_seen, is_in_inbox FROM messages WHERE id = ?', [
    messageId,
  ]);
  return message;
}

function listServerSubjects(mailbox, predicate = () => true) {
  return context.mailStore
    .getMailbox(mailbox)
    .messages.filter(predicate)
    .map(({ headers }) => headers.subject);
}

function loseNextMoveResponse() {
  jest.spyOn(context.mailStore, 'moveMessages').mockImplementationOnce((request) => {
    context.mailStore.moveMessages(request);
    throw new ApiError('server_unreachable', 'The response was lost.');
  });
}

test('an operation takes effect locally before it is replayed', async () => {
  await queueMove('inbox', 'archive');

  expect(await readMessage()).toMatchObject({ isInInbox: false });
});

test("a queued flag change wins over the server's flags", async () => {
  context.mailStore.setFlags({ mailbox: 'INBOX', uids: [1], flag: 'flagged', value: true });
  const fetchChanges = context.mailStore.fetchChanges.bind(context.mailStore);
  context.mailStore.fetchChanges = (query) => queueFlag('seen').then(() => fetchChanges(query));
  context.server.failCalls('setFlags', 'server_unreachable');

  await context.syncMail();

  expect(await readMessage()).toMatchObject({ isSeen: true });
});

test('equal operations share a request although another operation lies between them', async () => {
  const setFlags = jest.spyOn(context.mailStore, 'setFlags');
  await queueFlag('seen');
  await queueFlag('flagged');
  await context.database.write((connection) => enqueueFlagChange(connection, [messageId + 1], 'seen', true));

  await context.syncMail();

  expect(setFlags.mock.calls.map(([{ flag, uids }]) => [flag, uids.length])).toEqual([
    ['seen', 2],
    ['flagged', 1],
  ]);
});

test('an operation does not overtake an earlier one of the same message', async () => {
  await queueFlag('seen');
  await context.database.write((connection) => enqueueFlagChange(connection, [messageId], 'seen', false));
  await queueFlag('seen');

  await context.syncMail();

  expect(await readMessage()).toMatchObject({ isSeen: true });
});

test('the first move creates a missing role mailbox', async () => {
  await queueMove('inbox', 'archive');

  await context.syncMail();

  expect(listServerSubjects('Archive')).toEqual(['Target']);
});

test('a move creates its role mailbox again when that is missing after the first attempt', async () => {
  jest.spyOn(context.mailStore, 'ensureMailbox').mockImplementationOnce(() => {});
  await queueMove('inbox', 'archive');

  await context.syncMail();

  expect(listServerSubjects('Archive')).toEqual(['Target']);
});

test('an operation stays queued while the server is unreachable', async () => {
  await queueFlag('seen');
  const stopFailing = context.server.failCalls('*', 'server_unreachable');
  await context.syncMail();
  stopFailing();

  await context.syncMail();

  expect(listServerSubjects('INBOX', ({ isSeen }) => isSeen)).toEqual(['Target']);
});

test('a refused operation is rolled back', async () => {
  context.server.failCalls('moveMessages', 'operation_refused');
  await queueMove('inbox', 'archive');

  await context.syncMail();

  expect(await readMessage()).toMatchObject({ isInInbox: true });
});

test('a refused operation is reported', async () => {
  const reportedCodes = [];
  context.runtime.events.subscribe('operationRefused', ({ error }) => reportedCodes.push(error.code));
  context.server.failCalls('moveMessages', 'operation_refused');
  await queueMove('inbox', 'archive');

  await context.syncMail();

  expect(reportedCodes).toEqual(['operation_refused']);
});

test('a refused operation does not block the next one', async () => {
  context.server.failCalls('moveMessages', 'operation_refused');
  await queueMove('inbox', 'archive');
  await queueFlag('seen');

  await context.syncMail();

  expect(listServerSubjects('INBOX', ({ isSeen }) => isSeen)).toEqual(['Target']);
});

test('an operation does not touch the message that took its UID', async () => {
  await queueMove('inbox', 'trash');
  context.mailStore.renumberMailbox('INBOX');

  await context.syncMail();

  expect(listServerSubjects('Trash')).toEqual(['Target']);
});

test('an operation follows a move whose response was lost', async () => {
  loseNextMoveResponse();
  await queueMove('inbox', 'archive');
  await queueMove('archive', 'trash');

  await context.syncMail();
  await context.syncMail();

  expect(listServerSubjects('Trash')).toEqual(['Target']);
});

test('a flag that was set during an outage reaches a message that another client moved', async () => {
  const stopFailing = context.server.failCalls('*', 'server_unreachable');
  await queueFlag('flagged');
  await context.syncMail();
  context.mailStore.moveMessages({ mailbox: 'INBOX', uids: [1], destination: 'Archive' });
  stopFailing();

  await context.syncMail();

  expect(listServerSubjects('Archive', ({ isFlagged }) => isFlagged)).toEqual(['Target']);
});

test('a flag reaches a message that another client has just moved', async () => {
  await queueFlag('flagged');
  context.mailStore.moveMessages({ mailbox: 'INBOX', uids: [1], destination: 'Archive' });

  await context.syncMail();

  expect(listServerSubjects('Archive', ({ isFlagged }) => isFlagged)).toEqual(['Target']);
});

test('a flag reaches a message that another client moves again during the refresh', async () => {
  const { mailStore } = context;
  await queueFlag('flagged');
  mailStore.moveMessages({ mailbox: 'INBOX', uids: [1], destination: 'Archive' });
  const statuses = mailStore.listMailboxes();
  mailStore.moveMessages({ mailbox: 'Archive', uids: [1], destination: 'Projects' });
  jest.spyOn(mailStore, 'listMailboxes').mockReturnValueOnce(statuses);

  await context.syncMail();

  expect(listServerSubjects('Projects', ({ isFlagged }) => isFlagged)).toEqual(['Target']);
});

test('a mailbox that the server refuses to open does not block the queue', async () => {
  context.mailStore.addMessage({ mailbox: 'Shared' });
  context.server.failCalls('fetchSummaries', 'operation_refused');
  context.mailStore.expungeMessages({ mailbox: 'INBOX', uids: [1] });
  await context.syncMail();
  await queueFlag('seen');

  await context.syncMail();

  expect(await context.queryRows('SELECT id FROM operations')).toEqual([]);
});

describe('after another client changed the mailbox list', () => {
  beforeEach(async () => {
    ['Archive', 'Projects'].forEach((name) => context.mailStore.getMailbox(name));
    await context.syncMail();
  });

  test('a move follows its renamed destination', async () => {
    await queueMove('inbox', 'other');
    context.mailStore.renameMailbox('Projects', 'Clients');

    await context.syncMail();

    expect(listServerSubjects('Clients')).toEqual(['Target']);
  });

  test('a move follows its renamed source', async () => {
    await queueMove('inbox', 'other');
    await context.syncMail();
    await queueMove('other', 'trash');
    context.mailStore.renameMailbox('Projects', 'Clients');

    await context.syncMail();

    expect(listServerSubjects('Trash')).toEqual(['Target']);
  });

  test('a move creates its deleted role mailbox again', async () => {
    await queueMove('inbox', 'archive');
    context.mailStore.mailboxes.delete('Archive');

    await context.syncMail();

    expect(listServerSubjects('Archive')).toEqual(['Target']);
  });

  test('a move to a deleted mailbox without a role is reported', async () => {
    const reportedCodes = [];
    context.runtime.events.subscribe('operationRefused', ({ error }) => reportedCodes.push(error.code));
    await queueMove('inbox', 'other');
    context.mailStore.mailboxes.delete('Projects');

    await context.syncMail();

    expect(reportedCodes).toEqual(['not_found']);
  });
});

describe('a message with copies in the Inbox and in Archive', () => {
  beforeEach(async () => {
    const [{ headers }] = context.mailStore.getMailbox('INBOX').messages;
    context.mailStore.addMessage({ ...headers, mailbox: 'Archive' });
    await context.syncMail();
  });

  test('moves only one copy when the response to that move is lost', async () => {
    await queueMove('inbox', 'archive');
    await context.syncMail();
    loseNextMoveResponse();
    await queueMove('archive', 'inbox');

    await context.syncMail();
    await context.syncMail();

    expect(listServerSubjects('Archive')).toEqual(['Target']);
  });

  test('gets a flag also on the copy that a resync reaches late', async () => {
    await queueFlag('seen');
    for (let index = 0; index < 600; index += 1) context.mailStore.addMessage();
    context.mailStore.getMailbox('INBOX').uidValidity += 1;

    await context.syncMail();

    expect(listServerSubjects('INBOX', ({ isSeen }) => isSeen)).toEqual(['Target']);
  });
});
