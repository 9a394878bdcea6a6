import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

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
    await captureScreen(`verdict-${name}-card`);
    await tapButton('estimate.highProbability');
    await expect(page.getByText(t('estimate.localPriorTitle'))).toBeAttached();
    await captureScreen(`verdict-${name}-result`);
  });
}
