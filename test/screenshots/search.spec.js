import { addImapAccount, openSettingsPage } from '../e2e/pages/accounts';
import { recordNotifications } from '../e2e/pages/notifications';
import { getMessageResults, getSearchField, searchConversation, searchMail } from '../e2e/pages/search';
import { test } from '../e2e/support/fixtures';

test('search', async ({ page, context, demoAccount, capture }) => {
  await addImapAccount(page, demoAccount);
  await searchMail(page, '');
  await capture('search-intro');

  // A file name matches only once the bodies have loaded.
  for (const [name, text] of Object.entries({ files: 'pdf', messages: 'light', people: 'mar' })) {
    await getSearchField(page).fill(text);
    await getMessageResults(page).getByTestId('search-match').filter({ hasText: text }).first().waitFor();
    await capture(`search-${name}`);
  }

  await getSearchField(page).fill('zeppelin');
  await getMessageResults(page).first().waitFor({ state: 'hidden' });
  await capture('search-no-results');

  await page.route('**/messages/search', (route) => route.abort());
  await page.getByTestId('search-on-server').click();
  await page.getByRole('alert').waitFor();
  await capture('search-server-error');

  await context.setOffline(true);
  await getSearchField(page).fill('zeppelins');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await capture('search-offline');
  await context.setOffline(false);

  await getSearchField(page).fill('squid');
  await getMessageResults(page).first().click();
  await searchConversation(page, 'the');
  await page.getByTestId('match-position').waitFor();
  await capture('search-in-conversation');
});

test('notifications', async ({ page, demoAccount, capture }) => {
  await recordNotifications(page, 'default');
  await addImapAccount(page, demoAccount);
  await page.getByTestId('conversation-row').filter({ hasText: 'birthday' }).first().waitFor();
  await capture('notification-prompt');

  await openSettingsPage(page, 'notifications');
  await capture('settings-notifications');

  await page.evaluate(() => {
    Notification.requestPermission = async () => (Notification.permission = 'denied');
  });
  await page.getByRole('status').getByRole('button').click();
  await page.getByText(/^(Notifications are blocked|Mitteilungen sind blockiert)$/).waitFor();
  await capture('settings-notifications-denied');
});
