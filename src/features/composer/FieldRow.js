import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';

/** A row of the Composer's header card. Its control has the same label for screen readers. */
export function FieldRow({ label, children }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.stackedRow]}>
      <View aria-hidden style={styles.label}>
        <Text color="secondaryText">{label}</Text>
      </View>
      <View style={[styles.controls, !hasLargeText && styles.inlineControls]}>{children}</View>
    </View>
  );
}

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="dangerText" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs, paddingLeft: SPACING.lg },
  label: { justifyContent: 'center', minWidth: 64, minHeight: SIZES.touchTarget, paddingRight: SPACING.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  controls: { flexDirection: 'row', alignItems: 'flex-start' },
  inlineControls: { flex: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
});
