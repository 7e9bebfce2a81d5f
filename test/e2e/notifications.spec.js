import { addImapAccount } from './pages/accounts';
import { getBubble } from './pages/conversation';
import { getConversationRow, openConversation } from './pages/conversationList';
import {
  clickLatestNotification,
  getBadgeCount,
  getShownNotifications,
  recordNotifications,
} from './pages/notifications';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, stack, imapAccount }) => {
  await recordNotifications(page, 'default');
  await stack.deliver(imapAccount);
  await addImapAccount(page, imapAccount);
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(getConversationRow(page, 'Alex')).toContainText('Hello there');
});

test('new mail raises a notification that opens its conversation', async ({ page, stack, imapAccount }) => {
  await page.getByTestId('section-Settings').click();
  await stack.deliver(imapAccount, { subject: 'Lunch', text: 'At noon?' });
  await expect
    .poll(() => getShownNotifications(page))
    .toMatchObject([{ title: 'Alex Rivera', body: 'Lunch\nAt noon?' }]);
  await clickLatestNotification(page);
  await expect(getBubble(page, 'At noon?')).toBeVisible();
});

test('reading the mail closes its notification and clears the badge', async ({
  page,
  stack,
  imapAccount,
}) => {
  await stack.deliver(imapAccount);
  await expect.poll(() => getShownNotifications(page)).toHaveLength(1);
  await expect.poll(() => getBadgeCount(page)).toBe(2);
  await openConversation(page, 'Alex');
  await expect.poll(() => getBadgeCount(page)).toBe(0);
  expect(await getShownNotifications(page)).toMatchObject([{ isClosed: true }]);
});

test('mail in the open conversation raises no notification', async ({ page, stack, imapAccount }) => {
  await openConversation(page, 'Alex');
  await getBubble(page, 'Hello there').waitFor();
  await stack.deliverAll(imapAccount, [{}, { from: 'Ben Okafor <ben@shop.example>' }]);
  await expect.poll(() => getShownNotifications(page)).toMatchObject([{ title: 'Ben Okafor' }]);
});
