import { openAddAccount, submitEmail, submitPassword, waitUntilFormCloses } from './accounts';

export const PASSPHRASE = 'lantern orchard tide';

/** Fills the visible passphrase form. `values` has `passphrase`, `newPassphrase` or both. */
export async function submitPassphraseForm(page, { passphrase, newPassphrase }) {
  const fields = Object.entries({ passphrase, newPassphrase, confirmation: newPassphrase });
  for (const [name, value] of fields) {
    if (value) await page.getByTestId(`${name}-field`).fill(value);
  }
  await page.keyboard.press('Enter');
}

export function unlockApp(page, passphrase = PASSPHRASE) {
  return submitPassphraseForm(page, { passphrase });
}

/** Signs in to a production build, which has no default server, and stops at the choice of a passphrase. */
export async function submitFirstLogin(page, serverUrl, { email, password }) {
  await openAddAccount(page, 'imap');
  await page.getByTestId('server-url-field').fill(serverUrl);
  await page.keyboard.press('Enter');
  await submitEmail(page, email);
  await submitPassword(page, password);
}

export async function addProtectedAccount(page, serverUrl, account) {
  await submitFirstLogin(page, serverUrl, account);
  await submitPassphraseForm(page, { newPassphrase: PASSPHRASE });
  await waitUntilFormCloses(page);
}

/** Drags the files or directories at `paths` over the window. Returns the function that drops them. */
export async function dragFiles(page, paths) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  const dispatchEvent = (type) => session.send('Input.dispatchDragEvent', { type, x: 300, y: 400, data });
  await dispatchEvent('dragEnter');
  await dispatchEvent('dragOver');
  return () => dispatchEvent('drop');
}

/** Pastes a picture named `filename`, together with `textsByType`, into `locator`. */
export function pasteFile(locator, filename, textsByType = {}) {
  return locator.evaluate(
    (element, [name, texts]) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File(['picture'], name, { type: 'image/png' }));
      Object.entries(texts).forEach(([type, text]) => clipboardData.setData(type, text));
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    },
    [filename, textsByType],
  );
}
