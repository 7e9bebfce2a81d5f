import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { SHORTCUT_PRIORITIES, useShortcuts } from './useShortcuts';

/** While `isActive`, Android's back button and the Escape key call `onBack` instead of leaving the screen. */
export function useHardwareBack(isActive, onBack) {
  useShortcuts({ back: isActive && onBack }, SHORTCUT_PRIORITIES.mode);
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onBack]),
  );
}
