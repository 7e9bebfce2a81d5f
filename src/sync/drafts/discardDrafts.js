import { deleteAttachmentFiles } from './attachmentFiles';
import { deleteDraft } from '../../database/composing/drafts';

/** Deletes the drafts that `selectDraftIds(connection)` returns in the same transaction, and then their files. */
export async function discardDrafts(runtime, selectDraftIds) {
  const attachments = await runtime.database.write(async (connection) => {
    const attachmentLists = [];
    for (const draftId of await selectDraftIds(connection)) {
      attachmentLists.push(await deleteDraft(connection, draftId));
    }
    return attachmentLists.flat();
  });
  await deleteAttachmentFiles(runtime, attachments);
}

export function discardDraft(runtime, draftId) {
  return discardDrafts(runtime, () => [draftId]);
}
