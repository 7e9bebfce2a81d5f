import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listSources } from '../../database/collections/sources';
import { acceptsKind } from '../../domain/collections/collectionForm';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useDatabaseQuery } from '../runtime/queries';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';

export function useSources() {
  return useDatabaseQuery(['sources'], listSources);
}

/** Returns true while a source of `kind` is in its first sync, when an empty view may still fill. */
export function useIsFirstSyncRunning(kind) {
  const isOnline = useIsOnline();
  const { data: sources = [] } = useSources();
  return (
    isOnline &&
    sources.some((source) => acceptsKind(source, kind) && source.lastSyncAt === null && !source.error)
  );
}

export function useIsSourceSyncing(sourceId) {
  return useStore(useRuntime().collectionSync.activityStore, (activity) => activity[sourceId] === true);
}

/** Returns the mutation that syncs every source at the user's request, and reports the first error. */
export function useManualSync(onSynced) {
  const { collectionSync } = useRuntime();
  return useMutation({
    mutationFn: collectionSync.syncAllSources,
    onSuccess: ([error]) => (error ? showErrorToast(error) : onSynced?.()),
  });
}
