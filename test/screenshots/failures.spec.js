import { addImapAccount, openAddAccount, openSettingsPage, submitEmail } from '../e2e/pages/accounts';
import { closeScreen } from '../e2e/pages/collections';
import { getBubble, openBubbleMenu } from '../e2e/pages/conversation';
import { openOnlyConversation } from '../e2e/pages/messageContent';
import { test } from '../e2e/support/fixtures';

const RETRY_LABEL = /^(Try again|Erneut versuchen)$/;

const getButton = (page, name) => page.getByRole('button', { name }).last();

test('an invalid address, and setup while offline', async ({ page, context, capture }) => {
  await openAddAccount(page, 'imap');
  await submitEmail(page, 'sam@');
  await page.getByRole('alert').waitFor();
  await capture('add-account-invalid');

  await submitEmail(page, 'sam@unknown.example');
  await page.getByTestId('imap-host-field').waitFor();
  await capture('add-account-not-found');

  await context.setOffline(true);
  await submitEmail(page, 'sam@work.example');
  await page
    .getByRole('alert')
    .filter({ has: page.locator('svg') })
    .waitFor();
  await capture('add-account-offline');
});

test('an unreachable server', async ({ page, imapAccount, capture }) => {
  await page.route('**/mailboxes', (route) => route.abort());
  await addImapAccount(page, imapAccount);
  await getButton(page, RETRY_LABEL).waitFor();
  await capture('list-unreachable');

  await openSettingsPage(page, 'account');
  await capture('settings-account-unreachable');
});

test('viewers', async ({ page, stack, imapAccount, capture }) => {
  const attachments = [
    { filename: 'notes.txt', content: 'Island depth: 110\nWorktop: oak\n' },
    { filename: 'damaged.png', content: 'not an image' },
  ];
  await stack.deliver(imapAccount, { text: 'Two files.', attachments });
  await openOnlyConversation(page, imapAccount);
  await getButton(page, /^notes\.txt/).click();
  await page.getByText('Worktop: oak').waitFor();
  await capture('viewer-text');
  await closeScreen(page);

  await getButton(page, /^damaged\.png/).click();
  await page.getByRole('heading', { name: /No preview|Keine Vorschau/ }).waitFor();
  await capture('viewer-damaged-image');
  await closeScreen(page);

  const heldRoute = new Promise((resolve) => page.route('**/messages/source*', resolve));
  await getBubble(page, 'Two files.').waitFor();
  await openBubbleMenu(page, 'Two files.');
  await page.getByRole('menuitem', { name: /View source|Quelltext/ }).click();
  const route = await heldRoute;
  await capture('viewer-loading');

  await route.abort();
  await getButton(page, RETRY_LABEL).waitFor();
  await capture('viewer-error');
});
