import { describe, expect, it } from 'vitest';
import { movePositionNorth } from '../../../test/support/cards.ts';
import { useHallSuggestions } from '../../../test/support/hall-suggestions.ts';
import { createHall } from '../../../test/support/halls.ts';
import { createMember } from '../../../test/support/members.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
const context = useHallSuggestions(app);
const { approveChange, getHall, getQueue, queueChange, sendChange, sendDecision } = context;

const HOURS = { kind: 'hours', openTime: '10:00', closeTime: '22:45' };
const MODEL = { modelId: null, modelName: 'テスト機', units: 5000 };
const NEW_HALL = {
  kind: 'newHall',
  name: '新店',
  prefecture: '東京都',
  address: '東京都港区',
  lat: 35.658,
  lng: 139.751,
  accuracyM: 10,
};

function buildPositionChange(distanceM, accuracyM) {
  return { kind: 'position', ...movePositionNorth(context.hall, distanceM), accuracyM };
}

describe('sending', () => {
  it('publishes nothing before approval', async () => {
    await queueChange(HOURS);
    expect(await getHall()).toMatchObject({ openTime: null });
  });

  it('returns 404 for an unknown hallId', async () => {
    expect((await sendChange({ ...HOURS, hallId: 'private_1' })).status).toBe(404);
  });

  it.each([
    ['a time that is not HH:MM', { ...HOURS, closeTime: '25:00' }],
    ['machine counts without a count', { kind: 'machineCounts' }],
    ['a negative count', { kind: 'machineCounts', slotCount: -1 }],
    ['an empty model list', { kind: 'installedModels', installedModels: [] }],
    ['NUL in a model name', { kind: 'installedModels', installedModels: [{ ...MODEL, modelName: 'a\0' }] }],
    ['10,000 units in total', { kind: 'installedModels', installedModels: [MODEL, MODEL] }],
    ['a future observedOn', { kind: 'installedModels', installedModels: [MODEL], observedOn: '2027-01-09' }],
    ['observedOn in year 0', { kind: 'installedModels', installedModels: [MODEL], observedOn: '0000-01-01' }],
    ['equal opening and closing times', { ...HOURS, closeTime: '10:00' }],
    ['a line break in a name', { ...NEW_HALL, name: '新\n店' }],
    ['a direction override in a name', { ...NEW_HALL, name: '新\u202e店' }],
    [
      'a tab in a model name',
      { kind: 'installedModels', installedModels: [{ ...MODEL, modelName: 'a\tb' }] },
    ],
    ['a hall outside Japan', { ...NEW_HALL, lng: 2 }],
    ['an address in another prefecture', { ...NEW_HALL, address: '大阪府大阪市' }],
  ])('returns 400 for %s', async (_, change) => {
    expect(await sendChange(change)).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });

  it('accepts a position with an accuracy of 100 m', async () => {
    expect((await sendChange(buildPositionChange(400, 100))).status).toBe(204);
  });

  it('returns location_inaccurate for a position with an accuracy of 101 m', async () => {
    expect((await sendChange(buildPositionChange(400, 101))).body.code).toBe('location_inaccurate');
  });

  it('returns location_inaccurate for a new hall with an accuracy of 101 m', async () => {
    expect((await sendChange({ ...NEW_HALL, accuracyM: 101 })).body.code).toBe('location_inaccurate');
  });

  it('returns too_far_from_hall for a position more than 10 km from the listed one', async () => {
    expect((await sendChange(buildPositionChange(10_001, 10))).body.code).toBe('too_far_from_hall');
  });

  it.each([
    ['Osaka', 34.7, 135.5],
    ['Yokohama', 35.466, 139.622],
    ['the Pacific', 30, 140],
  ])('returns position_outside_prefecture for a Tokyo address in %s', async (_, lat, lng) => {
    expect((await sendChange({ ...NEW_HALL, lat, lng })).body.code).toBe('position_outside_prefecture');
  });

  it("returns position_outside_prefecture for a corrected position outside the hall's prefecture", async () => {
    const { id: hallId } = await createHall(app, { lat: 35.562, lng: 139.716 });
    const response = await sendChange({ kind: 'position', hallId, lat: 35.508, lng: 139.676, accuracyM: 10 });
    expect(response.body.code).toBe('position_outside_prefecture');
  });

  it('returns 429 from the 21st suggestion of a day until midnight in Asia/Tokyo', async () => {
    for (let index = 0; index < 20; index += 1) await sendChange(HOURS).expect(204);
    expect(await sendChange(HOURS)).toMatchObject({
      status: 429,
      body: { code: 'suggestion_limit_reached' },
    });

    app.clock.setTime('2027-01-09T00:00:00+09:00');
    expect((await sendChange(HOURS)).status).toBe(204);
  });

  it("replaces the member's pending suggestion of the same kind", async () => {
    await queueChange(HOURS);
    await queueChange({ ...HOURS, openTime: '09:00' });
    expect((await getQueue()).items).toMatchObject([{ change: { openTime: '09:00' } }]);
  });
});

describe('the queue', () => {
  it('shows the current and the suggested values', async () => {
    await approveChange(HOURS);
    expect(await queueChange({ ...HOURS, openTime: '09:00' })).toMatchObject({
      hall: { openTime: '10:00' },
      change: { openTime: '09:00' },
    });
  });

  it('shows neither the sender nor the time of a position', async () => {
    const change = buildPositionChange(400, 10);
    expect(await queueChange(change)).toEqual({
      id: expect.stringMatching(/^\d+$/),
      observedOn: '2027-01-08',
      change: { ...change, hallId: context.hall.id },
      hall: await getHall(),
      mergedModels: null,
      isOutdated: false,
    });
  });

  it('pages from the oldest suggestion', async () => {
    for (let slotCount = 0; slotCount <= 20; slotCount += 1)
      await sendChange({ kind: 'machineCounts', slotCount }, await createMember(app));
    const { nextCursor } = await getQueue();
    expect(await getQueue({ cursor: nextCursor })).toMatchObject({
      items: [{ change: { slotCount: 20 } }],
      nextCursor: null,
    });
  });

  it('discards a rejected suggestion', async () => {
    await sendDecision(await queueChange(HOURS), 'reject').expect(204);
    expect((await getQueue()).items).toEqual([]);
    expect(await getHall()).toMatchObject({ openTime: null });
  });

  it('accepts one of two concurrent decisions', async () => {
    const suggestion = await queueChange(HOURS);
    const responses = await Promise.all([
      sendDecision(suggestion, 'approve'),
      sendDecision(suggestion, 'reject'),
    ]);
    expect(responses.map(({ status }) => status).sort((left, right) => left - right)).toEqual([204, 404]);
  });

  it('does not approve values that were replaced after the moderator saw them', async () => {
    const reviewedSuggestion = await queueChange(HOURS);
    await queueChange({ ...HOURS, openTime: '03:00' });
    expect((await sendDecision(reviewedSuggestion, 'approve')).status).toBe(404);
  });
});

describe('account deletion', () => {
  const deleteAccount = () => app.http.delete('/me').set(context.member.headers).expect(204);

  it('deletes pending suggestions', async () => {
    await queueChange(buildPositionChange(400, 10));
    await deleteAccount();
    expect((await getQueue()).items).toEqual([]);
  });

  it('keeps approved values', async () => {
    await approveChange(HOURS);
    await deleteAccount();
    expect(await getHall()).toMatchObject({ openTime: '10:00' });
  });
});
