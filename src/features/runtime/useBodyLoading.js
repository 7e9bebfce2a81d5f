import { useQuery } from '@tanstack/react-query';

import { useIsOnline, useRuntime } from './RuntimeContext';

/** Fetches the bodies of `messageIds` into the database. Returns the query, for its error and `refetch`. */
export function useBodyLoading(messageIds) {
  const { bodyLoader } = useRuntime();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['bodyLoading', messageIds, isOnline],
    queryFn: () => bodyLoader.loadBodies(messageIds).then(() => null),
    enabled: messageIds.length > 0,
    gcTime: 0,
  });
}
