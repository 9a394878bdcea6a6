import { screen } from '@testing-library/react-native';
import { BreathingScreen } from '@/screens/calm-chat/BreathingScreen';
import { advanceTime, pressButton, setOnline } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

it('starts from the chat while offline', async () => {
  await renderApp({ path: 'calm' });
  await setOnline(false);
  await pressButton(/Breathe/);
  await pressButton('Start');
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
});

describe('a running exercise', () => {
  beforeEach(async () => {
    await renderScreen(BreathingScreen);
    await pressButton('Start');
  });

  it.each([
    [3, 'Breathe in'],
    [4, 'Breathe out'],
    [10, 'Breathe in'],
    [59, 'Breathe out'],
    [60, 'Well done'],
  ])('after %i seconds shows "%s"', async (seconds, expectedText) => {
    await advanceTime(seconds * 1000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('resets the timer on Stop', async () => {
    await advanceTime(5000);
    await pressButton('Stop');
    await advanceTime(5000);
    expect(screen.getByText('60 s')).toBeOnTheScreen();
  });
});
