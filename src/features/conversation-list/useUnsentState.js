import { useDraftPreviews } from '../composer/useDraftPreviews';
import { useOutboxItems } from '../outbox/useOutboxItems';

const PENDING_STATES = ['queued', 'sending'];

/** Returns a function that adds `draftText` and `hasFailedSend` to a row of `view`. */
export function useUnsentState({ kind }) {
  const draftPreviews = useDraftPreviews();
  const { data: outboxItems = [] } = useOutboxItems();
  if (kind === 'spam' || kind === 'trash') return (row) => row;
  const failedItems = outboxItems.filter(({ state }) => !PENDING_STATES.includes(state));
  return (row) => ({
    ...row,
    draftText: draftPreviews[row.id] ?? null,
    hasFailedSend: failedItems.some(({ conversationId }) => conversationId === row.id),
  });
}
