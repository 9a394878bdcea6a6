import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

test('reel photo', async ({ page, t, tapButton, openApp, captureScreen }) => {
  const photoTab = page.getByRole('tab', { name: t('counter.notesAndPhotoTab') });
  await openSession(openApp, { big: 1 });
  await photoTab.click();
  await captureScreen('photo-counts-required');

  await openSession(openApp, { games: 4120, big: 17, reg: 16, koyaku: { grape: 721 } });
  await photoTab.click();
  await captureScreen('photo-tab');
  await tapButton('photo.camera');
  await captureScreen('photo-camera');
  await tapButton('photo.takePhoto');
  await captureScreen('photo-review');
  await page.route('**/ai/photo', (route) => route.abort(), { times: 1 });
  await tapButton('photo.attach');
  await captureScreen('photo-error');
  await tapButton('common.retry');
  await expect(page.getByText(t('photo.unsure'))).toBeVisible();
  await captureScreen('photo-judgement');
  await tapButton('photo.reelPhoto');
  await captureScreen('photo-expanded');
  await tapButton('common.close');
  await tapButton('estimate.askAi');
  await expect(page.getByRole('button', { name: t('aiReports.title') })).toHaveCount(2);
  await captureScreen('ai-comment');
  await tapButton('aiReports.title');
  await captureScreen('ai-report');
  await tapButton('common.close');
  await tapButton('common.back');
  await captureScreen('photo-list');
});

test('reel photo on an AT machine', async ({ page, t, openApp, captureScreen }) => {
  await openSession(openApp, { modelId: 'tokyo-ghoul' });
  await page.getByRole('tab', { name: t('counter.notesTab') }).click();
  await page.getByText(t('photo.mainlyATypes')).scrollIntoViewIfNeeded();
  await captureScreen('photo-collapsed');
});
