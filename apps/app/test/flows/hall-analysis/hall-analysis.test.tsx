import { getTokyoDate } from '@rokuscope/shared';
import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';
import { createApiError } from '../../fake-api';
import { buildHallAnalysis, PATTERNED_ROWS, STRONG_ROWS } from '../../hall-analyses';
import { pickModel, pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const INPUT_PATH = 'hall-analyses/new?hallId=sample_shinjuku&hallName=Shinjuku';
const TYPED_ROWS = '101 マイジャグラーV 8000 2400\n102 マイジャグラーV 1000 -600\n103 Prototype 5000 500';

async function analyzeTypedRows() {
  await typeText('Machine data', TYPED_ROWS);
  await pressButton('Analyse');
}

function renderAnalysis(overrides) {
  const analysis = buildHallAnalysis(overrides);
  return renderApp({ path: `hall-analyses/${analysis.id}`, records: { 'guest/hall-analyses': [analysis] } });
}

describe('input', () => {
  it('previews the rows on the clipboard', async () => {
    getStringAsync.mockResolvedValue(TYPED_ROWS);
    await renderApp({ path: INPUT_PATH });
    await pressButton('Paste');
    expect(screen.getByText('+2,400')).toBeOnTheScreen();
  });

  it('names the line and the cause of a skipped row', async () => {
    await renderApp({ path: INPUT_PATH });
    await typeText('Machine data', `${TYPED_ROWS}\n104 Prototype 5.000 500`);
    await pressButton('Skipped 1', 'tab');
    expect(screen.getByText('Line 4 · “5.000” is not a whole number like -1200')).toBeOnTheScreen();
  });

  it('reads an ambiguous table after its columns are chosen', async () => {
    await renderApp({ path: INPUT_PATH });
    await typeText('Machine data', 'Prototype\t101\t1200\t5000');
    await pressButton(/^Column 3/);
    await pressButton('Medal diff.', 'radio');
    await pressButton(/^Column 4/);
    await pressButton('Games', 'radio');
    expect(screen.getByText('+1,200')).toBeOnTheScreen();
  });

  it('names the model of rows that have none', async () => {
    await renderApp({ path: INPUT_PATH });
    await typeText('Machine data', '台番,G数,差枚\n101,5000,-300');
    await pickModel('Model of the unnamed rows', 'マイジャグ5', 'My Juggler V');
    expect(screen.queryByText('Unknown model')).toBeNull();
    expect(screen.getByText('My Juggler V')).toBeOnTheScreen();
  });

  it('adds a row with a negative diff through the form', async () => {
    await renderApp({ path: INPUT_PATH });
    await pressButton('Add a row');
    await typeText('Number', '７');
    await typeText('Games', '3,000');
    await typeText('Medal diff.', '450');
    await pressButton('Minus');
    await pressButton('Add');
    await pressButton('Close');
    expect(screen.getByText('-450')).toBeOnTheScreen();
  });

  it('needs three played rows', async () => {
    await renderApp({ path: INPUT_PATH });
    await typeText('Machine data', TYPED_ROWS.replace('5000 500', '0 0'));
    await pressButton('Analyse');
    expect(screen.getByText('At least 3 played machines are needed')).toBeOnTheScreen();
  });

  it('asks before typed rows are discarded', async () => {
    await renderApp({ path: INPUT_PATH });
    await typeText('Machine data', TYPED_ROWS);
    await pressButton('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('saves under the date picked in the calendar', async () => {
    await renderApp({ path: INPUT_PATH });
    await pressButton(/^Date/);
    await pressButton('Previous month');
    await pressButton(/ 15th, /);
    await analyzeTypedRows();
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([{ date: expect.stringMatching(/-15$/) }]);
  });

  it('replaces the analysis of the same hall and date', async () => {
    const saved = buildHallAnalysis({ date: getTokyoDate(new Date()) });
    await renderApp({ path: INPUT_PATH, records: { 'guest/hall-analyses': [saved] } });
    await analyzeTypedRows();
    expect(hallAnalysisCollection.listLoaded()).toMatchObject([{ table: { diff: [2400, -600, 500] } }]);
  });
});

describe('result', () => {
  it("shows the AI's summary of the rows", async () => {
    const analyzeHall = jest.fn(({ body }) => ({
      summary: `Models: ${body.rows.map(({ modelId }) => modelId)}`,
    }));
    await renderApp({ path: INPUT_PATH, api: { 'POST /ai/hall-analysis': analyzeHall } });
    await analyzeTypedRows();
    expect(await screen.findByText('Models: my-juggler-v,my-juggler-v,unlisted-1')).toBeOnTheScreen();
    expect(analyzeHall).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when the AI fails', async () => {
    const analyzeHall = jest
      .fn()
      .mockRejectedValueOnce(createApiError(502, 'ai_unavailable'))
      .mockResolvedValue({ summary: 'A quiet day.' });
    await renderApp({ path: INPUT_PATH, api: { 'POST /ai/hall-analysis': analyzeHall } });
    await analyzeTypedRows();
    await pressButton('Try again');
    expect(await screen.findByText('A quiet day.')).toBeOnTheScreen();
  });

  it('shows the ranking offline', async () => {
    await renderApp({ path: INPUT_PATH });
    await setOnline(false);
    await analyzeTypedRows();
    expect(screen.getByRole('button', { name: /My Juggler V/ })).toHaveTextContent(
      /-150.*Payout 106\.7% · 1 of 2 up.*Small sample/,
    );
  });

  it('says that nothing stands out on an ordinary day', async () => {
    await renderAnalysis({ rows: STRONG_ROWS.map((row) => ({ ...row, diff: -200, big: 29, reg: 21 })) });
    expect(screen.getByText('Nothing stands out')).toBeOnTheScreen();
  });

  it.each(['Numbers ending in 7', 'Nos. 111–115 · Tokyo Ghoul'])(
    'calls out the pattern "%s"',
    async (expectedText) => {
      await renderAnalysis({ rows: PATTERNED_ROWS });
      await pressButton('Patterns', 'tab');
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('reports masked diffs instead of ranking them', async () => {
    await renderAnalysis({ rows: STRONG_ROWS.map((row) => ({ ...row, diff: 1 })) });
    expect(screen.getByText(/masked as 0 or ±1/)).toBeOnTheScreen();
    expect(screen.queryByText('Model ranking')).toBeNull();
  });

  it("labels a unit's grape rate as derived", async () => {
    await renderAnalysis();
    await pressButton('Machines', 'tab');
    await pressButton('No. 102 · +3,200 · Likely high');
    expect(screen.getByText('Grape (derived)')).toBeOnTheScreen();
    expect(screen.getByText('1/5.73')).toBeOnTheScreen();
  });

  it('shares an image with the hall and its findings', async () => {
    const { adapters } = await renderAnalysis();
    await pressButton('Share');
    expect(adapters.sharing.shareImage).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('exported-image', { includeHiddenElements: true })).toHaveTextContent(
      /サンプルホール新宿.*Likely high settings.*My Juggler V/,
    );
  });

  it('deletes the analysis after confirmation', async () => {
    await renderAnalysis();
    await pressButton('Delete analysis');
    await pressButton('Delete');
    expect(hallAnalysisCollection.listLoaded()).toEqual([]);
  });
});

it('lists only the later of two analyses of one hall and date', async () => {
  const analyses = [
    buildHallAnalysis({ hallName: 'Earlier copy' }),
    buildHallAnalysis({ hallName: 'Later copy', createdAt: '2020-01-02T00:00:00.000Z' }),
  ];
  await renderApp({ path: 'hall-analyses', records: { 'guest/hall-analyses': analyses } });
  expect(screen.getByText(/ copy$/)).toHaveTextContent('Later copy');
});
