import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';
import { Platform } from 'react-native';

/**
 * Suspends the effects of `children` while their screen lacks the focus. In a browser such a screen has
 * `display: none`, where a FlashList would measure every row as 0 and lose its scroll position.
 */
export function PausedWhileCovered({ children }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isCovered ? 'hidden' : 'visible'}>{children}</Activity>;
}
