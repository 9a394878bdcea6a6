import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/double-tap';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

jest.useFakeTimers();

async function pressTwice(Control, intervalMs, props) {
  const onPress = jest.fn();
  render(<Control label="Save" title="Save" icon="save" onPress={onPress} {...props} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  fireEvent.press(screen.getByRole('button'));
  jest.advanceTimersByTime(intervalMs);
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

describe.each([Button, IconButton, ListRow])('%p', (Control) => {
  it.each([0, DOUBLE_TAP_INTERVAL_MS - 1])('ignores a second press after %i ms', async (intervalMs) => {
    expect(await pressTwice(Control, intervalMs)).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the double-tap interval', async () => {
    expect(await pressTwice(Control, DOUBLE_TAP_INTERVAL_MS)).toHaveBeenCalledTimes(2);
  });
});

it.each([Button, IconButton])('counts every press of a repeatable %p', async (Control) => {
  expect(await pressTwice(Control, 0, { isRepeatable: true })).toHaveBeenCalledTimes(2);
});
