import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  /** Marks the moment when a gesture crosses its threshold. */
  playImpact() {
    // On Android, impactAsync drives the vibrator directly and ignores the system's touch feedback setting.
    return Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  },
};
