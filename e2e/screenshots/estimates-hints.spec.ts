import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

async function openHints({ page, t, openApp }, overrides) {
  await openSession(openApp, overrides);
  await page.getByRole('tab', { name: t('counter.hintsTab') }).click();
}

test('lamp tallies', async ({ page, t, openApp, captureScreen }) => {
  const hintCounts = { 'side-lamp': { yellow: 6, red: 6, blue: 2, green: 1 }, 'reg-end-lamp': { white: 15 } };
  await openHints(
    { page, t, openApp },
    { modelId: 'king-hanahana', games: 5000, big: 20, reg: 15, hintCounts },
  );
  await captureScreen('hints-lamps');
  await page.getByTestId('estimate-card').click();
  await page.getByText('→').scrollIntoViewIfNeeded();
  await captureScreen('hints-reasons');
});

test('confirmations', async ({ page, t, tapButton, openApp, captureScreen }) => {
  const hintCounts = { 'at-end-screen': { kaneki: 1, anteiku: 1 } };
  await openHints({ page, t, openApp }, { modelId: 'tokyo-ghoul', games: 420, big: 2, hintCounts });
  await captureScreen('hints-confirmed');
  await tapButton('hints.addUnlisted');
  await captureScreen('hints-unlisted');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByText(t('hints.contradictionTitle'))).toBeVisible();
  await captureScreen('hints-contradiction');
});

test('a strong suggestion', async ({ page, t, openApp, captureScreen }) => {
  const hintCounts = { 'bonus-end-voice': { kenshirou: 1 } };
  await openHints({ page, t, openApp }, { modelId: 'smart-hokuto-no-ken', games: 1800, big: 5, hintCounts });
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await captureScreen('hints-suggestion');
});

test('a model without hints', async ({ page, t, openApp, captureScreen }) => {
  await openHints({ page, t, openApp }, { games: 3000, big: 12, reg: 10 });
  await captureScreen('hints-empty');
});
