import { addImapAccount, openSettingsPage } from '../e2e/pages/accounts';
import { closeScreen, openSection } from '../e2e/pages/collections';
import { getBubbles, leaveConversation } from '../e2e/pages/conversation';
import { openConversation } from '../e2e/pages/conversationList';
import { openOnlyConversation } from '../e2e/pages/messageContent';
import { test } from '../e2e/support/fixtures';

const FORMATTED_HTML = `<p><b>Thursday works.</b> Three things <i>before</i> we start:</p>
<ol><li>Measure the island again</li><li>Pick a worktop<ul><li>oak</li><li><s>marble</s></li></ul></li></ol>
<p>Pay the deposit at <a href="https://payments.example/7">bank.example</a>.</p>
<img src="https://images.example/sketch.png" alt="Sketch of the island">
<div class="gmail_quote"><div class="gmail_attr">On Mon, 4 Jan 2027 at 16:40, Sam &lt;sam@work.example&gt; wrote:</div>
<blockquote class="gmail_quote">110, please. Could we go through it together this week?</blockquote></div>`;

const ENCRYPTED_MESSAGE = `From: Alex Rivera <alex@example.org>\r
Subject: Door code\r
Content-Type: application/pkcs7-mime; smime-type=enveloped-data\r
\r
AAAA\r
`;

const TEXT_TABLE = `The quote, in euros:

Item               Supplier           Count   Unit price      Total   Delivery
Oak worktop        Lindqvist & Sons       2       640.00   1,280.00   14 March
Drawer runners     Beslag AB             12        18.50     222.00    2 March

Prices hold until Friday.`;

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const goBack = (page) => pressButton(page, /^(Back|Zurück)$/);

test('personal mail', async ({ page, stack, imapAccount, capture }) => {
  const attachments = [
    { filename: 'Floor plan with the island at 110, final version.pdf', content: 'x'.repeat(90_000) },
  ];
  await stack.deliverAll(imapAccount, [
    { raw: ENCRYPTED_MESSAGE, flags: ['\\Seen'] },
    { subject: 'Kitchen drawings', html: FORMATTED_HTML, attachments, flags: ['\\Seen'] },
  ]);
  await openOnlyConversation(page, imapAccount);
  await page.getByRole('link').waitFor();
  await capture('content-personal');

  const heldRoute = new Promise((resolve) => page.route('**/messages/attachment?*', resolve));
  await pressButton(page, /quoted text|Zitierten Text/);
  await pressButton(page, /^Floor plan/);
  await capture('content-quote-and-download');

  await (await heldRoute).abort();
  await page.getByText(/Try again|Erneut versuchen/).waitFor();
  await capture('content-download-failed');

  await page.getByRole('link', { name: 'bank.example' }).click();
  await capture('content-link-warning');
  await pressButton(page, /^(Cancel|Abbrechen)$/);

  await pressButton(page, /View source|Quelltext/);
  await page.getByText('Content-Type').waitFor();
  await capture('content-source');
});

test('preformatted text', async ({ page, stack, imapAccount, capture }) => {
  await stack.deliver(imapAccount, { subject: 'Kitchen quote', text: TEXT_TABLE });
  await openOnlyConversation(page, imapAccount);
  await getBubbles(page).getByText('Prices hold').waitFor();
  await capture('content-preformatted');
});

test('designed mail and attachments', async ({ page, demoAccount, capture }) => {
  await addImapAccount(page, demoAccount);
  await openSettingsPage(page, 'images');
  await capture('content-image-settings-empty');
  await closeScreen(page);
  await openSection(page, 'Mail');

  await openConversation(page, 'Tidelines');
  await getBubbles(page).locator('iframe').first().waitFor();
  await getBubbles(page).getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('content-card');

  await pressButton(page, /Open full message|Ganze Nachricht öffnen/);
  await page.getByTitle(/^(Full message|Ganze Nachricht)$/).waitFor();
  await capture('content-full-message');
  const imageResponse = page.waitForResponse(/\.png/);
  await pressButton(page, /^(Always for|Immer für)/);
  await imageResponse;
  await capture('content-full-message-images');
  await goBack(page);
  await leaveConversation(page);

  await openConversation(page, '高橋');
  await pressButton(page, /^moon-jellies/);
  await page.getByRole('img', { name: 'moon-jellies.png' }).first().waitFor();
  await capture('content-image-preview');
  await goBack(page);
  await capture('content-thumbnail');
  await leaveConversation(page);

  await openSettingsPage(page, 'images');
  await capture('content-image-settings');
});
