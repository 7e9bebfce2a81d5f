import { useManualSync } from './useSources';
import { RefreshControl } from '../../ui/RefreshControl';

/** Syncs the sources on a pull. */
export function SyncRefreshControl(controlProps) {
  const { mutate: syncSources, isPending } = useManualSync();
  return <RefreshControl refreshing={isPending} onRefresh={() => syncSources()} {...controlProps} />;
}
