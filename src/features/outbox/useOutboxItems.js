import { listVisibleOutboxItems } from '../../database/composing/outboxItems';
import { useDatabaseQuery } from '../runtime/queries';

export function useOutboxItems(options) {
  return useDatabaseQuery(['outboxItems'], listVisibleOutboxItems, options);
}

/** Returns the Outbox item of a message, or null. */
export function useOutboxItem(messageId) {
  const select = (items) => items.find((item) => item.messageId === messageId);
  return useOutboxItems({ select }).data ?? null;
}
