import models from '../../packages/shared/data/models.json' with { type: 'json' };
import { expect, test } from '../support/fixtures.ts';
import { openSession, pressDigits, typeNumber } from '../support/play-sessions.ts';

const SEAT = {
  hallName: 'サンプルホール新宿',
  unit: 512,
  investment: 9000,
  payout: 314,
  hallTendency: undefined,
};
const MOST_INSTALLED = models
  .toSorted((left, right) => right.installedUnitCount - left.installedUnitCount)
  .slice(0, 20);

function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('hit log and ceilings', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openSession(openApp, { ...SEAT, modelId: 'monkey-turn-v' });
  await captureScreen('counter-hits-empty');
  for (const digits of ['301', '88', '233']) {
    await page.getByRole('button', { name: t('hits.hit'), exact: true }).click();
    await pressDigits(page, digits);
    await captureScreen('counter-hit-entry');
    await page.getByRole('dialog').getByRole('button').last().click();
  }
  await tapButton('hits.addDetails');
  await pressDigits(page, '612');
  await tapButton('hits.hint');
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await captureScreen('counter-hit-details');
  await tapButton('counter.apply');
  await tapButton('ceilings.current');
  await pressDigits(page, '412');
  await captureScreen('counter-current-count');
  await tapButton('counter.apply');
  await expect(page.getByText('383G', { exact: true })).toBeVisible();
  await captureScreen('counter-hits');
  await openTab(page, t('counter.koyakuTab'));
  await captureScreen('counter-at-koyaku');
});

test('a display that runs ahead, and sitting down part-way', async ({
  page,
  t,
  openApp,
  tapButton,
  captureScreen,
}) => {
  await openSession(openApp, { ...SEAT, modelId: 'karakuri-circus-2' });
  await tapButton('hits.seat');
  await pressDigits(page, '400');
  await typeNumber(page, t('ceilings.misses', { event: 'CZ' }), '2');
  await captureScreen('counter-seat');
  await tapButton('counter.apply');
  await page.getByRole('button', { name: t('hits.hit'), exact: true }).click();
  await pressDigits(page, '456');
  await captureScreen('counter-hit-entry-displayed-games');
  await page.getByRole('dialog').getByRole('button').nth(-2).click();
  await page.getByRole('button', { name: t('estimate.askAi') }).scrollIntoViewIfNeeded();
  await captureScreen('counter-four-ceilings');
});

test('typed totals of an AT machine', async ({ page, t, openApp, tapButton, captureScreen }) => {
  await openSession(openApp, { ...SEAT, modelId: 'valvrave-2', games: 900, big: 2 });
  await captureScreen('counter-at-totals');
  await tapButton('hits.totalsHint');
  await captureScreen('counter-at-totals-entry');
  await tapButton('common.close');
  await openTab(page, t('counter.koyakuTab'));
  await captureScreen('counter-at-koyaku-empty');
});

test('entries, a late first tap and a custom counter', async ({
  page,
  t,
  openApp,
  tapButton,
  captureScreen,
}) => {
  await openSession(openApp, { ...SEAT, games: 2500, big: 9, reg: 8 });
  await captureScreen('counter-juggler');
  await tapButton('counter.notCounted');
  await captureScreen('counter-range-question');
  await page.getByRole('radio', { name: t('counter.sinceNow') }).click();
  await captureScreen('counter-range');
  await tapButton('counter.addGames', { games: 10 });
  await tapButton('counter.addCustom');
  await captureScreen('counter-custom-name');
  await page.getByRole('textbox', { name: t('counter.customName') }).fill('ピエロ');
  await tapButton('common.save');
  await page.getByRole('button', { name: /^ピエロ/ }).click();
  await page.getByRole('radio', { name: t('counter.sinceSitDown') }).click();
  await captureScreen('counter-custom');
  await openTab(page, t('counter.entriesTab'));
  await captureScreen('counter-entries');
  await tapButton('entries.totals');
  await captureScreen('counter-entry-edit');
});

test('a long Juggler day', async ({ page, context, t, openApp, tapButton, captureScreen }) => {
  const entries = [
    [1400, 5, 4, 240],
    [4120, 17, 16, 721],
    [7700, 31, 29, 1345],
  ].map(([games, big, reg, grape]) => ({ type: 'totals', values: { games, big, reg, grape } }));
  const session = { ...SEAT, entries, games: 7700, big: 31, reg: 29, koyaku: { grape: 1345 } };
  await openSession(openApp, session);
  await page.getByText('1345').click();
  await captureScreen('counter-pending');
  await tapButton('counter.enterCounts');
  await captureScreen('counter-totals');
  await typeNumber(page, 'BIG', '9999');
  await tapButton('counter.apply');
  await captureScreen('counter-totals-error');
  await tapButton('common.close');
  await captureScreen('counter-discard-input');
  await tapButton('common.discard');
  await context.setOffline(true);
  await captureScreen('counter-offline');
  await context.setOffline(false);
  await openTab(page, t('counter.trendTab'));
  await captureScreen('counter-trend');
  await openSession(openApp, { ...session, status: 'ended' });
  await captureScreen('counter-ended');
});

test('the most installed models', async ({ openApp, captureScreen }) => {
  for (const { id } of MOST_INSTALLED) {
    await openSession(openApp, { ...SEAT, modelId: id, games: 412 });
    await captureScreen(`counter-model-${id}`);
  }
});
