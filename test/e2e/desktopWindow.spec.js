import { Buffer } from 'node:buffer';
import path from 'node:path';

import { addImapAccount, openSettingsPage } from './pages/accounts';
import { getMessageInput, getSubjectInput, openComposer, pressSend } from './pages/composer';
import { getBubble } from './pages/conversation';
import {
  chooseListMenuItem,
  chooseMenuItem,
  getConversationRow,
  openConversation,
} from './pages/conversationList';
import { dragFiles, pasteFile } from './pages/desktop';
import { getShownNotifications, recordNotifications } from './pages/notifications';
import { expect, test } from './support/fixtures';
import { ROOT_DIRECTORY } from '../../dev/spawnStack';

const ICON_DIRECTORY = path.join(ROOT_DIRECTORY, 'public/icons');
const ICON_PATH = path.join(ICON_DIRECTORY, 'icon-192.png');

const getPaneHandle = (page) => page.getByRole('slider', { name: 'List width' });
const getDraftAttachment = (page, filename) => page.getByRole('button', { name: `Remove ${filename}` });

/** Playwright keeps every page focused. */
function setWindowFocus(page, hasFocus) {
  return page.evaluate((value) => {
    document.hasFocus = () => value;
    window.dispatchEvent(new Event(value ? 'focus' : 'blur'));
  }, hasFocus);
}

/** Closes the window at the first moment at which the browser would not ask, and opens a new one. */
async function reopenWindow(page) {
  await page.waitForFunction(() => window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await page.close();
  const newPage = await page.context().newPage();
  await newPage.goto('/');
  return newPage;
}

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, stack, imapAccount }) => {
  await recordNotifications(page);
  await stack.deliver(imapAccount, {
    attachments: [{ filename: 'agenda.txt', content: Buffer.from('Lunch') }],
  });
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Alex');
  await getMessageInput(page).waitFor();
});

test.describe('mail in the open conversation of an unfocused window', () => {
  test.beforeEach(async ({ page, stack, imapAccount }) => {
    await expect(getConversationRow(page, 'Alex')).not.toHaveAccessibleName(/unread/);
    await setWindowFocus(page, false);
    await stack.deliver(imapAccount, { text: 'At noon?' });
    await getBubble(page, 'At noon?').waitFor();
  });

  test('raises a notification', async ({ page }) => {
    await expect.poll(() => getShownNotifications(page)).toHaveLength(1);
  });

  test('is counted in the title until the window has the focus', async ({ page }) => {
    await expect(page).toHaveTitle('(1) Kithmail');

    await setWindowFocus(page, true);

    await expect(page).toHaveTitle('Kithmail');
  });
});

test('the list pane keeps a dragged width across a reload', async ({ page }) => {
  await getPaneHandle(page).hover();
  await page.mouse.down();
  await page.mouse.move(1270, 400, { steps: 10 });
  await page.mouse.up();
  await expect(getPaneHandle(page)).toHaveAttribute('aria-valuenow', '920');

  await page.reload();

  await expect(getPaneHandle(page)).toHaveAttribute('aria-valuenow', '920');
});

test('an arrow key resizes the list pane', async ({ page }) => {
  const width = Number(await getPaneHandle(page).getAttribute('aria-valuenow'));

  await getPaneHandle(page).press('ArrowRight');

  await expect(getPaneHandle(page)).toHaveAttribute('aria-valuenow', String(width + 40));
});

test('a right click on an attachment opens the menu of its message', async ({ page }) => {
  await page.getByText('agenda.txt').click({ button: 'right' });

  await expect(page.getByRole('menuitem', { name: 'Forward' })).toBeVisible();
});

test('a dropped file is sent with the reply', async ({ page, stack, imapAccount }) => {
  const dropFiles = await dragFiles(page, [ICON_PATH]);
  await expect(page.getByText('Drop to attach')).toBeVisible();
  await dropFiles();
  await getDraftAttachment(page, 'icon-192.png').waitFor();
  await getMessageInput(page).press('ControlOrMeta+Enter');

  await expect
    .poll(() => stack.listSubmissions(imapAccount))
    .toMatchObject([{ attachments: [{ filename: 'icon-192.png' }] }]);
});

test('the Composer attaches a dropped file and names a dropped directory', async ({ page }) => {
  await openComposer(page);
  const dropFiles = await dragFiles(page, [ICON_DIRECTORY, ICON_PATH]);
  await dropFiles();

  await expect(page.getByText('Folders can’t be attached: icons')).toBeVisible();
  await expect(getDraftAttachment(page, 'icon-192.png')).toBeVisible();
});

test('Send waits for a file that is still being attached', async ({ page, stack, imapAccount }) => {
  await page.evaluate(() => {
    const directory = navigator.storage.getDirectory();
    const resumption = new Promise((resolve) => (window.resumeFileAccess = resolve));
    navigator.storage.getDirectory = () => resumption.then(() => directory);
  });
  await pasteFile(getMessageInput(page), 'chart.png');
  await getMessageInput(page).fill('Here it is');
  await pressSend(page);

  await page.evaluate(() => window.resumeFileAccess());

  await expect
    .poll(() => stack.listSubmissions(imapAccount))
    .toMatchObject([{ attachments: [{ filename: 'chart.png' }] }]);
});

test('files pasted in quick succession are all attached', async ({ page }) => {
  await Promise.all(
    ['first.png', 'second.png'].map((filename) => pasteFile(getMessageInput(page), filename)),
  );

  await expect(getDraftAttachment(page, 'first.png')).toBeVisible();
  await expect(getDraftAttachment(page, 'second.png')).toBeVisible();
});

test('text from an office application is pasted without its picture', async ({ page }) => {
  await openComposer(page);
  await getMessageInput(page).click();
  await pasteFile(getMessageInput(page), 'image.png', { 'text/plain': 'Total', 'text/html': '<b>Total</b>' });

  await expect(getMessageInput(page)).toHaveText('Total');
  await expect(getDraftAttachment(page, 'image.png')).toBeHidden();
});

test('a typed reply survives closing the window', async ({ page }) => {
  await getMessageInput(page).pressSequentially('See you Friday');
  const newPage = await reopenWindow(page);

  await expect(getConversationRow(newPage, 'Alex')).toContainText('See you Friday');
});

test('text in the Composer survives closing the window', async ({ page }) => {
  await openComposer(page);
  await getSubjectInput(page).pressSequentially('Packing list');
  const newPage = await reopenWindow(page);
  await chooseListMenuItem(newPage, 'Drafts');

  await expect(newPage.getByText('Packing list')).toBeVisible();
});

test('the browser asks before it closes a window with an unsaved form', async ({ page }) => {
  await page.getByTestId('section-Tasks').click();
  await page.getByTestId('new-task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy stamps');
  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
  await (await dialog).dismiss();
});

test('the chosen background shows before the bundle has loaded', async ({ page }) => {
  await openSettingsPage(page, 'appearance');
  await chooseMenuItem(page, 'Dark');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await page.route(/\/_expo\/.*\.js|\.bundle/, (route) => route.abort());
  await page.reload();

  await expect(page.locator('#root')).toBeEmpty();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(7, 20, 39)');
});
