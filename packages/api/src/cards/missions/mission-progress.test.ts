import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@rokuscope/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { checkIn, createMission, getMission } from '../../../test/support/cards.ts';
import { createHall } from '../../../test/support/halls.ts';
import { createMember } from '../../../test/support/members.ts';
import { connectSocket, waitForEvent } from '../../../test/support/sockets.ts';
import { useTestApp } from '../../../test/support/test-app.ts';
import { MissionProgressService } from './mission-progress.service.ts';

const PERIOD = { startsAt: '2027-01-10T10:00:00+09:00', endsAt: '2027-01-20T00:00:00+09:00' };
const PERIOD_BOUNDARIES = [
  ['2027-01-10T09:59:59.999+09:00', false],
  ['2027-01-10T10:00:00+09:00', true],
  ['2027-01-19T23:59:59.999+09:00', true],
  ['2027-01-20T00:00:00+09:00', false],
];

const app = useTestApp();
let member;
let hall;

beforeEach(async () => {
  await app.database.query('DELETE FROM missions');
  member = await createMember(app);
  hall = await createHall(app);
});

it.each([
  ['visit', 2],
  ['checkinCount', 3],
])('gives %s a count of %i for two days at one hall and one at another', async (kind, expectedCount) => {
  const mission = await createMission(app, { kind, target: 5 });

  await checkIn(app, member, hall);
  app.clock.advanceTime(DAY_MS);
  await checkIn(app, member, hall);
  await checkIn(app, member, await createHall(app));

  expect(await getMission(app, member, mission)).toMatchObject({ count: expectedCount, state: 'inProgress' });
});

it("counts only the events at the mission's hall", async () => {
  const mission = await createMission(app, { hallId: hall.id, target: 5 });

  await checkIn(app, member, hall);
  await checkIn(app, member, await createHall(app));

  expect(await getMission(app, member, mission)).toMatchObject({ count: 1, hallName: hall.name });
});

it('stops at the target under concurrent events', async () => {
  const mission = await createMission(app, { kind: 'visit', target: 3 });
  const halls = await Promise.all(Array.from({ length: 8 }, () => createHall(app)));

  await Promise.all(halls.map((otherHall) => checkIn(app, member, otherHall).expect(201)));

  expect(await getMission(app, member, mission)).toMatchObject({ count: 3, state: 'done' });
});

it.each(PERIOD_BOUNDARIES)('counts an event at %s: %s', async (time, isActive) => {
  const mission = await createMission(app, PERIOD);

  app.clock.setTime(time);
  await checkIn(app, member, hall).expect(201);

  app.clock.setTime(PERIOD.startsAt);
  expect((await getMission(app, member, mission)).state).toBe(isActive ? 'done' : 'inProgress');
});

it.each(PERIOD_BOUNDARIES)('lists the mission for a guest at %s: %s', async (time, isActive) => {
  await createMission(app, PERIOD);
  app.clock.setTime(time);

  expect((await app.http.get('/missions')).body.items).toHaveLength(isActive ? 1 : 0);
});

it("does not show one member's progress to another", async () => {
  const mission = await createMission(app);
  await checkIn(app, member, hall);

  expect((await getMission(app, await createMember(app), mission)).count).toBe(0);
});

it('pushes missionDone for the mission that a check-in completes', async () => {
  await createMission(app, { target: 2 });
  const mission = await createMission(app);
  const message = waitForEvent(await connectSocket(app, member), 'push');

  await checkIn(app, member, hall);

  expect(await message).toEqual({ type: 'missionDone', missionId: mission.id, title: mission.title });
});

describe('postAtHall', () => {
  let mission;

  beforeEach(async () => {
    mission = await createMission(app, { kind: 'postAtHall', target: 5 });
    await checkIn(app, member, hall);
  });

  function recordPost(overrides, transaction = app.database) {
    const event = { userId: member.id, hallId: hall.id, postId: randomUUID(), ...overrides };
    return app.nest.get(MissionProgressService).recordPost(transaction, event);
  }

  async function getCount() {
    return (await getMission(app, member, mission)).count;
  }

  it('counts each post once on the day of the check-in', async () => {
    for (const postId of ['first', 'first', 'second']) await recordPost({ postId });

    expect(await getCount()).toBe(2);
  });

  it('ignores a post about another hall', async () => {
    await recordPost({ hallId: (await createHall(app)).id });

    expect(await getCount()).toBe(0);
  });

  it('ignores a post on the next day', async () => {
    app.clock.setTime('2027-01-09T00:00:00+09:00');
    await recordPost();

    expect(await getCount()).toBe(0);
  });

  it("rolls back with the post's transaction", async () => {
    const result = app.database.runTransaction(async (transaction) => {
      await recordPost({}, transaction);
      throw new Error('Insert failed');
    });

    await expect(result).rejects.toThrow('Insert failed');
    expect(await getCount()).toBe(0);
  });
});
