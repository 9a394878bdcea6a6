import { buildPlaySession } from '../../../test/play-sessions';
import { getCalendarWeeks } from '../calendar';
import { formatCompactYen } from './format-compact-yen';
import { accumulateBalance, groupSessions } from './groups';
import { filterByPeriod, shiftPeriod } from './period';
import { calculateDailyLoss, calculateTotals } from './totals';

function buildSessions(...overrides) {
  return overrides.map((values) => buildPlaySession(values));
}

function getBalances(groups) {
  return groups.map(({ totals }) => totals.balanceYen);
}

describe('calculateTotals', () => {
  it('converts each session at its own rates', () => {
    const sessions = buildSessions(
      { investment: 10_000, payout: 460, lendingRate: 46, exchangeRate: 5.6 },
      { investment: 9000, payout: 1190 },
      { investment: 2000, payout: 1000, lendingRate: 200, exchangeRate: 20 },
      { machineKind: 'pachinko', investmentMedals: 2500, lendingRate: 250, exchangeRate: 25 },
    );
    expect(calculateTotals(sessions)).toMatchObject({
      investmentYen: 10_000 + 9000 + 2000 + 10_000,
      payoutYen: 8214 + 23_800 + 5000,
      winYen: 14_800 + 3000,
      lossYen: 1786 + 10_000,
      balanceYen: 6014,
    });
  });

  describe('of a move with 1,000 medals', () => {
    const rates = { lendingRate: 46, exchangeRate: 5.6 };
    const first = { ...rates, startedAt: '2027-01-08T01:00:00.000Z', investment: 12_000, payout: 1000 };
    const second = {
      ...rates,
      startedAt: '2027-01-08T05:00:00.000Z',
      investment: 3000,
      investmentMedals: 1000,
      payout: 460,
    };

    it('counts the carry as neither in nor out', () => {
      expect(calculateTotals(buildSessions(second, first))).toMatchObject({
        investmentYen: 15_000,
        payoutYen: 8214,
        balanceYen: -6786,
      });
    });

    it('counts the carry as an investment of the second machine alone', () => {
      expect(calculateTotals(buildSessions(second)).investmentYen).toBe(20_857);
    });

    it('matches no payout of another day', () => {
      const sessions = buildSessions(first, { ...second, startedAt: '2027-01-09T05:00:00.000Z' });
      expect(calculateTotals(sessions).investmentYen).toBe(32_857);
    });
  });

  it('divides the payout by the investment for returnRate', () => {
    expect(calculateTotals(buildSessions({ investment: 10_000, receivedYen: 8700 })).returnRate).toBe(0.87);
  });

  it('omits sessions without times from hourlyYen', () => {
    const sessions = buildSessions(
      {
        status: 'ended',
        startedAt: '2027-01-08T01:00:00.000Z',
        endedAt: '2027-01-08T03:00:00.000Z',
        investment: 3000,
      },
      { status: 'ended', receivedYen: 50_000 },
    );
    expect(calculateTotals(sessions).hourlyYen).toBe(-1500);
  });

  it('counts a balance of 0 as neither a win nor a loss', () => {
    expect(calculateTotals(buildSessions({ investment: 1000, payout: 50 }))).toMatchObject({
      sessionCount: 1,
      winCount: 0,
      lossCount: 0,
    });
  });
});

describe('periods', () => {
  const sessions = buildSessions(
    { startedAt: '2026-12-31T14:59:59.999Z', investment: 1 },
    { startedAt: '2026-12-31T15:00:00.000Z', investment: 20 },
    { startedAt: '2027-01-31T14:59:59.999Z', endedAt: '2027-01-31T16:00:00.000Z', investment: 300 },
    { startedAt: '2027-01-31T15:00:00Z', investment: 4000 },
  );

  it.each([
    ['month', '2026-12', -1],
    ['month', '2027-01', -320],
    ['month', '2027-02', -4000],
    ['month', '2027-03', 0],
    ['year', '2027-06', -4320],
    ['all', '2027-06', -4321],
  ])('splits at midnight in Asia/Tokyo: %s of %s totals %i', (unit, yearMonth, expected) => {
    expect(calculateTotals(filterByPeriod(sessions, { unit, yearMonth })).balanceYen).toBe(expected);
  });

  it('shifts a month across a year boundary', () => {
    expect(shiftPeriod({ unit: 'month', yearMonth: '2027-01' }, -1).yearMonth).toBe('2026-12');
  });

  it('accumulates days oldest first', () => {
    expect(accumulateBalance(groupSessions(sessions, 'day'))).toEqual([0, -1, -21, -321, -4321]);
  });
});

describe('calculateDailyLoss', () => {
  it('nets the sessions of one Asia/Tokyo day', () => {
    const sessions = buildSessions(
      { startedAt: '2027-01-07T14:59:00.000Z', investment: 50_000 },
      { startedAt: '2027-01-07T23:30:00.000Z', investment: 8000 },
      { startedAt: '2027-01-08T05:00:00.000Z', investment: 1000, payout: 150 },
    );
    expect(calculateDailyLoss(sessions, '2027-01-08')).toBe(6000);
  });

  it('returns 0 for a winning day', () => {
    expect(
      calculateDailyLoss(buildSessions({ startedAt: '2027-01-08T05:00:00.000Z', payout: 150 }), '2027-01-08'),
    ).toBe(0);
  });
});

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

describe('calendar', () => {
  it.each([
    ['ja', '2026-12-27', '2027-02-06'],
    ['es', '2026-12-28', '2027-01-31'],
  ])('covers January 2027 in %s from %s to %s', (language, firstDate, lastDate) => {
    const dates = getCalendarWeeks('2027-01', language).flat();
    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  });

  it.each([
    [14_850, 'en', '+14.9k'],
    [-14_850, 'ja', '-1.5万'],
    [-123_400, 'es', '-123k'],
    [-123_400, 'ko', '-12만'],
    [-7600, 'ja', '-7,600'],
    [0, 'en', '±0'],
  ])('formats %i yen in %s as %s', (yen, language, expected) => {
    expect(formatCompactYen(yen, language)).toBe(expected);
  });
});
