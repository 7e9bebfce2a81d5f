import { openSettingsPage, submitPassword, waitUntilFormCloses } from './pages/accounts';
import { getMessageInput } from './pages/composer';
import { leaveConversation } from './pages/conversation';
import { getConversationRow, openConversation } from './pages/conversationList';
import {
  addProtectedAccount,
  PASSPHRASE,
  submitFirstLogin,
  submitPassphraseForm,
  unlockApp,
} from './pages/desktop';
import { getShownNotifications, recordNotifications } from './pages/notifications';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/productionFixtures';

const NEW_PASSPHRASE = 'gravel kettle north';
const DAY_MS = 24 * 60 * 60_000;
const LATER_DELIVERY = { from: 'Ben Okafor <ben@shop.example>' };

test('cancelling the choice of a passphrase adds no account and says why', async ({
  page,
  deployment,
  imapAccount,
}) => {
  await submitFirstLogin(page, deployment.url, imapAccount);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Passphrase needed')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('add-imap-account')).toBeVisible();
});

test.describe('with an account', () => {
  test.beforeEach(async ({ page, stack, deployment, imapAccount }) => {
    await stack.deliver(imapAccount);
    await addProtectedAccount(page, deployment.url, imapAccount);
    await getConversationRow(page, 'Alex').waitFor();
  });

  test('storage contains neither the password nor the passphrase', async ({ page, imapAccount }) => {
    const storedText = JSON.stringify(await readDeviceStorage(page));

    expect(storedText).toContain('ciphertext');
    expect([imapAccount.password, PASSPHRASE].filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  test('the account stays signed in across locked launches and a wrong passphrase', async ({
    page,
    stack,
    imapAccount,
  }) => {
    await page.reload();
    await unlockApp(page, 'not the passphrase');
    await expect(page.getByText(/^Wrong passphrase/)).toBeVisible();
    await stack.deliver(imapAccount, LATER_DELIVERY);

    await page.reload();
    await unlockApp(page);

    await expect(getConversationRow(page, 'Ben')).toBeVisible();
  });

  test('a forgotten passphrase means signing in again, and keeps mail and drafts', async ({
    page,
    stack,
    imapAccount,
  }) => {
    await openConversation(page, 'Alex');
    await getMessageInput(page).fill('See you Friday');
    await leaveConversation(page);
    await expect(getConversationRow(page, 'Alex')).toContainText('See you Friday');
    await page.reload();

    await page.getByRole('button', { name: 'Forgot your passphrase?' }).click();
    await page.getByRole('button', { name: 'Reset passphrase' }).click();
    await expect(getConversationRow(page, 'Alex')).toContainText('See you Friday');
    await page.getByRole('button', { name: /^Sign in/ }).click();
    await submitPassword(page, imapAccount.password);
    await submitPassphraseForm(page, { newPassphrase: NEW_PASSPHRASE });
    await waitUntilFormCloses(page);
    await stack.deliver(imapAccount, LATER_DELIVERY);

    await expect(getConversationRow(page, 'Ben')).toBeVisible();
  });

  test('a reminder fires while the app is locked', async ({ page }) => {
    await page.getByTestId('section-Calendar').click();
    await page.getByTestId('calendar-month').waitFor();
    // The event is created a month from today.
    await page.keyboard.type('jc');
    await page.getByLabel('Title').fill('Dentist');
    await page.keyboard.press('ControlOrMeta+Enter');
    await page.getByLabel('Title').waitFor({ state: 'detached' });
    await recordNotifications(page);
    await page.clock.install();
    await page.reload();
    // The database answers in order, and the count is queried after the reminders.
    await expect(page).toHaveTitle('(1) Kithmail');

    await page.clock.setSystemTime(Date.now() + 33 * DAY_MS);
    await page.clock.fastForward('01:00');

    await expect.poll(() => getShownNotifications(page)).toMatchObject([{ title: 'Dentist' }]);
    await expect(page.getByText('Unlock Kithmail')).toBeVisible();
  });

  test('a changed passphrase unlocks the next launch', async ({ page }) => {
    await openSettingsPage(page, 'passphrase');
    await submitPassphraseForm(page, { passphrase: PASSPHRASE, newPassphrase: NEW_PASSPHRASE });
    await expect(page.getByText('Passphrase changed')).toBeVisible();

    await page.reload();
    await unlockApp(page, NEW_PASSPHRASE);

    await expect(getConversationRow(page, 'Alex')).toBeVisible();
  });
});
