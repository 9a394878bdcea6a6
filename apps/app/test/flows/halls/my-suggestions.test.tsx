import { screen } from '@testing-library/react-native';
import { HallScreen } from '@/screens/halls/HallScreen';
import { MySuggestionsScreen } from '@/screens/halls/MySuggestionsScreen';
import { buildHall, mockListHandler } from '../../hall-directory';
import { pressButton } from '../../interactions';
import { renderScreen } from '../../render-screen';

function buildSuggestion(change, status = 'pending') {
  return {
    id: '1',
    observedOn: '2027-01-20',
    hallId: 'a',
    hallName: 'Hall a',
    kind: change.kind,
    change,
    status,
  };
}

function renderSuggestions(...suggestions) {
  return renderScreen(MySuggestionsScreen, {
    user: {},
    api: { 'GET /me/hall-suggestions': mockListHandler(...suggestions) },
  });
}

it.each([
  ['pending', /In review/],
  ['approved', /Approved/],
  ['rejected', /Not accepted/],
])('labels a suggestion that is %s', async (status, expectedLabel) => {
  await renderSuggestions(buildSuggestion({ kind: 'closure', isClosed: true }, status));
  expect(await screen.findByTestId('own-suggestion')).toHaveTextContent(expectedLabel);
});

it('names only the machines that a suggestion changes', async () => {
  const [kept, added] = ['Kept', 'New'].map((modelName) => ({ modelId: null, modelName, units: null }));
  await renderSuggestions(
    buildSuggestion({ kind: 'installedModels', baseModels: [kept], installedModels: [kept, added] }),
  );
  expect(await screen.findByText('New')).toBeOnTheScreen();
});

it("shows a suggestion on its hall's page once it is sent", async () => {
  const items = [];
  await renderScreen(HallScreen, {
    params: { hallId: 'a' },
    user: {},
    api: {
      'GET /halls/a': () => buildHall('a', 0, { isUnconfirmed: true }),
      'GET /me/hall-suggestions': () => ({ items: [...items], nextCursor: null }),
      'POST /hall-suggestions': ({ body }) => void items.push(buildSuggestion(body)),
    },
  });
  await pressButton('It is still in business');
  await pressButton('Send suggestion');
  await pressButton('Close');
  expect(await screen.findByTestId('own-suggestion')).toHaveTextContent(/In review.*It is still in business/);
});
