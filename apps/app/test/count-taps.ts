import { fireEvent } from '@testing-library/react-native';

/** Returns the number of presses that `runSteps` makes, apart from a keypad's digits. */
export async function countTaps(runSteps) {
  const pressElement = fireEvent.press;
  let tapCount = 0;
  const spy = jest.spyOn(fireEvent, 'press').mockImplementation((element) => {
    if (!/^\d+$/.test(element.props.accessibilityLabel)) tapCount += 1;
    pressElement(element);
  });
  await runSteps().finally(() => spy.mockRestore());
  return tapCount;
}
