import { createStackRuntime, startRuntime } from './support/createStackRuntime';
import { startFaultProxy } from './support/faultProxy';
import { listVisibleOutboxItems } from '../../src/database/composing/outboxItems';
import { resendItem, retryItem, withdrawItem } from '../../src/sync/outbox/itemActions';
import { queueDraft } from '../../src/sync/outbox/queueMessage';
import { buildDraft } from '../drafts';

const TEXT = 'The only copy of this text.';

let context;
let runtime;
let proxy;
let recipient;
let item;

beforeEach(async () => {
  context = await createStackRuntime();
  ({ runtime } = context);
  recipient = await context.stack.createImapAccount();
  proxy = await startFaultProxy(context.stack.apiUrl);
  await context.database.write((connection) =>
    connection.run('UPDATE accounts SET server_url = ?', [proxy.url]),
  );
  item = await queueDraft(
    runtime,
    buildDraft(context.account, { text: TEXT, to: [{ name: '', email: recipient.email }] }),
    0,
  );
});

afterEach(() => proxy.stop());

const sendItems = () => runtime.outbox.sendDueItems({ shouldRetryEarly: true });
const setSmtpBehavior = (behavior) => context.stack.setSmtpBehavior(context.imapAccount, behavior);

/** Ends every fault, restarts the app and lets it send. */
async function restartApp() {
  await setSmtpBehavior({});
  await runtime.mailSync.stopAllAccounts();
  runtime = await startRuntime(context.services);
  await sendItems();
}

async function listTexts(account, mailbox) {
  return (await context.stack.listMessages(account, mailbox)).map(({ text }) => text.trim());
}

async function expectSingleDelivery() {
  expect(await listTexts(recipient)).toEqual([TEXT]);
  expect(await listTexts(context.imapAccount, 'Sent')).toEqual([TEXT]);
  expect(await runtime.database.read(listVisibleOutboxItems)).toEqual([]);
}

async function expectItem(expected) {
  expect(await runtime.database.read(listVisibleOutboxItems)).toMatchObject([{ snippet: TEXT, ...expected }]);
}

describe('a connection cut', () => {
  test('before DATA is retried', async () => {
    await setSmtpBehavior({ disconnect: 'before_data' });
    await sendItems();
    await expectItem({ state: 'queued', isPossiblySent: false });

    await restartApp();

    await expectSingleDelivery();
  });

  test('after DATA is not retried', async () => {
    await setSmtpBehavior({ disconnect: 'after_data' });
    await sendItems();

    await restartApp();

    await expectItem({ state: 'deliveryUnknown' });
    expect(await listTexts(recipient)).toEqual([TEXT]);
  });

  test('after DATA submits again only at the request of the user', async () => {
    await setSmtpBehavior({ disconnect: 'after_data' });
    await sendItems();

    await resendItem(runtime, item.id);
    await restartApp();

    expect(await listTexts(recipient)).toEqual([TEXT, TEXT]);
  });

  test("after DATA counts as sent when the provider's Sent mailbox has the message", async () => {
    await setSmtpBehavior({ disconnect: 'after_data', savesSentCopy: true });

    await sendItems();

    await expectSingleDelivery();
  });

  test.each(['cutRequest', 'cutResponse'])(
    'of HTTP (%s) blocks a silent edit, and is retried',
    async (fault) => {
      proxy.failNextSend(fault);
      await sendItems();
      expect(await withdrawItem(runtime, item.id)).toBe('possiblySent');

      await restartApp();

      await expectSingleDelivery();
    },
  );
});

describe('a restart', () => {
  test('sends a queued message', async () => {
    await restartApp();

    await expectSingleDelivery();
  });

  test.each(['holdRequest', 'holdResponse'])(
    'completes a message that was being sent (%s)',
    async (fault) => {
      const faultApplied = proxy.failNextSend(fault);
      sendItems();
      await faultApplied;
      await expectItem({ state: 'sending' });

      await restartApp();

      await expectSingleDelivery();
    },
  );

  test('does not repeat a sent message', async () => {
    await sendItems();

    await restartApp();

    await expectSingleDelivery();
  });

  test('keeps a failed message for Retry', async () => {
    await setSmtpBehavior({ dataReply: '554 5.7.1 Not today' });
    await sendItems();
    await restartApp();
    await expectItem({ state: 'failed', lastError: { message: expect.stringContaining('Not today') } });

    await retryItem(runtime, item.id);
    await sendItems();

    await expectSingleDelivery();
  });
});
