import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../Button';
import { FLOATING_ACTION_CLEARANCE } from '../FloatingActionButton';
import { Text } from '../Text';
import { ColorSchemeContext } from '../theme';
import { FLOATING_SHADOW, PALETTES, RADII, SIZES, SPACING } from '../tokens';

const VISIBLE_DURATION_MS = 5000;
const SCREEN_READER_DURATION_MS = 30_000;

/** With a screen reader, reaching the action takes many gestures. */
function useVisibleDuration(hasAction) {
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    // A browser cannot detect a screen reader, so react-native-web always reports one.
    if (Platform.OS === 'web') return;
    AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => isEnabled && setHasScreenReader(true));
  }, []);
  return hasAction && hasScreenReader ? SCREEN_READER_DURATION_MS : VISIBLE_DURATION_MS;
}

/** A short notice above the tab bar and the action button. It is dark in both color schemes. */
export function Toast({ toast, onHide }) {
  const bottom = useSafeAreaInsets().bottom + SIZES.tabBar + SPACING.md + FLOATING_ACTION_CLEARANCE;
  const { message, action } = toast;
  const durationMs = useVisibleDuration(Boolean(action));

  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);
  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [toast, onHide, durationMs]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <ColorSchemeContext value="dark">
        <View role="status" style={styles.toast}>
          <Text variant="preview" style={styles.message}>
            {message}
          </Text>
          {action && <Button variant="plain" isCompact label={action.label} onPress={runAction} />}
        </View>
      </ColorSchemeContext>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 420,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: `${PALETTES.dark.secondaryText}55`,
    backgroundColor: PALETTES.dark.selected,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
