import { buildPlaySession } from '../../../test/play-sessions';
import { accumulateBalance, groupSessions } from './groups';

function buildSessions(...overrides) {
  return overrides.map((values) => buildPlaySession(values));
}

function getBalances(groups) {
  return groups.map(({ totals }) => totals.balanceYen);
}

describe('groupSessions', () => {
  it('sorts models by absolute balance', () => {
    const sessions = buildSessions(
      { modelId: 'a', payout: 100 },
      { modelId: 'b', investment: 1000 },
      { modelId: 'c', investment: 3000 },
    );
    expect(getBalances(groupSessions(sessions, 'model'))).toEqual([-3000, 2000, -1000]);
  });

  it('merges spelling variants of an unlisted model', () => {
    const sessions = buildSessions(
      { modelId: null, modelName: 'テスト機 X', investment: 1000 },
      { modelId: null, modelName: 'ﾃｽﾄ機ｘ', investment: 2000 },
      { modelId: null, modelName: 'Other', investment: 500 },
    );
    expect(getBalances(groupSessions(sessions, 'model'))).toEqual([-3000, -500]);
  });

  it.each([
    ['weekday', ['1', '7']],
    ['dateDigit', ['7', '8']],
  ])('groups by the %s in Asia/Tokyo', (grouping, expected) => {
    const sessions = buildSessions(
      { startedAt: '2027-01-17T14:00:00.000Z' },
      { startedAt: '2027-01-17T15:00:00.000Z' },
    );
    expect(groupSessions(sessions, grouping).map(({ key }) => key)).toEqual(expected);
  });

  it('counts a session under each of its tags', () => {
    const sessions = buildSessions(
      { tags: ['a', 'b'], investment: 1000 },
      { tags: ['a'], investment: 2000 },
      { investment: 500 },
    );
    expect(getBalances(groupSessions(sessions, 'tag'))).toEqual([-3000, -1000, -500]);
  });

  it('separates halls that share a name', () => {
    const sessions = buildSessions({ hallId: 'a', hallName: 'Hall' }, { hallId: 'b', hallName: 'Hall' });
    expect(groupSessions(sessions, 'hall')).toHaveLength(2);
  });
});

it('accumulates the days in Asia/Tokyo, oldest first', () => {
  const sessions = buildSessions(
    { startedAt: '2026-12-31T14:59:59.999Z', investment: 1 },
    { startedAt: '2026-12-31T15:00:00.000Z', investment: 20 },
    { startedAt: '2027-01-31T14:59:59.999Z', investment: 300 },
  );
  expect(accumulateBalance(groupSessions(sessions, 'day'))).toEqual([0, -1, -21, -321]);
});
