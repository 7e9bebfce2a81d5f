import { Buffer } from 'node:buffer';

import { createStackRuntime } from './support/createStackRuntime';
import { saveDraft } from '../../src/database/composing/drafts';
import { listVisibleOutboxItems } from '../../src/database/composing/outboxItems';
import { listAllDrafts } from '../../src/database/composing/serverDrafts';
import { reviseDraft } from '../../src/domain/composing/drafts';
import { convertTextToLines } from '../../src/domain/composing/lines';
import { prepareDraft } from '../../src/sync/drafts/prepareDraft';
import { queueDraft } from '../../src/sync/outbox/queueMessage';
import { buildDraft } from '../drafts';
import { ADA, BEN } from '../factories';

const ATTACHMENTS = [{ filename: 'Grüße.bin', content: 'attached bytes' }];

let context;

beforeEach(async () => {
  context = await createStackRuntime();
});

const readAttachments = ({ attachments }) =>
  attachments.map(({ filename, content }) => ({ filename, content: Buffer.from(content).toString() }));

async function storeServerMessage(delivery) {
  await context.stack.deliver(context.imapAccount, delivery);
  await context.syncMail();
  return (await context.queryRows('SELECT id FROM messages'))[0].id;
}

async function sendDraft(draft) {
  await queueDraft(context.runtime, draft, 0);
  await context.runtime.outbox.sendDueItems();
  return (await context.stack.listSubmissions(context.imapAccount))[0];
}

test('a forward has the whole original with its attachments', async () => {
  const text = 'Newest words\n\nOn Monday, Ben wrote:\n> Older words';
  const forwardedMessageId = await storeServerMessage({
    subject: 'Re: Plan',
    text,
    attachments: ATTACHMENTS,
  });

  const message = await sendDraft({
    ...(await prepareDraft(context.runtime, { forwardedMessageId })),
    to: [ADA],
  });

  expect([message.subject, message.inReplyTo]).toEqual(['Fwd: Plan', undefined]);
  expect(message.text).toMatch(/From: Alex Rivera.*Newest words.*> Older words/s);
  expect(readAttachments(message)).toEqual(ATTACHMENTS);
});

test('a forward displays the inline image of the original', async () => {
  const forwardedMessageId = await storeServerMessage({
    html: '<p>The route:</p><img src="cid:map@example.org">',
    attachments: [{ filename: 'map.png', content: 'image bytes', cid: 'map@example.org' }],
  });

  const message = await sendDraft({
    ...(await prepareDraft(context.runtime, { forwardedMessageId })),
    to: [ADA],
  });

  expect(message.attachments).toMatchObject([{ filename: 'map.png', disposition: 'inline', related: true }]);
  expect(message.html).toContain(`src="cid:${message.attachments[0].contentId.slice(1, -1)}"`);
});

test('encrypted mail is forwarded as an attached message', async () => {
  const text = '-----BEGIN PGP MESSAGE-----\n\nY2lwaGVydGV4dA\n-----END PGP MESSAGE-----';
  const forwardedMessageId = await storeServerMessage({ text });

  const message = await sendDraft({
    ...(await prepareDraft(context.runtime, { forwardedMessageId })),
    to: [ADA],
  });

  expect(readAttachments(message)).toEqual([
    { filename: 'message.eml', content: expect.stringContaining('Y2lwaGVydGV4dA') },
  ]);
});

test("the server's copy of a reply collapses its signature and quote, like the local bubble", async () => {
  const id = await storeServerMessage({ text: 'Hungry?' });
  await context.database.write((connection) => connection.run("UPDATE identities SET signature = 'Sam'"));

  const message = await sendDraft(
    buildDraft(context.account, { answeredMessage: { id, date: 0, sender: ADA } }),
  );
  await context.syncMail();

  expect(message.text).toMatch(/^See you at noon\.\s+-- \r?\nSam\s+On .* wrote:\s+> Hungry\?/s);
  const [{ body }] = await context.queryRows(
    'SELECT body_json FROM message_bodies JOIN messages ON id = message_id WHERE is_outgoing AND has_body',
  );
  expect(body.visibleText).toBe('See you at noon.');
});

test('refused recipients stay listed after the others got the message', async () => {
  await context.stack.setSmtpBehavior(context.imapAccount, { refusedRecipients: [BEN.email] });

  const { envelope } = await sendDraft(buildDraft(context.account, { cc: [BEN] }));
  await context.syncMail();

  expect(envelope.recipients).toEqual([ADA.email]);
  expect(await context.database.read(listVisibleOutboxItems)).toMatchObject([
    { state: 'sent', refusedRecipients: [{ email: BEN.email }] },
  ]);
});

test("editing another client's draft replaces it and keeps its attachment", async () => {
  const { database, imapAccount, runtime, stack } = context;
  const draftMessageId = await storeServerMessage({
    mailbox: 'Drafts',
    flags: ['\\Draft'],
    from: imapAccount.email,
    to: ADA.email,
    attachments: ATTACHMENTS,
  });
  const draft = reviseDraft(await prepareDraft(runtime, { draftMessageId }), {
    lines: convertTextToLines('Edited'),
  });

  await database.write((connection) => saveDraft(connection, draft));
  await runtime.draftSync.syncDrafts();
  await context.syncMail();

  const serverDrafts = (await stack.listMessages(imapAccount, 'Drafts')).filter(
    ({ flags }) => !flags.includes('\\Deleted'),
  );
  expect(serverDrafts.map((message) => [message.text.trim(), readAttachments(message)])).toEqual([
    ['Edited', ATTACHMENTS],
  ]);
  expect(await database.read(listAllDrafts)).toHaveLength(1);
});
