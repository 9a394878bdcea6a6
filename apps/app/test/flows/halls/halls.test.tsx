import { act, screen } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../adapters/location.fake';
import { createFakeAdapters } from '../../fake-adapters';
import { buildHall, mockDirectory, mockListHandler } from '../../hall-directory';
import { advanceTime, pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

const NEAR_HALL = buildHall('near', 120);
const FAR_HALL = buildHall('far', 1500, { keywords: ' ikebukuroeki' });
const OSAKA_HALL = buildHall('osaka', 400_000, { prefecture: '大阪府' });
const UNCONFIRMED_HALL = buildHall('unconfirmed', 50, { isUnconfirmed: true });
const STATION = {
  id: 1,
  name: '池袋',
  nameLatin: 'Ikebukuro',
  prefecture: '東京都',
  lat: FAR_HALL.lat + 0.001,
  lng: FAR_HALL.lng,
};

async function renderHalls({ locationResult = FAKE_POSITION, cachedPosition, handlers } = {}) {
  const adapters = createFakeAdapters();
  adapters.location.getPosition.mockResolvedValue(locationResult);
  adapters.location.getCachedPosition.mockResolvedValue(cachedPosition);
  const api = {
    'GET /halls/directory': mockDirectory(NEAR_HALL, FAR_HALL, OSAKA_HALL, UNCONFIRMED_HALL),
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

function listDistances() {
  return screen.getAllByTestId('hall-distance').map(({ props }) => props.children);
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
  expect(listDistances()).toEqual(['120m', '1.5km', '400km']);
});

it('centres the map on the player and marks every confirmed hall', async () => {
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
  await renderHalls({ locationResult });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Choose prefecture');
  await pressButton('Osaka');

  expect(screen.getByTestId('hall-row')).toHaveTextContent(/Hall osaka/);
});

it('shows nearby halls when a retry gets a fix', async () => {
  const { adapters } = await renderHalls({ locationResult: 'noFix' });
  adapters.location.getPosition.mockResolvedValue(FAKE_POSITION);
  await pressButton('Go to my location');
  expect(await screen.findByText('Hall near')).toBeOnTheScreen();
});

it('lists the halls around the centre of a panned map', async () => {
  await renderHalls();
  await callMapHandler('onPan', { lat: OSAKA_HALL.lat, lng: OSAKA_HALL.lng });
  expect(screen.getAllByTestId('hall-row')[0]).toHaveTextContent(/Hall osaka/);
});

it("pins a pressed marker's hall above the list", async () => {
  await renderHalls();
  await callMapHandler('onSelect', 'osaka');
  expect(await screen.findByTestId('selected-hall-row')).toHaveTextContent(/Hall osaka/);
});

it('marks only the results while searching', async () => {
  await renderHalls();
  await searchText('far');
  expect(getMapProps()).toMatchObject({ halls: [FAR_HALL], camera: { lat: FAR_HALL.lat } });
});

it('lists the halls near a chosen station', async () => {
  await renderHalls();
  await searchText('ikebukuro');
  await pressButton(/Ikebukuro Station/);
  expect(listDistances().slice(0, 2)).toEqual(['111m', '1.5km']);
});

it('marks the station that a query names, and centres the map on it', async () => {
  await renderHalls();
  await searchText('いけぶくろえき');
  expect(getMapProps()).toMatchObject({ station: STATION, halls: [FAR_HALL], camera: { lat: STATION.lat } });
});

it('finds an unconfirmed hall by name, with a label', async () => {
  await renderHalls();
  await searchText('unconfirmed');
  expect(screen.getByTestId('hall-row')).toHaveTextContent(/May have closed/);
});

it('ends a list of results with the button that suggests a hall', async () => {
  await renderHalls();
  await searchText('far');
  expect(screen.getByRole('button', { name: 'Suggest a missing hall' })).toBeOnTheScreen();
});

it('searches while offline', async () => {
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
  const { api } = await renderHalls({ handlers: { 'GET /halls/directory': undefined } });
  await advanceTime(2000);
  api['GET /halls/directory'] = mockDirectory(NEAR_HALL);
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
