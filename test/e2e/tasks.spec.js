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

test('a new task, its completion and the Undo reach the CalDAV server', async ({
  page,
  stack,
  imapAccount,
  davAccount,
}) => {
  const readServerTasks = async () => Object.values(await stack.listDavObjects(davAccount, 'tasks')).join();
  await addImapAccount(page, imapAccount);
  await addDavSource(page, davAccount, 'caldav');
  await openSection(page, 'Tasks');

  await page.getByRole('textbox', { name: 'Add a task' }).fill('Water the plants');
  await page.keyboard.press('Enter');
  await expect.poll(readServerTasks).toContain('SUMMARY:Water the plants');

  await page.getByRole('checkbox', { name: 'Water the plants' }).click();
  await expect(getTaskRow(page, 'Water the plants')).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getTaskRow(page, 'Water the plants')).toBeVisible();
  await expect.poll(readServerTasks).toContain('STATUS:NEEDS-ACTION');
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

test('a deleted list is gone from the CalDAV server', async ({ page, stack, imapAccount, davAccount }) => {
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
  await expect(stack.listDavObjects(davAccount, 'tasks')).rejects.toThrow(/404/);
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
