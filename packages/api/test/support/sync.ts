import { randomUUID } from 'node:crypto';

const TIME = '2027-01-08T03:00:00.000Z';

export function buildSession(overrides = {}) {
  return {
    id: randomUUID(),
    ownerId: null,
    modelId: 'my-juggler-v',
    hallId: null,
    status: 'active',
    startedAt: TIME,
    updatedAt: TIME,
    games: 3000,
    big: 12,
    reg: 10,
    koyaku: { grape: 500 },
    investment: 10_000,
    payout: 0,
    ...overrides,
  };
}

export function buildEstimate(overrides = {}) {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    createdAt: TIME,
    probs: [0.1, 0.1, 0.2, 0.2, 0.2, 0.2],
    verdict: 'keep',
    reasons: [],
    photoUrl: null,
    reachJudgement: 'yes',
    reachReason: 'The lamp is lit.',
    ...overrides,
  };
}

export function buildChange(data, overrides = {}) {
  return {
    id: data.id,
    data,
    formatVersion: 1,
    baseRevision: 0,
    changeId: randomUUID(),
    attempt: 1,
    ...overrides,
  };
}
