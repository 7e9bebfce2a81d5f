import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useColors, useColorSchemeName } from './theme';
import { TYPOGRAPHY } from './tokens';

/** A themed input without a frame. Its container shows the focus. */
export function TextInput({ style, ...inputProps }) {
  const colors = useColors();
  const colorScheme = useColorSchemeName();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accentText}
      // In landscape, Android would cover the screen with its own editor.
      disableFullscreenUI
      keyboardAppearance={colorScheme}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, fontSize: TYPOGRAPHY.body.fontSize, outlineStyle: 'solid', outlineWidth: 0 },
});
