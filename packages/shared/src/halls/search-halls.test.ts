import { expect, it } from 'vitest';
import { searchHalls } from './search-halls.ts';

function buildHall(id, overrides) {
  return {
    id,
    prefecture: '東京都',
    lat: 35,
    lng: 139,
    isClosed: false,
    isUnconfirmed: false,
    modelIds: [],
    searchText: 'まるはん 東京都新宿区',
    keywords: ' maruhan shinjukuku',
    ...overrides,
  };
}

function findIds(halls, filter) {
  return searchHalls(halls, filter).map(({ id }) => id);
}

const UNCONFIRMED_HALL = buildHall('unconfirmed', { isUnconfirmed: true });
const CLOSED_HALL = buildHall('closed', { isClosed: true });
const FAR_HALL = buildHall('far', { lat: 36 });

it('sorts by distance from origin', () => {
  expect(findIds([FAR_HALL, buildHall('near')], { origin: { lat: 35, lng: 139 } })).toEqual(['near', 'far']);
});

it('omits an unconfirmed hall without a query', () => {
  expect(findIds([UNCONFIRMED_HALL, FAR_HALL], { query: ' ' })).toEqual(['far']);
});

it('lists an unconfirmed match last', () => {
  expect(findIds([UNCONFIRMED_HALL, FAR_HALL], { query: 'マルハン' })).toEqual(['far', 'unconfirmed']);
});

it('omits a closed match', () => {
  expect(findIds([CLOSED_HALL], { query: 'マルハン' })).toEqual([]);
});

it('keeps a closed hall with includesInactive', () => {
  expect(findIds([CLOSED_HALL], { includesInactive: true })).toEqual(['closed']);
});

it('matches a keyword only from its start', () => {
  expect(findIds([FAR_HALL], { query: 'じゅく' })).toEqual([]);
});

it('does not match a ward by the station of the same name', () => {
  const stationHall = buildHall('station', { keywords: ' 新宿eki' });
  expect(findIds([FAR_HALL, stationHall], { query: '新宿駅' })).toEqual(['station']);
});

it('splits a query without spaces into two terms', () => {
  expect(findIds([FAR_HALL], { query: 'マルハン新宿' })).toEqual(['far']);
});

it('does not split a query that has a match', () => {
  const namedHall = buildHall('named', { searchText: 'まるはん新宿' });
  expect(findIds([FAR_HALL, namedHall], { query: 'マルハン新宿' })).toEqual(['named']);
});
