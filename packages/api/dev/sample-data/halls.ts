import type { INestApplicationContext } from '@nestjs/common';
import { Database } from '../../src/database/database.ts';
import { HallsRepository, type HallRecord } from '../../src/halls/halls.repository.ts';
import { ModelsService } from '../../src/models/models.service.ts';

const COMMON_FIELDS = {
  prefecture: '東京都',
  openTime: '10:00',
  closeTime: '22:45',
  isLocationApproximate: false,
  isUnconfirmed: false,
  source: 'sample',
} as const;

/** Fictional halls at fictional addresses. */
const SAMPLE_HALLS: HallRecord[] = [
  {
    ...COMMON_FIELDS,
    id: 'sample_shinjuku',
    name: 'サンプルホール新宿',
    address: '東京都新宿区見本町1-2-3',
    lat: 35.6915,
    lng: 139.7015,
    slotCount: 412,
    pachinkoCount: 380,
  },
  {
    ...COMMON_FIELDS,
    id: 'sample_nishiguchi',
    name: 'サンプルホール西口',
    address: '東京都新宿区見本町4-5-6',
    lat: 35.6908,
    lng: 139.6968,
    slotCount: 268,
    pachinkoCount: 120,
  },
  {
    ...COMMON_FIELDS,
    id: 'sample_sanchome',
    name: 'サンプルホール三丁目',
    address: '東京都新宿区見本町3-7-8',
    lat: 35.6905,
    lng: 139.7058,
    slotCount: 190,
    pachinkoCount: 240,
  },
  {
    ...COMMON_FIELDS,
    id: 'sample_ikebukuro',
    name: 'サンプルホール池袋',
    address: '東京都豊島区見本町2-9-1',
    lat: 35.7302,
    lng: 139.7128,
    slotCount: 320,
    pachinkoCount: 296,
  },
];

/** Each model's share of a hall's slotCount or pachinkoCount. */
const SHARES_BY_MODEL_ID: Record<string, number> = {
  'my-juggler-v': 0.18,
  'smart-hokuto-no-ken': 0.14,
  'neo-im-juggler-ex': 0.12,
  'tokyo-ghoul': 0.1,
  'monkey-turn-v': 0.08,
  'king-hanahana': 0.06,
  'okidoki-gold': 0.05,
  'shin-hanabi': 0.02,
  'p-evangelion-15': 0.12,
  'p-oumi-monogatari-5': 0.1,
};

export async function loadSampleHalls(app: INestApplicationContext): Promise<void> {
  const hallsRepository = app.get(HallsRepository);
  // Skips existing sample halls, because loading them again would undo approved suggestions.
  if (await hallsRepository.findHall(SAMPLE_HALLS[0].id)) return;
  const models = (await app.get(ModelsService).listModels()).filter(({ id }) => id in SHARES_BY_MODEL_ID);
  const installedModels = SAMPLE_HALLS.flatMap(({ id: hallId, slotCount, pachinkoCount }) => [
    ...models.map(({ id, name, kind }) => ({
      hallId,
      modelId: id,
      modelName: name,
      units: Math.round(SHARES_BY_MODEL_ID[id] * Number(kind === 'slot' ? slotCount : pachinkoCount)),
    })),
    { hallId, modelId: null, modelName: 'サンプルスロット777', units: 2 },
  ]);
  await app.get(Database).runTransaction(async (transaction) => {
    await hallsRepository.upsertHalls(transaction, SAMPLE_HALLS);
    await hallsRepository.replaceInstalledModels(transaction, installedModels);
  });
}
