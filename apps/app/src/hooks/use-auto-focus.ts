import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Keyboard, Platform, type TextInput, type TextInputProps } from 'react-native';

/** The time that a sheet's window needs to take the focus. */
export const WINDOW_FOCUS_DELAY_MS = 200;

/**
 * Completes React Native's `autoFocus`. On iOS it ignores `selectTextOnFocus`, so typed digits would be appended
 * to the old number. On Android it requests the keyboard while a Modal's window is not yet focusable.
 */
export function useAutoFocus(
  inputRef: RefObject<TextInput | null>,
  { autoFocus, selectTextOnFocus, value = '' }: TextInputProps,
): void {
  const completeFocus = useEffectEvent(() => {
    const input = inputRef.current;
    if (!input?.isFocused()) return;
    if (Platform.OS === 'ios' && selectTextOnFocus) input.setSelection(0, value.length);
    if (Platform.OS === 'android' && !Keyboard.isVisible()) {
      // focus() does nothing on the focused input.
      input.blur();
      input.focus();
    }
  });

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => completeFocus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
}
