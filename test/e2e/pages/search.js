export function getSearchField(page) {
  return page.getByRole('searchbox');
}

/** Opens the search of the visible list and enters `text`. */
export async function searchMail(page, text) {
  await page.getByRole('button', { name: /^(Search|Suchen?)$/ }).click();
  await getSearchField(page).fill(text);
}

export async function searchConversation(page, text) {
  await page
    .getByRole('button', { name: /^(More actions|Weitere Aktionen)$/ })
    .first()
    .click();
  await page.getByRole('menuitem', { name: /Search in conversation|In Unterhaltung suchen/ }).click();
  await getSearchField(page).last().fill(text);
}

export function getMessageResults(page) {
  return page.getByTestId('message-result');
}
