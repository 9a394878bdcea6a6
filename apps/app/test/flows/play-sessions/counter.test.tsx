import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { pressButton, setOnline, typeNumber, typeText } from '../../interactions';
import { renderCounter } from '../../render-counter';
import { renderSession } from '../../render-session';

const COUNTS = { games: 3000, big: 12, reg: 10 };

it.each([
  ['1/x.x', /^BIG 12 · 1\/250\.0/],
  ['a dash for a count of 0', /^REG 0 · —/],
])('shows a rate as %s', async (_, expected) => {
  await renderCounter({ games: 3000, big: 12 });
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('shows the combined bonus rate', async () => {
  await renderCounter(COUNTS);
  expect(screen.getByText('Combined 1/136.4')).toBeOnTheScreen();
});

it('restores "not counted" when the first tap of a koyaku is undone', async () => {
  await renderCounter();
  await pressButton(/^Grape/);
  await pressButton('Undo');
  expect(screen.getByLabelText(/^Grape — · Not counted/)).toBeOnTheScreen();
});

it('shows the payout of a koyaku on its tile', async () => {
  await renderCounter();
  expect(screen.getByLabelText(/^Grape .*Pays 8/)).toBeOnTheScreen();
});

it('subtracts in subtract mode', async () => {
  await renderCounter(COUNTS);
  await pressButton('Subtract mode');
  await pressButton(/BIG 12/);
  expect(screen.getByLabelText(/BIG 11/)).toBeOnTheScreen();
});

it('lets the player change the game count at which a koyaku was started', async () => {
  await renderCounter({ ...COUNTS, koyaku: { grape: 200 } });
  fireEvent(screen.getByLabelText(/^Grape/), 'longPress');
  await typeNumber('Counting since game', '1800');
  await pressButton('Apply');
  expect(screen.getByLabelText(/^Grape 200 · 1\/6\.0/)).toBeOnTheScreen();
});

it.each([
  ['Total games', '999999', 'Enter a value from 0 to 100,000'],
  ['REG', '3001', 'This is more than Total games (3,000)'],
  ['Solo REG', '11', 'The breakdown adds up to more than your own REG'],
])('names the cause when %s is typed as %s', async (label, text, message) => {
  await renderCounter(COUNTS);
  await pressButton('Enter counts');
  await typeNumber(label, text);
  await pressButton('Apply');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('asks for the game count when a bonus is tapped before any game', async () => {
  await renderCounter();
  await pressButton(/^BIG/);
  expect(screen.getByText('Enter the game count')).toBeOnTheScreen();
});

it('labels an AT machine with normal-play games and first hits, without REG', async () => {
  await renderCounter({ modelId: 'tokyo-ghoul' });
  expect(screen.getByText('Normal-play games 0G')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^AT first hit/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^REG/)).toBeNull();
});

it('disables Ask AI under the banner when offline', async () => {
  await renderSession(COUNTS);
  await setOnline(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
});

it('keeps counting when offline', async () => {
  await renderSession(COUNTS);
  await setOnline(false);
  await pressButton(/^BIG/);
  expect(screen.getByLabelText(/^BIG 13/)).toBeOnTheScreen();
});

it('stores a tap whose write failed when the banner is pressed', async () => {
  await renderSession(COUNTS);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await pressButton(/^BIG/);
  await pressButton(/Could not save to this device/);
  expect(await AsyncStorage.getItem('guest/play-sessions#0')).toContain('"big":13');
});

it.each([
  ['a short screen', { height: 667, fontScale: 1 }],
  ['large text', { height: 844, fontScale: 1.3 }],
])('keeps the estimate outside the scrolling counters with %s', async (_, size) => {
  Dimensions.set({ window: { width: 375, scale: 2, ...size } });
  await renderSession(COUNTS);
  const scrolledTexts = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap((view) => within(view).queryAllByTestId('estimate-card'));
  expect(scrolledTexts).not.toContain(screen.getByTestId('estimate-card'));
});

describe('a note over the length limit, after a change of tab', () => {
  const note = 'a'.repeat(501);

  beforeEach(async () => {
    await renderSession();
    await pressButton('Notes & photo', 'tab');
    await typeText('Machine behaviour', note);
    await pressButton('Counters', 'tab');
  });

  it('is still in its field', async () => {
    await pressButton('Notes & photo', 'tab');
    expect(screen.getByLabelText('Machine behaviour')).toHaveDisplayValue(note);
  });

  it('makes Back ask before discarding', async () => {
    await pressButton('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});
