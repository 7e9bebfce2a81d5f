import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from './theme';

/** Fills its parent with a gradient that fades scrolling content out toward the 'top' or 'bottom' edge. */
export function EdgeFade({ edge }) {
  const { background } = useColors();
  const isTop = edge === 'top';
  return (
    <LinearGradient
      colors={[background, `${background}EB`, `${background}00`]}
      locations={[0, isTop ? 0.8 : 0.45, 1]}
      start={{ x: 0, y: isTop ? 0 : 1 }}
      end={{ x: 0, y: isTop ? 1 : 0 }}
      style={styles.gradient}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
