import { expect, it } from 'vitest';
import { useHallSuggestions } from '../../../test/support/hall-suggestions.ts';
import { createHall } from '../../../test/support/halls.ts';
import { useTestApp } from '../../../test/support/test-app.ts';

const app = useTestApp();
const context = useHallSuggestions(app);
const { approveChange, queueChange, sendDecision } = context;

const HOURS = { kind: 'hours', openTime: '10:00', closeTime: '22:45' };
const POSITION = { lat: 35.6821, lng: 139.7689, accuracyM: 10 };

async function listItems(path, query = {}) {
  return (await app.http.get(path).query(query).set(context.member.headers).expect(200)).body.items;
}

function listOwnSuggestions(query) {
  return listItems('/me/hall-suggestions', query);
}

it('lists a pending suggestion with its values', async () => {
  await queueChange(HOURS);
  expect(await listOwnSuggestions()).toMatchObject([
    { status: 'pending', hallName: 'テストホール', change: HOURS },
  ]);
});

it("omits another member's suggestions", async () => {
  await queueChange(HOURS, context.moderator);
  expect(await listOwnSuggestions()).toEqual([]);
});

it('restricts the list to hallId', async () => {
  await queueChange(HOURS);
  await queueChange({ ...HOURS, hallId: (await createHall(app)).id });
  expect(await listOwnSuggestions({ hallId: context.hall.id })).toMatchObject([{ hallId: context.hall.id }]);
});

it.each([
  ['approve', 'approved'],
  ['reject', 'rejected'],
])('shows the decision to %s', async (decision, status) => {
  await sendDecision(await queueChange(HOURS), decision).expect(204);
  expect(await listOwnSuggestions()).toMatchObject([{ status }]);
});

it('links an approved new hall', async () => {
  await approveChange({
    kind: 'newHall',
    name: '新店',
    prefecture: '東京都',
    address: '東京都港区',
    ...POSITION,
  });
  const [{ hallId }] = await listOwnSuggestions();
  expect((await context.getHall(hallId)).name).toBe('新店');
});

it("erases the member's position with the decision", async () => {
  await sendDecision(await queueChange({ kind: 'position', ...POSITION }), 'reject');
  const { rows } = await app.database.query('SELECT change FROM hall_suggestions');
  expect(rows).toEqual([{ change: { kind: 'position', hallId: context.hall.id } }]);
});

it("adds the decision to the member's inbox", async () => {
  await approveChange(HOURS);
  expect(await listItems('/me/notifications')).toMatchObject([
    { message: { type: 'suggestionDecided', decision: 'approved', hallName: 'テストホール' } },
  ]);
});
