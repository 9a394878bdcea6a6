import { screen } from '@testing-library/react-native';
import { EstimateResultScreen } from '@/screens/estimates/EstimateResultScreen';
import { estimateCollection } from '@/stores/estimates/estimates';
import { getHallDefaults } from '@/stores/play-sessions/hall-defaults';
import { playSessionCollection, updatePlaySession } from '@/stores/play-sessions/play-sessions';
import { draftCollection } from '@/stores/posts/drafts';
import { advanceTime } from '../interactions';
import { renderScreen } from '../render-screen';
import { GUEST_DEVICE, installReleasedStorage, launchAndLoadAll } from './released-device';

beforeEach(async () => {
  await installReleasedStorage(GUEST_DEVICE);
  await launchAndLoadAll();
});

function findSession(modelId) {
  return playSessionCollection.listLoaded().find((session) => session.modelId === modelId);
}

function findEstimate(modelId) {
  return estimateCollection.listLoaded().find(({ sessionId }) => sessionId === findSession(modelId).id);
}

it.each([
  ['king-hanahana', { 'reg-end-lamp': { blue: 1 } }],
  ['monkey-turn-v', { trophy: { bronze: 1, pattern: 1 } }],
  ['my-juggler-v', {}],
])('converts the hint ids of the %s session', (modelId, expected) => {
  expect(findSession(modelId).hintCounts).toEqual(expected);
});

it("removes 'uniform' from an active session", () => {
  expect(findSession('monkey-turn-v')).not.toHaveProperty('hallTendency');
});

it.each([
  ['my-juggler-v', 'uniform'],
  ['king-hanahana', 'typical'],
])('keeps the tendency of the ended %s session', (modelId, expected) => {
  expect(findSession(modelId).hallTendency).toBe(expected);
});

it("removes only 'uniform' from a hall's remembered values", () => {
  const { hallTendency, lendingRate } = getHallDefaults({ hallId: 'sample_shinjuku', machineKind: 'slot' });
  expect([hallTendency, lendingRate]).toEqual([undefined, 46]);
});

it("keeps the verdict of a draft's play report", () => {
  expect(draftCollection.listLoaded()).toMatchObject([
    { playReport: { games: 3200, verdict: 'keep', basis: 'uniform' } },
  ]);
});

it('shows a stored estimate with its values and basis', async () => {
  await renderScreen(EstimateResultScreen, { params: { estimateId: findEstimate('my-juggler-v').id } });
  expect(screen.getByTestId('exported-image', { includeHiddenElements: true })).toHaveTextContent(
    /Keep this machine.*67%.*Setting mix: All equal/,
  );
});

it('shows the hints of a stored estimate', async () => {
  await renderScreen(EstimateResultScreen, { params: { estimateId: findEstimate('king-hanahana').id } });
  expect(screen.getByText(/Blue ×1/)).toBeOnTheScreen();
});

it("keeps a stored estimate's model when the session's machine changes", async () => {
  const { id, sessionId } = findEstimate('my-juggler-v');
  updatePlaySession(sessionId, { modelId: 'im-juggler-ex' });
  await advanceTime();
  expect(estimateCollection.get(id).modelId).toBe('my-juggler-v');
});
