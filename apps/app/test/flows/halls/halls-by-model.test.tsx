import { fireEvent, screen } from '@testing-library/react-native';
import { setHallModelFilter } from '@/stores/halls/hall-model-filter';
import { FAKE_POSITION } from '../../adapters/location.fake';
import { buildHall, getLastParams, mockListHandler } from '../../hall-directory';
import { pressButton, setOnline } from '../../interactions';
import { renderApp } from '../../render-app';

beforeEach(() => setHallModelFilter(undefined));

async function renderWithHalls(path, ...halls) {
  const listHalls = mockListHandler(...halls);
  await renderApp({ path, api: { 'GET /halls/nearby': listHalls } });
  return listHalls;
}

async function filterByMyJuggler() {
  await pressButton(/Filter by machine/);
  fireEvent.changeText(
    screen.getAllByRole('searchbox').find(({ props }) => props.placeholder !== 'Hall or station'),
    'My Juggler V',
  );
  await pressButton(/My Juggler V(?!I)/);
}

it('filters the directory by installed model', async () => {
  const listHalls = await renderWithHalls('halls', buildHall('a', 100));
  await filterByMyJuggler();
  expect(getLastParams(listHalls)).toMatchObject({ modelId: 'my-juggler-v' });
});

it('does not answer the filter from unfiltered halls when offline', async () => {
  await renderWithHalls('halls', buildHall('a', 100));
  await screen.findByText('Hall a');
  await setOnline(false);
  await filterByMyJuggler();
  expect(screen.queryByText('Hall a')).toBeNull();
});

it('clears a filter that matches no hall', async () => {
  setHallModelFilter('my-juggler-v');
  const listHalls = await renderWithHalls('halls');
  await pressButton('Clear the filter');
  expect(getLastParams(listHalls).modelId).toBeUndefined();
});

it('lists the nearest halls that have a model on its page', async () => {
  const listHalls = await renderWithHalls('models/my-juggler-v', buildHall('a', 300));
  expect(await screen.findByTestId('hall-distance')).toHaveTextContent('300m');
  expect(getLastParams(listHalls)).toMatchObject({ modelId: 'my-juggler-v', lat: FAKE_POSITION.lat });
});

it("opens the filtered directory from a model's page", async () => {
  await renderWithHalls('models/my-juggler-v', buildHall('a', 300));
  await pressButton('See on the map');
  expect(await screen.findByText('With My Juggler V')).toBeOnTheScreen();
});
