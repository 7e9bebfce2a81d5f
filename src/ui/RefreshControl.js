import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useColors } from './theme';

/** A themed pull-to-refresh indicator. On Android and the web, the ScrollView passes itself in `children`. */
export function RefreshControl(controlProps) {
  const colors = useColors();
  return (
    <NativeRefreshControl
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.overlay}
      {...controlProps}
    />
  );
}
