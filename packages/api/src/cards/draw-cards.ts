import { randomInt } from 'node:crypto';
import { RARITIES, type CardPack, type Rarity } from './cards.schemas.ts';

/**
 * Draws each card independently: a rarity by `rarityPercents`, then one of that rarity's cards with equal chances.
 * The rarest cards come last. `getRandomIndex` returns an integer from 0 to `length` − 1.
 */
export function drawCards<Card extends { rarity: Rarity }>(
  { cardsPerPack, rarityPercents }: Pick<CardPack, 'cardsPerPack' | 'rarityPercents'>,
  cards: Card[],
  getRandomIndex: (length: number) => number = randomInt,
): Card[] {
  const weightedRarities = RARITIES.flatMap((rarity) =>
    Array.from({ length: rarityPercents[rarity] }, () => rarity),
  );

  function drawCard(): Card {
    const rarity = weightedRarities[getRandomIndex(weightedRarities.length)];
    const candidates = cards.filter((card) => card.rarity === rarity);
    return candidates[getRandomIndex(candidates.length)];
  }

  return Array.from({ length: cardsPerPack }, drawCard).sort(
    (left, right) => RARITIES.indexOf(left.rarity) - RARITIES.indexOf(right.rarity),
  );
}
