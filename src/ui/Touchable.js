import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from './theme';

const DISABLED_STYLE = { opacity: 0.45 };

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

/** A Pressable that tints itself while it is pressed or hovered. */
export function Touchable({ style, children, disabled, role = 'button', ...pressableProps }) {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);
  // Pressable misses the end of a hover while PausedWhileCovered has removed its listeners.
  useEffect(() => () => setIsHovered(false), []);
  const { borderRadius } = StyleSheet.flatten(style) ?? {};
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[style, disabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                {
                  borderRadius,
                  backgroundColor: pressed ? colors.pressed : colors.hovered,
                  pointerEvents: 'none',
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}
