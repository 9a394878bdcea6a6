import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

const JUGGLER_SESSION = { games: 4120, big: 17, reg: 16, koyaku: { grape: 721 } };
const SESSIONS = {
  quit: { modelId: 'valvrave-2', games: 900, big: 2 },
  keep: { modelId: 'gogo-juggler-3', games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
  confirmed: { modelId: 'tokyo-ghoul', games: 420, big: 2, hintCounts: { trophy: { rainbow: 1 } } },
  mistyped: { games: 3000, big: 12, reg: 100 },
  streaky: { modelId: 'king-pulsar', games: 2000, big: 18 },
};

for (const [name, session] of Object.entries(SESSIONS)) {
  test(`${name} estimate`, async ({ page, t, tapButton, openApp, captureScreen }) => {
    await openSession(openApp, session);
    await page.getByTestId('estimate-card').first().scrollIntoViewIfNeeded();
    await captureScreen(`estimate-${name}-card`);
    await tapButton('estimate.highProbability');
    await expect(page.getByText(t('estimate.localPriorTitle'))).toBeAttached();
    await captureScreen(`estimate-${name}-result`);
  });
}

test('result', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await openSession(openApp, JUGGLER_SESSION);
  await page.route('**/ai/estimate', (route) => route.abort(), { times: 1 });
  await tapButton('estimate.askAi');
  await captureScreen('estimate-result-failed');
  await tapButton('common.retry');
  await expect(page.getByText(t('estimate.aiComment'))).toBeVisible();
  await captureScreen('estimate-result');
  await tapButton('estimate.hallTendency');
  await captureScreen('estimate-tendency');
  await tapButton('common.close');
  await page.getByTestId('local-prior').scrollIntoViewIfNeeded();
  await captureScreen('estimate-result-reasons');
  await tapButton('common.share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  await captureScreen('estimate-shared-image');
});

test('adjusted and earlier results', async ({ page, t, tapButton, openApp, captureScreen }) => {
  const json = {
    probs: [0.08, 0.17, 0.36, 0.2, 0.15, 0.04],
    verdict: 'continue',
    reasons: ['[Sample output]'],
    isAdjusted: true,
  };
  await openSession(openApp, JUGGLER_SESSION);
  await page.route('**/ai/estimate', (route) => route.fulfill({ json }));
  await tapButton('estimate.askAi');
  await page.getByText('[Sample output]').scrollIntoViewIfNeeded();
  await captureScreen('estimate-result-adjusted');
  await tapButton('estimate.hallTendency');
  await page.getByRole('radio', { name: t('estimate.high') }).click();
  await page.getByText(t('estimate.history')).scrollIntoViewIfNeeded();
  await captureScreen('estimate-history');
  await tapButton('estimate.adjusted');
  await expect(page.getByText(t('estimate.earlierEstimate'))).toBeVisible();
  await captureScreen('estimate-result-earlier');
});
