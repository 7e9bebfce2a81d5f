/** What the user can do with an Outbox item. Each action checks the stored state, which the screen can lag. */
import { LOGIN_SETTINGS_CODES } from '../../api/ApiError';
import { getDraft, saveDraft } from '../../database/composing/drafts';
import { deleteOutboxItem, getOutboxItem, updateOutboxItem } from '../../database/composing/outboxItems';
import { deleteMessages } from '../../database/messageStorage';
import { reviseDraft } from '../../domain/composing/drafts';

/** Returns the actions that the state of `item` allows, in display order. */
export function listItemActionNames(item, { isOnline, isInUndoPeriod }) {
  const canRetryEarly = item.lastError && isOnline && item.isSignedIn;
  const needsNewLogin = LOGIN_SETTINGS_CODES.includes(item.lastError?.code);
  const namesByState = {
    queued: isInUndoPeriod ? ['undo'] : [canRetryEarly && 'retry', 'edit', 'discard'],
    sending: [],
    sent: ['dismiss'],
    failed: [needsNewLogin && 'signIn', 'retry', 'edit', 'discard'],
    deliveryUnknown: ['sendAgain', 'markSent', 'edit', 'discard'],
  };
  return namesByState[item.state].filter(Boolean);
}

/**
 * Turns the item back into a draft and removes its bubble. A message that may have been sent is withdrawn
 * only with `isDuplicateRiskAccepted`.
 * @returns {Promise<'withdrawn' | 'possiblySent' | 'sending' | 'sent'>}
 */
export function withdrawItem({ database }, itemId, { isDuplicateRiskAccepted = false } = {}) {
  return database.write(async (connection) => {
    const item = await getOutboxItem(connection, itemId);
    if (!item || item.state === 'sent' || item.hasServerCopy) return 'sent';
    if (item.state === 'sending') return 'sending';
    if (item.isPossiblySent && !isDuplicateRiskAccepted) return 'possiblySent';
    await deleteOutboxItem(connection, itemId);
    await deleteMessages(connection, item.accountId, [item.messageId]);
    await saveDraft(connection, reviseDraft(await getDraft(connection, item.draftId)));
    return 'withdrawn';
  });
}

function requeueItem(database, itemId, expectedStates, changes) {
  return database.write(async (connection) => {
    const item = await getOutboxItem(connection, itemId);
    if (!expectedStates.includes(item?.state) || (item.state !== 'queued' && item.hasServerCopy)) return;
    const schedule = { state: 'queued', attemptCount: 0, nextAttemptAt: Date.now(), lastError: null };
    await updateOutboxItem(connection, { ...item, ...schedule, ...changes });
  });
}

/** Keeps the idempotency key, so it cannot cause a second copy. */
export function retryItem({ database }, itemId) {
  return requeueItem(database, itemId, ['queued', 'failed']);
}

/** Submits a message whose delivery is unknown once more. The server never does that for the same key. */
export function resendItem({ database, services }, itemId) {
  return requeueItem(database, itemId, ['deliveryUnknown'], {
    idempotencyKey: services.createUuid(),
    isResent: true,
  });
}

/** Records the user's knowledge that a message of unknown delivery has arrived. Its bubble stays. */
export function markItemSent({ database }, itemId) {
  return database.write(async (connection) => {
    const item = await getOutboxItem(connection, itemId);
    if (item?.state === 'deliveryUnknown') await updateOutboxItem(connection, { ...item, state: 'sent' });
  });
}
