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
  const { borderRadius } = StyleSheet.flatten(style) ?? {};
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={[style, disabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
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
