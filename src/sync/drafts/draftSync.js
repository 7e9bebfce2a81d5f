import { ensureAttachmentFiles } from './attachmentFiles';
import { discardDrafts } from './discardDrafts';
import { attachQuote } from './replyFields';
import { ApiError } from '../../api/ApiError';
import { listAccounts } from '../../database/accounts';
import { getDraft, getDraftSender } from '../../database/composing/drafts';
import {
  beginDraftUpload,
  detachDraftsRemovedOnServer,
  expungeObsoleteDrafts,
  finishDraftUpload,
  listDraftIdsToUpload,
  listObsoleteDraftIds,
} from '../../database/composing/serverDrafts';
import { MAX_ATTACHMENT_BYTES, sumAttachmentSizes } from '../../domain/composing/drafts';
import { buildOutgoingMessage, createMessageId } from '../../domain/composing/outgoingMessage';
import { logFailures } from '../logFailures';
import { createSerialTasksByKey } from '../serialTask';

async function prepareUpload(connection, accountId, draftId, uuid) {
  const draft = await getDraft(connection, draftId);
  if (draft?.accountId !== accountId || sumAttachmentSizes(draft.attachments) > MAX_ATTACHMENT_BYTES)
    return null;
  const upload = await beginDraftUpload(connection, draftId, createMessageId(uuid, draft.senderAddress));
  if (!upload) return null;
  const sender = await getDraftSender(connection, draft);
  const message = buildOutgoingMessage(await attachQuote(connection, draft), sender, upload.messageId);
  return { draft, message: { ...message, ...upload } };
}

async function uploadDraft(runtime, accountId, draftId) {
  const { database, services, transports } = runtime;
  const upload = await database.write((connection) =>
    prepareUpload(connection, accountId, draftId, services.createUuid()),
  );
  if (!upload) return;
  const { draft, message } = upload;
  try {
    const transport = await transports.getTransport(accountId);
    const serverCopy = await transport.saveDraft(
      message,
      await ensureAttachmentFiles(runtime, draft.attachments),
    );
    const version = { ...serverCopy, timestamp: message.timestamp };
    await database.write((connection) => finishDraftUpload(connection, draft, message.messageId, version));
  } catch (error) {
    // The device keeps the draft, and the next run uploads it again.
    if (!(error instanceof ApiError)) console.error(`Upload of draft ${draftId} failed.`, error);
  }
}

/** Exchanges drafts with each account's Drafts mailbox. */
export function createDraftSync(runtime) {
  const { database, events, mailSync, services } = runtime;
  const editors = new Set();

  async function syncAccountDrafts(accountId) {
    const obsoleteIds = await database.read((connection) => listObsoleteDraftIds(connection, accountId));
    const draftIds = await database.read((connection) => listDraftIdsToUpload(connection, accountId));
    if (obsoleteIds.length + draftIds.length === 0 || !services.connectivity.isOnline()) return;
    // The refresh finds the copies of earlier uploads, and versions that another client has saved.
    if (!(await mailSync.refreshAccount(accountId))) return;
    await database.write((connection) => expungeObsoleteDrafts(connection, accountId, obsoleteIds));
    for (const draftId of draftIds) await uploadDraft(runtime, accountId, draftId);
  }

  const requestAccountRun = createSerialTasksByKey(logFailures('Draft sync', syncAccountDrafts));

  events.subscribe('accountSynced', ({ accountId }) =>
    discardDrafts(runtime, (connection) => {
      const openDraftIds = [...editors].map(({ draftId }) => draftId);
      return detachDraftsRemovedOnServer(connection, accountId, openDraftIds);
    }),
  );

  return {
    /** Uploads changed drafts, and queues the deletion of the server copies of sent and discarded ones. */
    async syncDrafts() {
      const accounts = await database.read(listAccounts);
      await Promise.all(accounts.map(({ id }) => requestAccountRun(id)));
    },

    /** Keeps the draft while it is being edited, whatever other clients do. Returns the release function. */
    retainDraft(draftId) {
      const editor = { draftId };
      editors.add(editor);
      return () => void editors.delete(editor);
    },
  };
}
