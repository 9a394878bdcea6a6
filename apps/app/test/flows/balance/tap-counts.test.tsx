import { screen } from '@testing-library/react-native';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import { countTaps } from '../../count-taps';
import { pressButton, pressKeys, typeNumber } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderSession } from '../../render-session';

it('adds ¥1,000 in one tap', async () => {
  await renderSession();
  expect(await countTaps(() => pressButton('+¥1,000'))).toBe(1);
  expect(playSessionCollection.listLoaded()).toMatchObject([{ investment: 1000 }]);
});

it("enters yesterday's result in four taps", async () => {
  await renderApp();
  const tapCount = await countTaps(async () => {
    await pressButton('Balance book');
    await pressButton('January 21st, 2027');
    await pressKeys('12000');
    await typeNumber('Out', '21500');
    await pressButton('Save');
  });
  expect(tapCount).toBe(4);
  expect(screen.getByLabelText('January 21st, 2027 · +¥9,500')).toBeOnTheScreen();
});

it('moves to another machine in four taps', async () => {
  await renderSession({ investment: 12_000 });
  const tapCount = await countTaps(async () => {
    await pressButton('End');
    await pressKeys('600');
    await pressButton('Move');
    await pressButton(/My Juggler V(?!I)/);
    await pressButton('Start counting');
  });
  expect(tapCount).toBe(4);
  expect(playSessionCollection.listLoaded().at(-1)).toMatchObject({
    status: 'active',
    investmentMedals: 600,
  });
});

it('ends a session with its medals and the cash received in three taps', async () => {
  await renderSession({ investment: 10_000, lendingRate: 46, exchangeRate: 5.6 });
  const tapCount = await countTaps(async () => {
    await pressButton('End');
    await pressKeys('1000');
    await typeNumber('Cash received (¥)', '17500');
    await pressButton('Exchange');
  });
  expect(tapCount).toBe(3);
  expect(screen.getByText('+¥7,500')).toBeOnTheScreen();
});
