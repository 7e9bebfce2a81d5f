import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listSources } from '../../database/collections/sources';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

export function useSources() {
  return useDatabaseQuery(['sources'], listSources);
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
