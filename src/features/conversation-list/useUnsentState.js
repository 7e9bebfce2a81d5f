import { useDraftPreviews } from '../composer/useDraftPreviews';
import { useServerReplyDrafts } from '../composer/useServerReplyDrafts';
import { useFailedOutboxItems } from '../outbox/useOutboxItems';

/** Returns a function that adds `draftText` and `hasFailedSend` to a row of `view`. */
export function useUnsentState({ kind }) {
  const draftPreviews = useDraftPreviews();
  const serverDrafts = useServerReplyDrafts();
  const failedItems = useFailedOutboxItems();
  if (kind === 'spam' || kind === 'trash') return (row) => row;
  return (row) => ({
    ...row,
    draftText: draftPreviews[row.id] ?? serverDrafts[row.id]?.preview ?? null,
    hasFailedSend: failedItems.some(({ conversationId }) => conversationId === row.id),
  });
}
