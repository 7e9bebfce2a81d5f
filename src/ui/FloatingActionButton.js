import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { useBottomInset } from './layout';
import { FLOATING_SHADOW, SPACING } from './tokens';
import { useShortcuts } from './useShortcuts';

const BUTTON_SIZE = 56;

/** The bottom padding that a list needs, beyond `useBottomInset`, to scroll clear of the button. */
export const FLOATING_ACTION_CLEARANCE = BUTTON_SIZE + 2 * SPACING.md;

export function FloatingActionButton(iconButtonProps) {
  const bottom = useBottomInset() + SPACING.md;
  useShortcuts({ create: iconButtonProps.onPress });
  return (
    <IconButton
      size={BUTTON_SIZE}
      iconSize={24}
      color="onAccent"
      fill="accentFill"
      style={[styles.button, { bottom }]}
      {...iconButtonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 18, boxShadow: FLOATING_SHADOW },
});
