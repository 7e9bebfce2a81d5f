// Checks a production export with source maps: no development code, no test login, and the size of the bytecode.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|test)\/|^\/src\/.*\.test\.js$/;
const LOGIN_CONSTANTS = [
  ['dev/servers/stack/logins.py', 'PASSWORD'],
  ['dev/servers/stack/logins.py', 'DEMO_USER_NAME'],
  ['dev/servers/stack/logins.py', 'VENDOR_DOMAIN'],
  ['dev/servers/vendor_stand_in.py', 'FIXED_TOKEN'],
  ['test/fakes/FakeServer.js', 'FAKE_PASSWORD'],
];

function readConstant([filePath, name]) {
  const match = new RegExp(`\\b${name} = ["'](.+)["']`).exec(readFileSync(filePath, 'utf8'));
  if (!match) throw new Error(`${filePath} does not define ${name}.`);
  return match[1];
}

function readBundles(directory) {
  return readdirSync(directory)
    .filter((filename) => !filename.endsWith('.map'))
    .map((filename) => ({
      content: readFileSync(path.join(directory, filename)),
      sources: JSON.parse(readFileSync(path.join(directory, `${filename}.map`), 'utf8')).sources,
    }));
}

function findProblems(platform, { content, sources }) {
  const logins = LOGIN_CONSTANTS.map(readConstant).filter((login) => content.includes(login));
  return [
    // Without this, a change in the format of the paths would let every bundle pass.
    !sources.includes('/src/App.js') && 'has no source /src/App.js',
    platform !== 'web' && content.length > MAX_BYTECODE_BYTES && `exceeds ${MAX_BYTECODE_BYTES} bytes`,
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `contains ${source}`),
    ...logins.map((login) => `contains the test login "${login}"`),
  ].filter(Boolean);
}

const [exportDirectory] = process.argv.slice(2);
for (const platform of PLATFORMS) {
  const bundles = readBundles(path.join(exportDirectory, '_expo/static/js', platform));
  const content = Buffer.concat(bundles.map((bundle) => bundle.content));
  const sources = bundles.flatMap((bundle) => bundle.sources);
  console.log(`${platform}: ${sources.length} modules, ${(content.length / 1e6).toFixed(2)} MB`);
  for (const problem of findProblems(platform, { content, sources })) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
