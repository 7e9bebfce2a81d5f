import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  /** Marks the moment when a gesture crosses its threshold. */
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
