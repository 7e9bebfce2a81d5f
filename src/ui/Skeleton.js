import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

// A CSS animation leaves the browser's main thread to the work that the user is waiting for.
const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};
const TITLE_WIDTHS = ['45%', '30%', '55%', '38%', '50%', '34%', '42%'];

/** Pulses its SkeletonBlock children, and announces them as one loading indicator. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, !isMotionReduced && PULSE_STYLE]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 12, borderRadius = RADII.full, style }) {
  const colors = useColors();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}

/** The loading state of a list whose rows have an avatar and two lines. */
export const ListSkeleton = memo(function ListSkeleton() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock width={48} height={48} />
          <View style={styles.lines}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="85%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 72, paddingHorizontal: 28 },
  lines: { flex: 1, gap: 10 },
});
