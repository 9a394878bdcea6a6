import { buildPlaySession } from '../../../test/play-sessions';
import { calculateDailyLoss, calculateTotals } from './totals';

function buildSessions(...overrides) {
  return overrides.map((values) => buildPlaySession(values));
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
