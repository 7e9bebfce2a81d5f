import { listVisibleOutboxItems } from '../../database/composing/outboxItems';
import { useDatabaseQuery } from '../runtime/queries';

const selectFailedItems = (items) => items.filter(({ state }) => state !== 'queued' && state !== 'sending');

export function useOutboxItems(options) {
  return useDatabaseQuery(['outboxItems'], listVisibleOutboxItems, options);
}

/** Returns the items that will not reach every recipient unless the user acts. */
export function useFailedOutboxItems() {
  return useOutboxItems({ select: selectFailedItems }).data ?? [];
}
