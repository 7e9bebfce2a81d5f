import { getConversationRow } from './pages/conversationList';
import { addProtectedAccount, unlockApp } from './pages/desktop';
import { expect, test } from './support/productionFixtures';

const RELOAD_COUNT = 4;

const getNotice = (page) => page.getByText('Kithmail is open in another window');

async function openSecondWindow(context) {
  const page = await context.newPage();
  await page.goto('/');
  await expect(getNotice(page)).toBeVisible();
  return page;
}

async function expectStoredMail(page) {
  await unlockApp(page);
  await expect(getConversationRow(page, 'Alex')).toBeVisible();
}

test.beforeEach(async ({ page, stack, deployment, imapAccount }) => {
  await stack.deliver(imapAccount);
  await addProtectedAccount(page, deployment.url, imapAccount);
  await getConversationRow(page, 'Alex').waitFor();
});

test('a second window takes over when the first closes', async ({ page, context }) => {
  const secondPage = await openSecondWindow(context);
  await page.close();

  await expectStoredMail(secondPage);
});

test('"Use here" moves the app to the second window', async ({ page, context }) => {
  const secondPage = await openSecondWindow(context);
  await secondPage.getByRole('button', { name: 'Use here' }).click();

  await expectStoredMail(secondPage);
  await expect(getNotice(page)).toBeVisible();
});

test('a window with unsaved changes refuses "Use here"', async ({ page, context }) => {
  await page.getByTestId('section-Tasks').click();
  await page.getByTestId('quick-add').fill('Buy stamps');
  const secondPage = await openSecondWindow(context);
  await secondPage.getByRole('button', { name: 'Use here' }).click();

  await expect(secondPage.getByText('The other window has unsaved changes')).toBeVisible();
  await expect(page.getByTestId('quick-add')).toHaveValue('Buy stamps');
});

test('a reload never shows the notice', async ({ page }) => {
  await page.addInitScript(() => {
    const recordNotice = () =>
      document.body?.textContent.includes('another window') && sessionStorage.setItem('notice', 'shown');
    new MutationObserver(recordNotice).observe(document, { childList: true, subtree: true });
  });
  for (let index = 0; index < RELOAD_COUNT; index += 1) {
    await page.reload();
    await page.getByText('Unlock Kithmail').waitFor();
  }

  await expectStoredMail(page);
  expect(await page.evaluate(() => sessionStorage.getItem('notice'))).toBeNull();
});

test('a reload keeps the app in its window while another one waits', async ({ page, context }) => {
  const secondPage = await openSecondWindow(context);
  await page.reload();

  await expectStoredMail(page);
  await expect(getNotice(secondPage)).toBeVisible();
});
