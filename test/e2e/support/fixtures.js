import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/spawnStack';
import { connectStack } from '../../stack';
import { captureStableScreenshot } from './screenshots';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  stack: [async ({}, use) => use(await connectStack(process.env.KITHMAIL_CONTROL_URL)), { scope: 'worker' }],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  imapAccount: async ({ stack }, use) => use(await stack.createImapAccount()),
  demoAccount: async ({ stack }, use) => use(await stack.createImapAccount({ demo: 'work' })),
  vendorAccount: async ({ stack }, use) => use(await stack.createVendorAccount()),
  standInAccount: async ({ stack }, use) => use(await stack.createStandInAccount()),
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

  /** `capture(name)` writes screenshots/PROJECT/NAME.png. */
  capture: ({ page }, use, testInfo) =>
    use((name) =>
      captureStableScreenshot(
        page,
        path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
      ),
    ),
});
