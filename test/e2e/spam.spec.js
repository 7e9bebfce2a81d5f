import { addImapAccount, openSettingsPage } from './pages/accounts';
import { chooseRowAction, getConversationRow, getConversationRows } from './pages/conversationList';
import { getBadgeCount, getShownNotifications, recordNotifications } from './pages/notifications';
import { expect, test } from './support/fixtures';

const SPAMMER = 'Prize Desk <win@prizes.example>';
const FRIEND = 'Ada Byrne <ada@studio.example>';

test(
  'later mail from a sender marked as spam is silent and visible only in Spam',
  { tag: '@check-7' },
  async ({ page, stack, imapAccount }) => {
    await recordNotifications(page);
    await stack.deliver(imapAccount, { from: SPAMMER });
    await addImapAccount(page, imapAccount);
    await chooseRowAction(page, 'Prize Desk', 'Mark as spam');
    await expect.poll(() => stack.listMessages(imapAccount, 'Junk')).toHaveLength(1);

    await stack.deliver(imapAccount, { from: SPAMMER, text: 'Second offer' });
    await expect.poll(() => stack.listMessages(imapAccount, 'Junk')).toHaveLength(2);
    // Ordinary mail proves that notifications and badges work in this session.
    await stack.deliver(imapAccount, { from: FRIEND });

    await expect.poll(() => getShownNotifications(page)).toMatchObject([{ title: 'Ada Byrne' }]);
    await expect.poll(() => getBadgeCount(page)).toBe(1);
    await expect(page.getByTestId('section-Mail')).toHaveText('Mail1');
    await expect(getConversationRows(page)).toHaveCount(1);
    await openSettingsPage(page, 'spam');
    await expect(getConversationRow(page, 'Prize Desk')).toContainText('Second offer');
  },
);
