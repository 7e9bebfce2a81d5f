import { readFileSync } from 'node:fs';

import { addImapAccount } from './pages/accounts';
import {
  chooseListMenuItem,
  getConversationRow,
  getConversationRows,
  importRuleFile,
} from './pages/conversationList';
import { expect, test } from './support/fixtures';

const RULE_FILE = readFileSync('test/fixtures/folder-rules.json', 'utf8');

test.beforeEach(async ({ page, imapAccount }) => {
  await addImapAccount(page, imapAccount);
  await chooseListMenuItem(page, 'Dialogue folders');
});

test(
  'mail from a rule’s domain or subdomain appears under its folder tab',
  { tag: '@check-4' },
  async ({ page, stack, imapAccount }) => {
    await page.getByRole('button', { name: 'New folder' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Work');
    await page.getByRole('textbox', { name: 'Their domain' }).fill(' @Example.ORG ');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('button', { name: 'Work, 1 rule' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    const domains = ['example.org', 'mail.example.org', 'example.com', 'notexample.org'];
    await stack.deliverAll(
      imapAccount,
      domains.map((domain) => ({ from: `user@${domain}` })),
    );

    await expect(getConversationRows(page)).toHaveCount(4);
    await page.getByRole('tab', { name: 'Work 2' }).click();
    await expect(getConversationRows(page)).toHaveCount(2);
    await expect(getConversationRow(page, 'user@example.org')).toBeVisible();
    await expect(getConversationRow(page, 'user@mail.example.org')).toBeVisible();
  },
);

test('the export has the order that dragging gave the imported folders', async ({ page }) => {
  await importRuleFile(page.getByRole('button', { name: 'Import rules' }), RULE_FILE);
  const handles = page.getByTestId('folder-drag-handle');

  await handles.first().dragTo(handles.last(), { steps: 10, force: true });

  await expect(page.getByRole('button', { name: /\d rules?$/ })).toHaveText([/Bücher/, /Work/]);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export rules' }).click();
  const { folders } = JSON.parse(readFileSync(await (await download).path()));
  expect(folders).toEqual(JSON.parse(RULE_FILE).folders.reverse());
});
