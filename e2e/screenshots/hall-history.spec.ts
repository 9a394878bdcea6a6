import { buildHallAnalysis, buildSeatList, buildStarredUnit } from '../../apps/app/test/hall-analyses.ts';
import { DAY_MS, getTokyoDate } from '../../packages/shared/src/tokyo-day.ts';
import { getModel } from '../../packages/shared/test/catalog.ts';
import { createRandom, simulateHallDay } from '../../packages/shared/test/simulate-hall.js';
import { expect, test } from '../support/fixtures.ts';

const HISTORY_PATH = `/hall-history/sample_shinjuku?hallName=${encodeURIComponent('サンプルホール新宿')}`;

const BANKS = Object.entries({
  'my-juggler-v': 16,
  'neo-im-juggler-ex': 12,
  'funky-juggler-2': 6,
  'king-hanahana': 6,
  'tokyo-ghoul': 14,
  'monkey-turn-v': 8,
  yoshimune: 1,
}).map(([id, unitCount]) => [getModel(id), unitCount]);

function getDate(dayOffset) {
  return getTokyoDate(new Date(Date.now() + dayOffset * DAY_MS));
}

/** An event day's date ends in the same digit as the day after tomorrow. Other days have 60% of its games. */
function buildAnalyses(dayCount, latestOffset = -1) {
  const random = createRandom(20_270_107);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = getDate(latestOffset - index);
    const scale = date.at(-1) === getDate(2).at(-1) ? 1 : 0.6;
    const rows = simulateHallDay(random, BANKS, (_unit, { id }) =>
      id === 'my-juggler-v' && random() < 0.25 ? 5 : undefined,
    );
    for (const row of rows) {
      for (const field of ['games', 'diff', 'big', 'reg']) row[field] = Math.round(row[field] * scale);
    }
    return buildHallAnalysis({ rows, date });
  });
}

async function scrollDown(page, distance) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}

async function pressKeys(page, keys) {
  for (const key of keys) await page.getByRole('button', { name: key, exact: true }).click();
}

test('hall history', async ({ page, t, openApp, tapButton, captureScreen }) => {
  const openTab = (key) => page.getByRole('tab', { name: t(key), exact: true }).click();
  await openApp(HISTORY_PATH, { 'guest/hall-analyses': buildAnalyses(42) });
  await tapButton('forecast.likelyEvent');
  await page
    .getByRole('button', { name: new RegExp(t('forecast.addStar', { unit: '\\d+' })) })
    .first()
    .click();
  await scrollDown(page, -2000);
  await captureScreen('hall-history-forecast');
  await expect(page.getByText(t('forecast.topMeanDiff'), { exact: true })).toBeAttached();
  await scrollDown(page, 2000);
  await captureScreen('hall-history-record');
  await openTab('forecast.otherGroup');
  await tapButton('forecast.showMore');
  await captureScreen('hall-history-candidates');
  await tapButton('forecast.limitsTitle');
  await captureScreen('hall-history-limits');
  await tapButton('common.close');

  await openTab('forecast.modelsTab');
  await captureScreen('hall-history-models');
  await openTab('forecast.daysTab');
  await captureScreen('hall-history-days');
  await openTab('forecast.unitsTab');
  await captureScreen('hall-history-heat-map');
  await tapButton('playSessions.unitLabel', { unit: 102 });
  await captureScreen('hall-history-unit');
  await tapButton('common.close');
  await tapButton('forecast.digitFilter');
  await page.getByRole('radio', { name: t('forecast.digitDays', { digit: 3 }) }).click();
  await captureScreen('hall-history-heat-map-filtered');
});

test('hall history with little data', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp(HISTORY_PATH);
  await expect(page.getByText(t('hallAnalysis.emptyTitle'))).toBeVisible();
  await captureScreen('hall-history-empty');
  await openApp(HISTORY_PATH, { 'guest/hall-analyses': buildAnalyses(3, -20) });
  await expect(page.getByText(t('forecast.whichDay'))).toBeVisible();
  await context.setOffline(true);
  await captureScreen('hall-history-few-days-offline');
});

test('starred units', async ({ page, t, openApp, captureScreen }) => {
  await openApp('/sessions', {
    'guest/starred-units': [327, 322].map((unit) => buildStarredUnit(getDate(0), unit)),
  });
  await expect(page.getByText(t('forecast.starredToday'))).toBeVisible();
  await captureScreen('hall-history-starred-units');
});

test('seat comparison', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openApp('/seats');
  await expect(page.getByText(t('seats.chooseModel'))).toBeVisible();
  await captureScreen('seats-model');

  await openApp('/seats?modelId=basilisk-kizuna-2-tenzen');
  await expect(page.getByText(t('seats.ceilingInstructions'))).toBeVisible();
  await captureScreen('seats-empty');
  await pressKeys(page, [...'501', t('seats.next'), ...'1202', ...'5022501', ...'503406']);
  await captureScreen('seats-ceiling');

  await openApp('/seats', { 'guest/seat-lists': { lists: [buildSeatList(getDate(0))] } });
  await pressKeys(page, '3281260');
  await captureScreen('seats-settings');
  await pressKeys(page, '99');
  await tapButton('seats.hideKeypad');
  await captureScreen('seats-list');
});
