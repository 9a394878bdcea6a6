import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';
import { FLIP_DELAY_MS, TEAR_DURATION_MS } from '@/constants/cards';
import { CARDS, OWNED_PACK, renderCards } from '../../cards';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton } from '../../interactions';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const OPENING = {
  cards: [
    { ...CARDS[0], ownedCount: undefined, isNew: false },
    { ...CARDS[3], ownedCount: undefined, isNew: true },
  ],
};

beforeEach(() => {
  impactAsync.mockClear();
  useReducedMotion.mockReturnValue(false);
});

async function openPack(handleRequest = () => OPENING) {
  await renderCards({
    path: 'packs/owned',
    unopenedPacks: [OWNED_PACK, { ...OWNED_PACK, id: 'second', series: { en: 'Second series' } }],
    api: { 'POST /packs/owned/open': handleRequest },
  });
  await pressButton('Open pack');
}

async function revealFirstCard() {
  await openPack();
  await advanceTime(TEAR_DURATION_MS);
  await advanceTime(FLIP_DELAY_MS.N);
}

it('reveals one card at a time, then all of them', async () => {
  await revealFirstCard();
  expect(screen.getByText('About Cherries')).toBeOnTheScreen();

  await pressButton('Next card');
  expect(screen.queryByText('About Dragon')).toBeNull();
  await advanceTime(FLIP_DELAY_MS.SR);
  expect(screen.getByText('About Dragon')).toBeOnTheScreen();

  await pressButton('See all cards');
  expect(screen.getAllByRole('button', { name: /^No\./ })).toHaveLength(2);
});

it('plays the burst and heavy haptics only for an SR card', async () => {
  await revealFirstCard();
  expect(screen.queryByTestId('super-rare-burst')).toBeNull();
  expect(impactAsync).not.toHaveBeenCalledWith('heavy');

  await pressButton('Next card');
  await advanceTime(FLIP_DELAY_MS.SR);
  expect(screen.getByTestId('super-rare-burst')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

it('stays on the summary after a skip during the tear', async () => {
  await openPack();
  await pressButton('Skip');
  await advanceTime(TEAR_DURATION_MS);
  expect(screen.getByRole('button', { name: 'No.04 · Dragon · Super rare · New' })).toBeOnTheScreen();
});

it('shows the summary at once under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await openPack();
  expect(screen.getByText('Added to your collection')).toBeOnTheScreen();
});

it('retries a failed opening', async () => {
  await openPack(jest.fn(() => OPENING).mockRejectedValueOnce(createApiError(500, 'internal_error')));
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

it('continues with the next pack sealed', async () => {
  await openPack();
  await pressButton('Skip');
  await pressButton('Next pack');
  expect(screen.getByText('Second series')).toBeOnTheScreen();
});
