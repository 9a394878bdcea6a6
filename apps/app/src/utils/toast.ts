import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const MIN_READING_TIME_MS = 1500;

let latestToast: { params: ToastShowParams; shownAtMs: number } | undefined;

export function showToast(type: ToastType, message: string, onPress?: () => void): void {
  latestToast = { params: { type, text1: message, onPress }, shownAtMs: Date.now() };
  Toast.show(latestToast.params);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows an unread toast again in the topmost host, which changes when a sheet opens or closes. */
export function moveUnreadToast(): void {
  if (latestToast && Date.now() - latestToast.shownAtMs < MIN_READING_TIME_MS) Toast.show(latestToast.params);
}
