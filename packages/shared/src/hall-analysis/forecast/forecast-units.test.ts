import { describe, expect, it } from 'vitest';
import { models } from '../../../test/catalog.ts';
import { getHighProbability } from '../../estimates/probability.ts';
import { fitSettingDistribution } from '../fit-setting-distribution.ts';
import { getModelMatcher } from '../match-model-name.ts';
import { summarizeHallDay } from './day-totals.ts';
import { forecastFromHistory, forecastJugglerDistribution, forecastUnits } from './forecast-units.ts';

function buildRow(unit, overrides) {
  return { unit, modelName: 'Alpha', games: 7500, diff: 450, ...overrides };
}

function buildJuggler(unit, overrides) {
  return { unit, modelName: 'マイジャグラーV', games: 6000, diff: null, big: 23, reg: 19, ...overrides };
}

function forecastOther(rows, targetDate = '2026-05-02') {
  return forecastUnits([{ date: '2026-05-01', rows }], targetDate, 'other', models);
}

function getTerms(forecast, unit) {
  return forecast.units.find((entry) => entry.unit === unit).terms;
}

describe('input', () => {
  it('gives no forecast from the target date itself', () => {
    expect(forecastOther([buildRow(1)], '2026-05-01')).toBeNull();
  });

  it('omits a day on which over 10% of the diffs are masked', () => {
    expect(forecastOther([buildRow(1), buildRow(2, { diff: -1 })])).toBeNull();
  });

  it('forecasts unplayed units too, and orders ties by unit number', () => {
    const { units } = forecastOther([buildRow(2), buildRow(1, { games: 0, diff: null })]);
    expect(units.map(({ unit }) => unit)).toEqual([1, 2]);
  });

  it('keeps A-types out of the other group', () => {
    expect(forecastOther([buildRow(1), buildJuggler(2, { diff: 300 })]).units).toMatchObject([{ unit: 1 }]);
  });

  it('uses the newest 60 days', () => {
    const days = Array.from({ length: 70 }, (_, age) => ({
      date: new Date(Date.UTC(2026, 4, 1 - age)).toISOString().slice(0, 10),
      rows: [buildRow(1)],
    }));
    expect(forecastUnits(days, '2026-05-02', 'other', models).dayCount).toBe(60);
  });
});

describe('terms', () => {
  const BUSY_SEVENTH = [
    { date: '2026-05-08', rows: [buildRow(1, { games: 2000 })] },
    { date: '2026-05-07', rows: [buildRow(1, { games: 6000 })] },
  ];

  it.each([
    ['digit', '2026-05-17', (0.5 * 2) / 2],
    ['weekday', '2026-05-14', (0.15 * 2) / 2],
  ])('scores a date by the games of days with its %s', (_, targetDate, expectedScore) => {
    expect(forecastUnits(BUSY_SEVENTH, targetDate, 'other', models).dateScore).toBeCloseTo(expectedScore, 9);
  });

  it('treats day 22 like a day that equals its month', () => {
    const days = [BUSY_SEVENTH[0], { ...BUSY_SEVENTH[1], date: '2026-05-05' }];
    expect(forecastUnits(days, '2026-05-22', 'other', models).dateTerms.repeatedDigit).toBeCloseTo(0.3, 9);
  });

  it("shrinks the hall's payout rate toward 99.5%", () => {
    // The row pays 102% and weighs 0.1.
    expect(forecastOther([buildRow(1)]).units[0].payoutRate).toBeCloseTo(99.5 + 0.25 / 20.1, 9);
  });

  it("halves a model's excess after 28 days", () => {
    const rows = [buildRow(1, { diff: 2250 }), buildRow(2, { modelName: 'Beta', diff: -2250 })];
    expect(getTerms(forecastOther(rows, '2026-05-29'), 1).model).toBeCloseTo(0.5 / 20.05, 9);
  });

  it('favours a unit that was played less than others of its model', () => {
    const rows = [buildRow(1, { games: 1000 }), buildRow(2, { games: 5000 })];
    expect(getTerms(forecastOther(rows, '2026-05-04'), 1).recentGames).toBeCloseTo(0.05, 9);
  });

  it("ignores the games of a unit's previous model", () => {
    const days = [
      { date: '2026-05-02', rows: [buildRow(1, { modelName: 'Beta' })] },
      { date: '2026-05-01', rows: [buildRow(1, { games: 1000 }), buildRow(2)] },
    ];
    expect(getTerms(forecastUnits(days, '2026-05-03', 'other', models), 1).recentGames).toBe(0);
  });

  it('favours a model with many units', () => {
    const rows = [buildRow(1), buildRow(2), buildRow(3, { modelName: 'Beta' })];
    expect(getTerms(forecastOther(rows), 1).modelSize).toBeCloseTo((0.4 * Math.LN2) / 3, 9);
  });
});

describe('Jugglers', () => {
  const ROWS = [buildJuggler(1, { games: 2000, big: 8, reg: 6 }), buildJuggler(2)];
  const { shares } = fitSettingDistribution([ROWS], models);
  const history = {
    days: [summarizeHallDay('2026-05-01', ROWS, getModelMatcher(models))],
    hallSettingDistribution: shares,
  };
  const forecast = forecastUnits([{ date: '2026-05-01', rows: ROWS }], '2026-05-02', 'juggler', models);

  it("tilts the hall's distribution toward high settings for a positive score", () => {
    expect(getHighProbability(forecast.units[0].settingDistribution)).toBeGreaterThan(
      getHighProbability(shares),
    );
  });

  it('gives one unit the distribution that it has in the ranking', () => {
    expect(forecastJugglerDistribution(history, '2026-05-02', 'my-juggler-v', 1).shares).toEqual(
      forecast.units[0].settingDistribution,
    );
  });

  it('applies no unit term to an unknown unit number', () => {
    expect(forecastJugglerDistribution(history, '2026-05-02', 'my-juggler-v', null).shares).toEqual(
      shares.map((share) => expect.closeTo(share, 9)),
    );
  });

  it('gives the same forecast from totals that were stored as JSON', () => {
    const storedHistory = JSON.parse(JSON.stringify(history));
    expect(forecastFromHistory(storedHistory, '2026-05-02', 'juggler', models)).toEqual(forecast);
  });
});
