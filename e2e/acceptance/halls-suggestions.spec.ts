import { expect } from '../support/fixtures.ts';
import { test } from '../support/hall-suggestions.ts';

async function approveOnlySuggestion({ page, t, openQueue, tapButton }) {
  await openQueue();
  await tapButton('hallSuggestions.approve');
  await expect(page.getByText(t('hallSuggestions.emptyQueueTitle'))).toBeVisible();
}

async function openHallAsGuest({ page, hall, openApp }) {
  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await openApp(`/halls/${hall.id}`);
}

test('a pasted table becomes an installed-model list that a guest sees after approval', async ({
  page,
  t,
  hall,
  signIn,
  openApp,
  openQueue,
  analyzeTable,
  tapButton,
}) => {
  await signIn();
  await analyzeTable();
  await tapButton('hallSuggestions.fromAnalysis');
  await expect(page.getByText(t('hallSuggestions.sent'))).toBeVisible();
  await openHallAsGuest({ page, hall, openApp });
  await expect(page.getByText(t('halls.noInstalledModels'))).toBeVisible();

  await approveOnlySuggestion({ page, t, openQueue, tapButton });

  await openHallAsGuest({ page, hall, openApp });
  await expect(page.getByRole('button', { name: 'My Juggler V' })).toContainText('×3');
  await expect(page.getByRole('button', { name: 'Tokyo Ghoul' })).toContainText('×1');
  await expect(page.getByText('テストスロット×2')).toBeVisible();
  await expect(page.getByText('Last confirmed')).toBeVisible();
});

test('a corrected position makes a refused check-in succeed', async ({
  page,
  t,
  hall,
  signIn,
  openApp,
  openQueue,
  tapButton,
}) => {
  await signIn();
  const memberStorage = await page.evaluate(() => Object.entries(localStorage));
  await openApp(`/halls/${hall.id}`);
  await tapButton('missions.checkIn');
  await expect(page.getByText(t('errors.too_far_from_hall'))).toBeVisible();
  await tapButton('hallSuggestions.insideHall');
  await tapButton('hallSuggestions.sendPosition');
  await expect(page.getByText(t('hallSuggestions.sent'))).toBeVisible();

  await approveOnlySuggestion({ page, t, openQueue, tapButton });

  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, memberStorage);
  await openApp(`/halls/${hall.id}`);
  await tapButton('missions.checkIn');
  await expect(page.getByText(t('missions.checkedInToday'))).toBeVisible();
});
