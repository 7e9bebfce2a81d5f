import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES } from './tokens';

/** Holds 'light' or 'dark'. */
export const ColorSchemeContext = createContext('light');

export function useColorSchemeName() {
  return useContext(ColorSchemeContext);
}

export function useColors() {
  return PALETTES[useColorSchemeName()];
}

/** Returns a hook that gives the style sheet of the current color scheme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
