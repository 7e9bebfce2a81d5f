import { getDraftSender, saveDraft } from '../../database/composing/drafts';
import { findOutboxItemByDraft, insertOutboxItem } from '../../database/composing/outboxItems';
import { storeBodies } from '../../database/bodies';
import { storeLocalMessage } from '../../database/messageStorage';
import { createAttachmentPath, createDraft } from '../../domain/composing/drafts';
import { convertTextToLines } from '../../domain/composing/lines';
import {
  buildLocalBody,
  buildLocalHeaders,
  buildOutgoingMessage,
  createMessageId,
} from '../../domain/composing/outgoingMessage';
import { attachQuote } from '../drafts/replyFields';

export const UNDO_PERIOD_MS = 5000;

/** Stores the draft, its bubble and its Outbox item in one transaction, and returns the item. */
export function queueDraft({ database, services }, editedDraft, undoPeriodMs = UNDO_PERIOD_MS) {
  return database.write(async (connection) => {
    // A double tap on Send queues the same draft twice.
    const existingItem = await findOutboxItemByDraft(connection, editedDraft.id);
    if (existingItem) return existingItem;

    const draft = await attachQuote(connection, editedDraft);
    const sender = await getDraftSender(connection, draft);
    const message = buildOutgoingMessage(
      draft,
      sender,
      createMessageId(services.createUuid(), draft.senderAddress),
    );
    await saveDraft(connection, draft);
    const { id: messageId } = await storeLocalMessage(
      connection,
      draft.accountId,
      buildLocalHeaders(message, Date.now()),
    );
    await storeBodies(connection, [{ messageId, body: buildLocalBody(draft, sender) }]);
    return insertOutboxItem(connection, {
      draft,
      message,
      messageId,
      idempotencyKey: services.createUuid(),
      undoUntil: Date.now() + undoPeriodMs,
    });
  });
}

/**
 * Queues a message that the app writes itself, without an Undo period. Other fields of a Draft may be given.
 * @param {{accountId: number, senderAddress: string, to: {name: string, email: string}[], subject: string,
 *   text: string, textAttachments?: {filename: string, mime: string, text: string}[]}} fields
 */
export async function queueMessage(runtime, { text, textAttachments = [], ...fields }) {
  const { createUuid, files } = runtime.services;
  const attachments = [];
  for (const { filename, mime, text: content } of textAttachments) {
    const path = createAttachmentPath(fields.accountId, createUuid(), filename);
    await files.writeText(path, content);
    attachments.push({ filename, mime, path, size: new TextEncoder().encode(content).length });
  }
  const draft = createDraft({ ...fields, id: createUuid(), lines: convertTextToLines(text), attachments });
  return queueDraft(runtime, draft, 0);
}
