import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FloatingSurface } from './FloatingSurface';
import { TabIndicator, useTabLayout } from './TabIndicator';
import { Text } from './Text';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

const SCROLL_MARGIN = 72;

/** Selects one of `options` (`{value, label, count?}`). The segments fill the width and scroll beyond it. */
export function SegmentedControl({ label, options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const values = options.map((option) => option.value);
  const selectedIndex = values.indexOf(value);
  const { selectedX, selectedWidth, recordTabLayout } = useTabLayout(values, selectedIndex);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedX - SCROLL_MARGIN) });
  }, [selectedX]);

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
        {selectedWidth > 0 && (
          <TabIndicator x={selectedX} width={selectedWidth} fill="accentFill" inset={SPACING.xs} />
        )}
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
              onLayout={(event) => recordTabLayout(option.value, event)}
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

const styles = StyleSheet.create({
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
});
