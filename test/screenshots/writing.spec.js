import { Buffer } from 'node:buffer';

import { addImapAccount } from '../e2e/pages/accounts';
import {
  attachFiles,
  expandReply,
  getMessageInput,
  getSubjectInput,
  getToInput,
  openComposer,
  pressSend,
  sendReply,
} from '../e2e/pages/composer';
import { getBubble, leaveConversation, openBubbleMenu } from '../e2e/pages/conversation';
import { openConversation } from '../e2e/pages/conversationList';
import { test } from '../e2e/support/fixtures';

const MAYA = 'Maya Lindqvist <maya@studio.example>';
const MATEO = 'Mateo Marín <mateo@studio.example>';
const FILES = [
  { name: 'floor-plan-v4.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(240_000) },
  { name: 'measurements.csv', mimeType: 'text/csv', buffer: Buffer.alloc(18_000) },
];

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const goBack = (page) => pressButton(page, /^(Back|Zurück)$/);

async function chooseItem(page, name) {
  await page.getByRole('menuitem', { name }).click();
  await page.getByRole('menu').waitFor({ state: 'detached' });
}

async function openListPage(page, name) {
  await pressButton(page, /^(List menu|Listenmenü)$/);
  await chooseItem(page, name);
}

test.beforeEach(async ({ page, stack, imapAccount }) => {
  const text = 'Do you want the island 90 or 110 deep? It changes where the sink goes.';
  await stack.deliver(imapAccount, { from: MAYA, cc: MATEO, subject: 'Kitchen drawings', text });
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Maya');
});

test('reply bar, Composer and Drafts', async ({ page, capture }) => {
  await getMessageInput(page).waitFor();
  await getBubble(page, 'island').waitFor();
  await capture('reply-bar');
  await pressButton(page, /^(Recipients|Empfänger):/);
  await capture('reply-menu');
  await chooseItem(page, /^(Reply to sender|Dem Absender)/);
  await getMessageInput(page).fill(
    '110, please. Could we go through it together this week?\nMy notes are attached.',
  );
  await attachFiles(page, FILES);
  await page.getByText('measurements.csv').waitFor();
  await capture('reply-bar-filled');
  await expandReply(page);
  await capture('composer-reply');
  await goBack(page);

  await openBubbleMenu(page, 'island');
  await chooseItem(page, /^(Forward|Weiterleiten)/);
  await getSubjectInput(page).waitFor();
  await capture('composer-forward');
  await goBack(page);
  await getSubjectInput(page).waitFor({ state: 'detached' });
  await leaveConversation(page);

  await openComposer(page);
  await getToInput(page).fill('"Fischer, Lena" <lena@club.example>; jonas@shop');
  await pressSend(page);
  await getToInput(page).fill('ma');
  await page.getByRole('button', { name: /mateo@studio/ }).waitFor();
  await capture('composer-recipients');
  await goBack(page);
  await openListPage(page, /^(Drafts|Entwürfe)/);
  await capture('drafts');
});

test('Outbox', async ({ page, context, stack, imapAccount, capture }) => {
  await stack.setSmtpBehavior(imapAccount, { dataReply: '552 5.2.2 Mailbox is full' });
  await sendReply(page, '110, please.');
  await page.getByText('Mailbox is full').waitFor();
  await stack.setSmtpBehavior(imapAccount, { disconnect: 'after_data' });
  await sendReply(page, 'Could we meet on Thursday?');
  await page.getByRole('button', { name: /^(Send again|Erneut senden)$/ }).waitFor();
  await context.setOffline(true);
  await sendReply(page, 'On the train now.');
  await getBubble(page, 'On the train now.').waitFor();
  await capture('outbox-bubbles');

  await leaveConversation(page);
  await capture('outbox-banner');
  await openListPage(page, /^(Outbox|Postausgang)/);
  await capture('outbox');
});
