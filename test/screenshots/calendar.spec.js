import moment from 'moment';

import { buildInvitationText } from '../calendarFixtures';
import { addImapAccount } from '../e2e/pages/accounts';
import { selectCalendarView } from '../e2e/pages/calendar';
import { addDavSource, closeScreen, openSection } from '../e2e/pages/collections';
import { openConversation } from '../e2e/pages/conversationList';
import { test } from '../e2e/support/fixtures';
import { ADA } from '../factories';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const pressMenuItem = (page, name) => page.getByRole('menuitem', { name }).click();
const closeSheet = (page) => pressButton(page, /^(Done|Fertig)$/);

test('views and invitations', async ({ page, stack, imapAccount, demoDavAccount, capture }) => {
  const content = buildInvitationText({
    start: moment().hour(15).startOf('hour'),
    attendee: imapAccount.email,
    lines: [
      'SUMMARY:Floor plan review',
      'LOCATION:Studio, second floor',
      'DESCRIPTION:Or join at https://meet.example/plan',
    ],
  });
  await stack.deliver(imapAccount, {
    from: `${ADA.name} <${ADA.email}>`,
    icalEvent: { method: 'REQUEST', content },
  });
  // An invitation shows its clashes only until it ends.
  await page.clock.setSystemTime(moment().hour(11).minute(20).toDate());
  await addImapAccount(page, imapAccount);
  await addDavSource(page, demoDavAccount, 'caldav');
  await openSection(page, 'Calendar');
  await page.getByText('Harbour Museum, lower gallery').waitFor();
  await openSection(page, 'Mail');
  await openConversation(page, ADA.name);
  await page.getByText('Studio, second floor').waitFor();
  await capture('calendar-invitation');
  await pressButton(page, /^(Accept|Zusagen)$/);
  await page.getByText('reply.ics').waitFor();
  await capture('calendar-invitation-accepted');
  await closeScreen(page);

  await openSection(page, 'Calendar');
  await capture('calendar-month');
  await (
    await selectCalendarView(page, 'year')
  )
    .getByLabel(/with events|mit Terminen/)
    .first()
    .waitFor();
  await capture('calendar-year');
  await (await selectCalendarView(page, 'week')).getByText('Lighting test').waitFor();
  await capture('calendar-week');

  await pressButton(page, /^(Calendar menu|Kalendermenü)$/);
  await pressMenuItem(page, /^(Calendars|Kalender)$/);
  await capture('calendar-calendars');
  await closeSheet(page);

  await pressButton(page, /^(Calendar menu|Kalendermenü)$/);
  await pressMenuItem(page, /^(Search events|Termine suchen)$/);
  await capture('calendar-search-empty');
  await page.getByRole('searchbox').fill('harbour');
  await page.getByText('Deep Light opens').waitFor();
  await capture('calendar-search');
  await page.getByTestId('close-search').click();
  await page.getByRole('searchbox').waitFor({ state: 'detached' });

  await pressButton(page, /^(Today|Heute),/);
  await page.getByText('Harbour Museum, lower gallery').waitFor();
  await capture('calendar-day');
  await pressButton(page, /Floor plan review/);
  await page.getByRole('link').waitFor();
  await capture('calendar-event');
});

test('editor', async ({ page, imapAccount, capture }) => {
  await addImapAccount(page, imapAccount);
  await openSection(page, 'Calendar');
  await pressButton(page, /^(Next month|Nächster Monat)$/);
  await page.getByText(/No events|Keine Termine/).waitFor();
  await capture('calendar-empty');

  await pressButton(page, /^(New event|Neuer Termin)$/);
  await page.getByLabel(/^(Title|Titel)$/).fill('Climbing');
  await pressButton(page, /^(Repeat|Wiederholen)/);
  await pressMenuItem(page, /Weekly|Wöchentlich/);
  await capture('calendar-editor');

  await pressButton(page, /^(Start, date|Beginn, Datum)/);
  await capture('calendar-date-picker');
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await pressButton(page, /^(End, time|Ende, Uhrzeit)/);
  await capture('calendar-time-picker');
  await page.getByRole('radio').nth(7).click();
  await closeSheet(page);
  await capture('calendar-editor-error');
});
