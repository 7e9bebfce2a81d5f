import { Platform, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { RADII, SIZES } from './tokens';
import { Touchable } from './Touchable';

/** `color` and `fill` are keys of the palette. */
export function IconButton({
  icon,
  label,
  color,
  fill,
  size = SIZES.control,
  iconSize,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  // react-native-web has no property for the browser's tooltip.
  const setTooltip = Platform.select({ web: (element) => element?.setAttribute('title', label) });
  return (
    <Touchable
      ref={setTooltip}
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
