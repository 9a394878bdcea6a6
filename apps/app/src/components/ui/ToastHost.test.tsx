import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { showToast } from '@/utils/toast';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

function Hosts({ hasSheet }) {
  return (
    <>
      <View testID="sheet">{hasSheet && <ToastHost />}</View>
      <ToastHost />
    </>
  );
}

beforeEach(() => void render(<Hosts hasSheet={false} />));

it("keeps a toast that was shown just before its sheet's host closed", () => {
  screen.rerender(<Hosts hasSheet />);
  act(() => showToast('success', 'Saved'));
  screen.rerender(<Hosts hasSheet={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('moves a toast into a sheet that opens just after it', () => {
  act(() => showToast('success', 'Mission complete'));
  screen.rerender(<Hosts hasSheet />);
  expect(within(screen.getByTestId('sheet')).getByText('Mission complete')).toBeOnTheScreen();
});

it('shows a toast in the open sheet after an earlier one has timed out behind it', () => {
  act(() => showToast('success', 'Saved'));
  act(() => jest.advanceTimersByTime(2000));
  screen.rerender(<Hosts hasSheet />);
  act(() => jest.advanceTimersByTime(5000));
  act(() => showToast('error', 'Failed'));
  expect(within(screen.getByTestId('sheet')).getByText('Failed')).toBeOnTheScreen();
});
