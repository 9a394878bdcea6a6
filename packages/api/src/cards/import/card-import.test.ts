import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildMission,
  buildPack,
  claimReward,
  completeMission,
  getCollection,
  getMission,
} from '../../../test/support/cards.ts';
import { useCommandService } from '../../../test/support/command-service.ts';
import { createHall } from '../../../test/support/halls.ts';
import { createMember } from '../../../test/support/members.ts';
import { useTestApp } from '../../../test/support/test-app.ts';
import { CardImportModule } from './card-import.module.ts';
import { CardImportService } from './card-import.service.ts';

const app = useTestApp();
const getService = useCommandService(app, CardImportModule, CardImportService);
let member;

beforeAll(async () => {
  member = await createMember(app);
  await createHall(app, { id: 'exact' });
  await createHall(app, { id: 'approximate', isLocationApproximate: true });
  await writeFile(
    join(app.config.MEDIA_DIRECTORY, 'card.svg'),
    '<svg xmlns="http://www.w3.org/2000/svg" width="5" height="7"/>',
  );
});

function runImport(input) {
  return getService().importCards(input, app.config.MEDIA_DIRECTORY);
}

async function findPack(packId) {
  return (await getCollection(app, member)).packs.find(({ id }) => id === packId);
}

it.each([
  [{ hallId: 'approximate' }, 'has an approximate position'],
  [{ hallId: 'unknown' }, 'hallId (unknown)'],
  [{ rewardPackId: 'unknown' }, 'rewardPackId (unknown)'],
  [{ kind: 'spending' }, 'missions[0].kind'],
  [{ kind: 'visit', hallId: 'exact', target: 2 }, 'target must be 1'],
  [{ endsAt: '2027-02-01' }, 'must be a time with an offset'],
  [{ endsAt: '2026-01-01T00:00:00Z' }, 'endsAt must be after startsAt'],
  [{ hallID: 'exact' }, 'hallID'],
])('imports nothing when a mission has %j', async (overrides, expectedMessage) => {
  const pack = buildPack();
  const missions = [buildMission({ rewardPackId: pack.id, ...overrides })];

  await expect(runImport({ packs: [pack], missions })).rejects.toThrow(expectedMessage);
  expect(await findPack(pack.id)).toBeUndefined();
});

it.each([
  ['must sum to 100', () => ({ rarityPercents: { N: 50, R: 30, SR: 19 } })],
  ['rarities that have cards', (cards) => ({ cards: cards.slice(1) })],
  ['is repeated', (cards) => ({ cards: [...cards, cards[0]] })],
  ['image (absent.svg)', (cards) => ({ cards: cards.map((card) => ({ ...card, image: 'absent.svg' })) })],
])('rejects a pack with the message "%s"', async (expectedMessage, getOverrides) => {
  const pack = buildPack();

  await expect(runImport({ packs: [{ ...pack, ...getOverrides(pack.cards) }] })).rejects.toThrow(
    expectedMessage,
  );
});

it('reads a file that starts with a byte order mark', async () => {
  const filePath = join(app.config.MEDIA_DIRECTORY, 'series.json');
  await writeFile(filePath, `\uFEFF${JSON.stringify({ packs: [buildPack()] })}`);

  expect(await getService().importCardFile(filePath)).toEqual({
    packCount: 1,
    cardCount: 3,
    missionCount: 0,
  });
});

describe('after a claim', () => {
  const pack = buildPack({ stockTotal: 10 });
  const mission = buildMission({ rewardPackId: pack.id, hallId: 'exact' });

  beforeAll(async () => {
    await runImport({ packs: [pack], missions: [mission] });
    await completeMission(app, member, mission);
    await claimReward(app, member, mission).expect(200);
  });

  it.each([10, 30, 1])('keeps the claimed pack deducted from a stockTotal of %i', async (stockTotal) => {
    await runImport({ packs: [{ ...pack, stockTotal }], missions: [mission] });

    expect((await getMission(app, member, mission)).stockLeft).toBe(stockTotal - 1);
  });

  it.each([
    ['is below the number already claimed', { packs: [{ ...pack, stockTotal: 0 }] }],
    ['omits cards', { packs: [{ ...pack, cards: buildPack().cards }] }],
    ['belongs to another pack', { packs: [buildPack({ cards: pack.cards })] }],
    ['has progress', { missions: [{ ...mission, target: 2 }] }],
  ])('rejects a change with the message "%s"', async (expectedMessage, input) => {
    await expect(runImport(input)).rejects.toThrow(expectedMessage);
  });
});

describe('the shipped series', () => {
  beforeAll(() => getService().importCardFile('data/cards/neon-reel-1/series.json'));

  it('serves 12 distinct WebP images through imageUrl', async () => {
    const { cards } = await findPack('neon-reel-1');

    const responses = await Promise.all(
      cards.map((card) => app.http.get(card.imageUrl).expect('Content-Type', 'image/webp')),
    );

    expect(new Set(responses.map(({ body }) => body.toString('base64'))).size).toBe(12);
    expect(await sharp(responses[0].body).metadata()).toMatchObject({
      format: 'webp',
      width: 750,
      height: 1050,
    });
  });

  it('has missions that import', async () => {
    expect(await getService().importCardFile('data/cards/neon-reel-1/missions.json')).toMatchObject({
      missionCount: 4,
    });
  });
});
