import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';
import { openSession } from '../support/play-sessions.ts';

const COUNTS = { games: 4120, big: 17, reg: 16, koyaku: { grape: 721 } };

test('camera faults', async ({ page, t, tapButton, openApp, captureScreen }) => {
  await openSession(openApp, COUNTS);
  await page.getByRole('tab', { name: t('counter.notesAndPhotoTab') }).click();
  await page.evaluate(() => (globalThis.cameraFault = 'denied'));
  await tapButton('photo.camera');
  await expect(page.getByText(t('photo.cameraDeniedTitle'))).toBeVisible();
  await captureScreen('fault-camera-denied');
  await tapButton('common.cancel');
  await page.evaluate(() => (globalThis.cameraFault = 'failed'));
  await tapButton('photo.camera');
  await expect(page.getByText(t('photo.cameraFailedBody'))).toBeVisible();
  await captureScreen('fault-camera-failed');
});

test('denied photo library', async ({ page, t, tapButton, signIn, openApp, captureScreen }) => {
  await page.addInitScript(() => (globalThis.isPhotoLibraryDenied = true));
  await openSession(openApp, COUNTS);
  await page.getByRole('tab', { name: t('counter.notesAndPhotoTab') }).click();
  await tapButton('photo.library');
  await expect(page.getByText(t('photo.libraryDeniedTitle'))).toBeVisible();
  await captureScreen('fault-library-denied');
  await tapButton('common.cancel');
  await page.getByTestId('estimate-card').click();
  await tapButton('common.saveImage');
  await expect(page.getByText(t('common.savePermissionTitle'))).toBeVisible();
  await captureScreen('fault-save-denied');
  await signIn();
  await openApp('/compose');
  await tapButton('compose.addPhotos');
  await expect(page.getByText(t('compose.permissionTitle'))).toBeVisible();
  await captureScreen('fault-compose-denied');
});

test('denied location', async ({ page, t, tapButton, signIn, openApp, captureScreen }) => {
  await signIn();
  await openApp('/halls/sample_shinjuku');
  await tapButton('missions.checkIn');
  await expect(page.getByText(t('common.openSettings'), { exact: true })).toBeVisible();
  await captureScreen('fault-checkin-denied');
});

test('storage faults', async ({ page, t, openApp, captureScreen }) => {
  await openSession(openApp, COUNTS);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
  await page.getByText('721').click();
  await expect(page.getByText(t('common.writeFailedTitle')).last()).toBeVisible();
  await captureScreen('fault-write-failed');
  await openApp('/', { 'guest/play-sessions': [{ id: 'invalid-record' }] });
  await expect(page.getByText(t('common.unreadableRecords', { count: 1 }))).toBeVisible();
  await captureScreen('fault-unreadable-records');
});

test('render error', async ({ page, t, openApp, captureScreen }) => {
  await page.route(`${API_URL}/posts`, (route) =>
    route.fulfill({ json: { items: [{ id: 'invalid-post' }], nextCursor: null } }),
  );
  await openApp('/feed');
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  await captureScreen('fault-render-error');
});
