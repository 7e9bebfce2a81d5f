import { addImapAccount } from './pages/accounts';
import { getMessageInput, getSubjectInput, getToInput } from './pages/composer';
import { getBubble } from './pages/conversation';
import { getConversationRow, getConversationRows, openConversation } from './pages/conversationList';
import { expect, test } from './support/fixtures';

const SENDER_NAMES = ['Ada', 'Ben', 'Cleo'];

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

async function expectOpenConversation(page, name) {
  await expect(getBubble(page, `Note from ${name}`)).toBeVisible();
  await expect(getMessageInput(page)).toBeVisible();
}

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, stack, imapAccount }) => {
  const deliveries = SENDER_NAMES.map((name, index) => ({
    from: `${name} <${name.toLowerCase()}@example.org>`,
    text: `Note from ${name}`,
    date: new Date(Date.now() - (index + 1) * 60_000),
  }));
  await stack.deliverAll(imapAccount, deliveries);
  await addImapAccount(page, imapAccount);
  await expect(getConversationRows(page).filter({ hasText: 'Note from' })).toHaveCount(SENDER_NAMES.length);
});

test('J and K open the next and the previous conversation', async ({ page }) => {
  await pressKeys(page, 'j', 'j', 'j', 'k');

  await expectOpenConversation(page, 'Ben');
});

test('the list follows the cursor', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 360 });
  await expect(page.getByRole('slider')).toHaveCSS('height', '360px');
  await pressKeys(page, 'j', 'j', 'j');
  const tabBounds = await page.getByTestId('section-Mail').boundingBox();

  await expect(async () => {
    const { y, height } = await getConversationRow(page, 'Cleo').boundingBox();
    expect(y + height).toBeLessThan(tabBounds.y);
  }).toPass({ timeout: 15_000 });
});

test('E archives and opens the next conversation', async ({ page }) => {
  await pressKeys(page, 'j', 'e');
  await expectOpenConversation(page, 'Ben');
  await expect(getConversationRow(page, 'Ada')).toHaveCount(0);
});

test('Z undoes the last action', async ({ page }) => {
  await pressKeys(page, 'j', 'e');
  await expectOpenConversation(page, 'Ben');
  await getConversationRow(page, 'Ada').waitFor({ state: 'detached' });

  await pressKeys(page, 'z');

  await expect(getConversationRow(page, 'Ada')).toBeVisible();
});

test('U marks a conversation unread and keeps the cursor on it', async ({ page }) => {
  await openConversation(page, 'Ben');
  await expect(getConversationRow(page, 'Ben')).not.toHaveAccessibleName(/unread/);
  await pressKeys(page, 'u');
  await expect(getConversationRow(page, 'Ben')).toHaveAccessibleName(/unread/);

  await pressKeys(page, 'j');

  await expectOpenConversation(page, 'Cleo');
});

test('an action applies to the rows selected with X', async ({ page }) => {
  await pressKeys(page, 'j', 'x', 'j', 'j', 'x', '#');

  await expect(getConversationRows(page)).toHaveText([/Ben/]);
});

test('letters in the reply bar are text, until Escape leaves it', async ({ page }) => {
  await openConversation(page, 'Ada');
  await expectOpenConversation(page, 'Ada');
  await pressKeys(page, 'Enter', 'j', 'e');
  await expect(getMessageInput(page)).toHaveValue('je');

  await pressKeys(page, 'Escape', 'j');

  await expectOpenConversation(page, 'Ben');
});

test('R starts a reply that Ctrl+Enter sends', async ({ page }) => {
  await pressKeys(page, 'j');
  await expectOpenConversation(page, 'Ada');
  await page.keyboard.type('rAgreed');
  await pressKeys(page, 'ControlOrMeta+Enter');

  await expect(getBubble(page, /(?<!r)Agreed/)).toBeVisible();
});

test('C opens the Composer, and Ctrl+Enter sends from its editor', async ({ page, stack, imapAccount }) => {
  await pressKeys(page, 'c');
  await getToInput(page).fill('dora@example.org');
  await getSubjectInput(page).fill('Plan');
  await getMessageInput(page).fill('Friday works');
  await pressKeys(page, 'ControlOrMeta+Enter');

  await expect.poll(() => stack.listSubmissions(imapAccount)).toMatchObject([{ subject: 'Plan' }]);
});

test('a key acts only in the section that a G sequence has selected', async ({ page }) => {
  await pressKeys(page, 'j', 'g', 'c');
  await expect(page.getByTestId('calendar-month')).toBeVisible();
  await pressKeys(page, 'e', 'w');
  await expect(page.getByTestId('calendar-week')).toBeVisible();

  await pressKeys(page, 'g', 'i');

  await expect(getConversationRows(page)).toHaveCount(SENDER_NAMES.length);
});

test('Escape closes the conversation first, and then its list', async ({ page }) => {
  await pressKeys(page, 'j', 'g', 'a');
  await expect(page.getByRole('heading', { name: 'Archive', exact: true })).toBeVisible();
  await expectOpenConversation(page, 'Ada');
  await pressKeys(page, 'Escape');
  await expect(getMessageInput(page)).toBeHidden();
  await expect(page.getByText('Nothing archived')).toBeVisible();

  await pressKeys(page, 'Escape');

  await expect(getConversationRows(page)).toHaveCount(SENDER_NAMES.length);
});

test('Space scrolls a conversation that was opened with the mouse', async ({ page, stack, imapAccount }) => {
  const deliveries = Array.from({ length: 14 }, (_, index) => ({
    text: `Part ${index}.`,
    date: new Date(Date.now() - (20 - index) * 1000),
  }));
  await stack.deliverAll(imapAccount, deliveries);
  await expect(getConversationRow(page, 'Alex')).toContainText('Part 13.');
  await openConversation(page, 'Alex');
  await expect(getBubble(page, 'Part 0.')).toBeInViewport();

  await pressKeys(page, 'Space');

  await expect(getBubble(page, 'Part 0.')).not.toBeInViewport();
});

test('the slash key opens the search without typing into it', async ({ page }) => {
  await page.keyboard.type('/ben');

  await expect(page.getByRole('searchbox')).toHaveValue('ben');
});

test('J steps through search results once Enter has left the field', async ({ page }) => {
  await page.keyboard.type('/note');
  await expect(page.getByTestId('message-result')).toHaveCount(SENDER_NAMES.length);
  await pressKeys(page, 'Enter');
  await expect(page.getByRole('searchbox')).not.toBeFocused();

  await pressKeys(page, 'j', 'j');

  await expectOpenConversation(page, 'Ben');
});

test('the help sheet lists the shortcuts', async ({ page }) => {
  await pressKeys(page, '?');
  const sheet = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await expect(sheet.getByRole('listitem').filter({ hasText: 'Mark as spam' })).toContainText('!');
});

test('the help sheet suspends the shortcuts', async ({ page }) => {
  await pressKeys(page, '?');
  const sheet = page.getByRole('dialog', { name: 'Keyboard shortcuts' });
  await sheet.waitFor();

  await pressKeys(page, 'c', 'Escape');

  await expect(sheet).toBeHidden();
  await expect(getConversationRows(page)).toHaveCount(SENDER_NAMES.length);
});

test('in a narrow window J moves a cursor, Enter opens and Escape returns', async ({ page }) => {
  await page.setViewportSize({ width: 500, height: 800 });
  await expect(page.getByRole('slider')).toBeHidden();
  await pressKeys(page, 'j', 'j', 'Enter');
  await expectOpenConversation(page, 'Ben');

  await pressKeys(page, 'Escape');

  await expect(getConversationRow(page, 'Ada')).toHaveAccessibleName(/unread/);
});

test('arrow keys move through a right-click menu', async ({ page }) => {
  await getConversationRow(page, 'Ada').click({ button: 'right' });
  const items = page.getByRole('dialog').getByRole('menuitem');
  await items.first().waitFor();
  await pressKeys(page, 'End', 'ArrowDown', 'ArrowDown');

  await expect(items.nth(1)).toBeFocused();
});
