import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.ts';
import { buildChange } from '../../test/support/sync.ts';
import { useTestApp } from '../../test/support/test-app.ts';

const app = useTestApp();

const ADJUSTMENT = {
  id: randomUUID(),
  hallId: 'private_1',
  hallName: 'サンプルホール',
  machineKind: 'slot',
  lendingRate: 46,
  medalChange: -120,
  createdAt: '2027-01-08T00:00:00.000Z',
};

function syncAdjustments({ headers }, adjustments = []) {
  const changes = adjustments.map((adjustment) => buildChange(adjustment));
  return app.http.post('/stored-medal-adjustments/sync').set(headers).send({ cursor: 0, changes });
}

describe('POST /stored-medal-adjustments/sync', () => {
  it("returns an uploaded adjustment to the member's other device", async () => {
    const member = await createMember(app);
    await syncAdjustments(member, [ADJUSTMENT]);
    expect((await syncAdjustments(member)).body.items).toMatchObject([{ data: ADJUSTMENT }]);
  });

  it('returns nothing of another member', async () => {
    await syncAdjustments(await createMember(app), [ADJUSTMENT]);
    expect((await syncAdjustments(await createMember(app))).body.items).toEqual([]);
  });

  it('rejects a fractional medalChange', async () => {
    const { body } = await syncAdjustments(await createMember(app), [{ ...ADJUSTMENT, medalChange: 0.5 }]);
    expect(body.upload.rejectedIds).toEqual([ADJUSTMENT.id]);
  });
});
