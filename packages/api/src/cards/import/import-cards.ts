import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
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

async function storePack(
  repository: CardImportRepository,
  pack: PackDefinition,
  images: Buffer[],
): Promise<void> {
  if (!(await repository.upsertPack(pack)))
    throw new Error(
      `stockTotal (${pack.stockTotal}) of pack (${pack.id}) is below the number already claimed`,
    );

  const omittedIds = await repository.listOmittedCardIds(pack);
  if (omittedIds.length > 0)
    throw new Error(`Pack (${pack.id}) omits cards (${omittedIds.join(', ')}), which members may own`);

  for (const [index, card] of pack.cards.entries()) {
    if (!(await repository.upsertCard({ ...card, packId: pack.id, number: index + 1, image: images[index] })))
      throw new Error(`Card (${card.id}) of pack (${pack.id}) belongs to another pack`);
  }
}

async function storeMission(repository: CardImportRepository, mission: MissionDefinition): Promise<void> {
  const { id, hallId, rewardPackId } = mission;
  const { hasPack, isHallApproximate } = await repository.getMissionReferences(mission);
  if (!hasPack) throw new Error(`rewardPackId (${rewardPackId}) of mission (${id}) does not exist`);
  if (hallId !== null && isHallApproximate === null)
    throw new Error(`hallId (${hallId}) of mission (${id}) is not in the directory`);
  if (isHallApproximate)
    throw new Error(
      `hallId (${hallId}) of mission (${id}) has an approximate position, where check-in may fail`,
    );

  if (!(await repository.upsertMission(mission)))
    throw new Error(`Mission (${id}) has progress, so its kind, target and hallId cannot change`);
}

/** Inserts or updates the packs and missions of `input`, all or none. Repeating an import changes nothing. */
export async function importCards(
  database: Database,
  input: unknown,
  imageDirectory = '.',
): Promise<CardImportResult> {
  const result = cardImportSchema.safeParse(input);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const { packs, missions } = result.data;

  // Rendering precedes the transaction, whose lock on the stock blocks claims.
  const imagesByPack = await Promise.all(packs.map((pack) => renderImages(pack, imageDirectory)));
  await database.runTransaction(async (transaction) => {
    const repository = new CardImportRepository(transaction);
    for (const [index, pack] of packs.entries()) await storePack(repository, pack, imagesByPack[index]);
    for (const mission of missions) await storeMission(repository, mission);
  });
  return { packCount: packs.length, cardCount: imagesByPack.flat().length, missionCount: missions.length };
}

/** Image paths in the JSON file are relative to the file. TextDecoder removes a byte order mark. */
export async function importCardFile(database: Database, filePath: string): Promise<CardImportResult> {
  const input: unknown = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  return importCards(database, input, dirname(filePath));
}
