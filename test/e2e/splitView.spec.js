import { addImapAccount } from './pages/accounts';
import { getBubble } from './pages/conversation';
import { chooseListMenuItem, openConversation } from './pages/conversationList';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1194, height: 834 } });

test('a conversation of the Spam list opens beside that list', async ({ page, stack, imapAccount }) => {
  await stack.deliver(imapAccount, { mailbox: 'Junk', text: 'You have won.' });
  await addImapAccount(page, imapAccount);
  await chooseListMenuItem(page, 'Spam');

  await openConversation(page, /alex/i);

  await expect(getBubble(page, 'You have won.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Spam', exact: true })).toBeVisible();
});
