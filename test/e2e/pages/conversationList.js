/** Returns the visible rows of the conversation list, from top to bottom in the DOM. */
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
