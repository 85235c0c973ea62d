import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

/** Shows and announces `message`. `tone` is 'success', 'info' or 'error'. */
export function showToast(tone, message) {
  showMessage({ message, type: tone });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  hideMessage();
}
