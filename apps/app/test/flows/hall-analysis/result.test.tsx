import { fireEvent, screen } from '@testing-library/react-native';
import { hallAnalysisCollection } from '@/stores/hall-analysis/hall-analyses';
import { createApiError } from '../../fake-api';
import { buildHallAnalysis, PATTERNED_ROWS, STRONG_ROWS } from '../../hall-analyses';
import { pressButton, setOnline, typeText } from '../../interactions';
import { renderApp } from '../../render-app';

const INPUT_PATH = 'hall-analyses/new?hallId=sample_shinjuku&hallName=Shinjuku';
const TYPED_ROWS = '101 マイジャグラーV 8000 2400\n102 マイジャグラーV 1000 -600\n103 Prototype 5000 500';

const MIXED_ROWS = [...STRONG_ROWS, { unit: 201, modelName: 'Prototype', games: 4000, diff: 5000 }];

async function analyzeTypedRows() {
  await typeText('Machine data', TYPED_ROWS);
  await pressButton('Analyse');
}

function renderAnalysis(overrides) {
  const analysis = buildHallAnalysis(overrides);
  return renderApp({ path: `hall-analyses/${analysis.id}`, records: { 'guest/hall-analyses': [analysis] } });
}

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
      /Small sample.*Avg\. medals\+900.*Avg\. games4,500G.*-150 per 1,000 games/,
    );
  });

  it('says that nothing stands out on an ordinary day', async () => {
    await renderAnalysis({ rows: STRONG_ROWS.map((row) => ({ ...row, diff: -200, big: 29, reg: 21 })) });
    expect(screen.getByText('Nothing stands out')).toBeOnTheScreen();
  });

  it.each(['Numbers ending in 7', 'Nos. 111–115 · Tokyo Ghoul'])(
    'shows the pattern "%s"',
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

  it('hides small samples on request', async () => {
    await renderAnalysis({ rows: MIXED_ROWS });
    fireEvent(screen.getByLabelText('Hide small samples'), 'valueChange', true);
    expect(screen.queryByText('Prototype')).toBeNull();
  });

  it.each(['20', 'proto'])('finds a unit by %j', async (query) => {
    await renderAnalysis({ rows: MIXED_ROWS });
    await pressButton('Machines', 'tab');
    await typeText('Number or model', query);
    expect(screen.getByRole('button', { name: /^No\. / })).toHaveTextContent(/^201/);
  });

  it('sorts the units by diff', async () => {
    await renderAnalysis({ rows: MIXED_ROWS });
    await pressButton('Machines', 'tab');
    await pressButton('By medals', 'tab');
    expect(screen.getAllByText(/^\+\d,\d+$/)[0]).toHaveTextContent('+5,000');
  });

  it('moves the analysis to another date', async () => {
    await renderAnalysis();
    await pressButton('Change hall or date');
    await pressButton(/^Date/);
    await pressButton(/ 15th, /);
    await pressButton('Save');
    expect(screen.getByText('Jan 15 (Fri) · 3 machines')).toBeOnTheScreen();
    expect(hallAnalysisCollection.listLoaded()).toHaveLength(1);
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
