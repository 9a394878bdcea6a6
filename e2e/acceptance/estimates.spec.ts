import { settingColors } from '../../apps/app/src/constants/design-tokens.json';
import { expect, test } from '../support/fixtures.ts';
import { enterCounts, openSession, startSession } from '../support/play-sessions.ts';

const COUNTS = { games: 3000, big: 12, reg: 10 };

/** Returns the pixel count of each of `colors` in the image. */
function countPixels(imageLocator, colors) {
  return imageLocator.evaluate(async (image, hexColors) => {
    await image.decode();
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
    context.drawImage(image, 0, 0);
    const pixels = new DataView(
      context.getImageData(0, 0, image.naturalWidth, image.naturalHeight).data.buffer,
    );
    const values = hexColors.map((color) => parseInt(color.slice(1), 16));
    const counts = values.map(() => 0);
    for (let offset = 0; offset < pixels.byteLength; offset += 4) {
      const index = values.indexOf(pixels.getUint32(offset) >>> 8);
      if (index >= 0) counts[index] += 1;
    }
    return counts;
  }, colors);
}

test('check 2: a guest gets six probabilities that sum to 1 and a verdict', async ({
  page,
  t,
  tapButton,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await startSession({ page, t, tapButton }, 'まいじゃぐ', 'My Juggler V');
  await enterCounts({ page, tapButton }, { 'Total games': '3000', BIG: '12', REG: '10' });
  await tapButton('estimate.askAi');

  await expect(page.getByText('[Sample output]')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    '19.5%',
    '26.5%',
    '38.4%',
    '10.1%',
    '4.7%',
    '0.8%',
  ]);
  await expect(page.getByRole('heading', { name: 'Continue for now' })).toBeVisible();
});

test('check 3: 300 games give the undecided verdict and a warning', async ({ page, tapButton, openApp }) => {
  await openSession(openApp, { games: 300, big: 2, reg: 2 });
  await tapButton('estimate.askAi');

  await expect(page.getByText('[Sample output]')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Undecided' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Too few games');
});

test('check 12: Share opens the share sheet with an image of the model name and the bars', async ({
  page,
  tapButton,
  openApp,
}) => {
  await openSession(openApp, COUNTS);
  await tapButton('estimate.askAi');
  await tapButton('common.share');

  await expect(page.getByTestId('exported-image')).toContainText(
    /My Juggler V.*Continue.*Estimate only; results are not guaranteed/,
  );
  const pixelCounts = await countPixels(
    page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img'),
    settingColors,
  );
  expect(Math.min(...pixelCounts)).toBeGreaterThan(0);
  expect(pixelCounts.indexOf(Math.max(...pixelCounts))).toBe(2);
  expect(pixelCounts[2]).toBeGreaterThan(1000);
});

test('the first tap of a session does not move the counter tiles', async ({ page, t, openApp }) => {
  await openSession(openApp, { games: 0, big: 0, reg: 0 });
  const tile = page.getByRole('button', { name: /^BIG/ });
  const { y } = await tile.boundingBox();

  await tile.click();
  await page.getByText(t('estimate.gamesNeededTitle')).waitFor();

  expect((await tile.boundingBox()).y).toBe(y);
});

test('taps survive a restart', async ({ page, openApp }) => {
  await openSession(openApp);
  await page.getByRole('button', { name: /^Grape/ }).click({ clickCount: 3 });
  await page.reload();
  await expect(page.getByRole('button', { name: /^Grape 3/ })).toBeVisible();
});

test('a retry after a failed request shows the AI answer', async ({ page, tapButton, openApp }) => {
  await openSession(openApp, COUNTS);
  await page.route('**/ai/estimate', (route) => route.abort(), { times: 1 });
  await tapButton('estimate.askAi');
  await tapButton('common.retry');
  await expect(page.getByText('[Sample output]')).toBeVisible();
});
