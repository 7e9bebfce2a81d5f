/** Drives the sources, tasks and contacts screens by test id, so that it works in every language. */
import { expect } from '@playwright/test';

import { openSettingsPage, submitPassword, waitUntilFormCloses } from './accounts';

const FIRST_SYNC_TIMEOUT_MS = 60_000;
const PROTOCOL_LABELS = { caldav: 'CalDAV', carddav: 'CardDAV' };

/** Leaves a stack screen. It does nothing where there is no back button, as in the split view. */
export async function closeScreen(page) {
  const backButton = page.getByRole('button', { name: /^(Back|Zurück)$/ });
  if (await backButton.isVisible()) await backButton.click();
}

export function openSection(page, name) {
  return page.getByTestId(`section-${name}`).click();
}

/** Without `type`, the form adds both protocols. */
export async function fillSourceForm(page, { url, username }, type) {
  await openSettingsPage(page, 'sources');
  await page.getByTestId('add-source').click();
  if (type) await page.getByRole('tab', { name: PROTOCOL_LABELS[type] }).click();
  await page.getByTestId('source-url-field').fill(url);
  await page.getByTestId('source-username-field').fill(username);
}

/** Waits for the first sync, and ends in Settings, where the tab bar is visible. */
export async function addDavSource(page, davAccount, type) {
  await fillSourceForm(page, davAccount, type);
  await submitPassword(page, davAccount.password);
  await waitUntilFormCloses(page);
  await expect(page.getByText(/^(Last synced|Zuletzt synchronisiert):/)).toHaveCount(type ? 1 : 2, {
    timeout: FIRST_SYNC_TIMEOUT_MS,
  });
  await closeScreen(page);
}

export function getContactRow(page, text) {
  return page.getByTestId('contact-row').filter({ hasText: text });
}

export function getTaskRow(page, text) {
  return page.getByTestId('task-row').filter({ hasText: text, visible: true });
}

/** `kind` is 'task' or 'contact'. */
export async function chooseSectionMenuItem(page, kind, name) {
  await page.getByTestId(`${kind}-menu`).click();
  await page.getByRole('menuitem', { name }).click();
}

/** `kind` is 'task', 'contact' or 'collection'. */
export async function saveEditor(page, kind) {
  await page.getByTestId(`save-${kind}`).click();
  await page.getByTestId(`save-${kind}`).waitFor({ state: 'detached' });
}
