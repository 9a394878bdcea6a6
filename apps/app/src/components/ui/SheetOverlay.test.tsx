import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { SheetOverlay } from './SheetOverlay';

function renderOverlay(platform, onRequestClose = () => {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <SheetOverlay onRequestClose={onRequestClose}>
      <Text>Content</Text>
    </SheetOverlay>,
  );
}

it('presents no Modal on iOS', () => {
  renderOverlay('ios');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it("dismisses the screen's keyboard on iOS", () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderOverlay('ios');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', 'accessibilityEscape'],
  ['android', 'requestClose'],
])('asks to close on %s after %s', (platform, eventName) => {
  const onRequestClose = jest.fn();
  renderOverlay(platform, onRequestClose);
  fireEvent(screen.getByText('Content'), eventName);
  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
