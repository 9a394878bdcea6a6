import { randomUUID } from 'node:crypto';
import { HallsRepository } from '../../src/halls/halls.repository.ts';

export async function createHall(app, overrides = {}) {
  const hall = {
    id: `test_${randomUUID()}`,
    name: 'テストホール',
    prefecture: '東京都',
    address: '東京都千代田区',
    lat: 35.6812,
    lng: 139.7671,
    openTime: null,
    closeTime: null,
    slotCount: null,
    pachinkoCount: null,
    isLocationApproximate: false,
    isUnconfirmed: false,
    source: 'test',
    ...overrides,
  };
  await app.nest.get(HallsRepository).upsertHalls(app.database, [hall]);
  return hall;
}
