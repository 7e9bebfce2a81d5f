import { Text as NativeText } from 'react-native';

import { useColors } from './theme';
import { TYPOGRAPHY } from './tokens';

// Unlimited scaling of the display variants would break single words across lines.
const MAX_FONT_SCALES = { dialogTitle: 1.5, welcome: 1.3 };

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
