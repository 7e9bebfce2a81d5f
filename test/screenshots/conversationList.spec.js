import { readFileSync } from 'node:fs';

import { addImapAccount } from '../e2e/pages/accounts';
import {
  chooseMenuItem,
  getConversationRow,
  importRuleFile,
  startSwipe,
  swipeRow,
} from '../e2e/pages/conversationList';
import { recordNotifications } from '../e2e/pages/notifications';
import { expect, test as baseTest } from '../e2e/support/fixtures';

const buildFolder = (name, ...domains) => ({
  name,
  rules: domains.map((value) => ({ type: 'domain', value })),
});
const RULE_FILE = JSON.stringify({
  version: 1,
  folders: [
    buildFolder('Work', 'work.example', 'harbourmuseum.example'),
    buildFolder('Family', 'whitlock.example'),
    buildFolder('Reading', 'tidelines.example', 'slowmiles.example', 'offcuts.example'),
  ],
});
const SENT_SNIPPET = 'all yours from six tomorrow';
const RECEIVED_SNIPPET = 'with the lights off';
const PERSON = 'Inês Carvalho';

const test = baseTest.extend({
  /** Operates controls by their catalog key, in the project's language. */
  controls: ({ page, locale }, use) => {
    function getLabel(key) {
      const [namespace, path] = key.split(':');
      const catalog = JSON.parse(readFileSync(`src/i18n/${locale.slice(0, 2)}/${namespace}.json`));
      return path.split('.').reduce((node, name) => node[name], catalog);
    }
    const getButton = (key) => page.getByRole('button', { name: getLabel(key), exact: true });
    return use({
      getButton,
      pressButton: (key) => getButton(key).last().click(),
      chooseItem: (key) => chooseMenuItem(page, getLabel(key)),
      async openScreen(key) {
        await getButton('list:listMenu').click();
        await chooseMenuItem(page, getLabel(key));
      },
    });
  },
});

async function addDemoAccount(page, account) {
  await recordNotifications(page);
  await addImapAccount(page, account);
  await page.getByText(SENT_SNIPPET).waitFor();
  await page.getByText(RECEIVED_SNIPPET).waitFor();
  // This row gets its title from the regrouping that ends the first sync.
  await getConversationRow(page, 'Rosa Delgado').waitFor();
}

test('list and dialogue folders', async ({ page, stack, demoAccount, capture, controls }) => {
  await addDemoAccount(page, demoAccount);
  await capture('list-without-folders');
  await addImapAccount(page, await stack.createImapAccount({ demo: 'home' }));

  await controls.openScreen('folders:title');
  await capture('folders-empty');
  await importRuleFile(
    controls.getButton('folders:file.import'),
    RULE_FILE.replace('whitlock', 'mum@whitlock'),
  );
  await page.getByText('mum@whitlock').waitFor();
  await capture('folders-import-refused');
  await controls.pressButton('general:close');
  await importRuleFile(controls.getButton('folders:file.import'), RULE_FILE);
  await page.getByRole('button', { name: /^Work, / }).waitFor();
  await capture('folders');
  await page.getByRole('button', { name: /^Reading, / }).click();
  await page.getByRole('heading', { name: /^3 / }).waitFor();
  await capture('folder-editor');
  await controls.pressButton('general:back');
  await controls.pressButton('general:back');
  await capture('list');

  await page.getByTestId('account-switcher').click();
  await capture('list-accounts');
  await controls.chooseItem('list:allAccounts');
  await getConversationRow(page, PERSON).click({ button: 'right' });
  await capture('list-row-menu');
  await controls.chooseItem('list:actions.folder');
  await page.getByRole('radio').first().waitFor();
  await capture('conversation-folder');
});

test('triage', async ({ page, demoAccount, capture, controls }) => {
  await addDemoAccount(page, demoAccount);
  await startSwipe(page, PERSON, 140);
  await capture('list-swipe-right');
  await page.mouse.up();
  await swipeRow(page, PERSON, -180);
  await capture('list-swipe-left');
  await controls.pressButton('list:actions.delete');
  await controls.getButton('general:cancel').waitFor();
  await capture('list-delete');
  await controls.pressButton('general:cancel');

  await getConversationRow(page, PERSON).click({ modifiers: ['ControlOrMeta'] });
  await getConversationRow(page, 'Rosa Delgado').click();
  await capture('list-selection');
  await controls.pressButton('list:selection.cancel');

  await controls.pressButton('list:listMenu');
  await capture('list-menu');
  await controls.chooseItem('list:titles.mailboxes');
  await page.getByText('Receipts').waitFor();
  await capture('mailboxes');
  for (const kind of ['archive', 'starred', 'spam', 'trash']) {
    await controls.pressButton('general:back');
    await controls.openScreen(`list:titles.${kind}`);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`list-${kind}`);
  }
});

test('first sync, empty and offline', async ({ page, context, imapAccount, capture, controls }) => {
  let releaseSync;
  const syncGate = new Promise((resolve) => (releaseSync = resolve));
  await page.route('**/mailboxes', (route) => syncGate.then(() => route.continue()));
  await addImapAccount(page, imapAccount);
  await capture('list-loading');

  releaseSync();
  await controls.getButton('list:empty.main.action').waitFor();
  await capture('list-empty');
  await context.setOffline(true);
  await controls.openScreen('list:titles.spam');
  await capture('list-spam-empty-offline');
});
