import { Buffer } from 'node:buffer';

/** Returns the visible rows of the conversation list. FlashList recycles cells, so their order is arbitrary. */
export function getConversationRows(page) {
  return page.getByTestId('conversation-row').filter({ visible: true });
}

/** `title` is a substring of the row's title, or a regular expression. */
export function getConversationRow(page, title) {
  return getConversationRows(page).filter({
    has: page.getByTestId('conversation-title').filter({ hasText: title }),
  });
}

export function openConversation(page, title) {
  return getConversationRow(page, title).first().click();
}

/** Chooses an item of the list menu, such as "Refresh", "Drafts", "Outbox" or "Spam". */
export async function chooseListMenuItem(page, label) {
  await page.getByRole('button', { name: 'List menu' }).click();
  await chooseMenuItem(page, label);
}

export function chooseMenuItem(page, label) {
  return page
    .getByRole('menuitem')
    .filter({ has: page.getByText(label, { exact: true }) })
    .click();
}

/** Chooses an item of the row's right-click menu. */
export async function chooseRowAction(page, title, label) {
  await getConversationRow(page, title).click({ button: 'right' });
  await chooseMenuItem(page, label);
}

/** Drags the mouse across the row by `distance` pixels, negative to the left, and leaves the button pressed. */
export async function startSwipe(page, title, distance) {
  const row = getConversationRow(page, title).first();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = distance < 0 ? x + width - 20 : x + 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + height / 2, { steps: 20 });
}

export async function swipeRow(page, title, distance) {
  await startSwipe(page, title, distance);
  await page.mouse.up();
}

/** Picks a file with `content` after pressing `importButton` on the Dialogue Folders screen. */
export async function importRuleFile(importButton, content) {
  const fileChooser = importButton.page().waitForEvent('filechooser');
  await importButton.click();
  await (
    await fileChooser
  ).setFiles({ name: 'rules.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
