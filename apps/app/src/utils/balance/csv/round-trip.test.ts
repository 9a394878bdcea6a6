import { runToCompletion } from '@rokuscope/shared';
import models from '@rokuscope/shared/data/models.json';
import { buildPlaySession } from '../../../../test/play-sessions';
import { createResultSession } from '../result-session';
import { calculateTotals } from '../totals';
import { formatBalanceCsv } from './format-balance-csv';
import { convertRowsToResults, omitRecordedRows } from './import-rows';
import { parseBalanceTableInSteps } from './parse-balance-table';

const RATES = { lendingRate: 46, exchangeRate: 5.6 };

const SESSIONS = [
  {
    ...RATES,
    startedAt: '2027-01-08T01:00:00.000Z',
    endedAt: '2027-01-08T03:10:00.000Z',
    investment: 12_000,
    payout: 1000,
  },
  { ...RATES, startedAt: '2027-01-08T03:15:00.000Z', investment: 3000, investmentMedals: 1000, payout: 460 },
  { ...RATES, startedAt: '2027-01-09T01:00:00.000Z', replayedMedals: 92, payout: 1000, receivedYen: 17_500 },
  { machineKind: 'pachinko', modelName: 'Prototype', lendingRate: 250, exchangeRate: 28, investment: 5000 },
].map((overrides) => buildPlaySession({ status: 'ended', ...overrides }));

function parseRows(text) {
  return runToCompletion(parseBalanceTableInSteps(text)).rows;
}

function importText(text, knownHalls = []) {
  return convertRowsToResults(parseRows(text), models, knownHalls).map(createResultSession);
}

describe('an export', () => {
  it('starts with a byte order mark and ends its lines with CRLF', () => {
    expect(formatBalanceCsv(SESSIONS, 'ja')).toMatch(/^\ufeff日付,([^\n]+\r\n){5}$/);
  });

  it.each(['ja', 'es'])('in %s imports back to the same totals', (language) => {
    expect(calculateTotals(importText(formatBalanceCsv(SESSIONS, language)))).toEqual(
      calculateTotals(SESSIONS),
    );
  });

  it('marks a memo that starts with = as text', () => {
    expect(formatBalanceCsv([buildPlaySession({ memo: '=1+1\nsecond' })], 'ja')).toContain(`"'=1+1\nsecond"`);
  });

  it.each([
    '=SUM(A1:A2)',
    "'=quoted",
    "'plain",
    '-5k, "bad" day',
    '①ﾃｽﾄ\n二行目',
    '100、200、300',
    '1, 2, 3, 4',
  ])('restores the memo %j', (memo) => {
    expect(importText(formatBalanceCsv([buildPlaySession({ memo })], 'ja'))).toMatchObject([{ memo }]);
  });
});

describe('an import', () => {
  const HEADER = '日付,ホール,機種,投資,回収\n';

  it('links a name to its catalogue model', () => {
    expect(importText(`${HEADER}2026/5/1,,SマイジャグラーV,1000,0`)).toMatchObject([
      { modelId: 'my-juggler-v' },
    ]);
  });

  it('recognises a pachinko model by its type code', () => {
    expect(importText(`${HEADER}2026/5/1,,P見本物語,1000,0`)).toMatchObject([
      { machineKind: 'pachinko', exchangeRate: 25 },
    ]);
  });

  it('links a name to a hall that the player has recorded', () => {
    const knownHalls = [{ id: 'hall_a', name: 'Hall A' }];
    expect(importText(`${HEADER}2026/5/1,ＨＡＬＬ Ａ,,1000,0`, knownHalls)).toMatchObject([
      { hallId: 'hall_a' },
    ]);
  });

  it('omits as many equal rows as are recorded', () => {
    const line = '2026/5/1,,,1000,0\n';
    const rows = parseRows(HEADER + line.repeat(3));
    expect(omitRecordedRows(rows, importText(HEADER + line.repeat(2)))).toHaveLength(1);
  });
});
