import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/e2e/support/chromium';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const NARROW_PHONE = { viewport: { width: 320, height: 693 } };
const TABLET = { viewport: { width: 1194, height: 834 } };

const SCREENSHOT_VARIANTS = {
  'phone-light': { ...PHONE, colorScheme: 'light', checksAccessibility: true },
  'phone-dark': { ...PHONE, colorScheme: 'dark', checksAccessibility: true },
  'phone-german': { ...PHONE, colorScheme: 'light', locale: 'de-DE' },
  'phone-narrow': { ...NARROW_PHONE, colorScheme: 'dark', locale: 'de-DE', checksAccessibility: true },
  'tablet-light': { ...TABLET, colorScheme: 'light', checksAccessibility: true },
  'tablet-dark': { ...TABLET, colorScheme: 'dark' },
};

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.js',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report marks a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, locale: 'en-US', actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: PHONE.viewport } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'test/screenshots',
      timeout: 300_000,
      expect: { timeout: 60_000 },
      use: { ...use, actionTimeout: 60_000 },
    })),
  ],
});
