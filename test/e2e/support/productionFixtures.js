import { createHash, X509Certificate } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { launchOptions } from './chromium';
import { test as baseTest } from './fixtures';
import { readStackCertificate, startProductionServer } from './productionServer';
import { ROOT_DIRECTORY } from '../../../dev/spawnStack';

export { expect } from './fixtures';

/** A service worker needs a trusted certificate, so Chromium is told to trust the key of the stack. */
function getTrustArgument(stack) {
  const { publicKey } = new X509Certificate(readStackCertificate(stack).cert);
  const hash = createHash('sha256').update(publicKey.export({ type: 'spki', format: 'der' }));
  return `--ignore-certificate-errors-spki-list=${hash.digest('base64')}`;
}

/** Runs against the output of `npm run build:web`. Each test has its own copy and its own origin. */
export const test = baseTest.extend({
  launchOptions: [
    ({ stack }, use) => use({ ...launchOptions, args: [...launchOptions.args, getTrustArgument(stack)] }),
    { scope: 'worker' },
  ],

  deployment: async ({ stack, hostGuard }, use, testInfo) => {
    const buildDirectory = testInfo.outputPath('web');
    cpSync(path.join(ROOT_DIRECTORY, 'dist/web'), buildDirectory, { recursive: true });
    const server = await startProductionServer(stack, buildDirectory);
    hostGuard.allowServer(server.url);
    await use({ ...server, buildDirectory });
    server.stop();
    rmSync(buildDirectory, { recursive: true });
  },

  baseURL: ({ deployment }, use) => use(deployment.url),
});
