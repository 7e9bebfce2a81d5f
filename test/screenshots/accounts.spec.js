import {
  addImapAccount,
  addVendorAccount,
  editImapServer,
  openAddAccount,
  openSettingsPage,
  submitEmail,
  submitPassword,
} from '../e2e/pages/accounts';
import { expect, test } from '../e2e/support/fixtures';

const getBackButton = (page) => page.getByRole('button', { name: /^(Back|Zurück)$/ });

test('welcome', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByTestId('add-vendor-account').waitFor();
  await capture('welcome');

  await page.getByRole('button', { name: /^Kithmail.server$/i }).click();
  await capture('gateway');
  await getBackButton(page).click();

  await openAddAccount(page, 'vendor');
  await capture('add-vendor-account');
});

test('add an IMAP account', async ({ page, stack, imapAccount, capture }) => {
  await openAddAccount(page, 'imap');
  await capture('add-account');

  await submitEmail(page, 'sam@outlook.com');
  await page.getByText(/OAuth/).waitFor();
  await capture('add-account-oauth');

  await submitEmail(page, 'sam@icloud.com');
  await page.getByTestId('password-field').waitFor();
  await capture('add-account-app-password');

  await submitEmail(page, imapAccount.email);
  await page.getByText('imap.test.example').waitFor();
  await submitPassword(page, 'not the password');
  await page.getByRole('alert').waitFor();
  await capture('add-account-wrong-password');

  await editImapServer(page, { port: stack.ports.untrustedImap });
  await capture('add-account-manual');

  await submitPassword(page, imapAccount.password);
  await page.getByText(/SHA-256/).waitFor();
  await page.getByTestId('test-and-save').scrollIntoViewIfNeeded();
  await capture('add-account-certificate');
});

test('settings', async ({ page, stack, demoAccount, standInAccount, capture }) => {
  await addImapAccount(page, demoAccount);
  await addVendorAccount(page, standInAccount);
  await stack.setStandInFault(standInAccount, '401');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(standInAccount.email);
  await capture('list-signed-out');

  await page.getByRole('alert').getByRole('button').click();
  await capture('sign-in');
  await getBackButton(page).click();

  await page.getByTestId('section-Settings').click();
  await capture('settings');

  for (const name of ['account', 'colors', 'signature', 'storage', 'about']) {
    await openSettingsPage(page, name);
    await capture(`settings-${name}`);
    if (await getBackButton(page).isVisible()) await getBackButton(page).click();
  }

  await openSettingsPage(page, 'account');
  await page.getByTestId('remove-account').click();
  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
  await capture('remove-account');
});
