import { useState } from 'react';

import { getConversationDraft, saveOrDeleteDraft } from '../../database/composing/drafts';
import { hasUserContent } from '../../domain/composing/drafts';
import { queueDraft } from '../../sync/outbox/queueMessage';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useCloseConfirmation } from '../../ui/useCloseConfirmation';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Returns the conversation's draft, or null. A change shows at once and stays in memory until the query has
 * read it back, so a failed write loses no text.
 */
export function useConversationDraft(conversationId) {
  const runtime = useRuntime();
  const query = useDatabaseQuery(
    ['conversationDraft', conversationId],
    (connection) => getConversationDraft(connection, conversationId),
    // A cached result could show a draft that has been sent since.
    { gcTime: 0 },
  );
  const [pendingChange, setPendingChange] = useState(null);
  useCloseConfirmation(pendingChange !== null);

  async function commitChange(draft, write, draftAfterFailure) {
    const change = { draft };
    const replaceChange = (next) => setPendingChange((current) => (current === change ? next : current));
    setPendingChange(change);
    try {
      await write();
    } catch (error) {
      showErrorToast(error);
      replaceChange({ draft: draftAfterFailure });
      return;
    }
    await query.refetch();
    replaceChange(null);
  }

  return {
    draft: pendingChange ? pendingChange.draft : (query.data ?? null),
    isLoaded: query.data !== undefined,
    sendDraft: (draft) => commitChange(null, () => queueDraft(runtime, draft), draft),

    storeDraft(draft) {
      const visibleDraft = hasUserContent(draft) ? draft : null;
      const writeDraft = () => runtime.database.write((connection) => saveOrDeleteDraft(connection, draft));
      return commitChange(visibleDraft, writeDraft, visibleDraft);
    },
  };
}
