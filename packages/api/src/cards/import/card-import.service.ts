import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { z } from 'zod';
import { Database, type Queryable } from '../../database/database.ts';
import { CardImportRepository } from './card-import.repository.ts';
import { cardImportSchema, type MissionDefinition, type PackDefinition } from './card-import.schemas.ts';

const IMAGE_SIZE = { width: 750, height: 1050 };
const IMAGE_QUALITY = 82;

export type CardImportResult = { packCount: number; cardCount: number; missionCount: number };

function renderImages(pack: PackDefinition, imageDirectory: string): Promise<Buffer[]> {
  return Promise.all(
    pack.cards.map((card) =>
      sharp(resolve(imageDirectory, card.image))
        .autoOrient()
        .resize(IMAGE_SIZE)
        .webp({ quality: IMAGE_QUALITY })
        .toBuffer()
        .catch((cause: Error) => {
          throw new Error(`image (${card.image}) of card (${card.id}) is unreadable: ${cause.message}`);
        }),
    ),
  );
}

@Injectable()
export class CardImportService {
  constructor(
    private readonly cardImportRepository: CardImportRepository,
    private readonly database: Database,
  ) {}

  /** Inserts or updates the packs and missions of `input`, all or none. Repeating an import changes nothing. */
  async importCards(input: unknown, imageDirectory = '.'): Promise<CardImportResult> {
    const result = cardImportSchema.safeParse(input);
    if (!result.success) throw new Error(z.prettifyError(result.error));
    const { packs, missions } = result.data;

    // The images are rendered before the transaction, because its lock on the card_packs rows blocks claims.
    const imagesByPack = await Promise.all(packs.map((pack) => renderImages(pack, imageDirectory)));
    await this.database.runTransaction(async (transaction) => {
      for (const [index, pack] of packs.entries())
        await this.storePack(transaction, pack, imagesByPack[index]);
      for (const mission of missions) await this.storeMission(transaction, mission);
    });
    return { packCount: packs.length, cardCount: imagesByPack.flat().length, missionCount: missions.length };
  }

  /** Image paths in the JSON file are relative to the file. TextDecoder removes a byte order mark. */
  async importCardFile(filePath: string): Promise<CardImportResult> {
    const input: unknown = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
    return this.importCards(input, dirname(filePath));
  }

  private async storePack(transaction: Queryable, pack: PackDefinition, images: Buffer[]): Promise<void> {
    if (!(await this.cardImportRepository.upsertPack(transaction, pack)))
      throw new Error(
        `stockTotal (${pack.stockTotal}) of pack (${pack.id}) is below the number already claimed`,
      );

    const omittedIds = await this.cardImportRepository.listOmittedCardIds(transaction, pack);
    if (omittedIds.length > 0)
      throw new Error(`Pack (${pack.id}) omits cards (${omittedIds.join(', ')}), which members may own`);

    for (const [index, card] of pack.cards.entries()) {
      if (
        !(await this.cardImportRepository.upsertCard(transaction, {
          ...card,
          packId: pack.id,
          number: index + 1,
          image: images[index],
        }))
      )
        throw new Error(`Card (${card.id}) of pack (${pack.id}) belongs to another pack`);
    }
  }

  private async storeMission(transaction: Queryable, mission: MissionDefinition): Promise<void> {
    const { id, hallId, rewardPackId } = mission;
    const { hasPack, isHallApproximate } = await this.cardImportRepository.getMissionReferences(
      transaction,
      mission,
    );
    if (!hasPack) throw new Error(`rewardPackId (${rewardPackId}) of mission (${id}) does not exist`);
    if (hallId !== null && isHallApproximate === null)
      throw new Error(`hallId (${hallId}) of mission (${id}) is not in the directory`);
    if (isHallApproximate)
      throw new Error(
        `hallId (${hallId}) of mission (${id}) has an approximate position, where check-in may fail`,
      );

    if (!(await this.cardImportRepository.upsertMission(transaction, mission)))
      throw new Error(`Mission (${id}) has progress, so its kind, target and hallId cannot change`);
  }
}
