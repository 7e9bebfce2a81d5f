import { create } from 'zustand';

import { refetchFocusedQueries } from '../runtime/queries';

/** The conversations that are being archived. With thousands of messages, that transaction takes seconds. */
export const usePendingArchiveStore = create(() => ({ conversationIds: [] }));

/** Keeps `conversationIds` out of the main list until `archivePromise` has settled and the list has its result. */
export async function trackPendingArchive(queryClient, conversationIds, archivePromise) {
  const updateIds = (update) =>
    usePendingArchiveStore.setState((state) => ({ conversationIds: update(state.conversationIds) }));
  updateIds((ids) => [...ids, ...conversationIds]);
  await Promise.allSettled([archivePromise]);
  await refetchFocusedQueries(queryClient);
  updateIds((ids) => ids.filter((id) => !conversationIds.includes(id)));
}
