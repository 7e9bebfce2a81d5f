import { addImapAccount, openSettingsPage } from './pages/accounts';
import { getConversationRow } from './pages/conversationList';
import { readDeviceStorage } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const ALIAS = 'studio@test.example';

const getStripe = (page, title) => getConversationRow(page, title).getByTestId('identity-stripe');

test(
  'each row has the color of its receiving address',
  { tag: '@check-5' },
  async ({ page, stack, imapAccount }) => {
    await addImapAccount(page, imapAccount);
    await openSettingsPage(page, 'account');
    await page.getByLabel('New alias').fill(ALIAS);
    await page.getByRole('button', { name: 'Add alias' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await openSettingsPage(page, 'colors');
    await page.getByRole('button', { name: ALIAS }).click();
    await page.getByRole('radio', { name: 'Violet' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('tab', { name: 'Mail' }).click();

    await stack.deliver(imapAccount, { from: 'Ada Byrne <ada@example.org>' });
    await stack.deliver(imapAccount, { from: 'Ben Okafor <ben@example.org>', to: ALIAS });

    await expect(getStripe(page, 'Ada Byrne')).toHaveCSS('background-color', 'rgb(61, 139, 255)');
    await expect(getStripe(page, 'Ben Okafor')).toHaveCSS('background-color', 'rgb(164, 123, 255)');
  },
);

test('removing an account leaves the mail and password of the other', async ({
  page,
  stack,
  imapAccount,
}) => {
  const otherAccount = await stack.createImapAccount({ password: 'other password' });
  await stack.deliver(imapAccount, { from: 'Ada Byrne <ada@example.org>' });
  await stack.deliver(otherAccount, { from: 'Ben Okafor <ben@example.org>' });
  await addImapAccount(page, imapAccount);
  await addImapAccount(page, otherAccount);
  await expect(getConversationRow(page, 'Ada Byrne')).toBeVisible();

  await openSettingsPage(page, 'account');
  await page.getByRole('button', { name: 'Remove account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove account' }).click();
  await page.getByRole('tab', { name: 'Mail' }).click();

  await expect(getConversationRow(page, 'Ben Okafor')).toBeVisible();
  await expect(getConversationRow(page, 'Ada Byrne')).toBeHidden();
  expect((await readDeviceStorage(page)).secrets).toEqual(['other password']);
});
