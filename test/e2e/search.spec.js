import { Buffer } from 'node:buffer';

import { addImapAccount, addVendorAccount } from './pages/accounts';
import { getBubble } from './pages/conversation';
import { chooseListMenuItem, getConversationRow, openConversation } from './pages/conversationList';
import { getMessageResults, getSearchField, searchConversation, searchMail } from './pages/search';
import { expect, test } from './support/fixtures';

const OLD_DATE = '2019-05-01T10:00:00Z';

// pymap searches a body without decoding its transfer encoding.
const OLD_8BIT_MESSAGE = Buffer.from(
  [
    'From: Alex Rivera <alex@example.org>',
    `Date: ${new Date(OLD_DATE).toUTCString()}`,
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
    '',
    'Die Kaution für Köln',
    '',
  ].join('\r\n'),
);

/** A feed without unread messages opens at its end, so `firstMessage` is outside its first page. */
async function deliverLongConversation(stack, account, firstMessage) {
  const flags = ['\\Seen'];
  await stack.deliver(account, { ...firstMessage, flags });
  await stack.deliverAll(
    account,
    Array.from({ length: 70 }, (_, index) => ({ text: `Update ${index}`, flags })),
  );
}

test('finds and marks words in several scripts while offline', async ({
  page,
  context,
  stack,
  imapAccount,
}) => {
  await stack.deliver(imapAccount, { text: 'Zürich отчёт 明天的会议' });
  await addImapAccount(page, imapAccount);
  await expect(getConversationRow(page, 'Alex')).toContainText('Zürich');
  await context.setOffline(true);
  await searchMail(page, '');
  for (const [query, expected] of Object.entries({ '"zuri': 'Zürich', ОТЧЕТ: 'отчёт', 会议: '会议' })) {
    await getSearchField(page).fill(query);
    await expect(getMessageResults(page).getByTestId('search-match')).toHaveText(expected);
  }
});

test('a result opens the feed at its message', async ({ page, stack, imapAccount }) => {
  await deliverLongConversation(stack, imapAccount, { text: 'The harbour office' });
  await addImapAccount(page, imapAccount);
  await searchMail(page, 'harbour');
  await getMessageResults(page).click();
  await expect(getBubble(page, 'The harbour office')).toBeInViewport();
});

test('spam is found only from the Spam screen', async ({ page, stack, imapAccount }) => {
  await stack.deliver(imapAccount, { subject: 'Prize draw', mailbox: 'Junk' });
  await stack.deliver(imapAccount, { subject: 'Prize ceremony' });
  await addImapAccount(page, imapAccount);
  await chooseListMenuItem(page, 'Spam');
  await page.getByRole('heading', { name: 'Spam', exact: true }).waitFor();
  await searchMail(page, 'prize');
  await expect(getMessageResults(page)).toHaveText([/Prize draw/]);

  await getSearchField(page).press('Escape');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Spam', exact: true }).waitFor({ state: 'hidden' });
  await searchMail(page, 'prize');
  await expect(getMessageResults(page)).toHaveText([/Prize ceremony/]);
});

for (const [kind, createAccount, addAccount] of [
  ['an IMAP', (stack) => stack.createImapAccount(), addImapAccount],
  ['a vendor', (stack) => stack.createVendorAccount(), addVendorAccount],
]) {
  test(`${kind} server finds a body that is not on the device`, async ({ page, stack }) => {
    const account = await createAccount(stack);
    await stack.deliver(account, { raw: OLD_8BIT_MESSAGE });
    await stack.deliver(account);
    await addAccount(page, account);
    await expect(getConversationRow(page, 'Alex')).toContainText('Hello there');
    await searchMail(page, 'Köln Kaution');
    await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
    await page.getByRole('button', { name: 'Search on the server' }).click();
    await expect(getMessageResults(page)).toContainText('Die Kaution für Köln');
  });
}

test('the search in a conversation downloads older text and jumps to the match', async ({
  page,
  stack,
  imapAccount,
}) => {
  await deliverLongConversation(stack, imapAccount, { text: 'The deposit', date: new Date(OLD_DATE) });
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Alex');
  await searchConversation(page, 'deposit');
  await expect(page.getByTestId('match-position')).toHaveText('No results');
  await page.getByRole('button', { name: 'Download' }).click();
  await expect(getBubble(page, 'The deposit').getByTestId('search-match')).toBeInViewport();
});
