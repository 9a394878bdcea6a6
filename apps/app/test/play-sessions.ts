import { randomUUID } from 'node:crypto';

/** Returns an active My Juggler V session. It has no import from src, so the end-to-end tests can use it too. */
export function buildPlaySession(overrides = {}) {
  const startedAt = overrides.startedAt ?? new Date().toISOString();
  return {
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
    pendingKoyaku: {},
    koyakuStartGames: {},
    checkpoints: [],
    hintCounts: {},
    confirmations: [],
    investment: 0,
    investmentMedals: 0,
    payout: 0,
    machineNotes: '',
    hallNotes: '',
    ...overrides,
  };
}
