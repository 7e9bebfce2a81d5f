import { deleteAccountDownloads, ensureAttachmentDownloaded, findAttachmentFile } from './attachments';
import { createTestRuntime } from '../../test/createTestRuntime';

async function setUpMessage(filename = 'plan.pdf') {
  const context = await createTestRuntime();
  const attachment = { partId: '2', filename, mime: 'application/pdf', size: 19, isInline: false };
  context.mailStore.addMessage({ body: { attachments: [attachment] } });
  await context.syncMail();
  const [{ id: messageId }] = await context.queryRows('SELECT id FROM messages');
  return { ...context, messageId, attachment };
}

test('serves a downloaded attachment without the server', async () => {
  const { runtime, server, services, messageId, attachment } = await setUpMessage();
  await ensureAttachmentDownloaded(runtime, messageId, attachment);
  server.failCalls('*', 'server_unreachable');

  const path = await ensureAttachmentDownloaded(runtime, messageId, attachment);

  expect(await services.files.readText(path)).toBe('Content of plan.pdf');
});

test("keeps a file name with path segments inside the part's directory", async () => {
  const { runtime, account, messageId, attachment } = await setUpMessage('../../mail.db');

  expect(await ensureAttachmentDownloaded(runtime, messageId, attachment)).toBe(
    `downloads/${account.id}/${messageId}/2/_.._mail.db`,
  );
});

test('uses the local file of a queued message', async () => {
  const { runtime, services, messageId, attachment } = await setUpMessage();
  const localPath = 'drafts/1/plan.pdf';
  await services.files.writeText(localPath, 'Draft');

  expect(await ensureAttachmentDownloaded(runtime, messageId, { ...attachment, localPath })).toBe(localPath);
});

test('deletes the downloads of an account', async () => {
  const { runtime, account, messageId, attachment } = await setUpMessage();
  await ensureAttachmentDownloaded(runtime, messageId, attachment);

  await deleteAccountDownloads(runtime, account);

  expect(await findAttachmentFile(runtime, messageId, attachment)).toBeNull();
});
