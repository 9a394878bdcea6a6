import { act, screen } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../adapters/location.fake';
import { createFakeAdapters } from '../../fake-adapters';
import { buildHall, getLastParams, mockListHandler } from '../../hall-directory';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

const NEAR_HALL = buildHall('near', 120);
const FAR_HALL = buildHall('far', 1500);
const OSAKA_HALL = buildHall('osaka', 400_000);
const STATION = {
  id: 1,
  name: '池袋',
  nameLatin: 'Ikebukuro',
  prefecture: '東京都',
  lat: 35.73,
  lng: 139.71,
};

async function renderHalls({ locationResult = FAKE_POSITION, cachedPosition, handlers } = {}) {
  const adapters = createFakeAdapters();
  adapters.location.getPosition.mockResolvedValue(locationResult);
  adapters.location.getCachedPosition.mockResolvedValue(cachedPosition);
  const api = {
    'GET /halls/nearby': mockListHandler(NEAR_HALL, FAR_HALL),
    'GET /halls/markers': mockListHandler(NEAR_HALL, FAR_HALL, OSAKA_HALL),
    'GET /halls/markers/version': () => ({ version: '1' }),
    'GET /halls': mockListHandler(OSAKA_HALL),
    'GET /halls/osaka': () => ({ ...OSAKA_HALL, installedModels: [] }),
    'GET /stations': mockListHandler(STATION),
    ...handlers,
  };
  await renderApp({ path: 'halls', adapters, api });
  await advanceTime();
  return { api, adapters };
}

async function searchText(text) {
  await typeText('Hall or station', text);
  await advanceTime(300);
  await advanceTime();
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

async function callMapHandler(name, value) {
  act(() => getMapProps()[name](value));
  await advanceTime();
}

it('lists nearby halls with their distances', async () => {
  await renderHalls();
  expect(screen.getAllByTestId('hall-distance').map(({ props }) => props.children)).toEqual([
    '120m',
    '1.5km',
  ]);
});

it('centres the map on the player and marks every hall', async () => {
  await renderHalls();
  expect(getMapProps()).toMatchObject({
    camera: { lat: FAKE_POSITION.lat },
    userPosition: FAKE_POSITION,
    halls: [NEAR_HALL, FAR_HALL, OSAKA_HALL],
  });
});

it.each([
  ['denied', 'Location access is off'],
  ['servicesOff', 'Location services are off'],
  ['noFix', "Can't find your location"],
])('falls back to prefecture search after %s', async (locationResult, expectedTitle) => {
  const { api } = await renderHalls({ locationResult });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Choose prefecture');
  await pressButton('Osaka');

  expect(getLastParams(api['GET /halls'])).toEqual({ prefecture: '大阪府' });
});

it('sorts the halls of a prefecture by distance when the position is known', async () => {
  const { api } = await renderHalls();
  await pressButton(/^Prefecture/);
  await pressButton('Osaka');
  expect(getLastParams(api['GET /halls/nearby'])).toMatchObject({
    prefecture: '大阪府',
    lat: FAKE_POSITION.lat,
  });
});

it('shows nearby halls when a retry gets a fix', async () => {
  const { adapters } = await renderHalls({ locationResult: 'noFix' });
  adapters.location.getPosition.mockResolvedValue(FAKE_POSITION);
  await pressButton('Go to my location');
  expect(await screen.findByText('Hall near')).toBeOnTheScreen();
});

it('lists the halls around the centre of a panned map', async () => {
  const { api } = await renderHalls();
  await callMapHandler('onPan', { lat: 34.7, lng: 135.5 });
  expect(getLastParams(api['GET /halls/nearby'])).toEqual({ lat: 34.7, lng: 135.5 });
});

it("pins a pressed marker's hall above the list", async () => {
  await renderHalls();
  await callMapHandler('onSelect', 'osaka');
  expect(await screen.findByTestId('selected-hall-row')).toHaveTextContent(/Hall osaka/);
});

it('marks only the results while searching', async () => {
  const { api } = await renderHalls();
  api['GET /halls/nearby'].mockReturnValue({ items: [FAR_HALL], nextCursor: null });
  await searchText('far');
  expect(getMapProps()).toMatchObject({ halls: [FAR_HALL], camera: { lat: FAR_HALL.lat } });
});

it('lists the halls near a chosen station', async () => {
  const { api } = await renderHalls();
  await searchText('ikebukuro');
  await pressButton(/Ikebukuro Station/);
  expect(getLastParams(api['GET /halls/nearby'])).toEqual({ lat: STATION.lat, lng: STATION.lng });
});

it('searches visited halls while offline', async () => {
  await renderHalls();
  await setOnline(false);
  await searchText('ＦＡＲ');
  expect(screen.getByTestId('hall-row')).toHaveTextContent(/Hall far/);
});

it('opens a listed hall while offline', async () => {
  await renderHalls();
  await setOnline(false);
  await pressButton(/Hall far/);
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

it('lists a hall among the favourites after its star is pressed', async () => {
  await renderHalls();
  await pressButton(/Hall far/);
  await pressButton('Add to favourites');
  await pressButton('Back');
  await pressButton('Favourites');
  expect(screen.getByTestId('hall-row')).toHaveTextContent(/Hall far/);
});

it('offers a retry when the list fails to load', async () => {
  const { api } = await renderHalls({ handlers: { 'GET /halls/nearby': undefined } });
  await advanceTime(2000);
  api['GET /halls/nearby'] = mockListHandler(NEAR_HALL);
  await pressButton('Try again');
  expect(await screen.findByText('Hall near')).toBeOnTheScreen();
});

it('keeps the list when the map fails', async () => {
  await renderHalls();
  await callMapHandler('onError');
  expect(screen.getByText("The map can't be shown")).toBeOnTheScreen();
  expect(screen.getByText('Hall near')).toBeOnTheScreen();
});

it('lists halls near the cached position while a fresh fix is pending', async () => {
  await renderHalls({ locationResult: new Promise(() => {}), cachedPosition: FAKE_POSITION });
  expect(screen.getByText(NEAR_HALL.name)).toBeOnTheScreen();
});
