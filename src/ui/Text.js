import { Text as NativeText } from 'react-native';

import { useColors } from './theme';
import { TYPOGRAPHY } from './tokens';

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...textProps} />;
}
