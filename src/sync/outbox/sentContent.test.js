import { queueDraft } from './queueMessage';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA } from '../../../test/factories';
import { prepareDraft } from '../drafts/prepareDraft';

// Sync does not prefetch the body of a message of this age.
const OLD_DATE = '2020-01-06T09:00:00Z';

let context;

beforeEach(async () => {
  context = await createTestRuntime();
});

async function receiveMessage(fields) {
  context.mailStore.addMessage({ date: OLD_DATE, ...fields });
  await context.syncMail();
  const [message] = await context.queryRows('SELECT id, date FROM messages');
  return message;
}

async function sendDraft(draft) {
  await queueDraft(context.runtime, draft, 0);
  await context.runtime.outbox.sendDueItems();
  return [...context.mailStore.sentMessages.values()][0];
}

describe('a reply to a message whose body is not on the device', () => {
  let reply;

  beforeEach(async () => {
    const message = await receiveMessage({ text: 'Which day suits you?' });
    reply = buildDraft(context.account, { text: 'Thursday.', answeredMessage: { ...message, sender: ADA } });
  });

  test('is sent with its quote', async () => {
    expect((await sendDraft(reply)).html).toContain('Which day suits you?');
  });

  test('is sent with its quote after another client has moved that message', async () => {
    context.mailStore.moveMessages({ mailbox: 'INBOX', uids: [1], destination: 'Archive' });

    expect((await sendDraft(reply)).html).toContain('Which day suits you?');
  });

  test('is still sent when the server refuses that body', async () => {
    context.server.failCalls('fetchBodies', 'operation_refused');

    expect((await sendDraft(reply)).html).toContain('Thursday.');
  });
});

const IMAGE = { remoteUrl: null, partId: '2', altText: 'Map', width: null, height: null };
const IMAGE_BLOCK = { kind: 'image', spans: [], quoteDepth: 0, listDepth: 0, listMarker: null, image: IMAGE };

test.each([
  ['personal', { blocks: [IMAGE_BLOCK] }],
  ['designed', { html: '<img src="kithmail-part:2">' }],
])('a forward of %s mail keeps an image inline', async (_, content) => {
  const attachments = [{ partId: '2', filename: 'map.png', mime: 'image/png', size: 20, isInline: true }];
  const { id } = await receiveMessage({ body: { ...content, attachments } });

  const draft = await prepareDraft(context.runtime, { forwardedMessageId: id });

  expect(await sendDraft({ ...draft, to: [ADA] })).toMatchObject({
    html: expect.stringContaining('<img src="cid:2"'),
    attachments: [{ filename: 'map.png', contentId: '2' }],
  });
});
