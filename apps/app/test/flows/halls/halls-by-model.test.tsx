import { fireEvent, screen } from '@testing-library/react-native';
import { resetHallSearch } from '@/stores/halls/hall-search';
import { buildHall, mockDirectory } from '../../hall-directory';
import { pressButton, setOnline } from '../../interactions';
import { renderApp } from '../../render-app';

const JUGGLER_HALL = buildHall('a', 300, { modelIds: ['my-juggler-v'] });

function renderWithHalls(path) {
  return renderApp({
    path,
    api: { 'GET /halls/directory': mockDirectory(JUGGLER_HALL, buildHall('b', 100)) },
  });
}

async function filterByMyJuggler() {
  await pressButton(/Filter by machine/);
  fireEvent.changeText(
    screen.getAllByRole('searchbox').find(({ props }) => props.placeholder !== 'Hall or station'),
    'My Juggler V',
  );
  await pressButton(/My Juggler V(?!I)/);
}

it('filters the directory by installed model while offline', async () => {
  await renderWithHalls('halls');
  await screen.findByText('Hall b');
  await setOnline(false);
  await filterByMyJuggler();
  expect(screen.getByTestId('hall-row')).toHaveTextContent(/Hall a/);
});

it('clears a filter that matches no hall', async () => {
  resetHallSearch({ modelId: 'tokyo-ghoul' });
  await renderWithHalls('halls');
  await pressButton('Clear the filter');
  expect(screen.getAllByTestId('hall-row')).toHaveLength(2);
});

it('lists the nearest halls that have a model on its page', async () => {
  await renderWithHalls('models/my-juggler-v');
  expect(await screen.findByTestId('hall-distance')).toHaveTextContent('300m');
});

it.each([
  ['search', { text: 'Hall b' }],
  ['Favourites filter', { scope: { kind: 'favorites' } }],
])("clears an earlier %s when a model's page opens the map", async (_, search) => {
  resetHallSearch(search);
  await renderWithHalls('models/my-juggler-v');
  await pressButton('See on the map');
  expect((await screen.findByTestId('map')).props.halls).toMatchObject([JUGGLER_HALL]);
});
