import { addImapAccount } from '../e2e/pages/accounts';
import { getMessageInput } from '../e2e/pages/composer';
import {
  getBubble,
  getBubbles,
  leaveConversation,
  openBubbleMenu,
  scrollFeed,
} from '../e2e/pages/conversation';
import {
  chooseMenuItem,
  getConversationRow,
  getConversationRows,
  openConversation,
} from '../e2e/pages/conversationList';
import { expect, test } from '../e2e/support/fixtures';

test('conversation', async ({ page, demoAccount, capture }) => {
  await addImapAccount(page, demoAccount);
  await getConversationRow(page, 'Inês Carvalho').getByText('lights off').waitFor();

  await openConversation(page, 'Inês Carvalho');
  await expect(getBubble(page, 'Signed plan attached')).toBeVisible();
  await capture('conversation-direct');

  await page.getByRole('button', { name: /^(More actions|Weitere Aktionen)$/ }).click();
  await expect(page.getByRole('menu')).toBeVisible();
  await capture('conversation-menu');
  await page.keyboard.press('Escape');

  await leaveConversation(page);
  await openConversation(page, /^Noor, Theo/);
  await expect(getBubble(page, 'Cake?')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await getMessageInput(page).waitFor();
  await capture('conversation-group');

  await openBubbleMenu(page, 'Adding Callum');
  await expect(page.getByRole('menu')).toBeVisible();
  await capture('conversation-message-menu');

  await page.getByRole('menuitem', { name: 'Details' }).click();
  await expect(page.getByRole('heading', { name: 'Cc' })).toBeVisible();
  await capture('conversation-message-details');
  await page.keyboard.press('Escape');

  await leaveConversation(page);
  await openConversation(page, 'Tidelines');
  await expect(getBubbles(page).first()).toBeVisible();
  await capture('conversation-newsletter');

  await page.context().setOffline(true);
  await scrollFeed(page, -400);
  await capture('conversation-offline-scrolled');
  await page.context().setOffline(false);

  await leaveConversation(page);
  await page.getByRole('button', { name: /^(List menu|Listenmenü)$/ }).click();
  await chooseMenuItem(page, 'Spam');
  await expect(getConversationRow(page, 'Tidelines')).toBeHidden();
  await getConversationRows(page).first().click();
  await expect(getBubbles(page).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('conversation-spam');
});
