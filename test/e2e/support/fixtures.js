import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/spawnStack';
import { connectStack } from '../../stack';
import { listAccessibilityViolations } from './accessibility';
import { createHostGuard } from './hostGuard';
import { captureStableScreenshot } from './screenshots';

export { expect };

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  stack: [async ({}, use) => use(await connectStack(process.env.KITHMAIL_CONTROL_URL)), { scope: 'worker' }],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  /** Fails a test whose pages request anything but the app, the API, the image server or an allowed server. */
  hostGuard: async ({ stack }, use) => {
    const hostGuard = createHostGuard([stack.appUrl, stack.apiUrl, stack.imageUrl]);
    await use(hostGuard);
    expect(hostGuard.listForeignRequests(), 'requests to hosts that are not configured').toEqual([]);
  },

  context: ({ context, hostGuard }, use) => {
    hostGuard.watchContext(context);
    return use(context);
  },

  /** A page with storage of its own. */
  secondDevicePage: async ({ browser, hostGuard }, use) => {
    const context = await browser.newContext();
    hostGuard.watchContext(context);
    await use(await context.newPage());
    await context.close();
  },

  imapAccount: async ({ stack }, use) => use(await stack.createImapAccount()),
  demoAccount: async ({ stack }, use) => use(await stack.createImapAccount({ demo: 'work' })),
  vendorAccount: async ({ stack }, use) => use(await stack.createVendorAccount()),
  standInAccount: async ({ stack, hostGuard }, use) => {
    const account = await stack.createStandInAccount();
    hostGuard.allowServer(account.serverUrl);
    await use(account);
  },
  davAccount: async ({ stack }, use) => use(await stack.createDavAccount()),
  demoDavAccount: async ({ stack }, use) => use(await stack.createDavAccount({ demo: true })),

  /** A path on the image server that no other test uses, and the file names that were requested below it. */
  remoteImages: ({ stack }, use) => {
    const prefix = `/${randomUUID()}/`;
    return use({
      getUrl: (filename) => `${stack.imageUrl}${prefix}${filename}`,
      async listRequests() {
        const requests = await stack.listImageRequests();
        return requests
          .filter((request) => request.startsWith(prefix))
          .map((request) => request.slice(prefix.length));
      },
    });
  },

  checksAccessibility: [false, { option: true }],

  /** `capture(name)` writes screenshots/PROJECT/NAME.png and, with `checksAccessibility`, runs axe. */
  capture: ({ page, checksAccessibility }, use, testInfo) =>
    use(async (name) => {
      const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name);
      await captureStableScreenshot(page, path.join(outputDirectory, `${name}.png`));
      if (!checksAccessibility) return;
      expect.soft(await listAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
    }),
});
