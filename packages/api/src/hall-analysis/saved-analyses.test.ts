import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { buildChange } from '../../test/support/sync.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

const TABLE = {
  modelNames: ['マイジャグラーV'],
  unit: [1, 2],
  modelIndex: [0, 0],
  games: [5000, 0],
  diff: [-300, null],
  big: [18, null],
  reg: [12, null],
};

const ANALYSIS = {
  id: randomUUID(),
  hallId: 'private_1',
  hallName: 'サンプルホール',
  date: '2027-01-07',
  table: TABLE,
  summary: null,
  createdAt: '2027-01-08T00:00:00.000Z',
};

function syncAnalyses({ headers }, analyses = []) {
  const changes = analyses.map((analysis) => buildChange(analysis));
  return app.http.post('/hall-analyses/sync').set(headers).send({ cursor: 0, changes });
}

describe('POST /hall-analyses/sync', () => {
  it("returns an uploaded analysis to the member's other device", async () => {
    const member = await createMember(app);
    await syncAnalyses(member, [ANALYSIS]);
    expect((await syncAnalyses(member)).body.items).toMatchObject([{ data: ANALYSIS }]);
  });

  it('returns nothing of another member', async () => {
    await syncAnalyses(await createMember(app), [ANALYSIS]);
    expect((await syncAnalyses(await createMember(app))).body.items).toEqual([]);
  });

  it.each([
    ['columns of unequal length', { games: [5000] }],
    ['a modelIndex without a name', { modelIndex: [0, 1] }],
  ])('rejects %s', async (_, overrides) => {
    const { body } = await syncAnalyses(await createMember(app), [
      { ...ANALYSIS, table: { ...TABLE, ...overrides } },
    ]);
    expect(body.upload.rejectedIds).toEqual([ANALYSIS.id]);
  });

  it('returns 401 to a guest', async () => {
    expect((await syncAnalyses({ headers: {} })).status).toBe(401);
  });
});
