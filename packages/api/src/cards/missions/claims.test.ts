import { beforeEach, expect, it } from 'vitest';
import {
  claimReward,
  completeMission,
  createClaimants,
  createMission,
  createPack,
  getCollection,
  getMission,
} from '../../../test/support/cards.ts';
import { createMember } from '../../../test/support/members.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
let member;

beforeEach(async () => {
  member = await createMember(app);
});

async function createCompletedMission(stockTotal) {
  const mission = await createMission(app, { rewardPackId: (await createPack(app, { stockTotal })).id });
  await completeMission(app, member, mission);
  return mission;
}

it('gives one unopened pack from the stock', async () => {
  const mission = await createCompletedMission(10);

  const { body: ownedPack } = await claimReward(app, member, mission).expect(200);

  expect((await getCollection(app, member)).unopenedPacks).toEqual([ownedPack]);
  expect(await getMission(app, member, mission)).toMatchObject({ state: 'claimed', stockLeft: 9 });
});

it('returns 409 sold_out without stock', async () => {
  const mission = await createCompletedMission(0);

  expect(await claimReward(app, member, mission)).toMatchObject({ status: 409, body: { code: 'sold_out' } });
});

it('leaves a sold-out mission done without a reward', async () => {
  const mission = await createCompletedMission(0);

  await claimReward(app, member, mission);

  expect((await getMission(app, member, mission)).state).toBe('done');
  expect((await getCollection(app, member)).unopenedPacks).toEqual([]);
});

it('rejects a mission that only another member has completed', async () => {
  const response = await claimReward(app, await createMember(app), await createCompletedMission(10));

  expect(response).toMatchObject({ status: 409, body: { code: 'mission_not_done' } });
});

it('rejects a mission in progress', async () => {
  const mission = await createMission(app, { target: 2 });
  await app.database.query(`INSERT INTO mission_progress VALUES ($1, $2, 1, 'inProgress')`, [
    member.id,
    mission.id,
  ]);

  expect((await claimReward(app, member, mission)).body.code).toBe('mission_not_done');
});

it('returns 404 for an unknown mission', async () => {
  expect((await claimReward(app, member, { id: 'unknown' })).status).toBe(404);
});

it('keeps a completed mission claimable after its deadline', async () => {
  const mission = await createCompletedMission(10);
  app.clock.setTime(mission.endsAt);

  expect((await getMission(app, member, mission)).state).toBe('done');
  expect((await claimReward(app, member, mission)).status).toBe(200);
});

it('gives exactly 50 packs to 200 concurrent claims on a stock of 50', async () => {
  const mission = await createCompletedMission(50);
  const members = await createClaimants(app, mission, 200);

  const responses = await Promise.all(members.map((claimant) => claimReward(app, claimant, mission)));

  const { rowCount } = await app.database.query('SELECT FROM owned_packs WHERE mission_id = $1', [
    mission.id,
  ]);
  expect(rowCount).toBe(50);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(50);
  expect(responses.filter(({ body }) => body.code === 'sold_out')).toHaveLength(150);
  expect((await getMission(app, member, mission)).stockLeft).toBe(0);
});

it("gives one pack to one member's 20 concurrent claims", async () => {
  const mission = await createCompletedMission(10);

  const responses = await Promise.all(Array.from({ length: 20 }, () => claimReward(app, member, mission)));

  const { unopenedPacks } = await getCollection(app, member);
  expect(unopenedPacks).toHaveLength(1);
  expect(new Set(responses.map(({ body }) => body.id))).toEqual(new Set([unopenedPacks[0].id]));
  expect((await getMission(app, member, mission)).stockLeft).toBe(9);
});
