import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/double-tap';

configure({ asyncUtilTimeout: 5000 });

/** A Friday afternoon in Tokyo. Every test starts at this time. */
export const INITIAL_TIME = new Date('2027-01-22T15:00:00+09:00');

jest.useFakeTimers({ now: INITIAL_TIME });
beforeEach(() => jest.setSystemTime(INITIAL_TIME));

/** Runs the promises and timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

const pressedButtons = new WeakSet();

/** Waits before it presses a button again, so that the two presses are not a double tap. */
export async function pressButton(name, role = 'button') {
  const button = (await screen.findAllByRole(role, { name })).at(-1);
  if (pressedButtons.has(button)) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  pressedButtons.add(button);
  fireEvent.press(button);
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Presses the keys of the open keypad. */
export async function pressKeys(keys) {
  for (const key of keys) fireEvent.press(screen.getAllByLabelText(key).at(-1));
  await advanceTime();
}

/** Replaces the number of a keypad field. A sheet that the field opens is closed again. */
export async function typeNumber(label, digits) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await pressKeys(digits === '' ? ['0', 'Delete a digit'] : String(digits));
  if (screen.queryByLabelText('OK')) await pressKeys(['OK']);
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

/** Opens a ModelField and picks `modelName` among the results of `query`. */
export async function pickModel(label, query, modelName) {
  await pressButton(label);
  await typeText('Search by name or nickname', query);
  await pressButton(modelName);
}
