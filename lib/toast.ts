import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './error-message';

function showToastOfType(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(text: string): void {
  showToastOfType('success', text);
}

export function showErrorToast(error: unknown): void {
  showToastOfType('error', getErrorMessage(error));
}
