import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { addImapAccount } from './pages/accounts';
import {
  addDavSource,
  chooseSectionMenuItem,
  closeScreen,
  getContactRow,
  openSection,
  saveEditor,
} from './pages/collections';
import { getConversationRow, openConversation } from './pages/conversationList';
import { expect, test } from './support/fixtures';
import { buildNamedVCard, buildVCard } from '../objectTexts';

async function renameOpenContact(page, name) {
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await saveEditor(page, 'contact');
  await closeScreen(page);
}

async function pickPhoto(page, name, file) {
  await getContactRow(page, name).click();
  await page.getByTestId('edit-contact').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(file);
}

const readServerCards = async (stack, davAccount) =>
  Object.values(await stack.listDavObjects(davAccount, 'contacts')).join();

test.describe('with a CardDAV source', () => {
  test.beforeEach(async ({ page, stack, imapAccount, davAccount }) => {
    await stack.putDavObject(davAccount, 'contacts', 'ada.vcf', buildNamedVCard('Ada Byrne'));
    await addImapAccount(page, imapAccount);
    await addDavSource(page, { ...davAccount, url: new URL(davAccount.url).host }, 'carddav');
    await openSection(page, 'Contacts');
    await expect(getContactRow(page, 'Ada Byrne')).toBeVisible();
  });

  test(
    'an edit on the server appears after a sync',
    { tag: '@check-11' },
    async ({ page, stack, davAccount }) => {
      await stack.putDavObject(davAccount, 'contacts', 'ada.vcf', buildNamedVCard('Ada Okafor'));

      await chooseSectionMenuItem(page, 'contact', 'Sync now');

      await expect(page.getByTestId('contact-row')).toHaveText([/Ada Okafor/]);
    },
  );

  test('a conflicting edit stays as a marked duplicate', async ({ page, stack, davAccount }) => {
    await getContactRow(page, 'Ada Byrne').click();
    await stack.putDavObject(davAccount, 'contacts', 'ada.vcf', buildNamedVCard('Ada Okafor'));

    await renameOpenContact(page, 'Ada Lind');

    await expect(getContactRow(page, 'Ada Lind')).toContainText('Conflict');
    await expect(getContactRow(page, 'Ada Okafor')).not.toContainText('Conflict');
  });

  test('a picked PNG reaches the server as a JPEG photo', async ({ page, stack, davAccount }) => {
    await pickPhoto(page, 'Ada Byrne', 'assets/icon.png');
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();

    await saveEditor(page, 'contact');

    await expect.poll(() => readServerCards(stack, davAccount)).toMatch(/PHOTO;.*JPEG.*:\/9j\//);
  });

  test('a picked file that is no image is refused', async ({ page }) => {
    await pickPhoto(page, 'Ada Byrne', {
      name: 'photo.png',
      mimeType: 'image/png',
      buffer: Buffer.from('text'),
    });

    await expect(page.getByText(/^Not a usable photo/)).toBeVisible();
  });

  test('a new postal address reaches the server', async ({ page, stack, davAccount }) => {
    await getContactRow(page, 'Ada Byrne').click();
    await page.getByTestId('edit-contact').click();
    await page.getByRole('button', { name: 'Add address' }).click();
    await page.getByRole('textbox', { name: 'Street' }).fill('1 Quay');
    await page.getByRole('textbox', { name: 'City' }).fill('Bristol');

    await saveEditor(page, 'contact');

    await expect.poll(() => readServerCards(stack, davAccount)).toContain('ADR:;;1 Quay;Bristol;;;');
  });

  test('a birthday without a year reaches the server', async ({ page, stack, davAccount }) => {
    await getContactRow(page, 'Ada Byrne').click();
    await page.getByTestId('edit-contact').click();
    await page.getByTestId('birthday').click();
    await page.getByRole('dialog').getByText('15', { exact: true }).click();
    await page.getByRole('switch', { name: 'Year unknown' }).click();

    await saveEditor(page, 'contact');

    await expect
      .poll(() => readServerCards(stack, davAccount))
      .toMatch(/BDAY;X-APPLE-OMIT-YEAR=1604:1604-\d\d-15/);
  });

  test('an imported vCard 2.1 reaches the server', async ({ page, stack, davAccount }) => {
    const buffer = Buffer.from(
      buildVCard(['N;CHARSET=UTF-8;QUOTED-PRINTABLE:M=C3=BCller;Jo', 'TEL;CELL:555'], '2.1'),
    );
    const fileChooser = page.waitForEvent('filechooser');
    await chooseSectionMenuItem(page, 'contact', 'Import .vcf file');
    await (await fileChooser).setFiles({ name: 'phone.vcf', mimeType: 'text/x-vcard', buffer });

    await page.getByRole('button', { name: new URL(davAccount.url).hostname }).click();

    await expect(getContactRow(page, 'Jo Müller')).toBeVisible();
    await expect.poll(() => readServerCards(stack, davAccount)).toContain('FN:Jo Müller');
  });

  test('an address book is exported as one file', async ({ page }) => {
    await chooseSectionMenuItem(page, 'contact', 'Export .vcf file');
    const download = page.waitForEvent('download');

    await page.getByRole('menuitem', { name: /^Contacts/ }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain('FN:Ada Byrne');
  });
});

test('a sender is added in one step, and mail shows the name of the contact', async ({
  page,
  stack,
  imapAccount,
}) => {
  await stack.deliver(imapAccount);
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Alex Rivera');
  await page.getByTestId('open-details').click();

  await page.getByRole('button', { name: 'Add Alex Rivera to contacts' }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await renameOpenContact(page, 'Uncle Alex');
  await page.reload();

  await expect(getConversationRow(page, 'Uncle Alex')).toBeVisible();
});
