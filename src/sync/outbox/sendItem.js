import { addMissingQuote } from './missingQuote';
import { applySendError, applySendResult, requiresSignIn } from './transitions';
import { setAccountState } from '../../database/accounts';
import { getDraft } from '../../database/composing/drafts';
import { getOutboxItem, updateOutboxItem } from '../../database/composing/outboxItems';
import { ensureAttachmentFiles } from '../drafts/attachmentFiles';

/** Returns the item as it was, or null when the user has withdrawn it. A claimed item cannot be withdrawn. */
async function claimItem(connection, itemId) {
  const item = await getOutboxItem(connection, itemId);
  if (item?.state === 'queued') await updateOutboxItem(connection, { ...item, state: 'sending' });
  return item;
}

/** Returns the item's next state. */
async function requestSubmission(runtime, item) {
  const { database, services, transports } = runtime;
  let wasRequested = false;
  try {
    const transport = await transports.getTransport(item.accountId);
    // A failed upload does not show whether it arrived. When this call fails, nothing was submitted.
    await transport.getProfile();
    const draft = await database.read((connection) => getDraft(connection, item.draftId));
    const filePaths = await ensureAttachmentFiles(runtime, draft.attachments);
    const message = await addMissingQuote(runtime, item, draft);
    if (item.state === 'queued') {
      // Committed first, because the app can be killed while it waits for the response.
      await database.write((connection) =>
        updateOutboxItem(connection, { ...item, state: 'sending', isPossiblySent: true }),
      );
    }
    wasRequested = true;
    const result = await transport.sendMessage(item.idempotencyKey, message, filePaths);
    return applySendResult(item, result, Date.now());
  } catch (error) {
    if (requiresSignIn(error))
      await database.write((connection) => setAccountState(connection, item.accountId, 'needsLogin'));
    return applySendError(item, error, {
      now: Date.now(),
      isOnline: services.connectivity.isOnline(),
      wasRequested,
    });
  }
}

/** Makes one attempt to send the item, or to save its Sent copy. Returns true when the message is sent. */
export async function sendItem(runtime, itemId) {
  const item = await runtime.database.write((connection) => claimItem(connection, itemId));
  if (!item) return false;
  const nextItem = await requestSubmission(runtime, item);
  await runtime.database.write((connection) => updateOutboxItem(connection, nextItem));
  return nextItem.state === 'sent';
}
