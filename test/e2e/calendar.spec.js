import { buildInvitationText } from '../calendarFixtures';
import { ADA } from '../factories';
import { addImapAccount } from './pages/accounts';
import { selectCalendarView } from './pages/calendar';
import { openSection } from './pages/collections';
import { getBubble, leaveConversation, openBubbleMenu } from './pages/conversation';
import { chooseMenuItem } from './pages/conversationList';
import { openOnlyConversation } from './pages/messageContent';
import { clickLatestNotification, getShownNotifications, recordNotifications } from './pages/notifications';
import { expect, test } from './support/fixtures';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.use({ timezoneId: 'America/Los_Angeles' });

test(
  'an event shows in every view and reminds 10 minutes before its start',
  { tag: '@check-10' },
  async ({ page, imapAccount }) => {
    await recordNotifications(page, 'default');
    // The day before DST starts.
    await page.clock.install({ time: '2026-03-07T12:00:00-08:00' });
    await addImapAccount(page, imapAccount);
    await openSection(page, 'Calendar');

    await pressButton(page, 'New event');
    await page.getByLabel('Title').fill('Dentist');
    await pressButton(page, /^Start, date/);
    await page.getByRole('dialog').getByText('8', { exact: true }).click();
    await pressButton(page, /^Start, time/);
    await page.getByRole('radio', { name: '10 AM' }).click();
    await pressButton(page, 'Done');
    await expect(page.getByRole('button', { name: 'Reminder' })).toContainText('10 minutes before');
    await pressButton(page, 'Save');

    await pressButton(page, 'Sunday, March 8, 1 event');
    await expect(page.getByTestId('calendar-month').getByText('Dentist')).toBeVisible();
    await expect((await selectCalendarView(page, 'week')).getByText('Dentist')).toBeVisible();
    await expect(
      (await selectCalendarView(page, 'year')).getByLabel('March, 1 day with events'),
    ).toBeVisible();

    await page.clock.pauseAt('2026-03-08T09:49:58-07:00');
    expect(await getShownNotifications(page)).toEqual([]);
    await page.clock.runFor(2000);
    expect(await getShownNotifications(page)).toMatchObject([{ title: 'Dentist' }]);

    await page.clock.resume();
    await clickLatestNotification(page);
    await expect(page.getByRole('heading', { name: 'Dentist' })).toBeVisible();
  },
);

test.describe('the week view', () => {
  test.beforeEach(async ({ page, imapAccount }) => {
    await page.clock.install({ time: '2026-03-04T12:00:00-08:00' });
    await addImapAccount(page, imapAccount);
    await openSection(page, 'Calendar');
    await selectCalendarView(page, 'week');
  });

  test('follows a swipe, and returns with Today', async ({ page }) => {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(120, 400, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: 'March 8–14' })).toBeVisible();

    await pressButton(page, 'Today');

    await expect(page.getByRole('heading', { name: 'March 1–7' })).toBeVisible();
  });

  test('renders an event outside the visible hours', async ({ page }) => {
    await pressButton(page, 'New event');
    await page.getByLabel('Title').fill('Night ferry');
    await pressButton(page, /^Start, time/);
    await page.getByRole('radio', { name: '3 AM' }).click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');

    await pressButton(page, 'Next week');
    await pressButton(page, 'Previous week');

    await expect(page.getByTestId('calendar-week').getByText('Night ferry')).toBeAttached();
  });

  test('starts an event at the pressed hour', async ({ page }) => {
    const { y } = await page.getByText('10 AM').boundingBox();

    await page.mouse.click(120, y + 30);

    await expect(page.getByLabel('Start, date: Mon, Mar 2')).toBeVisible();
    await expect(page.getByLabel('Start, time: 10:00')).toBeVisible();
  });
});

function deliverInvitation(stack, account, fields) {
  const content = buildInvitationText({ start: Date.now(), attendee: account.email, ...fields });
  return stack.deliver(account, { from: ADA.email, icalEvent: { method: fields.method, content } });
}

test.describe('an accepted invitation', () => {
  test.beforeEach(async ({ page, stack, imapAccount }) => {
    await deliverInvitation(stack, imapAccount, { method: 'REQUEST' });
    await openOnlyConversation(page, imapAccount);
    await pressButton(page, 'Accept');
    await expect.poll(() => stack.listSubmissions(imapAccount)).toHaveLength(1);
  });

  test('mails the reply to the organizer', async ({ stack, imapAccount }) => {
    const [{ to, attachments }] = await stack.listSubmissions(imapAccount);

    expect(to).toMatchObject([{ address: ADA.email }]);
    expect(attachments[0]).toMatchObject({ mimeType: 'text/calendar', method: 'REPLY' });
    expect(new TextDecoder().decode(attachments[0].content)).toContain('PARTSTAT=ACCEPTED');
  });

  test('shows as cancelled after the cancellation arrives', async ({ page, stack, imapAccount }) => {
    await deliverInvitation(stack, imapAccount, { method: 'CANCEL', sequence: 1 });
    await leaveConversation(page);
    await openSection(page, 'Calendar');

    await expect(page.getByTestId('calendar-month').getByRole('button', { name: 'Review' })).toContainText(
      'Cancelled',
    );
  });

  test('is found by the name of its organizer', async ({ page }) => {
    await leaveConversation(page);
    await openSection(page, 'Calendar');
    await pressButton(page, 'Calendar menu');
    await chooseMenuItem(page, 'Search events');

    await page.getByRole('searchbox').fill(ADA.name);
    await page.getByRole('heading', { name: 'Upcoming' }).waitFor();
    await pressButton(page, /Review/);

    await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  });
});

test('an event made from a bubble links back to it', async ({ page, stack, imapAccount }) => {
  await stack.deliver(imapAccount, { subject: 'Re: Lunch', text: 'At the harbour?' });
  await openOnlyConversation(page, imapAccount);
  await openBubbleMenu(page, 'At the harbour?');
  await chooseMenuItem(page, 'Create event');
  await expect(page.getByLabel('Title')).toHaveValue('Lunch');
  const dayOfMonth = (await page.getByLabel(/^Start, date/).innerText()).match(/\d+/)[0];
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Title')).toBeHidden();
  await leaveConversation(page);
  await openSection(page, 'Calendar');
  await pressButton(page, new RegExp(` ${dayOfMonth},.* 1 event`));
  await page.getByTestId('calendar-month').getByText('Lunch').click();

  await page.getByTestId('linked-message').click();

  await expect(getBubble(page, 'At the harbour?')).toBeVisible();
});
