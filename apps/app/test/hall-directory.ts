import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@rokuscope/shared';
import { hashValue } from '@/utils/hash-value';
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
    isUnconfirmed: false,
    installedModels: [],
    confirmationDates: {},
    ...overrides,
  };
}

export function buildFavorite({ id: hallId, name: hallName }) {
  return { id: randomUUID(), hallId, hallName };
}

export function buildNote(hall, overrides) {
  const fields = {
    eventDayDigits: [],
    otherEventDays: '',
    lotteryTime: null,
    rates: '',
    dataUrl: null,
    text: '',
  };
  return { ...buildFavorite(hall), ...fields, ...overrides };
}

/** Returns a handler of GET /halls/directory. It sends no body for the current version, as a 304 response does. */
export function mockDirectory(...listedHalls) {
  const halls = listedHalls.map((hall) => ({
    modelIds: [],
    keywords: '',
    searchText: [hall.name, hall.address].map(normalizeSearchText).join(' '),
    ...hall,
  }));
  const version = String(hashValue(halls));
  return jest.fn(({ headers }) => (headers['If-None-Match'] === `"${version}"` ? '' : { version, halls }));
}

export function mockListHandler(...items) {
  return jest.fn(() => ({ items, nextCursor: null }));
}
