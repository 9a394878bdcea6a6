import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { BottomSheet } from './BottomSheet';
import { SheetProvider } from './SheetProvider';

jest.useFakeTimers();

/** Returns the onClose mock. */
function renderSheet(hasUnsavedInput) {
  const onClose = jest.fn();
  render(
    <BottomSheet
      title="Title"
      onClose={onClose}
      hasUnsavedInput={hasUnsavedInput}
      footer={<Text>Footer</Text>}
    >
      <Text>Content</Text>
    </BottomSheet>,
    { wrapper: SheetProvider },
  );
  return onClose;
}

function pressButton(messageKey) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t(messageKey) }));
}

it('closes at once without unsaved input', () => {
  const onClose = renderSheet(false);
  pressButton('common.close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("asks before the system's back gesture discards unsaved input", () => {
  const onClose = renderSheet(true);
  fireEvent(screen.getByText('Content'), 'accessibilityEscape');
  expect(screen.getByText(i18n.t('common.discardInputTitle'))).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the discard is confirmed', () => {
  const onClose = renderSheet(true);
  pressButton('common.close');
  pressButton('common.discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('restores the footer when the discard is cancelled', () => {
  const onClose = renderSheet(true);
  pressButton('common.close');
  pressButton('common.keepEditing');
  expect(screen.getByText('Footer')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
