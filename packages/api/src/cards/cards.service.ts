import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock.ts';
import { Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { CardsRepository } from './cards.repository.ts';
import type { CardCollection, OwnedPack, PackOpening } from './cards.schemas.ts';
import { drawCards } from './draw-cards.ts';
import { PacksRepository, type PackReward } from './packs.repository.ts';

@Injectable()
export class CardsService {
  constructor(
    private readonly cardsRepository: CardsRepository,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly packsRepository: PacksRepository,
  ) {}

  /** A guest, whose `userId` is undefined, gets every series with nothing owned. */
  async getCollection(userId: string | undefined): Promise<CardCollection> {
    const [packs, cards, unopenedPacks] = await Promise.all([
      this.packsRepository.listPacks(),
      this.cardsRepository.listCards(this.database, userId),
      userId ? this.packsRepository.listUnopenedPacks(userId) : [],
    ]);
    return {
      unopenedPacks,
      packs: packs.map((pack) => ({ ...pack, cards: cards.filter((card) => card.packId === pack.id) })),
    };
  }

  async getImage(cardId: string): Promise<Buffer> {
    const image = await this.cardsRepository.findImage(cardId);
    if (!image) throw new ApiError('not_found', `cardId (${cardId}) does not exist`);
    return image;
  }

  /**
   * Takes one pack from the stock, or throws sold_out. Repeating the call with the same `reward` returns the same
   * pack.
   */
  async grantPack(transaction: Queryable, reward: PackReward): Promise<OwnedPack> {
    const isInserted = await this.packsRepository.insertOwnedPack(
      transaction,
      reward,
      this.clock.getCurrentDate(),
    );
    const ownedPack = await this.packsRepository.getOwnedPack(transaction, reward);
    // decrementStock locks the card_packs row, which blocks other claims until the commit, so it runs last.
    if (isInserted && !(await this.packsRepository.decrementStock(transaction, reward.packId)))
      throw new ApiError('sold_out', `stockLeft of pack (${reward.packId}) is 0`);
    return ownedPack;
  }

  /** The first call draws and stores the cards; every call returns them. */
  async openPack(userId: string, ownedPackId: string): Promise<PackOpening> {
    await this.database.runMemberTransaction([userId], (transaction) =>
      this.drawUnopenedPack(transaction, userId, ownedPackId),
    );
    const cards = await this.cardsRepository.listDrawnCards(userId, ownedPackId);
    if (cards.length === 0) throw new ApiError('not_found', `The member has no pack (${ownedPackId})`);
    return { cards };
  }

  private async drawUnopenedPack(transaction: Queryable, userId: string, ownedPackId: string): Promise<void> {
    await this.packsRepository.lockUnopenedPacks(transaction, userId);
    const pack = await this.packsRepository.markPackOpened(
      transaction,
      userId,
      ownedPackId,
      this.clock.getCurrentDate(),
    );
    if (!pack) return;

    const cards = await this.cardsRepository.listCards(transaction, userId);
    const seriesCards = cards.filter((card) => card.packId === pack.id);
    const drawnCards = drawCards(pack, seriesCards).map((card, index, draws) => ({
      ...card,
      isNew: card.ownedCount === 0 && draws.indexOf(card) === index,
    }));
    await this.cardsRepository.insertDrawnCards(transaction, ownedPackId, drawnCards);
  }
}
