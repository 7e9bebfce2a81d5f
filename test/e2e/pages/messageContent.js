import { Buffer } from 'node:buffer';

import { addImapAccount } from './accounts';
import { getConversationRows } from './conversationList';

/** A PNG of 8 by 8 pixels. */
export const SMALL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAIAQMAAAD+wSzIAAAAA1BMVEUvv4+KMRDBAAAAC0lEQVQI12NgQAUAABAAAaHFIcEAAAAASUVORK5CYII=',
  'base64',
);

/** Signs in to an account that has one conversation, and opens it. */
export async function openOnlyConversation(page, account) {
  await addImapAccount(page, account);
  await getConversationRows(page).click();
}

export function buildDesignedHtml(content) {
  return `<table width="600" bgcolor="#fff8ec" cellpadding="24"><tr><td><table width="552"><tr><td>
    <h1>Winter issue</h1>${content}</td></tr></table></td></tr></table>`;
}

export function getPreviewFrame(page) {
  return page.frameLocator('iframe[title="Message preview"]');
}

export async function openFullMessage(page) {
  await page.getByRole('button', { name: 'Open full message' }).click();
  return page.frameLocator('iframe[title="Full message"]');
}
