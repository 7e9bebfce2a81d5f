import {
  addImapAccount,
  editImapServer,
  openAddAccount,
  submitEmail,
  submitPassword,
  waitUntilFormCloses,
} from './pages/accounts';
import { getConversationRow } from './pages/conversationList';
import { expect, test } from './support/fixtures';

const SENDER_NAME = 'Ada Byrne';
const DELIVERY = { from: `${SENDER_NAME} <ada@example.org>` };

async function submitWithImapPort(page, account, port) {
  await openAddAccount(page, 'imap');
  await submitEmail(page, account.email);
  await editImapServer(page, { port });
  await submitPassword(page, account.password);
}

test('a fresh install offers both kinds of account', { tag: '@check-1' }, async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Add IMAP/SMTP account' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add vendor server account' })).toBeVisible();
});

test('an address whose servers are not found leads to the manual settings', async ({ page }) => {
  await openAddAccount(page, 'imap');

  await submitEmail(page, 'sam@unknown.example');

  await expect(page.getByText('Some settings are missing')).toBeVisible();
  await expect(page.getByLabel('Host (IMAP)')).toBeEditable();
});

test("explains a network's sign-in page in place of the server's response", async ({ page }) => {
  await page.route('**/autoconfig*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Wi-Fi</p>' }),
  );
  await openAddAccount(page, 'imap');

  await submitEmail(page, 'sam@work.example');

  await expect(page.getByRole('alert')).toContainText('Unexpected answer');
});

test(
  'automatic setup prefills the servers, and the Inbox appears',
  { tag: '@check-2' },
  async ({ page, stack, imapAccount }) => {
    await stack.deliver(imapAccount, DELIVERY);
    await openAddAccount(page, 'imap');

    await page.getByLabel('E-mail address').fill(imapAccount.email);
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: /^Incoming mail/ }).click();

    await expect(page.getByLabel('Host (IMAP)')).toHaveValue('imap.test.example');
    await expect(page.getByLabel('Port (IMAP)')).toHaveValue(String(stack.ports.imapTls));
    await expect(page.getByLabel('Host (SMTP)')).toHaveValue('smtp.test.example');
    await expect(page.getByLabel('Port (SMTP)')).toHaveValue(String(stack.ports.smtpStarttls));

    await page.getByLabel('Password').fill(imapAccount.password);
    await page.getByRole('button', { name: 'Test & Save' }).click();

    await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();
  },
);

test('accepts capitals and spaces in the address, and a non-ASCII password', async ({ page, stack }) => {
  const account = await stack.createImapAccount({ password: 'pässwörd пароль' });
  await stack.deliver(account, DELIVERY);

  await addImapAccount(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();
});

test('names the server that is unreachable', async ({ page, stack, imapAccount }) => {
  await submitWithImapPort(page, imapAccount, stack.ports.closed);

  await expect(page.getByRole('alert')).toContainText(/Server unreachable.*Incoming mail/);
});

test('syncs through a certificate that the user trusted', async ({ page, stack, imapAccount }) => {
  await stack.deliver(imapAccount, DELIVERY);
  await submitWithImapPort(page, imapAccount, stack.ports.untrustedImap);
  await expect(page.getByRole('alert')).toContainText('Certificate invalid');

  await page.getByRole('button', { name: 'Trust this certificate' }).click();

  await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();
});

test('syncs again after signing in with a changed password', async ({ page, stack, imapAccount }) => {
  await addImapAccount(page, imapAccount);
  await stack.setPassword(imapAccount, 'changed password');
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await stack.deliver(imapAccount, DELIVERY);

  await submitPassword(page, imapAccount.password);
  await expect(page.getByText('Wrong password')).toBeVisible();
  await submitPassword(page, 'changed password');
  await waitUntilFormCloses(page);

  await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();
});
