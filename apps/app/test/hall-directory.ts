import { FAKE_POSITION } from './adapters/location.fake';

const METERS_PER_DEGREE = 111_195;

/** Builds a hall `distanceM` north of the fake position. */
export function buildHall(id, distanceM, overrides) {
  return {
    id,
    name: `Hall ${id}`,
    prefecture: '東京都',
    address: '東京都新宿区',
    lat: FAKE_POSITION.lat + distanceM / METERS_PER_DEGREE,
    lng: FAKE_POSITION.lng,
    openTime: null,
    closeTime: null,
    slotCount: null,
    pachinkoCount: null,
    isLocationApproximate: false,
    isClosed: false,
    installedModels: [],
    confirmationDates: {},
    ...overrides,
  };
}

export function mockListHandler(...items) {
  return jest.fn(() => ({ items, nextCursor: null }));
}

export function getLastParams(handler) {
  return handler.mock.lastCall[0].params;
}
