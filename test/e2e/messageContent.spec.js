import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { openBubbleMenu } from './pages/conversation';
import { chooseMenuItem } from './pages/conversationList';
import { buildDesignedHtml, openFullMessage, openOnlyConversation, SMALL_PNG } from './pages/messageContent';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  openMessage: ({ page, stack, imapAccount }, use) =>
    use(async (delivery) => {
      await stack.deliver(imapAccount, delivery);
      await openOnlyConversation(page, imapAccount);
    }),
});

test('reflows a fixed-width layout to the width of a phone', async ({ page, openMessage }) => {
  await openMessage({ html: buildDesignedHtml(`<p>${'Bread rises slowly. '.repeat(20)}</p>`) });

  const frame = await openFullMessage(page);

  await expect(frame.locator('body')).toHaveAttribute('style', 'zoom: 1;');
  expect((await frame.locator('table').first().boundingBox()).width).toBeLessThan(page.viewportSize().width);
});

test('scrolls wide preformatted text instead of wrapping it', async ({ page, openMessage }) => {
  await openMessage({ html: `<pre>${'column    '.repeat(9)}<b>total</b></pre>` });
  const lastColumn = page.getByRole('article').getByText('total', { exact: true });
  await lastColumn.waitFor();
  await expect(lastColumn).not.toBeInViewport();

  await page.getByRole('article').hover();
  await page.mouse.wheel(1000, 0);

  await expect(lastColumn).toBeInViewport();
});

test('asks before it opens a misleading link of designed mail in a new tab', async ({
  page,
  context,
  openMessage,
  remoteImages,
}) => {
  const url = remoteImages.getUrl('login');
  await openMessage({ html: buildDesignedHtml(`<a href="${url}">bank.example</a>`) });
  const frame = await openFullMessage(page);

  await frame.getByRole('link').click();
  await expect(page.getByText(/It shows bank\.example, but opens/)).toBeVisible();
  expect(await remoteImages.listRequests()).toEqual([]);

  const newPage = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open anyway' }).click();
  await expect(await newPage).toHaveURL(url);
});

test('displays a cid image without a permission', async ({ page, openMessage }) => {
  await openMessage({
    html: '<p>My sketch</p><img src="cid:sketch" alt="Sketch">',
    attachments: [{ filename: 'sketch.png', content: SMALL_PNG, cid: 'sketch' }],
  });

  await expect(page.getByRole('button', { name: 'Sketch', exact: true }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    8,
  );
});

test('previews a downloaded attachment offline', async ({ page, context, openMessage }) => {
  await openMessage({ attachments: [{ filename: 'notes.txt', content: 'Grüße aus Köln' }] });
  const tile = page.getByRole('button', { name: /^notes\.txt/ });
  await tile.click();
  await expect(page.getByText('Grüße aus Köln')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);

  await tile.click();

  await expect(page.getByText('Grüße aus Köln')).toBeVisible();
});

for (const filename of ['page.html', 'logo.svg']) {
  test(`saves ${filename} instead of opening it in the app's origin`, async ({
    page,
    context,
    openMessage,
  }) => {
    const content = '<svg xmlns="http://www.w3.org/2000/svg"><script>document.title = "Ran"</script></svg>';
    await openMessage({ attachments: [{ filename, content }] });

    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: `${filename},` }).click();
    const download = await downloadEvent;

    expect(download.suggestedFilename()).toBe(filename);
    expect(await readFile(await download.path(), 'utf8')).toBe(content);
    expect(context.pages()).toHaveLength(1);
  });
}

test('shows the source of a message', async ({ page, openMessage }) => {
  await openMessage({ text: 'See you', headers: { 'X-Route': 'northern' } });

  await openBubbleMenu(page, 'See you');
  await chooseMenuItem(page, 'View source');

  await expect(page.getByText('X-Route: northern')).toBeVisible();
});

test('unsubscribes with one click through the server', async ({ page, stack, openMessage }) => {
  const url = `https://letters.work.example/unsubscribe/${randomUUID()}`;
  await openMessage({
    html: buildDesignedHtml('<p>News</p>'),
    headers: { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });

  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByText('Unsubscribed')).toBeVisible();
  expect(await stack.listUnsubscribeRequests()).toContain(url);
});
