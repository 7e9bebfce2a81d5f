import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from './theme';
import { ANIMATION_DURATION_MS, RADII } from './tokens';

/** Measures a row of tabs. Each tab passes its key and its layout event to `recordTabLayout`. */
export function useTabLayout(tabKeys, selectedIndex) {
  const [widthsByKey, setWidthsByKey] = useState({});
  const widths = tabKeys.map((key) => widthsByKey[key] ?? 0);
  return {
    selectedX: widths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0),
    selectedWidth: widths[selectedIndex],
    recordTabLayout(key, { nativeEvent: { layout } }) {
      if (layout.width > 0) setWidthsByKey((previous) => ({ ...previous, [key]: layout.width }));
    },
  };
}

/** The animated background of the selected tab. `fill` is a key of the palette. */
export function TabIndicator({ x, width, fill, inset = 0 }) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + inset, { duration: ANIMATION_DURATION_MS }),
    width: withTiming(width - 2 * inset, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View
      style={[styles.indicator, { top: inset, bottom: inset, backgroundColor: colors[fill] }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', borderRadius: RADII.full },
});
