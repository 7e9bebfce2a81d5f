import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { addVendorAccount, openSettingsPage, submitPassword, waitUntilFormCloses } from './pages/accounts';
import {
  attachFiles,
  getSubjectInput,
  getToInput,
  openComposer,
  pressSend,
  sendReply,
} from './pages/composer';
import { chooseListMenuItem, getConversationRow, openConversation } from './pages/conversationList';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const SENDER_NAME = 'Ada Byrne';
// Longer than the transport's request timeout.
const HANG_TIMEOUT_MS = 50_000;

async function addAccountWithMail(page, stack, account) {
  await stack.deliver(account, { from: `${SENDER_NAME} <ada@example.org>` });
  await addVendorAccount(page, account);
  await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();
}

test('stores a token and no password', { tag: '@check-8' }, async ({ page, stack, request }) => {
  const account = await stack.createVendorAccount({ password: randomUUID() });
  await addAccountWithMail(page, stack, account);

  const { sqlite, asyncStorage, secrets } = await readDeviceStorage(page);
  const serverLog = await stack.readServerLog();

  expect(sqlite.includes(account.email)).toBe(true);
  expect(serverLog).toContain('/session');
  for (const [name, text] of Object.entries({ sqlite, asyncStorage, serverLog, secrets: secrets.join() })) {
    expect(text.includes(account.password), `${name} contains the password`).toBe(false);
  }
  expect(secrets).toHaveLength(1);
  const headers = { Authorization: `Bearer ${JSON.parse(secrets[0]).token}` };
  await expect(await request.get(`${account.serverUrl}/profile`, { headers })).toBeOK();
});

test('signing out revokes the token', async ({ page, request, vendorAccount }) => {
  const profileUrl = `${vendorAccount.serverUrl}/profile`;
  const profileRequest = page.waitForRequest(profileUrl, { timeout: 0 });
  await addVendorAccount(page, vendorAccount);
  const headers = { Authorization: await (await profileRequest).headerValue('Authorization') };

  await openSettingsPage(page, 'account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(async () => (await request.get(profileUrl, { headers })).status()).toBe(401);
});

test('two users exchange mail with an attachment, and it appears live', async ({
  page,
  secondDevicePage: recipientPage,
  stack,
}) => {
  test.slow();
  const sender = await stack.createVendorAccount({ displayName: SENDER_NAME });
  const recipient = await stack.createVendorAccount({ displayName: 'Ben Okafor' });
  await Promise.all([addVendorAccount(page, sender), addVendorAccount(recipientPage, recipient)]);

  await openComposer(page);
  await getToInput(page).fill(recipient.email);
  await getSubjectInput(page).fill('Packing list');
  await attachFiles(page, [
    { name: 'packing.txt', mimeType: 'text/plain', buffer: Buffer.from('Rope and chalk') },
  ]);
  await pressSend(page);
  await openConversation(recipientPage, SENDER_NAME);
  await sendReply(recipientPage, 'All packed');
  await recipientPage.getByRole('button', { name: /^packing\.txt/ }).click();

  await expect(recipientPage.getByText('Rope and chalk')).toBeVisible();
  await expect(getConversationRow(page, recipient.displayName)).toContainText('All packed');
  await recipientPage.close();
});

test('a 401 shows the re-login banner until the user signs in', async ({ page, stack, standInAccount }) => {
  await addAccountWithMail(page, stack, standInAccount);

  await stack.setStandInFault(standInAccount, '401');
  await chooseListMenuItem(page, 'Refresh');
  await expect(page.getByRole('alert')).toContainText('Signed out');
  await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();

  await stack.setStandInFault(standInAccount, null);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitPassword(page, standInAccount.password);
  await waitUntilFormCloses(page);
  await expect(page.getByText('Signed out')).toBeHidden();
});

for (const fault of ['500', 'hang']) {
  test(`a ${fault} shows "Server unreachable" above the cached mail`, async ({
    page,
    stack,
    standInAccount,
  }) => {
    test.slow(fault === 'hang');
    await addAccountWithMail(page, stack, standInAccount);

    await stack.setStandInFault(standInAccount, fault);
    await chooseListMenuItem(page, 'Refresh');
    await expect(page.getByText('Server unreachable')).toBeVisible({ timeout: HANG_TIMEOUT_MS });
    await expect(getConversationRow(page, SENDER_NAME)).toBeVisible();

    await stack.setStandInFault(standInAccount, null);
    await expect(page.getByText('Server unreachable')).toBeHidden({ timeout: HANG_TIMEOUT_MS });
  });
}
