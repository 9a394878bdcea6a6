import { screen } from '@testing-library/react-native';
import { mockListHandler } from '../../hall-directory';
import { advanceTime } from '../../interactions';
import { renderApp } from '../../render-app';

const FIRST_PAGE = { items: [{ id: 'a', lat: 35, lng: 139 }], nextCursor: 'a' };
const LAST_PAGE = { items: [{ id: 'b', lat: 36, lng: 140 }], nextCursor: null };
const STORED_FIRST_PAGE = { id: '2/', version: '2', ...FIRST_PAGE };
const STORED_LAST_PAGE = { id: '2/a', version: '2', ...LAST_PAGE };
const OUTDATED_PAGE = { id: '1/', version: '1', items: [{ id: 'old', lat: 34, lng: 135 }], nextCursor: null };
const PENDING_RESPONSE = new Promise(() => {});

/** Opens the map against a server at version 2. Returns the cursors of the requested pages. */
async function renderMap({ storedPages = [], lastPage = LAST_PAGE } = {}) {
  const listMarkers = jest.fn(({ params }) => (params.cursor ? lastPage : FIRST_PAGE));
  await renderApp({
    path: 'halls',
    records: { 'device/hall-marker-pages': storedPages },
    api: {
      'GET /halls/nearby': mockListHandler(),
      'GET /halls/markers': listMarkers,
      'GET /halls/markers/version': () => ({ version: '2' }),
    },
  });
  await advanceTime();
  return listMarkers.mock.calls.map(([{ params }]) => params.cursor);
}

function getMarkerIds() {
  return screen.getByTestId('map').props.halls.map(({ id }) => id);
}

it('marks the halls of every page', async () => {
  await renderMap();
  expect(getMarkerIds()).toEqual(['a', 'b']);
});

it('marks the first page while the next is loading', async () => {
  await renderMap({ lastPage: PENDING_RESPONSE });
  expect(getMarkerIds()).toEqual(['a']);
});

it('requests no page when the stored version is current', async () => {
  expect(await renderMap({ storedPages: [STORED_FIRST_PAGE, STORED_LAST_PAGE] })).toHaveLength(0);
});

it('resumes an interrupted download at the missing page', async () => {
  expect(await renderMap({ storedPages: [STORED_FIRST_PAGE] })).toEqual(['a']);
});

it('keeps the previous markers while a new version is loading', async () => {
  await renderMap({ storedPages: [OUTDATED_PAGE], lastPage: PENDING_RESPONSE });
  expect(getMarkerIds()).toContain('old');
});

it('removes the previous markers once a new version has loaded', async () => {
  await renderMap({ storedPages: [OUTDATED_PAGE] });
  expect(getMarkerIds()).toEqual(['a', 'b']);
});

it('marks every hall after a relaunch without a connection', async () => {
  await renderMap();
  screen.unmount();
  await renderApp({ path: 'halls' });
  expect(getMarkerIds()).toEqual(['a', 'b']);
});
