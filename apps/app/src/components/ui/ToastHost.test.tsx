import { act, render, screen } from '@testing-library/react-native';
import { showToast } from '@/utils/toast';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

function Hosts({ hasSheet }) {
  return (
    <>
      <ToastHost />
      {hasSheet && <ToastHost />}
    </>
  );
}

it("keeps a toast that was shown just before its sheet's host closed", () => {
  render(<Hosts hasSheet />);
  act(() => showToast('success', 'Saved'));
  screen.rerender(<Hosts hasSheet={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('repeats a toast in the host of a sheet that opens just after it', () => {
  render(<Hosts hasSheet={false} />);
  act(() => showToast('success', 'Mission complete'));
  screen.rerender(<Hosts hasSheet />);
  expect(screen.getAllByText('Mission complete')).toHaveLength(2);
});
