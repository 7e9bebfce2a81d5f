import { create } from 'zustand';

import { refetchInvalidatedQueries } from '../runtime/queries';

/** The conversations that are being archived. With thousands of messages, that takes seconds. */
export const usePendingArchiveStore = create(() => ({ conversationIds: [] }));

/** Keeps `conversationIds` out of the main list until `archivePromise` has settled and the list has its result. */
export async function trackPendingArchive(queryClient, conversationIds, archivePromise) {
  const updateIds = (update) =>
    usePendingArchiveStore.setState((state) => ({ conversationIds: update(state.conversationIds) }));
  updateIds((ids) => [...ids, ...conversationIds]);
  await Promise.allSettled([archivePromise]);
  await refetchInvalidatedQueries(queryClient);
  updateIds((ids) => ids.filter((id) => !conversationIds.includes(id)));
}
