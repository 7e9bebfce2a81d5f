import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/spawnStack';
import { openSettingsPage } from '../e2e/pages/accounts';
import { getMessageInput } from '../e2e/pages/composer';
import { getBubble } from '../e2e/pages/conversation';
import { getConversationRow, openConversation } from '../e2e/pages/conversationList';
import {
  dragFiles,
  PASSPHRASE,
  submitFirstLogin,
  submitPassphraseForm,
  unlockApp,
} from '../e2e/pages/desktop';
import { test } from '../e2e/support/productionFixtures';

test('desktop', async ({ page, context, stack, deployment, imapAccount, capture }) => {
  await stack.deliverAll(imapAccount, [
    { from: 'Amara Osei <amara@example.org>', subject: 'Second mix', text: 'The low notes are clearer now.' },
    { from: 'Inês Carvalho <ines@example.org>', subject: 'Poster', text: 'Could you send me the icon?' },
  ]);
  await submitFirstLogin(page, deployment.url, imapAccount);
  await page.getByTestId('newPassphrase-field').waitFor();
  await capture('desktop-passphrase-creation');
  await submitPassphraseForm(page, { newPassphrase: PASSPHRASE });

  await getConversationRow(page, 'Inês').focus();
  await capture('desktop-focus');
  await openConversation(page, 'Inês');
  await getBubble(page, 'send me the icon').waitFor();
  await getMessageInput(page).waitFor();
  const dropFiles = await dragFiles(page, [path.join(ROOT_DIRECTORY, 'public/icons/icon-192.png')]);
  await capture('desktop-drop');
  await dropFiles();
  await page.keyboard.press('?');
  await page.getByRole('dialog').waitFor();
  await capture('desktop-shortcuts');

  await page.reload();
  await page.getByTestId('passphrase-field').waitFor();
  await capture('desktop-unlock');
  await unlockApp(page, 'not the passphrase');
  await page.getByRole('alert').waitFor();
  await capture('desktop-unlock-error');
  await page.getByTestId('forgot-passphrase').click();
  await capture('desktop-passphrase-reset');
  await page.keyboard.press('Escape');
  await unlockApp(page);
  await openSettingsPage(page, 'passphrase');
  await capture('desktop-passphrase-change');

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('button').click();
  await page.getByRole('heading', { name: /another window|anderen Fenster/ }).waitFor();
  await capture('desktop-second-window');
});
