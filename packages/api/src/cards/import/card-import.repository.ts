import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database.ts';
import type { CardDefinition, MissionDefinition, PackDefinition } from './card-import.schemas.ts';

type RenderedCard = Omit<CardDefinition, 'image'> & { packId: string; number: number; image: Buffer };

/** `isHallApproximate` is null when the hall does not exist. */
type MissionReferences = { hasPack: boolean; isHallApproximate: boolean | null };

@Injectable()
export class CardImportRepository {
  /** Sets stock_left to `stockTotal` minus the packs already claimed. Returns false when that would be negative. */
  async upsertPack(transaction: Queryable, pack: Omit<PackDefinition, 'cards'>): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO card_packs AS stored (id, series, stock_total, stock_left, cards_per_pack, rarity_percents)
       VALUES ($1, $2, $3, $3, $4, $5)
           ON CONFLICT (id) DO UPDATE
          SET series = $2, stock_total = $3, stock_left = $3 - (stored.stock_total - stored.stock_left),
              cards_per_pack = $4, rarity_percents = $5
        WHERE $3 >= stored.stock_total - stored.stock_left`,
      [pack.id, pack.series, pack.stockTotal, pack.cardsPerPack, pack.rarityPercents],
    );
    return rowCount === 1;
  }

  /** Returns false when the card's id belongs to another pack. */
  async upsertCard(transaction: Queryable, card: RenderedCard): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `INSERT INTO cards (id, pack_id, number, name, description, rarity, image)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (id) DO UPDATE
          SET number = $3, name = $4, description = $5, rarity = $6, image = $7
        WHERE cards.pack_id = $2`,
      [card.id, card.packId, card.number, card.name, card.description, card.rarity, card.image],
    );
    return rowCount === 1;
  }

  /** Returns the ids of the stored cards that `pack` does not list. */
  async listOmittedCardIds(transaction: Queryable, pack: PackDefinition): Promise<string[]> {
    const { rows } = await transaction.query<{ id: string }>(
      'SELECT id FROM cards WHERE pack_id = $1 AND id <> ALL($2)',
      [pack.id, pack.cards.map((card) => card.id)],
    );
    return rows.map((row) => row.id);
  }

  async getMissionReferences(
    transaction: Queryable,
    { rewardPackId, hallId }: MissionDefinition,
  ): Promise<MissionReferences> {
    const { rows } = await transaction.query<MissionReferences>(
      `SELECT EXISTS (SELECT FROM card_packs WHERE id = $1) AS "hasPack",
              (SELECT is_location_approximate FROM halls WHERE id = $2) AS "isHallApproximate"`,
      [rewardPackId, hallId],
    );
    return rows[0];
  }

  /** Returns false when kind, target or hallId would change although a member has progress. */
  async upsertMission(transaction: Queryable, mission: MissionDefinition): Promise<boolean> {
    const { id, title, kind, target, hallId, startsAt, endsAt, rewardPackId } = mission;
    const { rowCount } = await transaction.query(
      `INSERT INTO missions AS stored (id, title, kind, target, hall_id, starts_at, ends_at, reward_pack_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT (id) DO UPDATE
          SET title = $2, kind = $3, target = $4, hall_id = $5, starts_at = $6, ends_at = $7, reward_pack_id = $8
        WHERE (stored.kind, stored.target, stored.hall_id) IS NOT DISTINCT FROM ($3, $4, $5)
           OR NOT EXISTS (SELECT FROM mission_progress WHERE mission_id = $1)`,
      [id, title, kind, target, hallId, startsAt, endsAt, rewardPackId],
    );
    return rowCount === 1;
  }
}
