import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { FormScrollView } from './FormScrollView';

/** The viewport spans 100 to 400 in the window and is scrolled by 50. Returns the scrollTo mock. */
function focusField(fieldRect) {
  const ref = createRef();
  render(
    <FormScrollView ref={ref}>
      <TextInput aria-label="Field" />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Field'), 'focus', {
    stopPropagation: () => {},
    target: { getBoundingClientRect: () => fieldRect },
    currentTarget: { scrollTop: 50, getBoundingClientRect: () => ({ top: 100, bottom: 400 }) },
  });
  return ref.current.scrollTo.mockClear();
}

function showKeyboard() {
  KeyboardEvents.addListener.mock.lastCall[1]();
}

it('scrolls a covered field above the keyboard', () => {
  const scrollTo = focusField({ top: 550, bottom: 600 });
  showKeyboard();
  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('keeps the top of a field that is taller than the viewport', () => {
  const scrollTo = focusField({ top: 200, bottom: 900 });
  showKeyboard();
  expect(scrollTo).toHaveBeenCalledWith({ y: 150 });
});

it('does not scroll for a visible field', () => {
  const scrollTo = focusField({ top: 200, bottom: 250 });
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for a field that has lost focus', () => {
  const scrollTo = focusField({ top: 550, bottom: 600 });
  fireEvent(screen.getByLabelText('Field'), 'blur');
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});
