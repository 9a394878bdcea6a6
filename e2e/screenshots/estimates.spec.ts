import { expect, test } from '../support/fixtures.ts';
import { buildPlaySession, openSession, typeNumber } from '../support/play-sessions.ts';

function getPastTime(hours) {
  return new Date(Date.now() - hours * 3_600_000).toISOString();
}

function buildEndedSession(hoursAgo, overrides) {
  return buildPlaySession({
    status: 'ended',
    startedAt: getPastTime(hoursAgo),
    endedAt: getPastTime(hoursAgo - 4),
    hallName: 'サンプルホール池袋',
    ...overrides,
  });
}

const ACTIVE_SESSION = {
  hallName: 'サンプルホール新宿',
  unit: 327,
  games: 4120,
  big: 17,
  reg: 16,
  koyaku: { grape: 721 },
  investment: 9000,
  payout: 1190,
  entries: [
    [600, 1, 1, 99],
    [1400, 5, 4, 240],
    [2200, 9, 9, 383],
    [3100, 11, 11, 538],
    [4120, 17, 16, 721],
  ].map(([games, big, reg, grape]) => ({ type: 'totals', values: { games, big, reg, grape } })),
};

test('onboarding and session setup', async ({ page, t, tapButton, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('onboarding.question'))).toBeVisible();
  await captureScreen('estimate-onboarding');
  await tapButton('onboarding.estimateBody');
  await captureScreen('estimate-list-empty');
  await tapButton('playSessions.newSession');
  await captureScreen('estimate-model-picker');
  await page.getByRole('searchbox').fill('サンプル機');
  await captureScreen('estimate-model-picker-empty');
  await page.getByRole('searchbox').fill('マイジャグ5');
  await page.getByRole('button', { name: 'マイジャグラーV' }).first().click();
  await captureScreen('estimate-setup');
  await tapButton('estimate.hallTendency');
  await captureScreen('estimate-tendency');
});

test('session list', async ({ page, t, tapButton, openApp, captureScreen }) => {
  const sessions = [
    buildPlaySession(ACTIVE_SESSION),
    buildEndedSession(40, { modelId: 'im-juggler-ex', games: 2860, big: 8, reg: 3, investment: 12_000 }),
    buildEndedSession(70, {
      modelId: 'king-hanahana',
      games: 1240,
      big: 4,
      reg: 3,
      investment: 3000,
      payout: 400,
    }),
  ];
  await openApp('/', { 'guest/play-sessions': sessions });
  await expect(page.getByText(t('playSessions.active'))).toBeVisible();
  await captureScreen('estimate-list');
  await page.getByRole('button', { name: '2,860G' }).click();
  await captureScreen('estimate-counter-ended');
  await tapButton('common.menu');
  await captureScreen('estimate-menu');
  await tapButton('playSessions.delete');
  await captureScreen('estimate-delete');
});

test('counter', async ({ page, context, t, tapButton, openApp, captureScreen }) => {
  await openSession(openApp, ACTIVE_SESSION);
  await expect(page.getByText('721')).toBeVisible();
  await captureScreen('estimate-counter');
  await tapButton('counter.enterCounts');
  await typeNumber(page, 'BIG', '9999');
  await tapButton('counter.apply');
  await captureScreen('estimate-count-entry');
  await tapButton('common.close');
  await captureScreen('estimate-discard-input');
  await tapButton('common.discard');
  await page.getByRole('button', { name: '¥9,000' }).click();
  await captureScreen('estimate-money');
  await tapButton('common.close');
  await page.getByText('721').click();
  await context.setOffline(true);
  await captureScreen('estimate-counter-offline');
  await context.setOffline(false);
  for (const tab of ['notes', 'trend']) {
    await page.getByRole('tab', { name: t(`counter.${tab}Tab`) }).click();
    await captureScreen(`estimate-${tab}`);
  }
});

test('ending and editing a session', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await openSession(openApp, ACTIVE_SESSION);
  await tapButton('common.menu');
  await tapButton('playSessions.end');
  await captureScreen('estimate-end');
  await tapButton('common.close');
  await tapButton('common.menu');
  await tapButton('playSessions.edit');
  await tapButton('common.change');
  await page.getByRole('searchbox').fill('キングハナハナ');
  await page.getByRole('button', { name: 'キングハナハナ' }).first().click();
  await captureScreen('estimate-edit-machine');
  await typeNumber(page, t('counter.totalGames'), '500');
  await tapButton('common.confirmNumber');
  await tapButton('common.save');
  await captureScreen('estimate-edit-totals');
});

test('other machine types', async ({ page, t, openApp, captureScreen }) => {
  await openSession(openApp, { modelId: 'tokyo-ghoul', games: 1800, big: 6, koyaku: { chanceZone: 9 } });
  await expect(page.getByText(t('ceilings.enterCurrent'))).toBeVisible();
  await captureScreen('estimate-counter-at');
  await page.getByRole('tab', { name: t('counter.hintsTab') }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('estimate-hints');
  const startCounts = { games: 2000, big: 7, reg: 5 };
  await openSession(openApp, { modelId: 'king-hanahana', startCounts, games: 2000, big: 11, reg: 8 });
  await expect(page.getByText(t('counter.gamesOutdated'))).toBeVisible();
  await captureScreen('estimate-counter-outdated-games');
  await page
    .getByRole('button', { name: t('counter.notCounted') })
    .filter({ hasText: 'BIG' })
    .click({ delay: 800 });
  await expect(page.getByText(t('counter.unobservedBig'))).toBeVisible();
  await captureScreen('estimate-koyaku');
  await openSession(openApp, { modelId: 'p-evangelion-15', machineKind: 'pachinko', games: 420, big: 2 });
  await expect(page.getByText(t('playSessions.noEstimate'))).toBeVisible();
  await captureScreen('estimate-counter-pachinko');
});

test('result', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await openSession(openApp, ACTIVE_SESSION);
  await page.route('**/ai/estimate', (route) => route.abort(), { times: 1 });
  await tapButton('estimate.askAi');
  await captureScreen('estimate-result-failed');
  await tapButton('common.retry');
  await expect(page.getByText(t('estimate.aiComment'))).toBeVisible();
  await captureScreen('estimate-result');
  await page.getByText('→').scrollIntoViewIfNeeded();
  await captureScreen('estimate-result-reasons');
  await tapButton('common.share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  await captureScreen('estimate-shared-image');
});
