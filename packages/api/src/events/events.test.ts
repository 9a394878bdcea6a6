import { expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { useTestApp } from '../../test/support/test-app.ts';
import { buildEventBatch } from '../../test/support/usage-events.ts';

const app = useTestApp();

const postEvents = (batch) => app.http.post('/events').send(batch);

async function listRows({ deviceId }) {
  return (await app.database.query('SELECT * FROM usage_events WHERE device_id = $1', [deviceId])).rows;
}

it("stores a guest's events", async () => {
  const batch = buildEventBatch({ type: 'render_error', name: 'TypeError', stack: 'at render' });
  await postEvents(batch).expect(204);
  expect(await listRows(batch)).toMatchObject([
    { type: 'render_error', name: 'TypeError', stack: 'at render' },
  ]);
});

it("does not link a member's events to the account", async () => {
  const member = await createMember(app);
  const batch = buildEventBatch();
  await postEvents(batch).set(member.headers).expect(204);
  expect(JSON.stringify(await listRows(batch))).not.toContain(member.id);
});

it.each([
  ['an unknown type', buildEventBatch({ type: 'purchase' })],
  ['NUL in a name', buildEventBatch({ name: 'a\0' })],
  ['year 0', buildEventBatch({ occurredAt: '0000-01-01T00:00:00.000Z' })],
  ['51 events', buildEventBatch({}, 51)],
])('refuses %s', async (_, batch) => {
  expect((await postEvents(batch)).status).toBe(400);
});

it('limits the batches from one client address', async () => {
  await Promise.all(Array.from({ length: 30 }, () => postEvents(buildEventBatch())));
  expect((await postEvents(buildEventBatch())).status).toBe(429);
});
