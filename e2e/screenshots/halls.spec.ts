import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { denyLocation, SHINJUKU, waitForMap } from '../support/halls.ts';

const APPROXIMATE_HALL_ID = 'hall_ae826b27da';
const UNCONFIRMED_HALL_ID = 'hall_5c5c3bac22';

test.describe('with location', () => {
  test.use({ permissions: ['geolocation'], geolocation: SHINJUKU });

  test('directory', async ({ page, context, openApp, tapButton, captureScreen, t }) => {
    await openApp('/halls');
    await page.getByTestId('hall-row').first().waitFor();
    const map = await waitForMap(page);
    await captureScreen('halls-nearby');
    await map.click();
    await expect(page.getByTestId('selected-hall-row')).toBeVisible();
    await waitForMap(page);
    await captureScreen('halls-selected');
    await page.getByRole('searchbox').fill('横浜');
    await expect(page.getByTestId('hall-row').first()).toContainText('横浜');
    await waitForMap(page);
    await captureScreen('halls-search');
    await page.getByRole('searchbox').fill('しんじゅくえき');
    await expect(page.getByTestId('hall-row').first()).not.toContainText('横浜');
    await waitForMap(page);
    await captureScreen('halls-station');
    await page.getByRole('searchbox').fill('桃太郎 上ノ国');
    await expect(page.getByText(t('halls.unconfirmed'))).toBeVisible();
    await captureScreen('halls-unconfirmed');
    await page.getByRole('searchbox').fill('ミホン会館');
    await expect(page.getByText(t('halls.noMatchTitle'))).toBeVisible();
    await captureScreen('halls-no-match');
    await tapButton('halls.favorites');
    await captureScreen('halls-no-favorites');
    await tapButton('halls.favorites');
    await tapButton('halls.expandList');
    await context.setOffline(true);
    await page.getByRole('searchbox').fill('新宿');
    await expect(page.getByText(t('halls.results'))).toBeVisible();
    await captureScreen('halls-offline');
  });

  test('hall with every detail', async ({ page, openApp, captureScreen, t }) => {
    await openApp('/halls/sample_shinjuku');
    await waitForMap(page);
    await captureScreen('halls-detail');
    await page
      .getByRole('heading', { name: t('halls.installedModels') })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen('halls-detail-sections');
  });

  test('hall from open data', async ({ page, openApp, captureScreen }) => {
    await openApp(`/halls/${APPROXIMATE_HALL_ID}`);
    await waitForMap(page);
    await captureScreen('halls-detail-open-data');
  });

  test('unconfirmed hall', async ({ page, openApp, captureScreen }) => {
    await openApp(`/halls/${UNCONFIRMED_HALL_ID}`);
    await waitForMap(page);
    await captureScreen('halls-detail-unconfirmed');
  });

  test('picker', async ({ page, openApp, tapButton, captureScreen }) => {
    await openApp('/sessions/new?modelId=my-juggler-v');
    await tapButton('halls.notSelected');
    await expect(page.getByText('サンプルホール西口')).toBeVisible();
    await captureScreen('halls-picker');
    await page.getByRole('searchbox').fill('らくえん');
    await expect(page.getByText('サンプルホール西口')).toBeHidden();
    await captureScreen('halls-picker-search');
  });
});

test('location denied', async ({ page, openApp, tapButton, captureScreen }) => {
  await denyLocation(page);
  await openApp('/halls');
  await waitForMap(page);
  await captureScreen('halls-denied');
  await tapButton('halls.choosePrefecture');
  await captureScreen('halls-prefectures');
});

test('loading and failure', async ({ page, openApp, captureScreen, t }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(SHINJUKU);
  await openApp('/halls/unknown');
  await expect(page.getByText(t('halls.notFoundTitle'))).toBeVisible();
  await captureScreen('halls-detail-missing');
  await page.route(`${API_URL}/halls**`, () => {});
  await openApp('/halls');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('halls-loading');
  await page.route(`${API_URL}/halls**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await waitForMap(page);
  await captureScreen('halls-error');
});
