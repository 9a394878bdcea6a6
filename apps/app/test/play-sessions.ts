import { randomUUID } from 'node:crypto';

/** Returns one entry that types the session's totals, or none when they equal its start counts. */
function buildEntries({ startCounts, games, big, reg, koyaku }) {
  const values = Object.entries({ games, big, reg, ...koyaku }).filter(
    ([key, value]) => value !== startCounts[key],
  );
  return values.length > 0 ? [{ type: 'totals', values: Object.fromEntries(values) }] : [];
}

/** Returns an active My Juggler V session. It has no import from src, so the end-to-end tests can use it too. */
export function buildPlaySession(overrides = {}) {
  const startedAt = overrides.startedAt ?? new Date().toISOString();
  const session = {
    id: randomUUID(),
    ownerId: null,
    modelId: 'my-juggler-v',
    modelName: 'マイジャグラーV',
    machineKind: 'slot',
    hallId: null,
    hallName: null,
    unit: null,
    fittedDistribution: null,
    lendingRate: 50,
    exchangeRate: 5,
    status: 'active',
    startedAt,
    endedAt: null,
    updatedAt: startedAt,
    startCounts: { games: 0, big: 0, reg: 0 },
    games: 0,
    big: 0,
    reg: 0,
    koyaku: {},
    hintCounts: {},
    confirmations: [],
    investment: 0,
    investmentMedals: 0,
    payout: 0,
    machineNotes: '',
    hallNotes: '',
    ...overrides,
  };
  return { entries: buildEntries(session), ...session };
}
