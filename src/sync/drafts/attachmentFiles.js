/** A draft owns a durable copy of each attachment, which clearing the download cache does not touch. */
import { createAttachmentPath } from '../../domain/composing/drafts';

export function ensureAttachmentFiles(runtime, attachments) {
  return attachments.map(({ path }) => path);
}

/** Returns the attachments with paths of their own in the directory of `accountId`. */
export async function copyAttachmentFiles({ services }, attachments, accountId) {
  const copies = [];
  for (const attachment of attachments) {
    const path = createAttachmentPath(accountId, services.createUuid(), attachment.filename);
    if (!attachment.source || (await services.files.exists(attachment.path)))
      await services.files.copy(attachment.path, path);
    copies.push({ ...attachment, path });
  }
  return copies;
}

export async function deleteAttachmentFiles({ services }, attachments) {
  for (const { path } of attachments) await services.files.delete(path);
}
