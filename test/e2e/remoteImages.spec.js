import { readFile } from 'node:fs/promises';

import { getBubble } from './pages/conversation';
import {
  buildDesignedHtml,
  getPreviewFrame,
  openFullMessage,
  openOnlyConversation,
} from './pages/messageContent';
import { expect, test } from './support/fixtures';

const HTML_BUILDERS = { personal: (content) => content, designed: buildDesignedHtml };

for (const [kind, buildHtml] of Object.entries(HTML_BUILDERS)) {
  const buildDelivery = (imageUrl) => ({
    html: buildHtml(`<p>The view from here</p><img src="${imageUrl}" width="300" height="200">`),
  });

  test(
    `loads the images of ${kind} mail only after "Always for this sender"`,
    { tag: '@check-6' },
    async ({ page, stack, imapAccount, remoteImages }) => {
      await stack.deliver(imapAccount, buildDelivery(remoteImages.getUrl('first.png')));
      await openOnlyConversation(page, imapAccount);
      await expect(page.getByText('Images hidden')).toBeVisible();
      await expect(page.locator('iframe')).toHaveCount(kind === 'designed' ? 1 : 0);
      expect(await remoteImages.listRequests()).toEqual([]);

      await page.getByRole('button', { name: 'Always for this sender' }).click();
      await expect.poll(remoteImages.listRequests).toContain('first.png');

      await stack.deliver(imapAccount, buildDelivery(remoteImages.getUrl('later.png')));
      await expect.poll(remoteImages.listRequests).toContain('later.png');
      await expect(page.getByText('Images hidden')).toBeHidden();
    },
  );

  test(`requests the images of ${kind} mail without a referrer`, async ({
    page,
    stack,
    imapAccount,
    remoteImages,
  }) => {
    const imageUrl = remoteImages.getUrl('view.png');
    await stack.deliver(imapAccount, buildDelivery(imageUrl));
    await openOnlyConversation(page, imapAccount);

    const request = page.waitForRequest(imageUrl);
    await page.getByRole('button', { name: 'Load once' }).click();

    expect(await (await request).allHeaders()).not.toHaveProperty('referer');
  });
}

/** The inline image arrives last, so the document has had its chance to make every request. */
async function waitForInlineImage(frame) {
  await frame.locator('img[src^="data:image/png"]').first().waitFor({ state: 'attached' });
  await expect
    .poll(() => frame.locator('body').evaluate((body) => body.ownerDocument.readyState))
    .toBe('complete');
}

test('makes no request by any remote route, in the feed and in the full view', async ({
  page,
  stack,
  imapAccount,
  remoteImages,
}) => {
  const source = await readFile('test/fixtures/remote-routes.eml', 'utf8');
  await stack.deliver(imapAccount, {
    raw: source.replaceAll('http://image-server.invalid', remoteImages.getUrl('routes')),
  });

  await openOnlyConversation(page, imapAccount);
  await expect(getBubble(page, 'Images hidden')).toBeVisible();
  await waitForInlineImage(getPreviewFrame(page));
  await waitForInlineImage(await openFullMessage(page));

  expect(await remoteImages.listRequests()).toEqual([]);
});

test('blocks an image and a script that the sanitizer missed', async ({
  page,
  stack,
  imapAccount,
  remoteImages,
}) => {
  const html = `<p>Intact</p><script>document.querySelector('p').remove()</script><img src="${remoteImages.getUrl('missed.png')}">`;
  await page.route('**/messages/bodies', async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map(({ uid, body }) => ({
      uid,
      body: { ...body, blocks: [], html },
    }));
    await route.fulfill({ response, json });
  });
  await stack.deliver(imapAccount);
  await openOnlyConversation(page, imapAccount);

  const frame = await openFullMessage(page);

  await expect(frame.locator('img')).toHaveJSProperty('complete', true);
  await expect(frame.getByText('Intact')).toBeVisible();
  expect(await remoteImages.listRequests()).toEqual([]);
});
