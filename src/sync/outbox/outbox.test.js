import { startForegroundOutbox } from './foregroundOutbox';
import { markItemSent, resendItem, retryItem, withdrawItem } from './itemActions';
import { queueDraft, queueMessage, UNDO_PERIOD_MS } from './queueMessage';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, SAM } from '../../../test/factories';
import { setAccountState } from '../../database/accounts';
import { countUnsentMessages, listVisibleOutboxItems } from '../../database/composing/outboxItems';
import { listAllDrafts } from '../../database/composing/serverDrafts';
import { signInToImapAccount } from '../accounts/signIn';

const MINUTE_MS = 60_000;

let context;
let runtime;
let stopOutbox;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestRuntime();
  ({ runtime } = context);
  await context.syncMail();
  stopOutbox = startForegroundOutbox(runtime);
});

afterEach(() => {
  stopOutbox();
  jest.useRealTimers();
});

const advanceTime = (milliseconds = 1) => jest.advanceTimersByTimeAsync(milliseconds);
const listItems = () => context.database.read(listVisibleOutboxItems);
const listRequests = () => context.server.calls.filter(({ method }) => method === 'sendMessage');
const listKeys = () => listRequests().map(({ parameters }) => parameters[0]);
const listSentSubjects = () => [...context.mailStore.sentMessages.values()].map(({ subject }) => subject);
const queueTestDraft = (fields) => queueDraft(runtime, buildDraft(context.account, fields));

async function attemptSend(fields) {
  const item = await queueTestDraft(fields);
  await advanceTime(UNDO_PERIOD_MS);
  return item;
}

function answerOnce(result) {
  jest
    .spyOn(context.mailStore, 'sendMessage')
    .mockReturnValueOnce({ refusedRecipients: [], isSentCopySaved: false, ...result });
}

test('stores the bubble at once and sends nothing during the Undo period', async () => {
  await queueTestDraft();
  await advanceTime(UNDO_PERIOD_MS - 1);

  expect(await context.queryRows('SELECT snippet, is_outgoing FROM messages')).toEqual([
    { snippet: 'See you at noon.', isOutgoing: true },
  ]);
  expect(listRequests()).toEqual([]);
});

test('leaves one message and no draft after sending', async () => {
  await attemptSend();

  expect(await context.queryRows('SELECT is_local FROM messages')).toEqual([{ isLocal: false }]);
  expect(await context.queryRows('SELECT id FROM drafts')).toEqual([]);
});

test('Undo restores the draft and removes the bubble', async () => {
  await withdrawItem(runtime, (await queueTestDraft()).id);
  await advanceTime(MINUTE_MS);

  expect(await context.database.read(listAllDrafts)).toMatchObject([{ snippet: 'See you at noon.' }]);
  expect([await context.queryRows('SELECT id FROM messages'), listRequests()]).toEqual([[], []]);
});

test('sends a draft once when it is queued twice', async () => {
  await Promise.all([queueTestDraft({ id: 'same' }), attemptSend({ id: 'same' })]);

  expect(listRequests()).toHaveLength(1);
});

test('sends without waiting for the Undo period when the app goes to the background', async () => {
  await queueTestDraft();

  context.services.lifecycle.setInForeground(false);
  stopOutbox();
  await advanceTime();

  expect(listSentSubjects()).toEqual(['Lunch']);
});

test('retries after 1, 5 and 15 minutes', async () => {
  context.server.failCalls('sendMessage', 'server_unreachable');
  await attemptSend();

  for (const [index, minutes] of [1, 5, 15].entries()) {
    await advanceTime(minutes * MINUTE_MS - 1);
    expect(listRequests()).toHaveLength(index + 1);
    await advanceTime();
  }

  expect(listRequests()).toHaveLength(4);
});

test('fails after the third retry', async () => {
  context.server.failCalls('sendMessage', 'server_unreachable');
  await attemptSend();

  await advanceTime(90 * MINUTE_MS);

  expect(listRequests()).toHaveLength(4);
  expect(await listItems()).toMatchObject([{ state: 'failed' }]);
});

test('does not retry a refused message until the user asks, and then uses the same key', async () => {
  const endFailure = context.server.failCalls('sendMessage', 'message_refused');
  const item = await attemptSend();
  await advanceTime(60 * MINUTE_MS);
  endFailure();

  await retryItem(runtime, item.id);
  await advanceTime();

  expect(listKeys()).toEqual([item.idempotencyKey, item.idempotencyKey]);
});

test('uses no attempt while offline', async () => {
  context.services.connectivity.setOnline(false);
  await queueTestDraft();
  await advanceTime(60 * MINUTE_MS);

  expect(await listItems()).toMatchObject([{ state: 'queued', attemptCount: 0 }]);
});

test('sends at once on reconnection', async () => {
  context.services.connectivity.setOnline(false);
  await attemptSend();

  context.services.connectivity.setOnline(true);
  await advanceTime();

  expect(listSentSubjects()).toEqual(['Lunch']);
});

test('uses no attempt for reconnections that fail', async () => {
  context.server.failCalls('*', 'server_unreachable');
  await attemptSend();

  for (let count = 0; count < 5; count += 1) {
    context.services.connectivity.setOnline(true);
    await advanceTime();
  }

  expect(await listItems()).toMatchObject([{ state: 'queued', attemptCount: 1 }]);
});

test('sends a message that awaits its retry before a later one', async () => {
  const endFailure = context.server.failCalls('*', 'server_unreachable');
  await attemptSend({ subject: 'First' });
  endFailure();

  await attemptSend({ subject: 'Second' });

  expect(listSentSubjects()).toEqual(['First', 'Second']);
});

test('waits for the user to sign in again', async () => {
  const endFailure = context.server.failCalls('*', 'wrong_password');
  await attemptSend();
  await advanceTime(60 * MINUTE_MS);
  expect(await listItems()).toMatchObject([{ state: 'queued', isSignedIn: false }]);

  endFailure();
  await context.database.write((connection) => setAccountState(connection, context.account.id, 'active'));
  await advanceTime();

  expect(listSentSubjects()).toEqual(['Lunch']);
});

test.each([
  ['a lost response', 'sendMessage', 'server_unreachable', 'possiblySent'],
  ['an unreachable server', '*', 'server_unreachable', 'withdrawn'],
  ['a refusal', 'sendMessage', 'message_refused', 'withdrawn'],
])(
  'after %s, withdrawing reports whether the message may have been sent',
  async (_, method, code, expected) => {
    context.server.failCalls(method, code);

    expect(await withdrawItem(runtime, (await attemptSend()).id)).toBe(expected);
  },
);

test('cannot withdraw a message during its request', async () => {
  context.server.blockCalls('sendMessage');

  expect(await withdrawItem(runtime, (await attemptSend()).id, { isDuplicateRiskAccepted: true })).toBe(
    'sending',
  );
});

test.each(['in_progress', 'sent'])(
  'repeats the request after the status %s without a Sent copy',
  async (status) => {
    answerOnce({ status });
    const item = await attemptSend();
    await advanceTime(60 * MINUTE_MS);

    expect(listKeys()).toEqual([item.idempotencyKey, item.idempotencyKey]);
    expect(await context.queryRows('SELECT id FROM outbox_items')).toEqual([]);
  },
);

describe('when the delivery is unknown', () => {
  let item;

  beforeEach(async () => {
    answerOnce({ status: 'delivery_unknown' });
    item = await attemptSend();
  });

  test('never sends again by itself', async () => {
    context.services.connectivity.setOnline(true);
    await advanceTime(60 * MINUTE_MS);

    expect(listRequests()).toHaveLength(1);
    expect(await context.database.read((connection) => countUnsentMessages(connection, item.accountId))).toBe(
      1,
    );
  });

  test('"Send again" uses a new key, once', async () => {
    await Promise.all([resendItem(runtime, item.id), resendItem(runtime, item.id)]);
    await advanceTime();

    expect(listKeys()).toEqual([item.idempotencyKey, expect.not.stringContaining(item.idempotencyKey)]);
  });

  test('a refused second submission still counts as possibly sent', async () => {
    context.server.failCalls('sendMessage', 'message_refused');
    await resendItem(runtime, item.id);
    await advanceTime();

    expect(await withdrawItem(runtime, item.id)).toBe('possiblySent');
  });

  test('a copy that turns up in Sent settles it', async () => {
    const [{ message }] = await listItems();
    context.mailStore.addMessage({ mailbox: 'Sent', messageId: message.messageId, sender: SAM, to: [ADA] });
    await context.syncMail();

    expect(await listItems()).toEqual([]);
  });

  test('"It arrived" keeps the bubble', async () => {
    await markItemSent(runtime, item.id);
    await context.syncMail();

    expect(await listItems()).toEqual([]);
    expect(await context.queryRows('SELECT id FROM messages')).toEqual([{ id: item.messageId }]);
  });
});

describe('a generated message', () => {
  const attachment = { filename: 'reply.ics', mime: 'text/calendar; method=REPLY' };

  beforeEach(async () => {
    await queueMessage(runtime, {
      accountId: context.account.id,
      senderAddress: SAM.email,
      to: [ADA],
      subject: 'Accepted',
      text: 'Yes',
      textAttachments: [{ ...attachment, text: 'BEGIN:VCALENDAR' }],
    });
    await advanceTime();
  });

  test('is sent without an Undo period', () => {
    expect([...context.mailStore.sentMessages.values()]).toMatchObject([{ attachments: [attachment] }]);
  });

  test('leaves no file once it is sent', () => {
    expect(context.services.files.contentsByPath.size).toBe(0);
  });
});

test('sends a message that became due on a full disk once there is space', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await queueTestDraft();
  const driver = await context.services.openDatabaseDriver();
  await driver.execute('PRAGMA query_only = ON');
  await advanceTime(UNDO_PERIOD_MS);
  await driver.execute('PRAGMA query_only = OFF');
  logError.mockRestore();

  await advanceTime(MINUTE_MS);

  expect(listSentSubjects()).toEqual(['Lunch']);
});

test('a new login sends the message that an untrusted SMTP certificate failed', async () => {
  const stopFailing = context.server.failCalls('sendMessage', 'certificate_invalid');
  await attemptSend();
  stopFailing();

  await signInToImapAccount(runtime, context.account, context.account);
  await advanceTime();

  expect(listSentSubjects()).toEqual(['Lunch']);
});
