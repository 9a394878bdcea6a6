import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

export function showToast(type: ToastType, message: string, onPress?: () => void): void {
  Toast.show({ type, text1: message, onPress });
  AccessibilityInfo.announceForAccessibility(message);
}
