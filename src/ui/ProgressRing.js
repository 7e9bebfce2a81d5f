import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useColors } from './theme';

const STROKE_WIDTH = 3;
// A short arc shows that work has started before any progress is known.
const MIN_FRACTION = 0.04;

/** Draws `fraction` (0 to 1) as an arc around `children`. */
export function ProgressRing({ fraction, size, children }) {
  const colors = useColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * Math.min(Math.max(fraction, MIN_FRACTION), 1);
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.selected} />
          <Circle
            {...circle}
            stroke={colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
