import { Pressable, StyleSheet } from 'react-native';

import { useBubbleColors } from './bubbleColors';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';

const HEIGHT = 26;

/** A text button inside a bubble. Its hit slop completes the touch target without making the bubble taller. */
export function TextAction({ label, onPress, ...pressableProps }) {
  const { accent } = useBubbleColors();
  return (
    <Pressable
      role="button"
      hitSlop={(SIZES.touchTarget - HEIGHT) / 2}
      onPress={() => onPress()}
      style={styles.action}
      {...pressableProps}
    >
      {({ pressed, hovered }) => (
        <Text
          variant="subtitle"
          color={accent}
          style={[hovered && styles.hovered, pressed && styles.pressed]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: HEIGHT, paddingVertical: SPACING.xs },
  hovered: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
});
