import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { SLOT_MODELS } from '../../counting';
import { advanceTime, pressButton, pressKeys, typeNumber } from '../../interactions';
import { renderCounter } from '../../render-counter';

async function logHit(digits, typeLabel) {
  await pressButton('Hit');
  await pressKeys(digits);
  await pressButton(typeLabel);
}

describe('on Monkey Turn V', () => {
  beforeEach(() => renderCounter({ modelId: 'monkey-turn-v' }));

  async function enterCurrentCount(digits) {
    await pressButton(/^Now/);
    await pressKeys(digits);
    await pressButton('Apply');
  }

  it('derives the first-hit rate from the log', async () => {
    await logHit('301', 'AT first hit');
    await logHit('88', 'AT first hit');
    expect(screen.getByLabelText(/^AT first hit 2 · 1\/194\.5/)).toBeOnTheScreen();
  });

  it('rejects a game count above 9,999', async () => {
    await logHit('45600', 'AT first hit');
    expect(screen.getByText('Enter a value from 0 to 9,999')).toBeOnTheScreen();
  });

  it('adds the medals won to a row', async () => {
    await logHit('301', 'AT first hit');
    await pressButton(/\+ Details/);
    await pressKeys('612');
    await pressButton('Apply');
    expect(screen.getByText('612 medals')).toBeOnTheScreen();
  });

  it('deletes a row', async () => {
    await logHit('301', 'AT first hit');
    await pressButton(/\+ Details/);
    await pressButton('Delete');
    expect(screen.getByLabelText(/^AT first hit 0/)).toBeOnTheScreen();
  });

  it('shows the distance to the ceiling with its reward', async () => {
    await enterCurrentCount('412');
    expect(screen.getByText('383G')).toBeOnTheScreen();
    expect(screen.getByText('AT at 795G+α')).toBeOnTheScreen();
  });

  it('shortens the ceiling after a setting change', async () => {
    await enterCurrentCount('412');
    fireEvent(screen.getByLabelText('Setting was changed this morning'), 'valueChange', true);
    await advanceTime();
    expect(screen.getByText('83G')).toBeOnTheScreen();
  });

  it('counts a cycle with one tap', async () => {
    await pressButton(/^Cycles done/);
    expect(screen.getByText('5 cycles left')).toBeOnTheScreen();
  });
});

it('continues the misses from sitting down part-way', async () => {
  await renderCounter({ modelId: 'seishun-buta-yarou' });
  await pressButton(/^Sat down part-way/);
  await pressKeys('400');
  await typeNumber('Misses in CZ', '2');
  await pressButton('Apply');
  await logHit('450', 'CZ');
  expect(screen.getByText('3 misses left')).toBeOnTheScreen();
});

it('keeps the start games when only the cycles at sitting down are typed', async () => {
  await renderCounter({ modelId: 'monkey-turn-v', games: 400, startCounts: { games: 400, big: 0, reg: 0 } });
  await pressButton(/^Sat down part-way/);
  await typeNumber('Cycles done since AT', '2');
  await pressButton('Apply');
  expect(screen.getByText('395G')).toBeOnTheScreen();
});

it.each([
  ['its distance', { games: 700 }, /To ceiling 800G/],
  ['its limit while the current count is unknown', { games: 900, big: 2 }, /Ceiling · .* 1,500G/],
])('shows the nearest ceiling beside a quit verdict with %s', async (_, counts, expected) => {
  await renderCounter({ modelId: 'valvrave-2', hallTendency: undefined, ...counts });
  await pressButton('Hints', 'tab');
  expect(within(screen.getByTestId('estimate-card')).getByText(expected)).toBeOnTheScreen();
});

it('renders the counter of every slot in the catalogue', async () => {
  const { id } = await renderCounter({ games: 600, big: 2 });
  const failingIds = SLOT_MODELS.map((model) => model.id).filter((modelId) => {
    act(() => updatePlaySession(id, { modelId }));
    return !screen.queryByLabelText(/ 2 · 1\/300\.0/) || screen.queryByText(/undefined|NaN|{{/);
  });
  expect(failingIds).toEqual([]);
}, 120_000);
