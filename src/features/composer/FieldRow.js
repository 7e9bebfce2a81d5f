import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';

/** A row of the Composer's header card. Its control has the same label for screen readers. */
export function FieldRow({ label, children }) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.label}>
        <Text color="secondaryText">{label}</Text>
      </View>
      {children}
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
  error: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
});
