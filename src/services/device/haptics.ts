import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticEffect } from '../services';

// These constants exist on every Android version and need no VIBRATE permission.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  key: AndroidHaptics.Keyboard_Tap,
  confirm: AndroidHaptics.Context_Click,
  alert: AndroidHaptics.Long_Press,
  countEnd: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void> | void> = {
  key: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Medium),
  alert: () => notificationAsync(NotificationFeedbackType.Warning),
  // Low Power Mode silences the feedback generators above, but not the system vibration.
  countEnd: () => Vibration.vibrate(),
};

export function playHaptic(effect: HapticEffect): void {
  void (Platform.OS === 'android'
    ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
    : IOS_EFFECTS[effect]());
}
