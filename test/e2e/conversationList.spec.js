import { addImapAccount } from './pages/accounts';
import {
  getConversationRow,
  getConversationRows,
  openConversation,
  swipeRow,
} from './pages/conversationList';
import { expect, test } from './support/fixtures';

const SENDER = 'Alex Rivera';

test(
  'a tablet in landscape shows the list beside the conversation',
  { tag: '@check-12' },
  async ({ page, stack, imapAccount }) => {
    await page.setViewportSize({ width: 1194, height: 834 });
    await stack.deliver(imapAccount, { subject: 'Floor plan', text: 'Does Thursday work?' });
    await addImapAccount(page, imapAccount);
    const row = getConversationRow(page, SENDER);
    await expect(row).toContainText('Does Thursday work?');

    await openConversation(page, SENDER);

    const subject = page.getByText('Floor plan', { exact: true });
    await expect(subject).toBeInViewport();
    await expect(row).toBeInViewport();
    const rowBox = await row.boundingBox();
    expect((await subject.boundingBox()).x).toBeGreaterThan(rowBox.x + rowBox.width);
  },
);

test.describe('a row', () => {
  test.beforeEach(async ({ page, stack, imapAccount }) => {
    await stack.deliver(imapAccount);
    await addImapAccount(page, imapAccount);
  });

  test('is marked read by a swipe to the right', async ({ page, stack, imapAccount }) => {
    await swipeRow(page, SENDER, 160);

    await expect.poll(async () => (await stack.listMessages(imapAccount))[0].flags).toContain('\\Seen');
  });

  test('offers Delete after a short swipe to the left', async ({ page, stack, imapAccount }) => {
    await swipeRow(page, SENDER, -160);
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect.poll(() => stack.listMessages(imapAccount, 'Trash')).toHaveLength(1);
  });

  test('is archived by a full swipe to the left', async ({ page, stack, imapAccount }) => {
    await swipeRow(page, SENDER, -330);

    await expect.poll(() => stack.listMessages(imapAccount, 'Archive')).toHaveLength(1);
  });
});

test.describe('a list that is scrolled beyond its first page', () => {
  const OLDEST_TITLE = /^Person 0$/;

  test.beforeEach(async ({ page, stack, imapAccount }) => {
    const deliveries = Array.from({ length: 120 }, (_, index) => ({
      from: `Person ${index} <person${index}@example.org>`,
      text: `Snippet ${index}`,
      date: new Date(Date.UTC(2020, 0, 1 + index)),
    }));
    await stack.deliverAll(imapAccount, deliveries);
    await addImapAccount(page, imapAccount);
    await getConversationRow(page, 'Person 119').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(getConversationRow(page, OLDEST_TITLE)).toBeInViewport({ timeout: 1000 });
    }).toPass();
  });

  test('loads the snippets of old rows and renders only those nearby', async ({ page }) => {
    await expect(getConversationRow(page, OLDEST_TITLE)).toContainText('Snippet 0');
    expect(await getConversationRows(page).count()).toBeLessThan(60);
  });

  test('keeps its position while a conversation is open', async ({ page }) => {
    await openConversation(page, OLDEST_TITLE);
    await expect(getConversationRows(page)).toHaveCount(0);

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getConversationRow(page, OLDEST_TITLE)).toBeInViewport();
  });
});
