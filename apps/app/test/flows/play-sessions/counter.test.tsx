import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { pressButton, setOnline, typeNumber } from '../../interactions';
import { renderSession } from '../../render-session';

const COUNTS = { games: 3000, big: 12, reg: 10 };

it('shows a rate as 1/x.x and a count of 0 as a dash', async () => {
  await renderSession({ games: 3000, big: 12 });
  expect(screen.getByLabelText(/^BIG 12 · 1\/250\.0/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^REG 0 · —/)).toBeOnTheScreen();
});

it('shows the combined bonus rate', async () => {
  await renderSession(COUNTS);
  expect(screen.getByText('Combined 1/136.4')).toBeOnTheScreen();
});

it('restores "not counted" when the first tap of a koyaku is undone', async () => {
  await renderSession();
  await pressButton(/^Grape/);
  await pressButton('Undo');
  expect(screen.getByLabelText(/^Grape — · Not counted/)).toBeOnTheScreen();
});

it('tells a beginner what a koyaku pays', async () => {
  await renderSession();
  expect(screen.getByLabelText(/^Grape .*Pays 8/)).toBeOnTheScreen();
});

it('subtracts in subtract mode', async () => {
  await renderSession(COUNTS);
  await pressButton('Subtract mode');
  await pressButton(/BIG 12/);
  expect(screen.getByLabelText(/BIG 11/)).toBeOnTheScreen();
});

it('lets the player change the game count at which a koyaku was started', async () => {
  await renderSession({ ...COUNTS, koyaku: { grape: 200 } });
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
  await renderSession(COUNTS);
  await pressButton('Enter counts');
  await typeNumber(label, text);
  await pressButton('Apply');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('asks for the game count when a bonus is tapped before any game', async () => {
  await renderSession();
  await pressButton(/^BIG/);
  expect(screen.getByText('Enter the game count')).toBeOnTheScreen();
});

it('labels an AT machine with normal-play games and first hits, without REG', async () => {
  await renderSession({ modelId: 'tokyo-ghoul' });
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
  await renderSession({ games: 3000, big: 12, reg: 10 });
  const scrolledTexts = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap((view) => within(view).queryAllByTestId('estimate-card'));
  expect(scrolledTexts).not.toContain(screen.getByTestId('estimate-card'));
});
