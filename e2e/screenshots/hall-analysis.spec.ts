import { buildHallAnalysis, PATTERNED_ROWS } from '../../apps/app/test/hall-analyses.ts';
import { getModel } from '../../packages/shared/test/catalog.ts';
import { createRandom, formatHallTable, simulateHallDay } from '../../packages/shared/test/simulate-hall.js';
import { expect, test } from '../support/fixtures.ts';

const HALL_QUERY = `hallId=sample_shinjuku&hallName=${encodeURIComponent('サンプルホール新宿')}`;

const BANKS = Object.entries({
  'my-juggler-v': 34,
  'neo-im-juggler-ex': 26,
  'funky-juggler-2': 8,
  'king-hanahana': 10,
  'tokyo-ghoul': 28,
  'monkey-turn-v': 18,
  'basilisk-kizuna-2-tenzen': 4,
  'shin-hanabi': 2,
  yoshimune: 1,
}).map(([id, unitCount]) => [getModel(id), unitCount]);

const EVENT_ROWS = simulateHallDay(createRandom(20_270_107), BANKS, (unit, { id }) =>
  unit % 10 === 7 || id === 'funky-juggler-2' || (unit > 110 && unit < 121) ? 6 : undefined,
);
const ORDINARY_ROWS = simulateHallDay(createRandom(20_270_106), BANKS, () => 1);

const ANALYSES = [
  buildHallAnalysis({ rows: EVENT_ROWS }),
  buildHallAnalysis({ rows: ORDINARY_ROWS, date: '2027-01-06' }),
  buildHallAnalysis({
    rows: ORDINARY_ROWS.map((row) => ({ ...row, diff: Math.sign(row.diff) })),
    date: '2027-01-03',
    hallId: 'sample_ikebukuro',
    hallName: 'サンプルホール池袋',
  }),
];
const RECORDS = { 'guest/hall-analyses': ANALYSES };

async function scrollDown(page, distance) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}

test('hall analysis input', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/hall-analyses');
  await expect(page.getByText(t('hallAnalysis.emptyTitle'))).toBeVisible();
  await captureScreen('hall-analysis-list-empty');
  await tapButton('hallInput.title');
  await tapButton('hallAnalysis.analyze');
  await captureScreen('hall-analysis-input-empty');
  await tapButton('common.date');
  await captureScreen('hall-analysis-date');
  await tapButton('common.close');
  await tapButton('hallInput.addRow');
  await captureScreen('hall-analysis-row-form-empty');
  await tapButton('hallInput.minus');
  await tapButton('hallAnalysis.modelName');
  await captureScreen('hall-analysis-row-model');
  await page.getByRole('searchbox').fill('マイジャグ');
  await page
    .getByRole('button', { name: /マイジャグラーV|My Juggler V/ })
    .first()
    .click();
  await captureScreen('hall-analysis-row-form');
  await tapButton('common.close');

  const textField = page.getByRole('textbox', { name: t('hallAnalysis.machineData') });
  await textField.fill('マイジャグラーV\t101\t1200\t5000\nマイジャグラーV\t102\t800\t6100');
  await captureScreen('hall-analysis-ambiguous');
  await textField.fill('台番,G数,差枚\n101,5000,-300\n102,5.000,200\n101,4000,50\n平均,4500,-50');
  await tapButton('hallAnalysis.linesSkipped', { count: 3 });
  await captureScreen('hall-analysis-skipped');
});

test('hall analysis input of several days', async ({
  page,
  context,
  t,
  openApp,
  tapButton,
  captureScreen,
}) => {
  async function pasteLines(lines) {
    await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));
    await page.getByRole('button', { name: t('hallInput.paste'), exact: true }).click();
  }

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp('/hall-analyses/new', RECORDS);
  await pasteLines([
    '2027/1/7 サンプルホール新宿',
    '台番,G数,差枚',
    'マイジャグラーV（2台）',
    '101,5000,-300',
    '102,7200,1850',
    '新台のお知らせ',
    '103,3100,-640',
  ]);
  await scrollDown(page, 330);
  await captureScreen('hall-analysis-paste');
  await pasteLines(
    ['2027/1/6 サンプルホール新宿', '2027/1/5 見本ホール東'].flatMap((title) => [
      title,
      formatHallTable(EVENT_ROWS),
    ]),
  );
  await scrollDown(page, -2000);
  await captureScreen('hall-analysis-several-halls');
  await scrollDown(page, 2000);
  await captureScreen('hall-analysis-several-days');
  await tapButton('hallInput.saveDays', { count: 3 });
  await captureScreen('hall-analysis-already-saved');
});

test('hall analysis result', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp(`/hall-analyses/new?${HALL_QUERY}`);
  await page.getByRole('textbox', { name: t('hallAnalysis.machineData') }).fill(formatHallTable(EVENT_ROWS));
  await captureScreen('hall-analysis-preview');
  await tapButton('hallAnalysis.analyze');
  await expect(page.getByRole('button', { name: t('aiReports.title') })).toBeAttached();
  await captureScreen('hall-analysis-result');
  await scrollDown(page, 560);
  await captureScreen('hall-analysis-ranking');
  await page.getByRole('tab', { name: t('hallAnalysis.unitsTab') }).click();
  await captureScreen('hall-analysis-grid');
  await tapButton('playSessions.unitLabel', { unit: 112 });
  await captureScreen('hall-analysis-unit');
  await tapButton('common.close');
  await page.getByRole('tab', { name: t('hallAnalysis.highProbabilityOrder') }).click();
  await captureScreen('hall-analysis-sorted-units');
  await page.getByRole('tab', { name: t('hallAnalysis.patternsTab') }).click();
  await captureScreen('hall-analysis-patterns');
  await tapButton('common.share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  await captureScreen('hall-analysis-shared-image');
});

test('hall analysis with patterns', async ({ page, t, openApp, tapButton, captureScreen }) => {
  const analysis = buildHallAnalysis({ rows: PATTERNED_ROWS });
  await openApp(`/hall-analyses/${analysis.id}`, { 'guest/hall-analyses': [analysis] });
  await expect(page.getByRole('heading', { name: t('hallAnalysis.likelyHigh') })).toBeVisible();
  await captureScreen('hall-analysis-result-patterns');
  await tapButton('hallAnalysis.lastDigit', { digit: 7 });
  await captureScreen('hall-analysis-last-digit');
  await scrollDown(page, 2000);
  await captureScreen('hall-analysis-adjacent-runs');
});

test('saved hall analyses', async ({ page, context, t, openApp, tapButton, captureScreen }) => {
  await openApp(`/sessions/new?modelId=my-juggler-v&${HALL_QUERY}`, RECORDS);
  await expect(page.getByText(t('estimate.unitForecast'))).toBeVisible();
  await captureScreen('hall-analysis-session-setup');
  await tapButton('estimate.hallTendency');
  await captureScreen('hall-analysis-tendency');

  await openApp('/hall-analyses');
  const maskedAnalysis = page.getByRole('button', { name: 'サンプルホール池袋' });
  await expect(maskedAnalysis).toBeVisible();
  await captureScreen('hall-analysis-list');
  await maskedAnalysis.click();
  await page.getByRole('tab', { name: t('forecast.daysTab'), exact: true }).click();
  await tapButton('hallAnalysis.averageGames');
  await context.setOffline(true);
  await captureScreen('hall-analysis-masked-offline');
  await tapButton('hallAnalysis.changeDestination');
  await captureScreen('hall-analysis-move');
  await tapButton('common.close');
  await tapButton('hallAnalysis.delete');
  await captureScreen('hall-analysis-delete');
});
