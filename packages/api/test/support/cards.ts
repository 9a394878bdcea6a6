import { randomUUID } from 'node:crypto';
import { getDistanceMeters, LANGUAGES } from '@rokuscope/shared';
import { RARITIES } from '../../src/cards/cards.schemas.ts';
import { CardImportRepository } from '../../src/cards/import/card-import.repository.ts';
import { createMember } from './members.ts';

const METERS_PER_DEGREE = getDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

function buildLocalizedText(text) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, `${text} (${language})`]));
}

/** Returns an import file's pack with one card of each rarity. */
export function buildPack(overrides) {
  const id = randomUUID();
  return {
    id,
    series: buildLocalizedText('Series'),
    stockTotal: 100,
    cardsPerPack: 3,
    rarityPercents: { N: 50, R: 30, SR: 20 },
    cards: RARITIES.map((rarity) => ({
      id: `${id}-${rarity}`,
      rarity,
      image: 'card.svg',
      name: buildLocalizedText(rarity),
      description: buildLocalizedText('Description'),
    })),
    ...overrides,
  };
}

export function buildMission(overrides) {
  return {
    id: randomUUID(),
    title: buildLocalizedText('Mission'),
    kind: 'checkinCount',
    target: 1,
    hallId: null,
    startsAt: '2027-01-01T00:00:00+09:00',
    endsAt: '2027-02-01T00:00:00+09:00',
    ...overrides,
  };
}

export async function createPack(app, overrides) {
  const repository = new CardImportRepository();
  const pack = buildPack(overrides);
  await repository.upsertPack(app.database, pack);
  for (const [index, card] of pack.cards.entries())
    await repository.upsertCard(app.database, {
      ...card,
      packId: pack.id,
      number: index + 1,
      image: Buffer.alloc(0),
    });
  return pack;
}

export async function createMission(app, overrides = {}) {
  const mission = buildMission({
    ...overrides,
    rewardPackId: overrides.rewardPackId ?? (await createPack(app)).id,
  });
  await new CardImportRepository().upsertMission(app.database, mission);
  return mission;
}

export function completeMission(app, member, mission) {
  return app.database.query(`INSERT INTO mission_progress VALUES ($1, $2, $3, 'done')`, [
    member.id,
    mission.id,
    mission.target,
  ]);
}

/** Creates members who have completed `mission`. */
export async function createClaimants(app, mission, memberCount) {
  const members = [];
  while (members.length < memberCount) members.push(await createMember(app));
  for (const member of members) await completeMission(app, member, mission);
  return members;
}

export async function getStockCounts(app, pack) {
  const { rows } = await app.database.query(
    `SELECT stock_left AS "stockLeft", (SELECT count(*)::integer FROM owned_packs WHERE pack_id = $1) AS "claimedCount"
       FROM card_packs WHERE id = $1`,
    [pack.id],
  );
  return rows[0];
}

export function movePositionNorth({ lat, lng }, distanceM) {
  return { lat: lat + distanceM / METERS_PER_DEGREE, lng };
}

export function checkIn(app, member, hall, overrides) {
  const body = { hallId: hall.id, lat: hall.lat, lng: hall.lng, accuracyM: 10, ...overrides };
  return app.http.post('/checkins').set(member.headers).send(body);
}

export function claimReward(app, member, mission) {
  return app.http.post(`/missions/${mission.id}/claim`).set(member.headers);
}

export async function getMission(app, member, mission) {
  const { body } = await app.http.get('/missions').set(member.headers).expect(200);
  return body.items.find(({ id }) => id === mission.id);
}

export async function getCollection(app, member) {
  return (await app.http.get('/cards').set(member.headers).expect(200)).body;
}
