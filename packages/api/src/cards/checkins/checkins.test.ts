import { beforeEach, expect, it } from 'vitest';
import { checkIn, createMission, getMission, movePositionNorth } from '../../../test/support/cards.ts';
import { createHall } from '../../../test/support/halls.ts';
import { createMember } from '../../../test/support/members.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
let member;
let hall;

beforeEach(async () => {
  member = await createMember(app);
  hall = await createHall(app);
});

async function listTodaysCheckins() {
  return (await app.http.get('/checkins/today').set(member.headers)).body.items;
}

it('accepts a check-in just inside 150 m with an accuracy of 100 m', async () => {
  const response = await checkIn(app, member, hall, { ...movePositionNorth(hall, 149.9), accuracyM: 100 });

  expect(response).toMatchObject({ status: 201, body: { hallId: hall.id, at: '2027-01-08T03:00:00.000Z' } });
});

it('rejects a check-in just outside 150 m and reports the distance', async () => {
  const response = await checkIn(app, member, hall, movePositionNorth(hall, 150.1));

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'too_far_from_hall', details: { distanceM: 151 } },
  });
});

it('rejects an accuracy above 100 m', async () => {
  const response = await checkIn(app, member, hall, { accuracyM: 100.1 });

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'location_inaccurate', details: { accuracyM: 101 } },
  });
});

it.each([{ lat: 36 }, { accuracyM: 500 }])('records nothing after rejecting %j', async (overrides) => {
  const mission = await createMission(app);

  await checkIn(app, member, hall, overrides);

  expect(await listTodaysCheckins()).toEqual([]);
  expect((await getMission(app, member, mission)).count).toBe(0);
});

it.each([
  [
    '2027-01-08T08:30:00+09:00',
    '2027-01-08T09:30:00+09:00',
    { status: 409, body: { code: 'already_checked_in' } },
  ],
  ['2027-01-08T00:00:00+09:00', '2027-01-08T23:59:59.999+09:00', { status: 409 }],
  ['2027-01-08T23:59:59.999+09:00', '2027-01-09T00:00:00+09:00', { status: 201 }],
])('after a check-in at %s, responds to one at %s with %j', async (firstTime, secondTime, expected) => {
  app.clock.setTime(firstTime);
  await checkIn(app, member, hall);
  app.clock.setTime(secondTime);

  expect(await checkIn(app, member, hall)).toMatchObject(expected);
});

it('accepts another hall on the same day', async () => {
  await checkIn(app, member, hall);

  expect((await checkIn(app, member, await createHall(app))).status).toBe(201);
});

it('counts one of 10 concurrent check-ins', async () => {
  const mission = await createMission(app, { target: 5 });

  await Promise.all(Array.from({ length: 10 }, () => checkIn(app, member, hall)));

  expect((await getMission(app, member, mission)).count).toBe(1);
});

it("lists today's check-in", async () => {
  await checkIn(app, member, hall);

  expect(await listTodaysCheckins()).toMatchObject([{ hallId: hall.id }]);
});

it('stops listing a check-in at midnight in Asia/Tokyo', async () => {
  await checkIn(app, member, hall).expect(201);
  app.clock.setTime('2027-01-09T00:00:00+09:00');

  expect(await listTodaysCheckins()).toEqual([]);
});

it('rejects a guest', async () => {
  expect((await checkIn(app, { headers: {} }, hall)).status).toBe(401);
});

it('returns 404 for an unknown hall', async () => {
  expect((await checkIn(app, member, hall, { hallId: 'unknown' })).status).toBe(404);
});

it.each([{ lat: 91 }, { lng: '139' }, { accuracyM: -1 }, { accuracyM: null }, { hallId: '\0' }])(
  'returns 400 for %j',
  async (overrides) => {
    expect((await checkIn(app, member, hall, overrides)).status).toBe(400);
  },
);

it('rejects a check-in at a hall that has closed down', async () => {
  await app.database.query('UPDATE halls SET is_closed = true WHERE id = $1', [hall.id]);

  expect(await checkIn(app, member, hall)).toMatchObject({ status: 409, body: { code: 'hall_closed' } });
});
