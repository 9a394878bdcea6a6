import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import type { CollectionCard, DrawnCard } from './cards.schemas.ts';

/** The hash changes the URL whenever the image changes, so that clients may cache it indefinitely. */
const CARD_COLUMNS = `cards.id, pack_id AS "packId", number, name, description, rarity,
  '/cards/' || cards.id || '/image?v=' || image_hash AS "imageUrl"`;

@Injectable()
export class CardsRepository {
  constructor(private readonly database: Database) {}

  /** Returns every card, with the copies that `userId` owns. */
  async listCards(queryable: Queryable, userId: string | undefined): Promise<CollectionCard[]> {
    const { rows } = await queryable.query<CollectionCard>(
      `SELECT ${CARD_COLUMNS}, coalesce(owned_count, 0) AS "ownedCount", obtained_at AS "obtainedAt"
         FROM cards
         LEFT JOIN (SELECT card_id, count(*)::integer AS owned_count, min(obtained_at) AS obtained_at
                      FROM owned_cards
                     WHERE user_id = $1
                     GROUP BY card_id) AS owned ON card_id = cards.id
        ORDER BY number`,
      [userId],
    );
    return rows;
  }

  async insertDrawnCards(transaction: Queryable, ownedPackId: string, cards: DrawnCard[]): Promise<void> {
    await transaction.query(
      `INSERT INTO owned_cards (owned_pack_id, draw_index, user_id, card_id, obtained_at, is_new)
       SELECT id, draw_index, user_id, card_id, opened_at, is_new
         FROM owned_packs, unnest($2::text[], $3::boolean[]) WITH ORDINALITY AS drawn (card_id, is_new, draw_index)
        WHERE id = $1`,
      [ownedPackId, cards.map((card) => card.id), cards.map((card) => card.isNew)],
    );
  }

  async listDrawnCards(userId: string, ownedPackId: string): Promise<DrawnCard[]> {
    const { rows } = await this.database.query<DrawnCard>(
      `SELECT ${CARD_COLUMNS}, is_new AS "isNew"
         FROM owned_cards JOIN cards ON cards.id = card_id
        WHERE user_id = $1 AND owned_pack_id = $2
        ORDER BY draw_index`,
      [userId, ownedPackId],
    );
    return rows;
  }

  async findImage(cardId: string): Promise<Buffer | undefined> {
    const { rows } = await this.database.query<{ image: Buffer }>('SELECT image FROM cards WHERE id = $1', [
      cardId,
    ]);
    return rows.at(0)?.image;
  }
}
