import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useTestApp } from '../support/test-app.ts';
import rowsByTable from './database-rows.json' with { type: 'json' };
import { createUpgradedDatabase } from './released-database.ts';

const HIGH_PROBS = [0.1, 0.1, 0.2, 0.2, 0.2, 0.2];
const CASES = [
  { games: 3000, probs: HIGH_PROBS, isCountsOnly: true, verdict: 'keep', basis: 'uniform' },
  { games: 499, probs: HIGH_PROBS, isCountsOnly: true, verdict: 'undecided', basis: 'uniform' },
  { games: 3000, probs: [0.4, 0.3, 0.3, 0, 0, 0], isCountsOnly: false, verdict: 'quit', basis: 'unknown' },
  {
    games: 3000,
    probs: [0.2, 0.3, 0.3, 0.2, 0, 0],
    isCountsOnly: false,
    verdict: 'continue',
    basis: 'unknown',
  },
].map((testCase) => ({ ...testCase, id: randomUUID() }));

const posts = CASES.map(({ id, games, probs, isCountsOnly }) => ({
  id,
  author_id: rowsByTable.users[0].id,
  text: 'Report',
  search_text: 'report',
  tag: 'setting',
  play_report: { games, big: 2, reg: 1, probs, isCountsOnly, typicalHallProbs: [1, 0, 0, 0, 0, 0] },
  created_at: '2027-01-08T03:00:00.000Z',
}));
const app = useTestApp(
  {},
  { createDatabase: () => createUpgradedDatabase({ users: rowsByTable.users, posts }) },
);

it.each(CASES)(
  'serves a released $verdict report with its probs and the basis $basis',
  async ({ id, games, probs, verdict, basis }) => {
    const { body } = await app.http.get(`/posts/${id}`);
    expect(body.playReport).toEqual({ games, big: 2, reg: 1, probs, verdict, basis });
  },
);
