import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.35;
const LOW_WINDOW_HEIGHT = 480;

/** True for content that the floating tab bar covers. */
export const TabBarOverlapContext = createContext(false);

export function useIsWideLayout() {
  return useWindowDimensions().width >= SIZES.wideLayoutWidth;
}

/** True for a phone in landscape. */
export function useIsLowWindow() {
  return useWindowDimensions().height < LOW_WINDOW_HEIGHT;
}

/** True when the system's font scale requires a row to stack its texts vertically. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

/** Returns the distance from the top of the screen to the header's controls. */
export function useTopInset() {
  return Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);
}

/** Returns the height that the home indicator and the tab bar cover. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(TabBarOverlapContext) ? bottom + SPACING.md + SIZES.tabBar : bottom;
}
