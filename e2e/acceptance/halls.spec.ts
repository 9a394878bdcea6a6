import { getDistanceMeters } from '../../packages/shared/src/halls/distance.ts';
import { queryDatabase } from '../support/database.ts';
import { expect, test } from '../support/fixtures.ts';
import { denyLocation, waitForMap } from '../support/halls.ts';

const NAMBA = { lat: 34.666, lng: 135.501 };

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: NAMBA.lat, longitude: NAMBA.lng } });

  test('check 8: nearby halls are sorted by ascending distance', async ({ page, openApp }) => {
    const halls = await queryDatabase('SELECT name, lat, lng FROM halls WHERE NOT is_unconfirmed');
    const expectedNames = halls
      .sort((left, right) => getDistanceMeters(NAMBA, left) - getDistanceMeters(NAMBA, right))
      .slice(0, 5)
      .map(({ name }) => name);

    await openApp('/halls');

    await expect(page.getByTestId('hall-row').first()).toContainText(expectedNames[0]);
    await expect(page.getByTestId('hall-row')).toContainText(expectedNames);
  });

  test('the list follows the map', async ({ page, openApp, t }) => {
    await openApp('/halls');
    const map = await waitForMap(page);

    await map.hover();
    await page.mouse.down();
    await page.mouse.move(40, 330, { steps: 5 });
    await page.mouse.up();

    await expect(page.getByRole('heading', { name: t('halls.inMapArea') })).toBeVisible();
  });

  test('a pressed marker selects its hall', async ({ page, openApp }) => {
    await openApp('/halls');
    await page.getByRole('searchbox').fill('マルハン新宿東宝ビル');
    await expect(page.getByTestId('hall-row')).toHaveCount(1);

    await (await waitForMap(page)).click();

    await expect(page.getByTestId('selected-hall-row')).toContainText('マルハン新宿東宝ビル');
  });

  test('a hall that was never shown is found offline', async ({ page, context, openApp }) => {
    await openApp('/halls');
    await page.getByTestId('hall-row').first().waitFor();

    await context.setOffline(true);
    await page.getByRole('searchbox').fill('maruhan しんじゅくえき');

    await expect(page.getByTestId('hall-row').first()).toContainText('マルハン新宿');
  });

  test('the directory is downloaded once', async ({ page, openApp }) => {
    await openApp('/halls');
    await page.getByTestId('hall-row').first().waitFor();

    const [response] = await Promise.all([page.waitForResponse('**/halls/directory'), page.reload()]);

    expect(response.status()).toBe(304);
    await expect(page.getByTestId('hall-row').first()).toBeVisible();
  });

  test('the handle of the list does not cover the Favourites button', async ({ page, openApp, t }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp('/halls');
    await page.getByTestId('hall-row').first().waitFor();
    const button = page.getByRole('button', { name: t('halls.favorites') });
    await expect(button).toBeInViewport({ ratio: 1 });
    const { x, y } = await button.boundingBox();

    await page.mouse.click(x + 10, y + 10);

    await expect(page.getByRole('heading', { name: t('halls.favorites'), exact: true })).toBeVisible();
  });

  for (const [distance, releaseY] of [
    ['part of the way', 200],
    ['past the top', 30],
  ]) {
    test(`dragging the header ${distance} expands the list`, async ({ page, openApp, t }) => {
      await openApp('/halls');
      const heading = page.getByRole('heading', { name: t('halls.nearby') });
      // The panel is below the screen until it has been measured, and hover() would scroll the page to it.
      await expect(heading).toBeInViewport({ ratio: 1 });
      const { x, y } = await heading.boundingBox();

      await page.mouse.move(x + 20, y + 10);
      await page.mouse.down();
      await page.mouse.move(x + 20, releaseY, { steps: 20 });
      await page.mouse.up();

      await expect(page.getByRole('button', { name: t('halls.collapseList') })).toBeVisible();
    });
  }
});

test.describe('with location denied', () => {
  test.beforeEach(({ page }) => denyLocation(page));

  test('check 8: the list falls back to prefecture and name search', async ({
    page,
    openApp,
    tapButton,
    t,
  }) => {
    await openApp('/halls');
    await expect(page.getByText(t('halls.denied'))).toBeVisible();

    await tapButton('halls.choosePrefecture');
    await page.getByRole('button', { name: 'Tokyo' }).click();
    await page.getByRole('searchbox').fill('まるはん 新宿');

    await expect(page.getByTestId('hall-row').first()).toContainText('マルハン新宿');
  });

  test('a station typed in Latin letters lists the halls near it', async ({ page, openApp }) => {
    await openApp('/halls');

    await page.getByRole('searchbox').fill('shinjuku');
    await page.getByText('Shinjuku Station', { exact: true }).first().click();

    await expect(page.getByTestId('hall-row').filter({ hasText: 'サンプルホール新宿' })).toContainText(
      /\d{3}m/,
    );
  });
});
