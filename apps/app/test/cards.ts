import { renderApp } from './render-app';

export const SERIES = { en: 'Neon Reel', ja: 'ネオンリール' };
export const OWNED_PACK = { id: 'owned', packId: 'neon', series: SERIES };

function buildCard(number, name, rarity, ownedCount) {
  return {
    id: name.toLowerCase(),
    packId: 'neon',
    number,
    name: { en: name },
    description: { en: `About ${name}` },
    rarity,
    imageUrl: `/cards/${number}/image`,
    ownedCount,
    obtainedAt: ownedCount > 0 ? '2027-01-08T03:00:00Z' : null,
  };
}

export const CARDS = [
  buildCard(1, 'Cherries', 'N', 3),
  buildCard(2, 'Grapes', 'N', 0),
  buildCard(3, 'Bell', 'R', 1),
  buildCard(4, 'Dragon', 'SR', 0),
];

export function buildMission(overrides) {
  return {
    id: 'visit',
    title: { en: 'Visit 3 halls', ja: '3つのホールを訪問' },
    kind: 'visit',
    target: 3,
    hallId: null,
    hallName: null,
    startsAt: '2027-01-01T00:00:00Z',
    endsAt: new Date(2027, 1, 1).toISOString(),
    rewardPackId: 'neon',
    stockLeft: 42,
    count: 1,
    state: 'inProgress',
    ...overrides,
  };
}

/** Starts the app as a member, on the Cards tab unless `path` is given. */
export function renderCards({ missions = [buildMission()], unopenedPacks = [], api, ...options } = {}) {
  const pack = {
    id: 'neon',
    series: SERIES,
    stockTotal: 100,
    stockLeft: 42,
    cardsPerPack: 2,
    rarityPercents: { N: 66, R: 28, SR: 6 },
    cards: CARDS,
  };
  return renderApp({
    path: 'cards',
    user: {},
    api: {
      'GET /cards': () => ({ unopenedPacks, packs: [pack] }),
      'GET /missions': () => ({ items: structuredClone(missions), nextCursor: null }),
      ...api,
    },
    ...options,
  });
}
