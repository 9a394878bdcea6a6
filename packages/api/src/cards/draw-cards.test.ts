import { expect, it } from 'vitest';
import { drawCards } from './draw-cards.ts';

const CARDS = [
  { id: 'first-n', rarity: 'N' },
  { id: 'second-n', rarity: 'N' },
  { id: 'r', rarity: 'R' },
  { id: 'sr', rarity: 'SR' },
];
const RARITY_PERCENTS = { N: 70, R: 24, SR: 6 };

function drawWithSequence(cardsPerPack, randomValues) {
  const pack = { cardsPerPack, rarityPercents: RARITY_PERCENTS };
  return drawCards(pack, CARDS, (length) => randomValues.shift() % length);
}

it('matches the published odds exactly over all random values', () => {
  const percents = {};
  for (let rarityValue = 0; rarityValue < 100; rarityValue += 1) {
    for (const cardValue of [0, 1]) {
      const [{ id }] = drawWithSequence(1, [rarityValue, cardValue]);
      percents[id] = (percents[id] ?? 0) + 0.5;
    }
  }

  expect(percents).toEqual({ 'first-n': 35, 'second-n': 35, r: 24, sr: 6 });
});

it('puts the rarest card last', () => {
  expect(drawWithSequence(3, [99, 0, 0, 0, 80, 0]).map((card) => card.rarity)).toEqual(['N', 'R', 'SR']);
});
