import { addImapAccount, openAddAccount } from './pages/accounts';
import { addDavSource, openSection } from './pages/collections';
import { openComposer } from './pages/composer';
import { getBubble, leaveConversation } from './pages/conversation';
import { getConversationRow, openConversation } from './pages/conversationList';
import { listAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SECTION_TEST_IDS = {
  Calendar: 'calendar-month',
  Tasks: 'task-row',
  Contacts: 'contact-row',
  Settings: 'add-account',
};

/** Polls, because axe reports a low contrast while a selection indicator is moving. */
async function expectNoViolations(loadedElement) {
  await loadedElement.first().waitFor();
  await expect.poll(() => listAccessibilityViolations(loadedElement.page())).toEqual([]);
}

test('Welcome and Add account have no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expectNoViolations(page.getByTestId('add-imap-account'));
  await openAddAccount(page, 'imap');
  await expectNoViolations(page.getByTestId('email-field'));
});

test('the mail screens have no serious axe violation', async ({ page, stack, imapAccount }) => {
  const attachments = [{ filename: 'plan.pdf', content: 'plan' }];
  await stack.deliver(imapAccount, { text: 'Signed plan attached', attachments });
  await addImapAccount(page, imapAccount);
  await expectNoViolations(getConversationRow(page, 'Alex Rivera'));
  await openConversation(page, 'Alex Rivera');
  await expectNoViolations(getBubble(page, 'Signed plan attached'));
  await leaveConversation(page);
  await openComposer(page);
  await expectNoViolations(page.getByRole('textbox'));
});

test('the other sections have no serious axe violation', async ({ page, imapAccount, demoDavAccount }) => {
  await addImapAccount(page, imapAccount);
  await addDavSource(page, demoDavAccount);
  for (const [section, testId] of Object.entries(SECTION_TEST_IDS)) {
    await openSection(page, section);
    await expectNoViolations(page.getByTestId(testId));
  }
});
