/** Drives the account screens by test id, so that it works in every language. */
import { expect } from '@playwright/test';

const APP_LOAD_TIMEOUT_MS = 60_000;

/** Opens Add Account from Welcome, or from Settings when an account exists. Loads the app if necessary. */
export async function openAddAccount(page, kind) {
  if (page.url() === 'about:blank') await page.goto('/');
  const welcomeButton = page.getByTestId(`add-${kind}-account`);
  const settingsTab = page.getByTestId('section-Settings');
  await expect(welcomeButton.or(settingsTab).first()).toBeVisible({ timeout: APP_LOAD_TIMEOUT_MS });
  if (await settingsTab.isVisible()) {
    await settingsTab.click();
    await page.getByTestId('add-account').click();
    await page.getByRole('menuitem').nth(['imap', 'vendor'].indexOf(kind)).click();
  } else {
    await welcomeButton.click();
  }
}

export async function submitEmail(page, email) {
  await page.getByTestId('email-field').fill(email);
  await page.getByTestId('email-field').press('Enter');
}

export async function submitPassword(page, password) {
  await page.getByTestId('password-field').fill(password);
  await page.getByTestId('password-field').press('Enter');
}

export async function waitUntilFormCloses(page) {
  await page.getByTestId('test-and-save').waitFor({ state: 'detached' });
}

/** Adds the account with automatic setup, and ends on the conversation list. */
export async function addImapAccount(page, { email, password, displayName }) {
  await openAddAccount(page, 'imap');
  await submitEmail(page, email);
  await page.getByTestId('display-name-field').fill(displayName);
  await submitPassword(page, password);
  await waitUntilFormCloses(page);
}

/** Adds the account, and ends on the conversation list. */
export async function addVendorAccount(page, { email, password, serverUrl }) {
  await openAddAccount(page, 'vendor');
  await page.getByTestId('email-field').fill(email);
  await page.getByTestId('server-url-field').fill(serverUrl);
  await submitPassword(page, password);
  await waitUntilFormCloses(page);
}

/** Opens the Settings row `name`, or the page of the first account for 'account'. */
export async function openSettingsPage(page, name) {
  await page.getByTestId('section-Settings').click();
  await page.getByTestId(`settings-${name}`).getByRole('button').first().click();
}

/** Replaces the found IMAP `host` or `port`. */
export async function editImapServer(page, values) {
  await page.getByTestId('imap-summary').click();
  for (const [name, value] of Object.entries(values)) {
    await page.getByTestId(`imap-${name}-field`).fill(String(value));
  }
}
