import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useAutoFocus, WINDOW_FOCUS_DELAY_MS } from './use-auto-focus';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function mountInput(platform, props, isFocused = true) {
  jest.replaceProperty(Platform, 'OS', platform);
  const input = { isFocused: () => isFocused, setSelection: jest.fn(), blur: jest.fn(), focus: jest.fn() };
  renderHook(() => useAutoFocus({ current: input }, { autoFocus: true, ...props }));
  jest.advanceTimersByTime(WINDOW_FOCUS_DELAY_MS);
  return input;
}

it('selects the whole value on iOS', () => {
  const input = mountInput('ios', { selectTextOnFocus: true, value: '2400' });
  expect(input.setSelection).toHaveBeenCalledWith(0, 4);
});

it('keeps the cursor on iOS without selectTextOnFocus', () => {
  expect(mountInput('ios', { value: 'Name' }).setSelection).not.toHaveBeenCalled();
});

it('requests the keyboard again on Android', () => {
  expect(mountInput('android').focus).toHaveBeenCalled();
});

it('does not take the focus back from another field', () => {
  expect(mountInput('android', {}, false).focus).not.toHaveBeenCalled();
});
