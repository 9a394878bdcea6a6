import { test } from '../support/fixtures.ts';
import { buildPlaySession, typeNumber } from '../support/play-sessions.ts';

const MODEL_IDS = ['my-juggler-v', 'lycoris-recoil', 'im-juggler-ex'];
const HALL_NAMES = ['サンプルホール新宿', 'サンプルホール池袋'];

const SESSIONS = [
  ['2026-09-12', 8000, 1500],
  ['2026-10-04', 32_000, 300],
  ['2026-12-02', 6000, 1040],
  ['2026-12-05', 21_000, 180],
  ['2026-12-06', 12_000, 0],
  ['2026-12-11', 3000, 1730],
  ['2026-12-13', 18_000, 420],
  ['2026-12-19', 9000, 620],
  ['2026-12-20', 26_000, 90],
  ['2026-12-23', 14_000, 0],
  ['2026-12-23', 2000, 460],
].map(([date, investment, payout], index) =>
  buildPlaySession({
    status: 'ended',
    startedAt: `${date}T02:00:00.000Z`,
    endedAt: `${date}T05:00:00.000Z`,
    modelId: MODEL_IDS[index % MODEL_IDS.length],
    hallId: `private_${index % HALL_NAMES.length}`,
    hallName: HALL_NAMES[index % HALL_NAMES.length],
    games: 300,
    investment,
    payout,
  }),
);

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2026-12-23T18:00:00+09:00') }));

test('balance book', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openApp('/', {
    'guest/play-sessions': SESSIONS,
    'device/loss-limit': { limitYen: 20_000 },
  });
  const summaryCard = page.getByRole('button', { name: '-¥20,200' });
  await summaryCard.waitFor();
  await captureScreen('balance-entry');
  await summaryCard.click();
  await captureScreen('balance-month');
  await page.getByRole('button', { name: '· -¥6,800' }).click();
  await captureScreen('balance-day');
  await tapButton('common.close');
  await page.getByRole('tab', { name: t('balance.modelGrouping') }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen('balance-models');
  await page.getByRole('tab', { name: t('balance.hallGrouping') }).click();
  await captureScreen('balance-halls');
  await page.getByTestId('balance-group').first().click();
  await captureScreen('balance-sessions');
  await tapButton('common.back');
  await tapButton('balance.previous');
  await captureScreen('balance-empty');
  await page.getByRole('tab', { name: t('balance.yearTab'), exact: true }).click();
  await page.getByRole('tab', { name: t('balance.monthGrouping') }).click();
  await captureScreen('balance-year');
});

test('a result without a counter', async ({ page, openApp, t, captureScreen }) => {
  await openApp('/balance', { 'guest/play-sessions': SESSIONS });
  await page.getByText('22', { exact: true }).click();
  await captureScreen('balance-result-empty');
  await typeNumber(page, t('money.investment'), '12000');
  await typeNumber(page, t('money.payout'), '21500');
  await captureScreen('balance-result');
});

test('stored medals', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await openApp('/balance');
  await tapButton('common.menu');
  await captureScreen('balance-menu');
  await tapButton('balance.storedMedals');
  await captureScreen('balance-stored-empty');
  await tapButton('balance.addStored');
  await typeNumber(page, t('money.slotStored'), '1250');
  await captureScreen('balance-stored-entry');
  await tapButton('common.save');
  await captureScreen('balance-stored');
});

test('CSV import', async ({ page, openApp, tapButton, captureScreen }) => {
  async function pickFile(sourceKey) {
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(sourceKey);
    await (await fileChooser).setFiles('../apps/app/test/balance-files/balance-mypachi.sjis.csv');
  }

  await openApp('/balance/import');
  await tapButton('balanceCsv.chooseFile');
  await captureScreen('balance-import-source');
  await pickFile('balanceCsv.utf8Sources');
  await captureScreen('balance-import-encoding');
  await pickFile('balanceCsv.shiftJisSources');
  await captureScreen('balance-import-preview');
  await tapButton('balanceCsv.importCount', { count: 2 });
  await captureScreen('balance-import-done');
});
