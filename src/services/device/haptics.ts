import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect } from '../services';

// These constants exist on every Android version and need no VIBRATE permission.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  key: AndroidHaptics.Keyboard_Tap,
  confirm: AndroidHaptics.Context_Click,
  alert: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  key: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Medium),
  alert: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(effect: HapticEffect): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
    : IOS_EFFECTS[effect]());
}
