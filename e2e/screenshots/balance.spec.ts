import { test } from '../support/fixtures.ts';
import { buildPlaySession } from '../support/play-sessions.ts';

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
    hallName: HALL_NAMES[index % HALL_NAMES.length],
    games: 300,
    investment,
    payout,
  }),
);

test('balance book', async ({ page, openApp, t, tapButton, captureScreen }) => {
  await page.clock.install({ time: new Date('2026-12-23T18:00:00+09:00') });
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
  await tapButton('balance.previous');
  await captureScreen('balance-empty');
  await page.getByRole('tab', { name: t('balance.yearTab'), exact: true }).click();
  await page.getByRole('tab', { name: t('balance.monthGrouping') }).click();
  await captureScreen('balance-year');
});
