/** Finds the controls of the reply bar or, above it, the Composer, in English and German. */

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: /^(Message|Nachricht)$/ });
}

export function getToInput(page) {
  return page.getByRole('textbox', { name: /^(To|An)$/ });
}

export function getSubjectInput(page) {
  return page.getByRole('textbox', { name: /^(Subject|Betreff)$/ });
}

export function pressSend(page) {
  return page.getByRole('button', { name: /^(Send|Senden)$/ }).click();
}

export async function sendReply(page, text) {
  await getMessageInput(page).fill(text);
  await pressSend(page);
}

export async function openComposer(page) {
  await page
    .getByRole('button', { name: /^(New message|Neue Nachricht)$/ })
    .last()
    .click();
  await getSubjectInput(page).waitFor();
}

export async function expandReply(page) {
  await page.getByRole('button', { name: /^(Expand|Erweitern)$/ }).click();
  await getSubjectInput(page).waitFor();
}

/** @param {{name: string, mimeType: string, buffer: Buffer}[]} files */
export async function attachFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Attach files|Dateien anhängen)$/ }).click();
  await (await fileChooser).setFiles(files);
}
