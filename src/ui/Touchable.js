import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from './theme';

/** Returns the props that call `onOpenMenu` with the event of a long press or a right click. */
export function createMenuTriggerProps(onOpenMenu) {
  return {
    onLongPress: onOpenMenu,
    delayLongPress: 350,
    onContextMenu(event) {
      event.preventDefault();
      onOpenMenu(event);
    },
  };
}

function Tint({ isPressed, controlStyle }) {
  const colors = useColors();
  const { borderRadius } = StyleSheet.flatten(controlStyle) ?? {};
  const backgroundColor = isPressed ? colors.pressed : colors.hovered;
  return <View style={[StyleSheet.absoluteFill, styles.tint, { borderRadius, backgroundColor }]} />;
}

/** A Pressable that tints itself while it is pressed or hovered. */
export function Touchable({ style, children, disabled, role = 'button', ...pressableProps }) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[style, disabled && styles.disabled]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && <Tint isPressed={pressed} controlStyle={style} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tint: { pointerEvents: 'none' },
  disabled: { opacity: 0.45 },
});
