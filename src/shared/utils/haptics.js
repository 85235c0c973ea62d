import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Only `performAndroidHapticsAsync` works without the VIBRATE permission. */
const ANDROID_EFFECTS = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
  warning: () => performAndroidHapticsAsync(AndroidHaptics.Reject),
};

/** Plays `effectName`: 'selection', 'success' or 'warning'. */
export function playHaptic(effectName) {
  const effects = Platform.OS === 'ios' ? IOS_EFFECTS : ANDROID_EFFECTS;
  // Confirm and Reject are unsupported before Android 11. A missing haptic needs no handling.
  effects[effectName]().catch(() => {});
}
