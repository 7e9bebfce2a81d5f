import { addImapAccount, openSettingsPage, submitPassword, waitUntilFormCloses } from '../e2e/pages/accounts';
import {
  addDavSource,
  chooseSectionMenuItem,
  closeScreen,
  fillSourceForm,
  getContactRow,
  getTaskRow,
  openSection,
  saveEditor,
} from '../e2e/pages/collections';
import { openConversation } from '../e2e/pages/conversationList';
import { test } from '../e2e/support/fixtures';
import { buildNamedVCard } from '../objectTexts';

test('empty sections, a new source and its problems', async ({
  page,
  stack,
  imapAccount,
  davAccount,
  capture,
}) => {
  await stack.putDavObject(
    davAccount,
    'contacts',
    'ada.vcf',
    buildNamedVCard('Ada Byrne', ['EMAIL:ada@example.org']),
  );
  await addImapAccount(page, imapAccount);
  await openSection(page, 'Tasks');
  await capture('tasks-empty');
  await openSection(page, 'Contacts');
  await capture('contacts-empty');

  await fillSourceForm(page, davAccount);
  await capture('source-editor');
  await submitPassword(page, davAccount.password);
  await waitUntilFormCloses(page);
  await closeScreen(page);

  await openSection(page, 'Contacts');
  await getContactRow(page, 'Ada Byrne').click();
  await page.getByTestId('edit-contact').click();
  await stack.putDavObject(davAccount, 'contacts', 'ada.vcf', buildNamedVCard('Ada Okafor'));
  await page.getByTestId('contact-name-field').fill('Ada Lind');
  await saveEditor(page, 'contact');
  await closeScreen(page);
  await getContactRow(page, /Ada Lind.*(Conflict|Konflikt)/).click();
  await page.getByRole('button', { name: /^(Keep|Behalten)$/ }).waitFor();
  await capture('contact-conflict');
  await closeScreen(page);

  await stack.setDavPassword(davAccount, 'changed');
  await chooseSectionMenuItem(page, 'contact', /sync/i);
  await page.getByRole('button', { name: /^(Sign in|Anmelden)$/ }).waitFor();
  await capture('contacts-signed-out');
});

test.describe('with demo data', () => {
  test.beforeEach(async ({ page, demoAccount, demoDavAccount }) => {
    await addImapAccount(page, demoAccount);
    await addDavSource(page, demoDavAccount);
  });

  test('contacts and sources', async ({ page, capture }) => {
    await openSection(page, 'Contacts');
    await page.getByTestId('contact-row').first().waitFor();
    await capture('contacts');

    await page.getByTestId('contact-search').click();
    await page.getByRole('searchbox').fill('ines');
    await getContactRow(page, 'Inês Carvalho').first().click();
    await page.getByRole('button', { name: /^(Open conversation|Unterhaltung öffnen)$/ }).waitFor();
    await capture('contact');
    await page.getByTestId('edit-contact').click();
    await capture('contact-editor');
    await page.getByTestId('birthday').evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await capture('contact-editor-birthday');
    await saveEditor(page, 'contact');
    await closeScreen(page);

    await openSettingsPage(page, 'sources');
    await capture('sources');
  });

  test('tasks and conversation details', async ({ page, capture }) => {
    await openSection(page, 'Mail');
    await openConversation(page, 'Inês Carvalho');
    await page.getByTestId('open-details').click();
    await page.getByRole('button', { name: /^(New task|Neue Aufgabe)$/ }).click();
    await page.getByRole('textbox').first().fill('Confirm the print run');
    await capture('task-editor');
    await saveEditor(page, 'task');
    await getTaskRow(page, 'Confirm the print run').waitFor();
    await page.getByText('Deep Light opens').waitFor();
    await capture('conversation-details');
    await closeScreen(page);
    await closeScreen(page);

    await openSection(page, 'Tasks');
    await page.getByTestId('task-row').first().waitFor();
    await capture('tasks');
    await page.getByTestId('quick-add').fill('Order more paper');
    await capture('tasks-quick-add');
    await page.getByRole('tab', { name: /^(Done|Erledigt)$/ }).click();
    await capture('tasks-done');
  });
});
