import { addImapAccount } from '../e2e/pages/accounts';
import { addDavSource, closeScreen, getContactRow, getTaskRow, openSection } from '../e2e/pages/collections';
import { expandReply } from '../e2e/pages/composer';
import { getBubble, getBubbles, leaveConversation } from '../e2e/pages/conversation';
import { openOnlyConversation } from '../e2e/pages/messageContent';
import { test } from '../e2e/support/fixtures';
import { buildNamedVCard } from '../objectTexts';

const LONG_NAME = 'Prof. Dr. Maximiliane Featherstonehaugh-Oyelaran von Hohenlinden';
const LONG_ADDRESS = 'maximiliane.featherstonehaugh-oyelaran@deep-sea-research.westport-university.example';
const LONG_TITLE =
  'Review the revised lighting plan for the lower gallery with the trustees and the fire officer';
const LONG_URL = `https://files.example/${'0123456789abcdef'.repeat(6)}`;

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('long content, then offline', async ({ page, context, stack, imapAccount, davAccount, capture }) => {
  const text = `The plan is at ${LONG_URL}\n\n${`${LONG_TITLE}. `.repeat(40)}`;
  const vCard = buildNamedVCard(LONG_NAME, [`EMAIL:${LONG_ADDRESS}`, `ORG:${LONG_TITLE}`, `URL:${LONG_URL}`]);
  await stack.deliver(imapAccount, { from: `"${LONG_NAME}" <${LONG_ADDRESS}>`, subject: LONG_TITLE, text });
  await stack.putDavObject(davAccount, 'contacts', 'long.vcf', vCard);
  await openOnlyConversation(page, imapAccount);
  await getBubble(page, LONG_URL).waitFor();
  await capture('long-conversation');
  await expandReply(page);
  await capture('long-composer');
  await closeScreen(page);
  await page.getByTestId('open-details').click();
  await capture('long-conversation-details');
  await closeScreen(page);
  await leaveConversation(page);

  await addDavSource(page, davAccount);
  await context.setOffline(true);
  await openSection(page, 'Contacts');
  await getContactRow(page, LONG_NAME).waitFor();
  await capture('long-contacts-offline');
  await getContactRow(page, LONG_NAME).click();
  await page.getByTestId('edit-contact').waitFor();
  await capture('long-contact');
  await closeScreen(page);

  await openSection(page, 'Tasks');
  await page.getByTestId('quick-add').fill(LONG_TITLE);
  await page.getByTestId('quick-add').press('Enter');
  await getTaskRow(page, LONG_TITLE).waitFor();
  await capture('long-tasks-offline');

  await openSection(page, 'Calendar');
  await pressButton(page, /^(New event|Neuer Termin)$/);
  await page.getByLabel(/^(Title|Titel)$/).fill(LONG_TITLE);
  await page.getByLabel(/^(Location|Ort)$/).fill(LONG_NAME);
  // A timed event would start tomorrow when the test runs after 23:00.
  await page.getByRole('switch').click();
  await pressButton(page, /^(Save|Speichern)$/);
  await page.getByTestId('calendar-month').getByText(LONG_NAME).waitFor();
  await capture('long-calendar-offline');
  await pressButton(page, LONG_NAME);
  await page.getByRole('button', { name: /^(Delete event|Termin löschen)$/ }).waitFor();
  await capture('long-event');
});

test('a message body that is loading, then unavailable', async ({ page, stack, imapAccount, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/messages/bodies', (route) => failure.then(() => route.abort()));
  await stack.deliver(imapAccount);
  await openOnlyConversation(page, imapAccount);
  await getBubbles(page).getByRole('progressbar').waitFor();
  await capture('conversation-loading');

  failRequests();
  await getBubble(page, /Try again|Erneut versuchen/).waitFor();
  await capture('conversation-error');
});

test('empty Drafts and Outbox', async ({ page, imapAccount, capture }) => {
  await addImapAccount(page, imapAccount);
  const menuLabels = { drafts: /^(Drafts|Entwürfe)/, outbox: /^(Outbox|Postausgang)/ };
  for (const [screenName, name] of Object.entries(menuLabels)) {
    await pressButton(page, /^(List menu|Listenmenü)$/);
    await page.getByRole('menuitem', { name }).click();
    await page.getByRole('heading', { name }).waitFor();
    await capture(`${screenName}-empty`);
    await closeScreen(page);
  }
});
