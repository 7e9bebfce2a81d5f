import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from './Gradient';
import { useColors } from './theme';
import { SPACING } from './tokens';

/** Fills its parent, and fades scrolling content out toward the 'top' or 'bottom' edge. */
export const EdgeFade = memo(function EdgeFade({ edge }) {
  const { background } = useColors();
  const transparent = `${background}00`;
  if (edge === 'bottom') {
    const colors = [transparent, `${background}EB`, background];
    return <Gradient colors={colors} locations={[0, 0.55, 1]} style={styles.fill} />;
  }
  // The gradient has a fixed height, so it starts below the last control of a header of any height.
  return (
    <View style={styles.fill}>
      <View style={[styles.cover, { backgroundColor: background }]} />
      <Gradient colors={[background, transparent]} style={styles.topGradient} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cover: { flex: 1 },
  topGradient: { height: SPACING.sm },
});
