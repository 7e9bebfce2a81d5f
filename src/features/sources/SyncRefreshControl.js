import { RefreshControl } from 'react-native';

import { useManualSync } from './useSources';
import { useColors } from '../../ui/theme';

/** Syncs the sources on a pull. On Android and the web, the ScrollView passes itself in `children`. */
export function SyncRefreshControl(controlProps) {
  const colors = useColors();
  const { mutate: syncSources, isPending } = useManualSync();
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => syncSources()}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.overlay}
      {...controlProps}
    />
  );
}
