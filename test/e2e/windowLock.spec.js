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

/** Runs in a worker. */
async function holdDatabaseFile() {
  let handle = await (await navigator.storage.getDirectory()).getDirectoryHandle('.kithmail');
  while (handle.kind === 'directory') handle = (await handle.values().next()).value;
  while (!self.accessHandle) self.accessHandle = await handle.createSyncAccessHandle().catch(() => null);
  self.postMessage('held');
}

/** Runs in the database worker. */
function waitForRefusedAccess() {
  const { prototype } = FileSystemFileHandle;
  const { createSyncAccessHandle } = prototype;
  return new Promise((resolve) => {
    prototype.createSyncAccessHandle = function () {
      const result = createSyncAccessHandle.call(this);
      result.catch(() => resolve());
      return result;
    };
  });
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
  await page.getByTestId('section-Mail').click();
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

test('the app waits for database files that an old worker still holds', async ({ page, context }) => {
  await page.goto('/manifest.json');
  await page.evaluate(async (source) => {
    window.oldWorker = new Worker(URL.createObjectURL(new Blob([`(${source})()`])));
    await new Promise((resolve) => (window.oldWorker.onmessage = resolve));
  }, String(holdDatabaseFile));
  const newPage = await context.newPage();
  const [worker] = await Promise.all([newPage.waitForEvent('worker'), newPage.goto('/')]);
  await worker.evaluate(waitForRefusedAccess);

  await page.close();

  await expectStoredMail(newPage);
});

test('a reload keeps the app in its window while another one waits', async ({ page, context }) => {
  const secondPage = await openSecondWindow(context);
  await page.reload();

  await expectStoredMail(page);
  await expect(getNotice(secondPage)).toBeVisible();
});
