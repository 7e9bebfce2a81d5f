import { Buffer } from 'node:buffer';

import { addImapAccount } from './pages/accounts';
import {
  attachFiles,
  expandReply,
  getMessageInput,
  getSubjectInput,
  getToInput,
  openComposer,
  pressSend,
  sendReply,
} from './pages/composer';
import { getBubble, getBubbles, leaveConversation } from './pages/conversation';
import { chooseListMenuItem, getConversationRow, openConversation } from './pages/conversationList';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** A second mailbox, whose owner has written `question` to the signed-in user. */
  correspondent: async ({ page, stack, imapAccount }, use) => {
    const account = await stack.createImapAccount();
    const from = `Maya Lind <${account.email}>`;
    const parent = await stack.deliver(imapAccount, { from, subject: 'Kitchen', text: 'Drawings are done.' });
    const question = await stack.deliver(imapAccount, { from, parent, text: 'Does Thursday work?' });
    await addImapAccount(page, imapAccount);

    async function waitForSingleMessage() {
      await expect.poll(() => stack.listMessages(account), { timeout: 45_000 }).toHaveLength(1);
      return (await stack.listMessages(account))[0];
    }
    await use({ email: account.email, question, waitForSingleMessage });
  },
});

const getSentIcon = (page, text) => getBubble(page, text).getByRole('img', { name: 'Sent', exact: true });

test('a reply reaches the recipient with threading headers and a quote', async ({ page, correspondent }) => {
  const { question } = correspondent;
  await openConversation(page, 'Maya Lind');

  await sendReply(page, 'Thursday <works> & Grüße');

  expect(await correspondent.waitForSingleMessage()).toMatchObject({
    subject: 'Re: Kitchen',
    inReplyTo: question.messageId,
    references: [...question.references, question.messageId],
    text: expect.stringMatching(/^Thursday <works> & Grüße\s.*wrote:\s+> Does Thursday work\?/s),
  });
  await expect(getSentIcon(page, 'Grüße')).toBeVisible();
});

test(
  'a reply written offline is sent on reconnection',
  { tag: '@check-9' },
  async ({ page, context, correspondent }) => {
    await openConversation(page, 'Maya Lind');
    await context.setOffline(true);
    await sendReply(page, 'From the tunnel');
    await expect(getBubble(page, 'From the tunnel')).toContainText('Waiting to send');
    await leaveConversation(page);
    await chooseListMenuItem(page, 'Outbox');
    await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
    await page.getByRole('button', { name: /Waiting to send.*From the tunnel/ }).click();

    await context.setOffline(false);

    expect((await correspondent.waitForSingleMessage()).text).toContain('From the tunnel');
    await expect(getSentIcon(page, 'From the tunnel')).toBeVisible();
    await expect(getBubbles(page)).toHaveCount(3);
  },
);

test(
  'a queued reply survives a restart while the server is unreachable',
  { tag: '@check-9' },
  async ({ page, stack, correspondent }) => {
    await openConversation(page, 'Maya Lind');
    await page.route(
      ({ port }) => port === new URL(stack.apiUrl).port,
      (route) => route.abort(),
    );
    await attachFiles(page, [{ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') }]);
    await page.getByRole('button', { name: 'Remove notes.txt' }).waitFor();
    await sendReply(page, 'Kept safe');
    await page.getByText('Trying again at').waitFor();
    await page.reload();
    await openConversation(page, 'Maya Lind');
    await expect(getBubble(page, 'Kept safe')).toContainText('Waiting to send');

    await page.unrouteAll();

    expect(await correspondent.waitForSingleMessage()).toMatchObject({
      attachments: [{ filename: 'notes.txt' }],
    });
    await expect(getSentIcon(page, 'Kept safe')).toBeVisible();
  },
);

test('a draft survives a restart', async ({ page, correspondent }) => {
  await openConversation(page, 'Maya Lind');
  await getMessageInput(page).pressSequentially('First line\nSecond');
  await leaveConversation(page);
  await expect(getConversationRow(page, 'Maya Lind')).toContainText('Draft: First line Second');

  await page.reload();

  await openConversation(page, 'Maya Lind');
  await expect(getMessageInput(page)).toHaveValue('First line\nSecond');
});

test('a draft moves between the reply bar and the Composer', async ({ page, correspondent }) => {
  await openConversation(page, 'Maya Lind');
  await getMessageInput(page).pressSequentially('First line\nSecond');

  await expandReply(page);
  await expect(getMessageInput(page)).toContainText('Second');
  await expect(getMessageInput(page)).toBeFocused();
  await page.keyboard.type(' line');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getMessageInput(page)).toHaveValue('First line\nSecond line');
});

test('a Bcc recipient is in the envelope and not in the message', async ({
  page,
  stack,
  imapAccount,
  correspondent,
}) => {
  await openComposer(page);
  await getToInput(page).fill(correspondent.email);
  await page.getByRole('button', { name: 'Cc/Bcc' }).click();
  await page.getByRole('textbox', { name: 'Bcc' }).fill('hidden@example.org');
  await getSubjectInput(page).fill('Menu');
  await getMessageInput(page).fill('Soup');

  await pressSend(page);

  expect((await correspondent.waitForSingleMessage()).raw.toString()).not.toContain('hidden@');
  expect((await stack.listSubmissions(imapAccount))[0].envelope.recipients).toContain('hidden@example.org');
});

test('the Composer sends formatted text', async ({ page, correspondent }) => {
  await openComposer(page);
  await getToInput(page).fill(correspondent.email);
  await getSubjectInput(page).fill('Menu');
  await getMessageInput(page).click();
  await page.getByRole('switch', { name: 'Bulleted list' }).click();
  await page.getByRole('switch', { name: 'Bold' }).click();
  await expect(getMessageInput(page)).toBeFocused();
  await page.keyboard.type('Soup ');
  await page.getByRole('switch', { name: 'Link' }).click();
  await page.getByRole('textbox', { name: 'Link address' }).fill('example.org/menu');
  await page.getByRole('button', { name: 'Add link' }).click();

  await pressSend(page);

  const message = await correspondent.waitForSingleMessage();
  expect(message.html).toMatch(/<ul><li><b>Soup <\/b><a href="https:\/\/example.org\/menu"/);
});

test('a mailto: link opens the Composer on a cold start', async ({ page, correspondent }) => {
  await page.goto('about:blank');

  await page.goto(
    `/#link=${encodeURIComponent(`mailto:${correspondent.email}?subject=Table&body=For%20two`)}`,
  );

  await expect(getSubjectInput(page)).toHaveValue('Table');
  await expect(getMessageInput(page)).toHaveText('For two');
});
