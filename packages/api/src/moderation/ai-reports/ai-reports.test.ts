import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.ts';
import { INITIAL_TIME, useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
const REPORT = { task: 'calm', reason: 'encouragesSpending', text: 'One more bill will do it.' };
let moderator;

function postReport(overrides) {
  return app.http.post('/ai/reports').send({ ...REPORT, ...overrides });
}

async function postReports(reportCount) {
  const texts = Array.from({ length: reportCount }, (_, index) => `Answer ${index}`);
  for (const text of texts) await postReport({ text }).expect(204);
  return texts;
}

function listReports(query) {
  return app.http.get('/ai/reports').query(query).set(moderator.headers);
}

describe('AI reports', () => {
  beforeEach(async () => {
    await app.database.query('DELETE FROM ai_reports');
    moderator = await createMember(app, { role: 'moderator' });
  });

  it("queues a guest's report for moderators", async () => {
    await postReport();
    expect((await listReports()).body.items).toEqual([
      { ...REPORT, id: expect.any(String), createdAt: new Date(INITIAL_TIME).toISOString() },
    ]);
  });

  it('queues a repeated report once', async () => {
    await Promise.all([postReport().expect(204), postReport().expect(204)]);
    expect((await listReports()).body.items).toHaveLength(1);
  });

  it('pages through the queue, oldest first', async () => {
    const texts = await postReports(25);
    const firstPage = (await listReports()).body;
    const lastPage = (await listReports({ cursor: firstPage.nextCursor })).body;
    expect([...firstPage.items, ...lastPage.items].map(({ text }) => text)).toEqual(texts);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('deletes a report that a moderator closes', async () => {
    await postReports(2);
    const [closed, remaining] = (await listReports()).body.items;
    await app.http.delete(`/ai/reports/${closed.id}`).set(moderator.headers);
    expect((await listReports()).body.items).toEqual([remaining]);
  });

  it.each([
    ['get', '/ai/reports'],
    ['delete', '/ai/reports/1'],
  ])('refuses %s %s to a member', async (method, path) => {
    const member = await createMember(app);
    expect((await app.http[method](path).set(member.headers)).status).toBe(403);
  });

  it('limits one address to 30 reports per hour', async () => {
    await postReports(30);
    expect((await postReport()).body.code).toBe('rate_limited');
  });

  it.each([
    ['NUL', 'a\0b'],
    ['oversized text', 'あ'.repeat(8001)],
  ])('rejects %s', async (_, text) => {
    expect((await postReport({ text })).status).toBe(400);
  });

  it('rejects a cursor that exceeds a bigint', async () => {
    expect((await listReports({ cursor: '9'.repeat(19) })).status).toBe(400);
  });
});
