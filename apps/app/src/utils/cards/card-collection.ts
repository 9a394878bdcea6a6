import type { CardPack, CollectionCard, DrawnCard } from '@/api/generated/client';
import { RARITIES_DESCENDING } from '@/constants/cards';

/** The fields that CollectionCard and DrawnCard share. */
export type CollectibleCard = Omit<DrawnCard, 'isNew'>;

export function countOwnedCards(pack: CardPack): number {
  return pack.cards.filter((card) => card.ownedCount > 0).length;
}

/** Sorts owned cards before missing ones, and the rarest first within each group. */
export function sortByOwnershipAndRarity(cards: CollectionCard[]): CollectionCard[] {
  return [...cards].sort(
    (left, right) =>
      Math.sign(right.ownedCount) - Math.sign(left.ownedCount) ||
      RARITIES_DESCENDING.indexOf(left.rarity) - RARITIES_DESCENDING.indexOf(right.rarity),
  );
}

/** Returns the probability that one draw from `pack` is `card`. */
export function getDrawProbability(pack: CardPack, { rarity }: CollectibleCard): number {
  return pack.rarityPercents[rarity] / 100 / pack.cards.filter((card) => card.rarity === rarity).length;
}

export function formatCardNumber(card: CollectibleCard): string {
  return `No.${String(card.number).padStart(2, '0')}`;
}
