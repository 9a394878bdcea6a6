import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { persistOptions } from '@/api/query-persistence';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { buildHall } from '../../hall-directory';
import { pressButton } from '../../interactions';
import { renderScreen } from '../../render-screen';

const HALL = buildHall('a', 0, {
  openTime: '10:00',
  closeTime: '22:45',
  installedModels: [{ modelId: null, modelName: 'Old', units: 4 }],
});
const HOURS = { kind: 'hours', hallId: 'a', openTime: '09:00', closeTime: '22:45' };

/** Only the route of `decision` has a handler, and a request to it empties the queue. */
async function renderQueue(change, decision = 'approve') {
  let items = [{ id: '1', observedOn: '2027-01-08', hall: HALL, change }];
  await renderScreen(ModerationScreen, {
    user: { role: 'moderator' },
    api: {
      'GET /moderation/hall-suggestions': () => ({ items, nextCursor: null }),
      [`POST /moderation/hall-suggestions/1/${decision}`]: () => void (items = []),
    },
  });
  await pressButton('Hall edits', 'tab');
}

it('shows the current value beside the suggested one', async () => {
  await renderQueue(HOURS);
  expect(await screen.findByLabelText('Opens: Current 10:00, Suggested 09:00')).toBeOnTheScreen();
});

it('shows the models that a suggestion would remove', async () => {
  await renderQueue({
    kind: 'installedModels',
    hallId: 'a',
    installedModels: [{ modelId: null, modelName: 'New', units: 2 }],
  });
  expect(await screen.findByLabelText('Old: Current ×4, Suggested Removed')).toBeOnTheScreen();
});

it("does not persist a member's position while the queue is open", async () => {
  await renderQueue({ kind: 'position', hallId: 'a', lat: 35.123456, lng: 139.7, accuracyM: 10 });
  await screen.findByTestId('hall-suggestion');
  expect(JSON.stringify(dehydrate(queryClient, persistOptions.dehydrateOptions))).not.toContain('35.123456');
});

it.each([
  ['Approve', 'approve'],
  ['Reject', 'reject'],
])('removes a suggestion from the queue on %s', async (label, decision) => {
  await renderQueue(HOURS, decision);
  await pressButton(label);
  expect(await screen.findByText('No open suggestions')).toBeOnTheScreen();
});
