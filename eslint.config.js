const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The directories of src/ that each layer may import, besides its own. */
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  api: ['domain'],
  database: ['domain'],
  sync: ['domain', 'api', 'database', 'i18n'],
  ui: ['domain', 'i18n'],
  platform: ['domain', 'api'],
  features: ['domain', 'api', 'database', 'sync', 'i18n', 'ui'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

/** Node and browsers have these, so no test would fail. */
const HERMES_MISSING_PROPERTIES = [
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatRange' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'public/sqlite/',
    'dev/public/',
    'dist/',
    'build/',
    'android/',
    'ios/',
    'test-results/',
    '**/.*/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-param-reassign': 'error',
      'no-undef': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'index*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './test', './bench'] }] },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@hugeicons/core-free-icons', message: 'Import each icon by subpath; the root adds 5 MB.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'crypto'],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'plugins/**', 'scripts/**', 'test/**', '**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not the React hook.
    files: ['test/e2e/**', 'test/screenshots/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
