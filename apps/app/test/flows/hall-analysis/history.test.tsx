import { act, screen } from '@testing-library/react-native';
import { StarredUnitsCard } from '@/components/hall-analysis/StarredUnitsCard';
import { HallHistoryScreen } from '@/screens/hall-analysis/HallHistoryScreen';
import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';
import { starredUnitCollection } from '@/stores/hall-analysis/starred-units';
import { buildHallAnalysis, buildStarredUnit } from '../../hall-analyses';
import { pressButton } from '../../interactions';
import { renderScreen } from '../../render-screen';

/** Alpha wins and Beta loses every day, and dates ending in 7 are three times as busy. */
function buildDay(day) {
  const games = day % 10 === 7 ? 9000 : 3000;
  const rows = [
    { unit: 1, modelName: 'Beta', games, diff: -600 },
    { unit: 2, modelName: 'Alpha', games, diff: 900 },
    { unit: 3, modelName: 'Gamma', games, diff: -300 },
  ];
  return buildHallAnalysis({ rows, date: `2027-01-${String(day).padStart(2, '0')}` });
}

async function renderHistory(analyses = Array.from({ length: 21 }, (_, index) => buildDay(index + 1))) {
  await renderScreen(HallHistoryScreen, {
    params: { hallId: 'sample_shinjuku', hallName: 'Shinjuku' },
    records: { 'guest/hall-analyses': analyses },
  });
}

describe('forecast', () => {
  it('names the next likely event day and its reason', async () => {
    await renderHistory();
    expect(await screen.findByRole('button', { name: /Likely event day/ })).toHaveTextContent(
      /Jan 27 \(Wed\).*Dates ending in 7 are busier/,
    );
  });

  it('gives the first candidate its reason', async () => {
    await renderHistory();
    expect(await screen.findByRole('button', { name: 'Model pays well here' })).toHaveTextContent(/^2Alpha/);
  });

  it('shows the result of the backtest', async () => {
    await renderHistory();
    expect(await screen.findByText(/beat the average on 14 of 14 days/)).toBeOnTheScreen();
  });

  it('says how many more days the backtest needs', async () => {
    await renderHistory([buildDay(20), buildDay(21)]);
    expect(await screen.findByText(/^Save 12 more days/)).toBeOnTheScreen();
  });

  it("starts tomorrow once today's data is saved", async () => {
    await renderHistory([buildDay(22)]);
    expect(await screen.findByText('Candidates for Jan 23 (Sat)')).toBeOnTheScreen();
  });

  it('stars a unit for the selected date', async () => {
    await renderHistory();
    await pressButton(/^Jan 27/, 'tab');
    await pressButton('Star No. 2');
    expect(starredUnitCollection.listLoaded()).toMatchObject([
      { date: '2027-01-27', unit: 2, modelName: 'Alpha' },
    ]);
  });

  it('warns about old data of the shown group when another group has newer days', async () => {
    await renderHistory([buildHallAnalysis({ date: '2027-01-02' }), buildDay(21)]);
    expect(await screen.findByText(/^The latest data is 20 days old/)).toBeOnTheScreen();
  });

  it('says what is missing when no group has usable rows', async () => {
    const rows = [1, 2, 3].map((unit) => ({ unit, modelName: 'Alpha', games: 3000, diff: null }));
    await renderHistory([buildHallAnalysis({ rows })]);
    expect(await screen.findByText('No forecast from this data')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('filters the models by date digit', async () => {
    await renderHistory();
    await pressButton('Models', 'tab');
    await pressButton('Date digit');
    await pressButton('Ending in 7', 'radio');
    expect(screen.getByRole('button', { name: 'Alpha' })).toHaveTextContent(/9,000G.*2\/2/);
  });

  it("opens a unit's days from the heat map, filtered by weekday", async () => {
    await renderHistory();
    await pressButton('Machines', 'tab');
    await pressButton('Weekday');
    await pressButton('Sunday', 'radio');
    await pressButton('No. 2 · +2,700');
    expect(screen.getAllByText(/^Jan \d+ \(Sun\)$/)).toHaveLength(3);
  });

  it('follows a later analysis of a day that arrives from another device', async () => {
    await renderHistory([buildDay(7)]);
    await pressButton('Days', 'tab');
    const analysis = buildHallAnalysis({ createdAt: '2027-01-08T00:00:00.000Z' });
    await act(() => hallAnalysisCollection.setEntry(analysis.id, { data: analysis, revision: 1 }));
    expect(await screen.findByText('+3,200')).toBeOnTheScreen();
  });
});

it("lists only today's starred units", async () => {
  const records = {
    'guest/starred-units': [buildStarredUnit('2027-01-22', 101), buildStarredUnit('2027-01-23', 102)],
  };
  await renderScreen(StarredUnitsCard, { records });
  expect(screen.getByText(/^No\. /)).toHaveTextContent(/^No\. 101/);
});
