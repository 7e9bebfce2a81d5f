import { StyleSheet, Text as NativeText } from 'react-native';

import { createThemedStyles } from './theme';
import { TYPOGRAPHY } from './tokens';

// Unlimited scaling of the display variants would break single words across lines.
const MAX_FONT_SCALES = { dialogTitle: 1.5, welcome: 1.3 };

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

// On the web a style sheet becomes CSS classes, while a plain object is converted again for every element.
const variantStyles = StyleSheet.create(TYPOGRAPHY);
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
