import { beforeEach, expect, it } from 'vitest';
import {
  claimReward,
  completeMission,
  createMission,
  createPack,
  getCollection,
} from '../../test/support/cards.ts';
import { holdLocks, waitForBlockedQueries } from '../../test/support/database-locks.ts';
import { createMember } from '../../test/support/members.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const ONLY_SR = { rarityPercents: { N: 0, R: 0, SR: 100 } };

const app = useTestApp();
let member;

beforeEach(async () => {
  member = await createMember(app);
});

async function earnPack(pack) {
  const mission = await createMission(app, { rewardPackId: pack.id });
  await completeMission(app, member, mission);
  return (await claimReward(app, member, mission)).body;
}

function openPack(ownedPack, caller = member) {
  return app.http.post(`/packs/${ownedPack.id}/open`).set(caller.headers);
}

async function getOwnedCounts(pack, caller = member) {
  const { cards } = (await getCollection(app, caller)).packs.find(({ id }) => id === pack.id);
  return Object.fromEntries(cards.map((card) => [card.rarity, card.ownedCount]));
}

it("draws cardsPerPack cards from the pack's own series", async () => {
  await createPack(app);
  const pack = await createPack(app, { cardsPerPack: 9 });

  const { body } = await openPack(await earnPack(pack));

  expect(body.cards.map((card) => card.packId)).toEqual(Array.from({ length: 9 }, () => pack.id));
});

it('removes an opened pack from the unopened packs', async () => {
  await openPack(await earnPack(await createPack(app)));

  expect((await getCollection(app, member)).unopenedPacks).toEqual([]);
});

it('returns the same cards to a retried opening', async () => {
  const ownedPack = await earnPack(await createPack(app, { cardsPerPack: 9 }));
  const { body } = await openPack(ownedPack).expect(200);

  expect((await openPack(ownedPack)).body).toEqual(body);
});

it('draws once for concurrent openings', async () => {
  const pack = await createPack(app, ONLY_SR);
  const ownedPack = await earnPack(pack);

  await Promise.all(Array.from({ length: 20 }, () => openPack(ownedPack).expect(200)));

  expect(await getOwnedCounts(pack)).toEqual({ N: 0, R: 0, SR: 3 });
});

it('marks only the first copy of a card as new', async () => {
  const pack = await createPack(app, { ...ONLY_SR, cardsPerPack: 2 });

  const responses = [await openPack(await earnPack(pack)), await openPack(await earnPack(pack))];

  expect(responses.flatMap(({ body }) => body.cards.map((card) => card.isNew))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('marks a card as new in only one of two concurrently opened packs', async () => {
  const pack = await createPack(app, { ...ONLY_SR, cardsPerPack: 1 });
  const ownedPacks = [await earnPack(pack), await earnPack(pack)];
  const releaseLocks = await holdLocks(app.database, 'LOCK owned_cards IN SHARE MODE');
  const responses = Promise.all(ownedPacks.map((ownedPack) => openPack(ownedPack)));
  await waitForBlockedQueries(app.database, 2);

  await releaseLocks();

  expect((await responses).filter(({ body }) => body.cards[0].isNew)).toHaveLength(1);
});

it("does not open another member's pack", async () => {
  const ownedPack = await earnPack(await createPack(app));

  expect((await openPack(ownedPack, await createMember(app))).status).toBe(404);
  expect((await getCollection(app, member)).unopenedPacks).toEqual([ownedPack]);
});

it('returns 400 for a malformed pack id', async () => {
  expect((await openPack({ id: 'malformed' })).status).toBe(400);
});

it('shows a guest the series with nothing owned', async () => {
  const pack = await createPack(app);
  await openPack(await earnPack(pack));

  expect(await getOwnedCounts(pack, { headers: {} })).toEqual({ N: 0, R: 0, SR: 0 });
});

it('deletes the owned cards with the user', async () => {
  await openPack(await earnPack(await createPack(app))).expect(200);

  await app.database.query('DELETE FROM users WHERE id = $1', [member.id]);

  const { rowCount } = await app.database.query('SELECT FROM owned_cards WHERE user_id = $1', [member.id]);
  expect(rowCount).toBe(0);
});

it('returns 404 for the image of an unknown card', async () => {
  expect((await app.http.get('/cards/unknown/image')).status).toBe(404);
});
