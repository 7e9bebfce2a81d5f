/** Writes the service worker that caches every file of the exported web build in the directory `argv[2]`. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const buildDirectory = process.argv[2];

/** With a hash on each request, a partly uploaded version fails to install and the previous one stays. */
function addIntegrity(entries) {
  const computeHash = (url) =>
    createHash('sha256')
      .update(readFileSync(path.join(buildDirectory, url)))
      .digest('base64');
  return { manifest: entries.map((entry) => ({ ...entry, integrity: `sha256-${computeHash(entry.url)}` })) };
}

const { count, size, warnings } = await generateSW({
  globDirectory: buildDirectory,
  globPatterns: ['**/*'],
  // The default would skip the assets of libraries, whose paths contain node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  manifestTransforms: [addIntegrity],
  swDest: path.join(buildDirectory, 'service-worker.js'),
  ignoreURLParametersMatching: [/./],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
console.log(`The service worker caches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
