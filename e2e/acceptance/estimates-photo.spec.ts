import { SAMPLE_REELS_SVG } from '../../dev/browser/sample-reels.ts';
import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

test('check 4: an attached reel photo gives the estimate a reach judgement', async ({
  page,
  tapButton,
  openApp,
}) => {
  await page.setContent(SAMPLE_REELS_SVG.replace('width="600" height="600"', 'width="1500" height="1500"'));
  const buffer = await page.locator('svg').screenshot();

  await openSession(openApp);
  await page.getByRole('tab', { name: 'Notes & photo' }).click();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton('photo.library')]);
  await fileChooser.setFiles({ name: 'reels.png', mimeType: 'image/png', buffer });
  await tapButton('photo.attach');

  await expect(page.getByRole('heading', { name: /^Reach pattern: (yes|no|unsure)$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reel photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});
