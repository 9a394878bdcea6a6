import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.ts';
import { buildChange } from '../../../test/support/sync.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();

const FAVORITE = { id: randomUUID(), hallId: 'private_1', hallName: '駅前ホール' };
const NOTE = {
  ...FAVORITE,
  eventDayDigits: [7],
  otherEventDays: '',
  lotteryTime: '09:30',
  rates: '',
  dataUrl: null,
  text: '角が強い',
};

describe.each([
  ['/hall-favorites/sync', FAVORITE],
  ['/hall-notes/sync', NOTE],
])('POST %s', (path, record) => {
  async function syncChanges(member, changes = []) {
    return (await app.http.post(path).set(member.headers).send({ cursor: 0, changes }).expect(200)).body;
  }

  it("sends a record to the member's other device", async () => {
    const member = await createMember(app);
    await syncChanges(member, [buildChange(record)]);
    expect((await syncChanges(member)).items).toMatchObject([{ data: record }]);
  });

  it('rejects a record without hallId', async () => {
    const { upload } = await syncChanges(await createMember(app), [
      buildChange({ ...record, hallId: undefined }),
    ]);
    expect(upload.rejectedIds).toEqual([record.id]);
  });
});
