import { listVisibleOutboxItems } from '../../database/composing/outboxItems';
import { useDatabaseQuery } from '../runtime/queries';

export function useOutboxItems() {
  return useDatabaseQuery(['outboxItems'], listVisibleOutboxItems);
}

/** Returns the Outbox item of a message, or null. */
export function useOutboxItem(messageId) {
  return useOutboxItems().data?.find((item) => item.messageId === messageId) ?? null;
}
