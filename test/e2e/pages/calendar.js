/** `view` is 'week', 'month' or 'year'. Returns the view's element. */
export async function selectCalendarView(page, view) {
  await page
    .getByRole('tablist', { name: /^(Calendar view|Kalenderansicht)$/ })
    .getByRole('tab')
    .nth(['week', 'month', 'year'].indexOf(view))
    .click();
  return page.getByTestId(`calendar-${view}`);
}
