import moment from 'moment';

import { buildEventText, formatUtcValue } from '../calendarFixtures';
import { addImapAccount, openSettingsPage, submitPassword, waitUntilFormCloses } from '../e2e/pages/accounts';
import { selectCalendarView } from '../e2e/pages/calendar';
import {
  addDavSource,
  chooseSectionMenuItem,
  closeScreen,
  fillSourceForm,
  getTaskRow,
  openSection,
  saveEditor,
} from '../e2e/pages/collections';
import { test } from '../e2e/support/fixtures';

const LONG_TITLE = 'Preparations for the opening of the lower gallery with the trustees and the fire officer';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const waitForText = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

async function captureSections(page, capture, state, expectedText) {
  for (const section of ['Calendar', 'Tasks', 'Contacts']) {
    await openSection(page, section);
    await waitForText(page, expectedText);
    await capture(`${section.toLowerCase()}-${state}`);
  }
  await openSettingsPage(page, 'sources');
  await page.getByTestId('source-carddav').getByText(expectedText).waitFor();
  await capture(`sources-${state}`);
  await closeScreen(page);
}

test('a first sync that is running, then fails', async ({ page, imapAccount, davAccount, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/collections', (route) => failure.then(() => route.abort()));
  await addImapAccount(page, imapAccount);
  await fillSourceForm(page, davAccount);
  await submitPassword(page, 'wrong');
  await page.getByRole('alert').first().waitFor();
  await capture('source-editor-error');
  await submitPassword(page, davAccount.password);
  await waitUntilFormCloses(page);
  await closeScreen(page);
  await captureSections(page, capture, 'loading', /^(Syncing|Synchronisiert|Wird synchronisiert).?…$/);

  failRequests();
  await captureSections(page, capture, 'error', /^(Try again|Erneut versuchen)$/);
});

test('a long list name and a crowded week, then offline', async ({
  page,
  context,
  stack,
  imapAccount,
  davAccount,
  capture,
}) => {
  for (const index of [0, 1, 2, 3]) {
    const startLines = {
      timed: [
        `DTSTART:${formatUtcValue(
          moment()
            .startOf('hour')
            .hour(15)
            .add(20 * index, 'minutes'),
        )}`,
        'DURATION:PT90M',
      ],
      allDay: [
        `DTSTART;VALUE=DATE:${moment().subtract(index, 'days').format('YYYYMMDD')}`,
        `DURATION:P${index + 1}D`,
      ],
    };
    for (const [name, lines] of Object.entries(startLines)) {
      const text = buildEventText(`UID:${name}-${index}`, `SUMMARY:${LONG_TITLE}`, ...lines);
      await stack.putDavObject(davAccount, 'calendar', `${name}-${index}.ics`, text);
    }
  }
  await addImapAccount(page, imapAccount);
  await addDavSource(page, davAccount, 'caldav');
  await openSection(page, 'Tasks');
  await chooseSectionMenuItem(page, 'task', /^(New list|Neue Liste)$/);
  await page.getByTestId('collection-name-field').fill(LONG_TITLE);
  await capture('collection-editor');
  await saveEditor(page, 'collection');

  await context.setOffline(true);
  await page.getByTestId('task-filter').click();
  await capture('task-lists');
  await page.getByRole('menuitem', { name: LONG_TITLE }).click();
  await page.getByTestId('quick-add').fill('Order the ribbon');
  await page.getByTestId('quick-add').press('Enter');
  await getTaskRow(page, 'Order the ribbon').waitFor();
  await capture('long-task-list');
  await chooseSectionMenuItem(page, 'task', /^(Edit list|Liste bearbeiten)$/);
  await page.getByRole('radio').last().click();
  await page.getByTestId('save-collection').click();
  await page.getByTestId('collection-error').waitFor();
  await capture('collection-editor-offline');
  await page.getByTestId('delete-collection').click();
  await page.getByRole('button', { name: /^(Cancel|Abbrechen)$/ }).waitFor();
  await capture('collection-deletion');
  await pressButton(page, /^(Cancel|Abbrechen)$/);
  await closeScreen(page);
  await pressButton(page, /^(Discard|Verwerfen)$/);

  await openSection(page, 'Calendar');
  await (await selectCalendarView(page, 'week')).getByText(LONG_TITLE).first().waitFor();
  await capture('long-calendar-week');
  await pressButton(page, /^(Today|Heute),/);
  await capture('long-calendar-day');
  await closeScreen(page);
  await openSettingsPage(page, 'sources');
  await page.getByTestId('source-caldav').waitFor();
  await capture('sources-offline');
});
