import { addImapAccount, addVendorAccount, openSettingsPage } from './pages/accounts';
import {
  addDavSource,
  chooseSectionMenuItem,
  closeScreen,
  getTaskRow,
  openSection,
  saveEditor,
} from './pages/collections';
import { getBubble, openBubbleMenu } from './pages/conversation';
import { openConversation } from './pages/conversationList';
import { expect, test } from './support/fixtures';

const readServerTasks = async (stack, davAccount) =>
  Object.values(await stack.listDavObjects(davAccount, 'tasks')).join();

test.describe('a task added to a CalDAV list', () => {
  test.beforeEach(async ({ page, imapAccount, davAccount }) => {
    await addImapAccount(page, imapAccount);
    await addDavSource(page, davAccount, 'caldav');
    await openSection(page, 'Tasks');
    await page.getByRole('textbox', { name: 'Add a task' }).fill('Water the plants');
    await page.keyboard.press('Enter');
  });

  test('reaches the server', async ({ stack, davAccount }) => {
    await expect.poll(() => readServerTasks(stack, davAccount)).toContain('SUMMARY:Water the plants');
  });

  test('is completed on the server', async ({ page, stack, davAccount }) => {
    await page.getByRole('checkbox', { name: 'Water the plants' }).click();

    await expect.poll(() => readServerTasks(stack, davAccount)).toContain('STATUS:COMPLETED');
  });

  test('is open again after Undo', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Water the plants' }).click();
    await getTaskRow(page, 'Water the plants').waitFor({ state: 'detached' });

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getTaskRow(page, 'Water the plants')).toBeVisible();
  });
});

test('a list created in a vendor account appears on a second device', async ({
  page,
  secondDevicePage,
  vendorAccount,
}) => {
  for (const devicePage of [page, secondDevicePage]) {
    await addVendorAccount(devicePage, vendorAccount);
    await openSettingsPage(devicePage, 'sources');
    await devicePage.getByText(/^Last synced/).waitFor();
  }
  await closeScreen(page);
  await openSection(page, 'Tasks');
  await chooseSectionMenuItem(page, 'task', 'New list');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');

  await saveEditor(page, 'collection');

  await expect(secondDevicePage.getByTestId('source-vendor')).toContainText('Garden');
});

test('a deleted CalDAV list does not return with the next sync', async ({
  page,
  imapAccount,
  davAccount,
}) => {
  await addImapAccount(page, imapAccount);
  await addDavSource(page, davAccount, 'caldav');
  await openSettingsPage(page, 'sources');
  await page
    .getByTestId('source-caldav')
    .getByRole('button', { name: /^Tasks/ })
    .click();
  await page.getByRole('menuitem', { name: 'Edit list' }).click();
  await page.getByTestId('delete-collection').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Delete list' }).click();

  await page.getByTestId('delete-collection').waitFor({ state: 'detached' });
  await closeScreen(page);
  await openSection(page, 'Tasks');
  await chooseSectionMenuItem(page, 'task', 'Sync now');
  await page.getByText('Everything is up to date').waitFor();
  await page.getByTestId('task-filter').click();
  await expect(page.getByRole('menuitem')).toHaveText(['All lists', 'On this device', 'New list']);
});

test('a task created from a bubble links back to it', async ({ page, stack, imapAccount }) => {
  await stack.deliver(imapAccount, { subject: 'Re: Signed quote', text: 'Please send it by Friday.' });
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Alex Rivera');
  await openBubbleMenu(page, 'by Friday');
  await page.getByRole('menuitem', { name: 'Create task' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByTestId('save-task').waitFor({ state: 'detached' });
  await closeScreen(page);
  await openSection(page, 'Tasks');

  await expect(getTaskRow(page, 'Signed quote')).toContainText('from Alex');
  await page.getByRole('button', { name: 'Open message' }).click();

  await expect(getBubble(page, 'by Friday')).toBeVisible();
});
