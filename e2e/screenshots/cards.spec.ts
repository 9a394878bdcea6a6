import {
  createOwnedPack,
  runWithoutStock,
  setDistanceFromHall,
  setMissionProgress,
} from '../support/cards.ts';
import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';

const DRAWN_CARD_IDS = ['replay-koi', 'night-bell', 'thunder-dragon'];

test('guest, loading, error and empty', async ({ page, t, openApp, tapButton, captureScreen }) => {
  const pendingRoutes = [];
  await page.route(`${API_URL}/missions`, (route) => pendingRoutes.push(route));
  await openApp('/cards');
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await captureScreen('cards-loading');

  await page.route(`${API_URL}/missions`, (route) => route.abort());
  await pendingRoutes[0].abort();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('cards-error');

  await page.unrouteAll();
  await tapButton('common.retry');
  await expect(page.getByText(t('cards.guestTitle'))).toBeVisible();
  await captureScreen('cards-guest');

  await page.route(`${API_URL}/missions`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await page.getByText(t('missions.emptyBody')).scrollIntoViewIfNeeded();
  await captureScreen('cards-no-missions');
});

test('collection and missions', async ({ page, context, t, signIn, openApp, tapButton, captureScreen }) => {
  const member = await signIn();
  await createOwnedPack(member, [
    ...DRAWN_CARD_IDS,
    'replay-koi',
    'twin-cherries',
    'alley-lantern',
    'lucky-cat',
    'prism-phoenix',
  ]);
  await createOwnedPack(member);
  await setMissionProgress(member, 'three-halls', 3, 'done');
  await setMissionProgress(member, 'five-checkins', 3, 'inProgress');
  await setMissionProgress(member, 'first-checkin', 1, 'claimed');
  await openApp('/cards');
  await expect(page.getByText('7 / 12')).toBeVisible();
  await captureScreen('cards-member');
  await page.getByTestId('mission-first-checkin').scrollIntoViewIfNeeded();
  await captureScreen('cards-missions');
  await runWithoutStock(async () => {
    await tapButton('missions.claim');
    await page.getByText(t('missions.soldOutBody')).scrollIntoViewIfNeeded();
    await captureScreen('cards-sold-out');
  });

  await page.getByText('7 / 12').click();
  await captureScreen('cards-series');
  await page.getByText(t('cards.oddsBody', { count: 3 })).scrollIntoViewIfNeeded();
  await captureScreen('cards-odds');
  await page.getByRole('button', { name: 'No.12' }).last().click();
  await captureScreen('cards-detail');
  await tapButton('common.back');
  await page.getByRole('button', { name: 'No.09' }).last().click();
  await captureScreen('cards-detail-missing');
  await tapButton('common.back');
  await tapButton('common.back');
  await context.setOffline(true);
  await captureScreen('cards-offline');
});

test('shared card', async ({ signIn, openApp, tapButton, page, captureScreen }) => {
  await createOwnedPack(await signIn(), DRAWN_CARD_IDS);
  await openApp('/cards/thunder-dragon');
  await tapButton('common.share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
  await captureScreen('cards-shared');
});

test('pack opening', async ({ page, t, signIn, openApp, tapButton, captureScreen }) => {
  await openApp(`/packs/${await createOwnedPack(await signIn())}`);
  await expect(page.getByText(t('cards.packReady'))).toBeVisible();
  await captureScreen('cards-opening-sealed');
  await page.route(`${API_URL}/packs/*/open`, (route) => route.abort(), { times: 1 });
  await tapButton('cards.open');
  await expect(page.getByText(t('cards.retryNote'))).toBeVisible();
  await captureScreen('cards-opening-error');

  await openApp(`/packs/${await createOwnedPack(await signIn(), DRAWN_CARD_IDS)}`);
  await tapButton('cards.open');
  await captureScreen('cards-opening-tear');
  await expect(page.getByText(t('cards.duplicate'))).toBeVisible();
  await captureScreen('cards-opening-normal');
  await tapButton('cards.nextCard');
  await tapButton('cards.nextCard');
  await captureScreen('cards-opening-face-down');
  await page.getByTestId('super-rare-burst').waitFor();
  await captureScreen('cards-opening-super-rare');
  await tapButton('cards.showResult');
  await captureScreen('cards-opening-summary');
});

for (const [state, distanceM, accuracyM, messageKey] of [
  ['too-far', 400, 10, 'errors.too_far_from_hall'],
  ['inaccurate', 20, 350, 'errors.location_inaccurate'],
  ['success', 20, 10, 'missions.checkinSuccess'],
]) {
  test(`check-in ${state}`, async ({ page, context, t, signIn, openApp, tapButton, captureScreen }) => {
    await signIn();
    await setDistanceFromHall(context, distanceM, accuracyM);
    await openApp('/halls/sample_shinjuku');
    await tapButton('missions.checkIn');
    await expect(page.getByText(t(messageKey))).toBeVisible();
    await captureScreen(`cards-checkin-${state}`);
  });
}
