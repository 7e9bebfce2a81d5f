import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FloatingSurface } from './FloatingSurface';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { ANIMATION_DURATION_MS, MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

const INDICATOR_INSET = SPACING.xs;
const SCROLL_MARGIN = 72;

function SelectionIndicator({ x, width }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, { duration: ANIMATION_DURATION_MS }),
    width: withTiming(width - 2 * INDICATOR_INSET, { duration: ANIMATION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.indicator, animatedStyle]} />;
}

/** Selects one of `options` (`{value, label, count?}`). The segments fill the width and scroll beyond it. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const [widthsByValue, setWidthsByValue] = useState({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widths = options.map((option) => widthsByValue[option.value] ?? 0);
  const selectedX = widths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedX - SCROLL_MARGIN) });
  }, [selectedX]);

  function recordWidth(option, { width }) {
    if (width > 0) setWidthsByValue((previous) => ({ ...previous, [option.value]: width }));
  }

  return (
    <FloatingSurface>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        aria-label={label}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {widths[selectedIndex] > 0 && <SelectionIndicator x={selectedX} width={widths[selectedIndex]} />}
        {options.map((option, index) => {
          const textProps = {
            color: index === selectedIndex ? 'onAccent' : 'secondaryText',
            maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
          };
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => recordWidth(option, nativeEvent.layout)}
              style={styles.segment}
            >
              <Text variant="subtitle" {...textProps}>
                {option.label}
              </Text>
              {option.count > 0 && (
                <Text variant="caption" {...textProps}>
                  {option.count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </FloatingSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: SIZES.touchTarget,
    paddingHorizontal: 20,
    borderRadius: RADII.full,
  },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    borderRadius: RADII.full,
    backgroundColor: colors.accentFill,
  },
}));
