import { execFileSync } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import path from 'node:path';

import { getToInput } from './pages/composer';
import { getBubble } from './pages/conversation';
import { openConversation } from './pages/conversationList';
import { addProtectedAccount, unlockApp } from './pages/desktop';
import { buildDesignedHtml, getPreviewFrame } from './pages/messageContent';
import { expect, test } from './support/productionFixtures';
import { ROOT_DIRECTORY } from '../../dev/spawnStack';

const waitUntilCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

function publishUpdate({ buildDirectory }) {
  appendFileSync(path.join(buildDirectory, 'page.css'), ':root { --version: 2; }');
  execFileSync(process.execPath, ['scripts/generate-service-worker.mjs', buildDirectory], {
    cwd: ROOT_DIRECTORY,
  });
}

/** Returns the state in which the installation of the published service worker ends. */
function downloadUpdate(page) {
  return page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
    return installing.state;
  });
}

test('meets the criteria for installation', async ({ playwright, launchOptions, deployment, hostGuard }) => {
  // Chromium installs nothing from the incognito profile of a normal context.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  hostGuard.watchContext(context);
  const page = await context.newPage();
  await page.goto(deployment.url);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  const { errors: manifestErrors } = await session.send('Page.getAppManifest');
  await context.close();

  expect([...installabilityErrors, ...manifestErrors]).toEqual([]);
});

test('the Content Security Policy blocks an injected script', async ({ page }) => {
  await page.goto('/');
  const directive = await page.evaluate(() => {
    document.head.append(Object.assign(document.createElement('script'), { text: 'document.title = "ran"' }));
    return new Promise(
      (resolve) => (document.onsecuritypolicyviolation = (event) => resolve(event.violatedDirective)),
    );
  });

  expect(directive).toMatch(/^script-src/);
  await expect(page).toHaveTitle('Kithmail');
});

test.describe('with an account', () => {
  test.beforeEach(async ({ page, stack, deployment, imapAccount }) => {
    await stack.deliver(imapAccount);
    await addProtectedAccount(page, deployment.url, imapAccount);
    await waitUntilCached(page);
  });

  test('starts and shows stored mail without its server', async ({ page, context, deployment }) => {
    await openConversation(page, 'Alex');
    await getBubble(page, 'Hello there').waitFor();
    await page.close();
    deployment.stop();

    const offlinePage = await context.newPage();
    await offlinePage.goto('/');
    await unlockApp(offlinePage);
    await openConversation(offlinePage, 'Alex');

    await expect(getBubble(offlinePage, 'Hello there')).toBeVisible();
  });

  test('the sandboxed mail frame shows its styles and its allowed images', async ({
    page,
    stack,
    imapAccount,
    remoteImages,
  }) => {
    const image = `<img src="${remoteImages.getUrl('view.png')}" width="300" height="200">`;
    await stack.deliver(imapAccount, {
      html: buildDesignedHtml(`<p style="color: #ff0000">Sale</p>${image}`),
    });
    await openConversation(page, 'Alex');
    await page.getByRole('button', { name: 'Load once' }).click();

    await expect(getPreviewFrame(page).getByText('Sale')).toHaveCSS('color', 'rgb(255, 0, 0)');
    await expect.poll(remoteImages.listRequests).toContain('view.png');
  });

  test('a mailto: link opens the Composer after unlocking', async ({ page }) => {
    await page.goto('about:blank');
    await page.goto(`/#link=${encodeURIComponent('mailto:ada@example.org')}`);
    await unlockApp(page);

    await expect(getToInput(page)).toBeVisible();
    await expect(page.getByText('ada@example.org')).toBeVisible();
  });

  test('a mailto: link reaches the open window of the installed app', async ({ page, deployment }) => {
    // Only an installed app receives launches.
    await page.addInitScript(
      () => (window.launchQueue.setConsumer = (consumer) => (window.launchApp = consumer)),
    );
    await page.reload();
    await unlockApp(page);
    await page.getByTestId('new-message').waitFor();
    const targetURL = `${deployment.url}/#link=${encodeURIComponent('mailto:ada@example.org')}`;
    await page.evaluate((launch) => window.launchApp(launch), { targetURL });

    await expect(page.getByText('ada@example.org')).toBeVisible();
  });

  test('a new version takes effect only when the user restarts', async ({ page, deployment }) => {
    publishUpdate(deployment);
    await downloadUpdate(page);
    await page.reload();
    await unlockApp(page);
    await expect(page.getByText('A new version is ready')).toBeVisible();
    await expect(page.locator('html')).not.toHaveCSS('--version', '2');

    await page.getByRole('button', { name: 'Restart' }).click();

    await expect(page.locator('html')).toHaveCSS('--version', '2');
  });

  test('a partly uploaded version is not installed', async ({ page, deployment }) => {
    publishUpdate(deployment);
    appendFileSync(path.join(deployment.buildDirectory, 'page.css'), '/* Another version. */');

    expect(await downloadUpdate(page)).toBe('redundant');
  });
});
