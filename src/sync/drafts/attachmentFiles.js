/** A draft owns a durable copy of each attachment, which clearing the download cache does not touch. */
import { createAttachmentPath, getDraftDirectory } from '../../domain/composing/drafts';
import { ensureAttachmentDownloaded } from '../attachments';

/** Downloads the attachments that come from another message, and returns the path of each attachment. */
export async function ensureAttachmentFiles(runtime, attachments) {
  const { files } = runtime.services;
  for (const { path, source } of attachments) {
    if (source && !(await files.exists(path)))
      await files.copy(await ensureAttachmentDownloaded(runtime, source.messageId, source.attachment), path);
  }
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

/** Each file has a directory of its own. */
export async function deleteAttachmentFiles({ services }, attachments) {
  for (const { path } of attachments) await services.files.delete(path.slice(0, path.lastIndexOf('/')));
}

export function deleteAccountDraftFiles({ services }, account) {
  return services.files.delete(getDraftDirectory(account.id));
}
