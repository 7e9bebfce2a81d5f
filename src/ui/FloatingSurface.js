import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors, useColorSchemeName } from './theme';
import { RADII } from './tokens';

const TRANSLUCENT_FILL_OPACITY = 0.82;

/** The background of a control that floats above content: blurred, except on Android, where blur is slow. */
export function FloatingSurface({ style, children, ...viewProps }) {
  const colors = useColors();
  const colorScheme = useColorSchemeName();
  const hasBlur = Platform.OS !== 'android';
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      {hasBlur && <BlurView intensity={40} tint={colorScheme} style={styles.layer} />}
      <View
        style={[
          styles.layer,
          { backgroundColor: colors.capsule, opacity: hasBlur ? TRANSLUCENT_FILL_OPACITY : 1 },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.full, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
