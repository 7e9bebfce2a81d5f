import { Appearance } from 'react-native';

/** Applies the appearance setting to what the system draws: pickers, share sheets and selection menus. */
export function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
