import { filterMessageIdsWithoutBody, storeBodies } from '../../database/bodies';
import { getDraftSender, saveDraft } from '../../database/composing/drafts';
import { replaceOutgoingMessage } from '../../database/composing/outboxItems';
import { buildLocalBody, buildOutgoingMessage } from '../../domain/composing/outgoingMessage';
import { attachQuote } from '../drafts/replyFields';

async function storeQuote(connection, item, unquotedDraft) {
  const draft = await attachQuote(connection, unquotedDraft);
  if (!draft.history) return item.message;
  const sender = await getDraftSender(connection, draft);
  const message = buildOutgoingMessage(draft, sender, item.message.messageId);
  await saveDraft(connection, draft);
  await replaceOutgoingMessage(connection, item.id, message);
  await storeBodies(connection, [{ messageId: item.messageId, body: buildLocalBody(draft, sender) }]);
  return message;
}

/**
 * Returns the message to submit for `item`. A reply that was queued before the answered body was on the device
 * gets its quote here. It goes without one only when the server cannot provide that body.
 */
export async function addMissingQuote({ bodyLoader, database, mailSync }, item, draft) {
  if (!draft.answeredMessage || draft.history || item.isPossiblySent) return item.message;
  const messageIds = await database.read((connection) =>
    filterMessageIdsWithoutBody(connection, [draft.answeredMessage.id]),
  );
  if (messageIds.length > 0) {
    // Another client may have moved the answered message while the device was offline.
    await mailSync.refreshAccount(item.accountId);
    await bodyLoader.loadAvailableBodies(messageIds);
  }
  return database.write((connection) => storeQuote(connection, item, draft));
}
